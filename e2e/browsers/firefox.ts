import { existsSync } from "node:fs";
import { join } from "node:path";
import { until } from "@alcove/testkit";
import { freePort } from "@alcove/testkit/programs";
import BrowsingContext from "selenium-webdriver/bidi/browsingContext";
import { PHONE } from "../support/person";
import { openSession } from "./session";
import { findProgram } from "./workspace";
import type { Launch } from "./session";
import type { Workspace } from "./workspace";

// Beyond what geckodriver turns off.
const NO_CALLING_HOME = {
  "app.normandy.enabled": false,
  "app.update.enabled": false,
  "browser.region.network.url": "",
  "browser.safebrowsing.downloads.remote.enabled": false,
  "datareporting.healthreport.uploadEnabled": false,
  "datareporting.usage.uploadEnabled": false,
  "dom.push.connection.enabled": false,
  "extensions.systemAddon.update.enabled": false,
  "media.gmp-manager.updateEnabled": false,
  "network.captive-portal-service.enabled": false,
  "network.connectivity-service.enabled": false,
  "network.proxy.allow_bypass": false,
  "network.proxy.failover_direct": false,
  "network.trr.mode": 5,
  "services.settings.server": "data:,#remote-settings-dummy/v1",
  "toolkit.telemetry.enabled": false,
};

const CALLS_ON_LOOPBACK = {
  "media.navigator.permission.disabled": true,
  // Without a standing permission, it offers only the default route's address.
  "permissions.default.microphone": 1,
  // The microphone is a steady tone.
  "media.navigator.streams.fake": true,
  "media.peerconnection.ice.loopback": true,
  "media.peerconnection.ice.obfuscate_host_addresses": false,
};

/** Without a device to play to, Firefox runs no Web Audio. */
async function plugInSpeakers(workspace: Workspace): Promise<void> {
  workspace.start("pulseaudio", [
    "-n",
    "--exit-idle-time=-1",
    "--realtime=no",
    "--high-priority=no",
    "--load=module-null-sink",
    "--load=module-native-protocol-unix",
  ]);
  await until(() => existsSync(join(workspace.home, "pulse/native")), 60_000);
}

export const firefox =
  ({ isPrivate = false, hasSpeakers = false } = {}): Launch =>
  async (workspace) => {
    if (hasSpeakers) await plugInSpeakers(workspace);
    const socketPort = await freePort();
    const driver = await openSession(
      workspace,
      (port) =>
        workspace.start(
          "geckodriver",
          [`--port=${port}`, `--websocket-port=${socketPort}`],
          // Without it, a release build ignores `services.settings.server`.
          { MOZ_REMOTE_SETTINGS_DEVTOOLS: "1" },
        ),
      {
        browserName: "firefox",
        webSocketUrl: true,
        "moz:firefoxOptions": {
          binary: findProgram("firefox-esr", "firefox"),
          args: ["-headless"],
          prefs: {
            ...NO_CALLING_HOME,
            ...CALLS_ON_LOOPBACK,
            "browser.download.alwaysOpenPanel": false,
            "browser.download.dir": workspace.downloads,
            "browser.download.folderList": 2,
            "browser.privatebrowsing.autostart": isPrivate,
            "network.proxy.allow_hijacking_localhost": true,
            "network.proxy.testing_localhost_is_secure_when_hijacked": true,
            "ui.prefersReducedMotion": 1,
            // A mouse, which a headless Firefox otherwise denies having.
            "ui.primaryPointerCapabilities": 6,
          },
        },
      },
    );
    // A window cannot be as narrow as a phone.
    const tab = await BrowsingContext(driver, {
      browsingContextId: await driver.getWindowHandle(),
    });
    await tab.setViewport(PHONE.viewport.width, PHONE.viewport.height);
    return driver;
  };
