import { execFileSync } from "node:child_process";
import { existsSync } from "node:fs";
import { chromium } from "@playwright/test";
import which from "which";

const BROWSERS = ["chromium", "chromium-browser", "google-chrome"];

/** A Chromium on PATH, or else Playwright's own, which is installed if need be. */
function findChromium(): string {
  for (const name of BROWSERS) {
    const path = which.sync(name, { nothrow: true });
    if (path) return path;
  }
  if (!existsSync(chromium.executablePath()))
    execFileSync(
      "playwright",
      ["install", "--with-deps", "--no-shell", "chromium"],
      { stdio: "inherit" },
    );
  return chromium.executablePath();
}

export const launchOptions = {
  executablePath: findChromium(),
  args: [
    "--disable-background-networking",
    "--disable-component-update",
    "--disable-gpu",
    "--disable-quic",
    "--disable-sync",
    "--allow-loopback-in-peer-connection",
    "--use-fake-device-for-media-stream",
  ],
};

/** The shell draws no window, so a profile costs far less. It has no notifications, and cannot be granted a microphone. */
export const quickLaunchOptions = {
  ...launchOptions,
  executablePath:
    which.sync("chromium-headless-shell", { nothrow: true }) ??
    launchOptions.executablePath,
};

/** Answers the microphone's prompt with yes, which works in the shell too. */
export const callLaunchOptions = {
  ...quickLaunchOptions,
  args: [...launchOptions.args, "--use-fake-ui-for-media-stream"],
};
