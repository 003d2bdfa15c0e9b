import { execFileSync } from "node:child_process";
import {
  cpSync,
  globSync,
  readdirSync,
  readFileSync,
  rmSync,
  symlinkSync,
} from "node:fs";
import { basename, dirname, join } from "node:path";
import { REPOSITORY, scratchFolder } from "@alcove/testkit";
import { Platform } from "react-native";
import { SHARED_KEPT_MS, SHARING } from "../lib/platform/sharing";
import { SMALL_ICON } from "../lib/platform/smallIcon";

const project = scratchFolder();
const generated = (path) =>
  readFileSync(join(project, Platform.OS, path), "utf8");

// Writes the native project's text files from Expo's template. It builds nothing.
beforeAll(() => {
  for (const name of ["app.config.ts", "package.json", "assets", "plugins"])
    cpSync(join(__dirname, "..", name), join(project, name), {
      recursive: true,
    });
  symlinkSync(join(REPOSITORY, "node_modules"), join(project, "node_modules"));
  const template = join(REPOSITORY, "node_modules/expo/template.tgz");
  execFileSync(
    "expo",
    [
      "prebuild",
      "--no-install",
      "--platform",
      Platform.OS,
      "--template",
      template,
    ],
    {
      cwd: project,
      env: {
        ...process.env,
        EXPO_OFFLINE: "1",
        EXPO_NO_TELEMETRY: "1",
        CI: "1",
      },
      stdio: "pipe",
    },
  );
});
afterAll(() => rmSync(project, { recursive: true }));

const autolinking = (command) =>
  JSON.parse(
    execFileSync(
      "expo-modules-autolinking",
      [command, "--platform", Platform.OS, "--json"],
      { cwd: project, encoding: "utf8" },
    ),
  );

test("react-native-argon2, whose header clashes with libsodium's on iOS, is linked on Android only", () => {
  const linked = Object.keys(autolinking("react-native-config").dependencies);
  expect(linked).toContain("react-native-quick-crypto");
  expect(linked.includes("react-native-argon2")).toBe(
    Platform.OS === "android",
  );
});

