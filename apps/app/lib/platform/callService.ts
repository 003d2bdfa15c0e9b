import { AppState } from "react-native";
import notifee, { AndroidForegroundServiceType } from "react-native-notify-kit";
import { SMALL_ICON } from "./smallIcon";

const {
  FOREGROUND_SERVICE_TYPE_MICROPHONE,
  FOREGROUND_SERVICE_TYPE_MEDIA_PLAYBACK,
} = AndroidForegroundServiceType;

const inForeground = () =>
  new Promise<void>((resolve) => {
    if (AppState.currentState !== "background") return resolve();
    const subscription = AppState.addEventListener("change", (state) => {
      if (state !== "active") return;
      subscription.remove();
      resolve();
    });
  });

/** Android cuts the audio of an app in the background unless it runs this. Returns the way to stop it. */
export async function startCallService(
  hasMicrophone: boolean,
): Promise<() => void> {
  const channelId = await notifee.createChannel({ id: "calls", name: "Voice" });
  // Started from the background, the service is refused or throws natively.
  await inForeground();

  // Until the service's task ends, React Native wakes for timers in the background.
  let finishTask = () => {};
  const task = new Promise<void>((resolve) => (finishTask = resolve));
  notifee.registerForegroundService(() => task);

  await notifee.displayNotification({
    id: "call",
    title: "Alcove",
    body: "In a voice room",
    android: {
      channelId,
      smallIcon: SMALL_ICON,
      asForegroundService: true,
      foregroundServiceTypes: [
        hasMicrophone
          ? FOREGROUND_SERVICE_TYPE_MICROPHONE
          : FOREGROUND_SERVICE_TYPE_MEDIA_PLAYBACK,
      ],
      pressAction: { id: "default" },
    },
  });
  return () => {
    void notifee.stopForegroundService();
    finishTask();
  };
}
