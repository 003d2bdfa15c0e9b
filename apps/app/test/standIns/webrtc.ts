export const microphone = {
  isAllowed: true,
  track: { enabled: true },
  release: jest.fn(),
};

export const mediaDevices = {
  async getUserMedia() {
    if (!microphone.isAllowed) throw new Error("Permission denied.");
    return {
      release: microphone.release,
      getTracks: () => [microphone.track],
      getAudioTracks: () => [microphone.track],
    };
  },
};
