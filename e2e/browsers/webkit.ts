import { execFile } from "node:child_process";
import { once } from "node:events";
import { mkdirSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { createInterface } from "node:readline";
import { promisify } from "node:util";
import { PHONE } from "../support/person";
import { openSession } from "./engine";
import { findProgram } from "./workspace";
import type { Launch } from "./engine";

/** WebKitGTK's MiniBrowser, which has no headless mode, on a display of its own. */
export const webkit: Launch = async (workspace) => {
  const settings = join(workspace.home, ".config/gtk-3.0");
  mkdirSync(settings, { recursive: true });
  // The page sees this as a wish for reduced motion.
  writeFileSync(
    join(settings, "settings.ini"),
    "[Settings]\ngtk-enable-animations=false\n",
  );
  // Its toolbar would keep the window wider than a phone.
  writeFileSync(join(settings, "gtk.css"), "* { min-width: 0; padding: 0 }");
  const screen = workspace.start("Xvfb", [
    ...["-displayfd", "1", "-nolisten", "tcp"],
    ...["-screen", "0", "1024x1024x24"],
  ]);
  const [number] = await once(createInterface(screen), "line");
  const env = {
    DISPLAY: `:${number}`,
    DBUS_SESSION_BUS_ADDRESS: "disabled:",
    NO_AT_BRIDGE: "1",
    WEBKIT_DISABLE_COMPOSITING_MODE: "1",
    ...(process.getuid?.() === 0 && {
      WEBKIT_DISABLE_SANDBOX_THIS_IS_DANGEROUS: "1",
    }),
  };
  const driver = await openSession(
    workspace,
    (port) => workspace.start("WebKitWebDriver", [`--port=${port}`], env),
    { browserName: "MiniBrowser" },
  );
  await driver.manage().window().setRect(PHONE.viewport);
  return {
    driver,
    // The dialog is the browser's own, beyond WebDriver's reach.
    async acceptDownload() {
      await promisify(execFile)(
        findProgram("xdotool"),
        "search --sync --onlyvisible --name ^Save windowfocus --sync key Return".split(
          " ",
        ),
        { env, timeout: 30_000 },
      );
    },
  };
};
