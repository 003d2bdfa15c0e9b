import { once } from "node:events";
import { mkdirSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { createInterface } from "node:readline";
import { PHONE } from "../support/person";
import { openSession } from "./session";
import type { Launch } from "./session";
import type { Workspace } from "./workspace";

/** With room for the toolbar, and for a list of downloads that grows. */
const WINDOW = { ...PHONE.viewport, height: PHONE.viewport.height + 300 };

function configureDesktop({ home, downloads }: Workspace): void {
  const files = {
    "user-dirs.dirs": `XDG_DOWNLOAD_DIR="${downloads}"\n`,
    // The page sees this as a wish for reduced motion.
    "gtk-3.0/settings.ini": "[Settings]\ngtk-enable-animations=false\n",
    // The toolbar would keep the window wider than a phone.
    "gtk-3.0/gtk.css": "* { min-width: 0; padding: 0 }",
  };
  mkdirSync(join(home, ".config/gtk-3.0"), { recursive: true });
  for (const [name, text] of Object.entries(files))
    writeFileSync(join(home, ".config", name), text);
}

/** Returns its name. */
async function startDisplay(workspace: Workspace): Promise<string> {
  const output = workspace.start("Xvfb", [
    ...["-displayfd", "1", "-nolisten", "tcp"],
    ...["-screen", "0", `1024x${WINDOW.height}x24`],
  ]);
  const [number] = await once(createInterface(output), "line");
  return `:${number}`;
}

/** WebKitGTK's MiniBrowser, which has no headless mode. */
export const webkit: Launch = async (workspace) => {
  configureDesktop(workspace);
  const env = {
    DISPLAY: await startDisplay(workspace),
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
  await driver.manage().window().setRect(WINDOW);
  return driver;
};
