import { defineConfig } from "@playwright/test";
import { quickLaunchOptions } from "./support/chromium";

export default defineConfig({
  testDir: ".",
  testIgnore: "hosting/**",
  outputDir: "test-results",
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: "list",
  use: {
    launchOptions: quickLaunchOptions,
    actionTimeout: 15_000,
    screenshot: "only-on-failure",
  },
});
