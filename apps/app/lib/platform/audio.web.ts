import type { Audio } from "@alcove/client";

export const audio: Audio = {
  openMicrophone: () =>
    navigator.mediaDevices.getUserMedia({ audio: true }).catch(() => null),
  closeMicrophone(stream) {
    for (const track of stream.getTracks()) track.stop();
  },
  createConnection: (configuration) => new RTCPeerConnection(configuration),
  play(track) {
    const element = document.createElement("audio");
    element.srcObject = new MediaStream([track]);
    element.play().catch(() => undefined);
    return () => void (element.srcObject = null);
  },
  // A tab that is in a call is kept awake by the browser.
  begin: async () => () => {},
  // A page is not offered the earpiece.
  route: null,
};
