import { defineConfig } from "@playwright/test";
import { quickLaunchOptions } from "./support/chromium";

const EARLY = /check 8:|without a microphone/;
const LONG_ROOMS = /\/(reading|seededReading|interrupted)\.spec\.ts$/;

const ELSEWHERE = ["**/e2e/hosting/**", "**/e2e/browsers/**", LONG_ROOMS];

export default defineConfig({
  testDir: ".",
  outputDir: "test-results",
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  // Long tests that mostly wait go first, so that no worker idles at the end.
  projects: [
    { name: "early", grep: EARLY, testIgnore: ELSEWHERE },
    { name: "main", grepInvert: EARLY, testIgnore: ELSEWHERE },
    { name: "long", testMatch: LONG_ROOMS },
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
