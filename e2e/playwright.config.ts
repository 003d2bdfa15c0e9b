import { defineConfig } from "@playwright/test";
import { quickLaunchOptions } from "./support/chromium";

const EARLY = /5,000 messages|check 8:|without a microphone/;

export default defineConfig({
  testDir: ".",
  testIgnore: ["**/e2e/hosting/**", "**/e2e/browsers/**"],
  outputDir: "test-results",
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  // Long tests that mostly wait go first, so that no worker idles at the end.
  projects: [
    { name: "early", grep: EARLY },
    { name: "main", grepInvert: EARLY },
  ],
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: "list",
  use: {
    launchOptions: quickLaunchOptions,
    actionTimeout: 15_000,
    screenshot: "only-on-failure",
  },
});
