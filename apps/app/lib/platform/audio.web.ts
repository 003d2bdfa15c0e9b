import type { Audio } from "@alcove/client";

// Safari on iOS sends no click from a part of the page that does nothing.
const TAPS = ["click", "touchend", "keydown"];
/** A third of a second at 48 kHz, so that nothing falls between two readings. */
const METER_SAMPLES = 16_384;

/** A browser may refuse or interrupt sound until the user taps. Returns the way to stop trying. */
function nowAndAtEachTap(start: () => void): () => void {
  start();
  for (const tap of TAPS) addEventListener(tap, start, true);
  return () => {
    for (const tap of TAPS) removeEventListener(tap, start, true);
  };
}

export const audio: Audio = {
  canCall: "RTCPeerConnection" in globalThis,
  openMicrophone: async () =>
    navigator.mediaDevices?.getUserMedia({ audio: true }).catch(() => null) ??
    null,
  closeMicrophone(stream) {
    for (const track of stream.getTracks()) track.stop();
  },
  // Safari's and Firefox's statistics do not say how loud the microphone is.
  meter(microphone) {
    const context = new AudioContext();
    const source = context.createMediaStreamSource(microphone);
    const analyser = new AnalyserNode(context, { fftSize: METER_SAMPLES });
    source.connect(analyser);
    const samples = new Float32Array(METER_SAMPLES);
    const stopTrying = nowAndAtEachTap(
      () => void context.resume().catch(() => undefined),
    );
    return {
      level() {
        // An interrupted context keeps its last samples.
        if (context.state !== "running") return 0;
        analyser.getFloatTimeDomainData(samples);
        return samples.reduce((peak, it) => Math.max(peak, Math.abs(it)), 0);
      },
      stop() {
        stopTrying();
        source.disconnect();
        void context.close();
      },
    };
  },
  createConnection: (configuration) => new RTCPeerConnection(configuration),
  play(track, onHeldBack) {
    const element = document.createElement("audio");
    element.srcObject = new MediaStream([track]);
    const tell = () => element.srcObject && onHeldBack(element.paused);
    element.onplay = element.onpause = tell;
    const stopTrying = nowAndAtEachTap(
      () => void (element.paused && element.play().catch(tell)),
    );
    return () => {
      stopTrying();
      element.srcObject = null;
    };
  },
  // A tab that is in a call is kept awake by the browser.
  begin: async () => () => {},
  // A page is not offered the earpiece.
  route: null,
};
