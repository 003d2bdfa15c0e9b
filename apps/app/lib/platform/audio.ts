import { Platform } from "react-native";
import InCallManager from "react-native-incall-manager";
import notifee, { AndroidForegroundServiceType } from "react-native-notify-kit";
import {
  mediaDevices,
  RTCPeerConnection as NativeConnection,
} from "react-native-webrtc";
import type { Audio } from "@alcove/client";

const isAndroid = Platform.OS === "android";

// The service lives until `stopForegroundService`, and has no work of its own.
if (isAndroid) notifee.registerForegroundService(() => new Promise(() => {}));

/** Android cuts the audio of an app in the background unless it shows this. */
async function startService(hasMicrophone: boolean): Promise<void> {
  const {
    FOREGROUND_SERVICE_TYPE_MICROPHONE,
    FOREGROUND_SERVICE_TYPE_MEDIA_PLAYBACK,
  } = AndroidForegroundServiceType;

  await notifee.displayNotification({
    id: "call",
    title: "Alcove",
    body: "In a voice room",
    android: {
      channelId: await notifee.createChannel({ id: "calls", name: "Voice" }),
      asForegroundService: true,
      foregroundServiceTypes: [
        hasMicrophone
          ? FOREGROUND_SERVICE_TYPE_MICROPHONE
          : FOREGROUND_SERVICE_TYPE_MEDIA_PLAYBACK,
      ],
      pressAction: { id: "default" },
    },
  });
}

// The library follows the browser's API, with types of its own.
export const audio: Audio = {
  openMicrophone: () =>
    mediaDevices.getUserMedia({ audio: true }).then(
      (stream) => stream as unknown as MediaStream,
      () => null,
    ),
  createConnection: ({ iceServers }) =>
    new NativeConnection({ iceServers }) as unknown as RTCPeerConnection,
  // A remote track plays by itself.
  play: () => () => {},
  async begin(hasMicrophone) {
    if (isAndroid) await startService(hasMicrophone);
    InCallManager.start({ media: "audio" });
    return () => {
      InCallManager.stop();
      if (isAndroid) void notifee.stopForegroundService();
    };
  },
  route: (output) => InCallManager.setForceSpeakerphoneOn(output === "speaker"),
};
