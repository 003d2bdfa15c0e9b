module.exports = {
  testEnvironment: "node",
  testTimeout: 60_000,
  transform: { "\\.m?[jt]s$": ["@swc/jest", { jsc: { target: "es2023" } }] },
  transformIgnorePatterns: [
    "/node_modules/(?!@noble|@scure|emoji-regex|fast-check|pure-rand)",
  ],
};
