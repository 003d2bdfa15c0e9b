import { isWebKit } from "./engine.web";
import type { Durability, Remedy } from "./durability";

const isInstalled = matchMedia("(display-mode: standalone)").matches;
// An iPad claims to be a Mac.
const isApple = isWebKit && /Mac OS X/.test(navigator.userAgent);
const remedy: Remedy = !isApple
  ? "install"
  : navigator.maxTouchPoints > 0
    ? "home-screen"
    : "dock";

export const durability: Durability = {
  async request() {
    const isKept = await navigator.storage?.persist?.().catch(() => false);
    return isKept || isInstalled ? null : remedy;
  },
  isApart: isApple && isInstalled,
  notifiesOnlyApart: remedy === "home-screen" && !isInstalled,
};
