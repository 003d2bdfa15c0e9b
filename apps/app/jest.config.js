const { sandboxInjectedGlobals } = require("../../jest.base");

const UNCOMPILED =
  "(jest-)?react-native|@react-native|expo|@expo|standard-navigation|@noble|@scure|@shopify/flash-list|emoji-regex|fast-check|pure-rand";

const standIn = (name) => `<rootDir>/test/standIns/${name}.ts`;

const under = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  transform: {
    // Babel's React Native preset makes big-number code crawl.
    "node_modules/(@noble|@scure|emoji-regex|fast-check|pure-rand)/.*\\.m?js$":
      ["@swc/jest", { jsc: { target: "es2023" } }],
  },
  transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED})`],
  // It needs the export, and runs as test:bundle.
  testPathIgnorePatterns: ["/node_modules/", "/test/bundle/"],
  sandboxInjectedGlobals,
  setupFiles: ["react-native-gesture-handler/jestSetup"],
  setupFilesAfterEnv: ["<rootDir>/test/setup.ts"],
  // Each of these needs a phone. Its stand-in follows the library's source.
  moduleNameMapper: {
    "^react-native-quick-crypto$": standIn("quickCrypto"),
    "^react-native-quick-base64$": standIn("quickBase64"),
    "^react-native-argon2$": standIn("argon2"),
    "^react-native-mmkv$": standIn("mmkv"),
    "^react-native-notify-kit$": standIn("notifyKit"),
    "^expo-crypto$": standIn("expoCrypto"),
    "^expo-(secure-store|local-authentication)$": standIn("keychain"),
    "^expo-file-system$": standIn("fileSystem"),
    "^expo-intent-launcher$": standIn("intentLauncher"),
    "^expo-(document-picker|image-picker|image-manipulator|sharing)$":
      standIn("pickers"),
    "^react-native-webrtc$": standIn("webrtc"),
    "^react-native-incall-manager$": standIn("inCallManager"),
    "^expo-screen-capture$": standIn("screenCapture"),
    "^react-native-(reanimated|worklets)$": standIn("absent"),
    "^axios$": require.resolve("axios"),
  },
});

module.exports = {
  testTimeout: 120_000,
  projects: [under("ios"), under("android")],
};
