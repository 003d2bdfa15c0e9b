export const microphone = {
  isAllowed: true,
  track: { enabled: true },
  release: jest.fn(),
};

export const mediaDevices = {
  async getUserMedia({ video = false }) {
    if (video) throw new Error("Alcove must never ask for the camera.");
    if (!microphone.isAllowed) throw new Error("Permission denied.");
    return {
      release: microphone.release,
      getTracks: () => [microphone.track],
      getAudioTracks: () => [microphone.track],
    };
  },
};
