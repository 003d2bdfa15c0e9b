import { execFileSync } from "node:child_process";
import { existsSync } from "node:fs";
import { chromium } from "@playwright/test";
import which from "which";

// The shell comes first: it draws no browser window, so a profile costs far less.
const NAMES = [
  "chromium-headless-shell",
  "chromium",
  "chromium-browser",
  "google-chrome",
];

/** A Chromium on PATH, or else Playwright's own, which is installed if need be. */
function findChromium(): string {
  for (const name of NAMES) {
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
