import type { NewBuild } from "./newBuild";

const INSTALL_TIMEOUT_MS = 15_000;

// scripts/finishWeb.ts writes it into the page.
const buildOf = (page: Document) =>
  page.querySelector("meta[name=build]")?.getAttribute("content");

/** The old service worker would hand the new page some of the old build's files. */
async function replaceWorker(): Promise<void> {
  const registration = await navigator.serviceWorker?.getRegistration();
  await registration?.update();
  const worker = registration?.installing ?? registration?.waiting;
  if (!worker) return;
  await new Promise<void>((resolve) =>
    worker.addEventListener("statechange", () => {
      if (["activated", "redundant"].includes(worker.state)) resolve();
    }),
  );
}

export const newBuild: NewBuild = {
  async isServed() {
    const own = buildOf(document);
    if (!own) return false;
    // The service worker lets this through, and an unchanged page costs a 304.
    const html = await fetch("/index.html", { cache: "no-cache" })
      .then((answer) => answer.text())
      .catch(() => "");
    const served = buildOf(new DOMParser().parseFromString(html, "text/html"));
    return served ? served !== own : null;
  },

  async load() {
    await Promise.race([
      replaceWorker().catch(() => undefined),
      new Promise((resolve) => setTimeout(resolve, INSTALL_TIMEOUT_MS)),
    ]);
    location.reload();
  },
};