if (Platform.OS === "android") {
  const kotlin = (name) =>
    generated(`app/src/main/java/org/alcove/app/${name}.kt`);

  test("every activity blocks capture as it is created", () => {
    expect(kotlin("MainActivity")).toMatch(
      /super\.onCreate\(null\)\s+window\.addFlags\([\w.]+FLAG_SECURE\)/,
    );
  });

  test("Expo's modules whose Android code is patched are built from their source", () => {
    const patches = join(REPOSITORY, "patches");
    const patched = readdirSync(patches)
      .filter((name) => name.startsWith("expo-"))
      .filter((name) =>
        readFileSync(join(patches, name), "utf8").includes("+++ b/android/"),
      )
      .map((name) => basename(name, ".patch"));
    expect(autolinking("resolve").configuration.buildFromSource).toEqual(
      patched,
    );
  });

  test("the small icon of notifications is drawn, and kept in a release", () => {
    const resource = (path) => generated(`app/src/main/res/${path}`);
    for (const density of ["mdpi", "xxxhdpi"])
      expect(resource(`drawable-${density}/${SMALL_ICON}.png`)).toMatch(
        /^.PNG/,
      );
    expect(resource("raw/notifykit_keep.xml")).toContain(
      `@drawable/${SMALL_ICON}"`,
    );
  });

  test("an alarm sweeps the folder that shared files are written to", () => {
    expect(generated("app/src/main/AndroidManifest.xml")).toContain(
      '<receiver android:name=".SharingSweeper" android:exported="false"/>',
    );
    expect(kotlin("MainActivity")).toMatch(
      /onPause\(\)\s+SharingSweeper\.schedule.+onResume\(\)\s+SharingSweeper\.cancel/s,
    );
    const sweeper = kotlin("SharingSweeper");
    expect(sweeper).toMatch(/^package org\.alcove\.app\n/);
    expect(sweeper).toContain(`FOLDER = "${SHARING}"`);
    expect(sweeper).toContain(`KEPT_MS = ${SHARED_KEPT_MS}L`);
  });

  test("the manifest asks only for what is used, keeps data out of backups, and has the scheme", () => {
    const manifest = generated("app/src/main/AndroidManifest.xml");
    const asked = [
      ...manifest.matchAll(
        /<uses-permission android:name="android\.permission\.(\w+)"([^>]*)>/g,
      ),
    ];
    expect(
      asked
        .flatMap(([, name, rest]) => (rest.includes('"remove"') ? [] : name))
        .sort(),
    ).toEqual([
      "ACCESS_NETWORK_STATE",
      "BLUETOOTH",
      "DETECT_SCREEN_CAPTURE",
      "FOREGROUND_SERVICE",
      "FOREGROUND_SERVICE_MEDIA_PLAYBACK",
      "FOREGROUND_SERVICE_MICROPHONE",
      "INTERNET",
      "MODIFY_AUDIO_SETTINGS",
      "POST_NOTIFICATIONS",
      "RECORD_AUDIO",
      "USE_BIOMETRIC",
      "USE_FINGERPRINT",
      "WAKE_LOCK",
    ]);
    expect(manifest).toContain('permission.CAMERA" tools:node="remove"');
    expect(manifest).toContain(
      'android:foregroundServiceType="microphone|mediaPlayback"',
    );
    expect(manifest).toContain('android:allowBackup="false"');
    expect(manifest).toContain(
      'android:dataExtractionRules="@xml/secure_store_data_extraction_rules"',
    );
    expect(manifest).toContain('android:scheme="alcove"');
    expect(generated("gradle.properties")).toContain("sodiumEnabled=true");
  });
} else {
  // A mismatch installs and builds, and then the app dies at launch.
  test("Expo's precompiled modules are the very versions that its release names", () => {
    const modules = join(REPOSITORY, "node_modules");
    const json = (path) =>
      JSON.parse(readFileSync(join(modules, path), "utf8"));
    const named = {
      ...json("expo-modules-core/package.json").dependencies,
      ...json("expo/bundledNativeModules.json"),
    };
    const precompiled = globSync("expo*/prebuilds", { cwd: modules }).map(
      dirname,
    );
    expect(precompiled).toContain("expo-modules-core");
    for (const name of [...precompiled, "react-native"])
      expect(`${name} ${json(`${name}/package.json`).version}`).toBe(
        `${name} ${named[name].replace("~", "")}`,
      );
  });

  test("Info.plist asks only for what is used and has the scheme, and data stays out of backups", () => {
    const plist = generated("Alcove/Info.plist");
    expect(plist.match(/NS\w+UsageDescription/g).sort()).toEqual([
      "NSCameraUsageDescription",
      "NSFaceIDUsageDescription",
      "NSMicrophoneUsageDescription",
      "NSPhotoLibraryAddUsageDescription",
      "NSPhotoLibraryUsageDescription",
    ]);
    // A library's default text would claim a use that Alcove doesn't have.
    expect(plist).not.toContain("Allow $(PRODUCT_NAME)");
    expect(plist).toMatch(
      /NSCameraUsageDescription<\/key>\s*<string>Alcove never uses the camera/,
    );
    expect(plist).toMatch(
      /UIBackgroundModes<\/key>\s*<array>\s*<string>audio<\/string>\s*<\/array>/,
    );
    expect(plist).toMatch(
      /CFBundleURLSchemes<\/key>\s*<array>\s*<string>alcove</,
    );
    expect(plist).toMatch(/NSAllowsArbitraryLoads<\/key>\s*<false\/>/);
    expect(generated("Alcove/Alcove.entitlements")).not.toContain(
      "aps-environment",
    );
    expect(generated("Alcove/AppDelegate.swift")).toContain(
      "isExcludedFromBackup = true",
    );
    expect(generated("Podfile")).toContain("SODIUM_ENABLED");
  });
}
