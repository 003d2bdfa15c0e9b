import type { ExpoConfig } from "expo/config";

const ID = "org.alcove.app";

const MICROPHONE = "Alcove uses the microphone in voice rooms.";
// The App Store wants this of any app that links WebRTC. Nobody is shown it.
const CAMERA =
  "Alcove never uses the camera. Its calls are voice only, but their library also has code for video.";

const config: ExpoConfig = {
  name: "Alcove",
  slug: "alcove",
  version: "0.1.0",
  scheme: "alcove",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  updates: { enabled: false },
  ios: {
    bundleIdentifier: ID,
    supportsTablet: true,
    infoPlist: {
      UIBackgroundModes: ["audio"],
      // Save Image, in the share sheet, runs in this app's process.
      NSPhotoLibraryAddUsageDescription:
        "Alcove adds a photo to your library when you choose Save Image.",
    },
  },
  android: {
    package: ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/mark.png",
      backgroundColor: "#000000",
    },
    permissions: [
      // Without it, expo-screen-capture throws as it loads on Android 14 and later.
      "DETECT_SCREEN_CAPTURE",
      "POST_NOTIFICATIONS",
      "FOREGROUND_SERVICE",
      "FOREGROUND_SERVICE_MICROPHONE",
      "FOREGROUND_SERVICE_MEDIA_PLAYBACK",
    ],
    // Libraries and Expo's template ask for these. Alcove uses none of them.
    blockedPermissions: [
      "ACCESS_NOTIFICATION_POLICY",
      "CAMERA",
      "READ_EXTERNAL_STORAGE",
      "READ_MEDIA_IMAGES",
      "RECEIVE_BOOT_COMPLETED",
      "SCHEDULE_EXACT_ALARM",
      "SYSTEM_ALERT_WINDOW",
      "VIBRATE",
      "WRITE_EXTERNAL_STORAGE",
    ].map((name) => `android.permission.${name}`),
  },
  web: { output: "single" },
  plugins: [
    ["expo-router", { sitemap: false, asyncRoutes: false }],
    [
      "expo-splash-screen",
      {
        image: "./assets/splash-light.png",
        imageWidth: 160,
        backgroundColor: "#e2e8f0",
        dark: { image: "./assets/mark.png", backgroundColor: "#0f172a" },
      },
    ],
    [
      "expo-secure-store",
      { faceIDPermission: "Alcove uses Face ID to unlock." },
    ],
    [
      "expo-local-authentication",
      { faceIDPermission: "Alcove uses Face ID to unlock." },
    ],
    ["react-native-quick-crypto", { sodiumEnabled: true }],
    [
      "expo-image-picker",
      {
        photosPermission: "Alcove sends the photos that you choose.",
        cameraPermission: CAMERA,
        microphonePermission: MICROPHONE,
      },
    ],
    [
      "react-native-notify-kit",
      {
        android: {
          foregroundService: { types: ["microphone", "mediaPlayback"] },
          icons: [
            {
              name: "notification_mark",
              path: "./assets/notification.png",
              type: "small",
            },
          ],
        },
      },
    ],
    "./plugins/withoutIosBackup",
    "./plugins/withSecureWindow",
    "./plugins/withSharingSweeper",
    [
      "@config-plugins/react-native-webrtc",
      { cameraPermission: CAMERA, microphonePermission: MICROPHONE },
    ],
  ],
};

export default config;
