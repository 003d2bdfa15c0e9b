import base from "../playwright.config";
import { callLaunchOptions } from "../support/chromium";

/** Tests that need Firefox and WebKit from the system. */
export default {
  ...base,
  outputDir: "../test-results",
  projects: undefined,
  timeout: 240_000,
  use: { ...base.use, launchOptions: callLaunchOptions },
};
