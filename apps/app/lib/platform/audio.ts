import { Platform } from "react-native";
import InCallManager from "react-native-incall-manager";
import {
  mediaDevices,
  RTCPeerConnection as NativeConnection,
} from "react-native-webrtc";
import { startCallService } from "./callService";
import type { Audio } from "@alcove/client";
import type { MediaStream as NativeStream } from "react-native-webrtc";

// The library follows the browser's API, with types of its own.
export const audio: Audio = {
  canCall: true,
  openMicrophone: () =>
    mediaDevices.getUserMedia({ audio: true }).then(
      (stream) => stream as unknown as MediaStream,
      () => null,
    ),
  // `stop` only silences a track here.
  closeMicrophone: (stream) => (stream as unknown as NativeStream).release(),
  meter: null,
  createConnection: ({ iceServers }) =>
    new NativeConnection({ iceServers }) as unknown as RTCPeerConnection,
  // A remote track plays by itself.
  play: () => () => {},
  async begin(hasMicrophone) {
    const stopService =
      Platform.OS === "android" ? await startCallService(hasMicrophone) : null;
    InCallManager.start({ media: "audio" });
    return () => {
      InCallManager.stop();
      stopService?.();
    };
  },
  route(output) {
    InCallManager.setForceSpeakerphoneOn(output === "speaker");
    // Android blanks the screen at the ear only, but iOS on the speaker too.
    if (Platform.OS !== "ios") return;
    if (output === "speaker") InCallManager.stopProximitySensor();
    else InCallManager.startProximitySensor();
  },
};
