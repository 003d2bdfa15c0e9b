import { execFileSync } from "node:child_process";
import { cpSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { join } from "node:path";
import { REPOSITORY, scratchFolder } from "@alcove/testkit";
import { Platform } from "react-native";
import { SHARED_KEPT_MS, SHARING } from "../lib/platform/sharing";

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

if (Platform.OS === "android") {
  const kotlin = (name) =>
    generated(`app/src/main/java/org/alcove/app/${name}.kt`);

  test("every activity blocks capture as it is created", () => {
    expect(kotlin("MainActivity")).toMatch(
      /super\.onCreate\(null\)\s+window\.addFlags\([\w.]+FLAG_SECURE\)/,
    );
  });

  test("the secure store is built from its patched source", () => {
    const linked = execFileSync(
      "expo-modules-autolinking",
      ["resolve", "--platform", "android", "--json"],
      { cwd: project, encoding: "utf8" },
    );
    expect(JSON.parse(linked).configuration.buildFromSource).toContain(
      "expo-secure-store",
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
} else
  test("Info.plist asks only for what is used and has the scheme, and data stays out of backups", () => {
    const plist = generated("Alcove/Info.plist");
    expect(plist.match(/NS\w+UsageDescription/g).sort()).toEqual([
      "NSFaceIDUsageDescription",
      "NSMicrophoneUsageDescription",
      "NSPhotoLibraryUsageDescription",
    ]);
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
