import type { notifier as phoneNotifier } from "./notifier";

export const notifier: typeof phoneNotifier = {
  askPermission: async () =>
    "Notification" in window &&
    (await Notification.requestPermission()) === "granted",

  async show(title, body) {
    if (Notification.permission !== "granted") return;
    const worker = await navigator.serviceWorker.ready;
    await worker.showNotification(title, {
      body,
      tag: "news",
      icon: "/icon-192.png",
    });
  },
};
