import type { notifier as phoneNotifier } from "./notifier";

export const notifier: typeof phoneNotifier = {
  isAvailable: "Notification" in window && "serviceWorker" in navigator,

  askPermission: async () =>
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
