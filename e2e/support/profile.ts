// A browser profile on disk. Its storage belongs to one origin, port included,
// so the browser is told to find that origin at whichever port the server has.
import { chromium } from "@playwright/test";
import { launchOptions } from "./chromium";
import { DESKTOP } from "./person";

export const PROFILE_ORIGIN = "http://localhost:14680";

export const RECORDED_FILES = {
  sent: Buffer.alloc(3000, "beans, peas, leeks; "),
  queued: Buffer.alloc(2000, "spade, fork, twine; "),
};

export const openProfile = (folder: string, serverUrl: string) =>
  chromium.launchPersistentContext(folder, {
    ...launchOptions,
    ...DESKTOP,
    locale: "en-GB",
    reducedMotion: "reduce",
    args: [
      ...launchOptions.args,
      `--host-resolver-rules=MAP ${new URL(PROFILE_ORIGIN).host} ${new URL(serverUrl).host}`,
    ],
  });
