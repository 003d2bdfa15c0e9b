import notifee, { AuthorizationStatus } from "react-native-notify-kit";
import { SMALL_ICON } from "./smallIcon";

export const notifier = {
  isAvailable: true,

  async askPermission(): Promise<boolean> {
    const { authorizationStatus } = await notifee.requestPermission();
    return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
  },

  /** One id, so that a new notification replaces the last. */
  async show(title: string, body: string): Promise<void> {
    const channelId = await notifee.createChannel({
      id: "messages",
      name: "Messages",
      sound: "default",
    });
    await notifee.displayNotification({
      id: "news",
      title,
      body,
      ios: { sound: "default" },
      android: {
        channelId,
        smallIcon: SMALL_ICON,
        onlyAlertOnce: true,
        pressAction: { id: "default" },
      },
    });
  },
};
