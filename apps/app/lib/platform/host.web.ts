import type { Host } from "./host";

const STORE = "alcove-store";
const tabs = new BroadcastChannel(STORE);

export const host: Host = {
  isBrowser: true,
  isDesktop: matchMedia("(hover: hover)").matches,
  defaultServer: location.origin,

  claimStore: ({ waiting, evicted }) =>
    new Promise((claimed) => {
      const hold = () =>
        new Promise<void>(() => {
          claimed();
          // The reload frees the lock, and drops every key from memory.
          tabs.onmessage = () =>
            void evicted().finally(() => location.reload());
        });
      void navigator.locks.request(STORE, { ifAvailable: true }, (lock) => {
        if (lock) return hold();
        waiting();
        void navigator.locks.request(STORE, hold);
      });
    }),
  takeOverStore: () => tabs.postMessage("leave"),

  reload: () => location.reload(),

  ready() {
    if (!__DEV__)
      navigator.serviceWorker
        ?.register("/serviceWorker.js")
        .catch(() => undefined);
  },

  watchNetwork(changed) {
    addEventListener("online", () => changed(true));
    addEventListener("offline", () => changed(false));
  },
  watchUnload: (leaving) => addEventListener("pagehide", leaving),

  paint({ page, action, isDark }, isChosen) {
    const { style } = document.documentElement;
    style.background = page;
    style.colorScheme = isDark ? "dark" : "light";
    style.setProperty("--action", action);
    document
      .querySelector("meta[name=theme-color]")
      ?.setAttribute("content", page);
    if (isChosen) localStorage.setItem("page-colour", page);
    else localStorage.removeItem("page-colour");
  },

  share:
    "share" in navigator
      ? (text) => navigator.share({ text }).catch(() => undefined)
      : null,
};
