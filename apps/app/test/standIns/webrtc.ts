export const microphone = {
  isAllowed: true,
  track: { enabled: true, stop: jest.fn() },
};

export const mediaDevices = {
  async getUserMedia() {
    if (!microphone.isAllowed) throw new Error("Permission denied.");
    return {
      getTracks: () => [microphone.track],
      getAudioTracks: () => [microphone.track],
    };
  },
};
