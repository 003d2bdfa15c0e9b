module.exports = {
  testEnvironment: "node",
  testTimeout: 60_000,
  // Looking up a global in Jest's sandbox is slow, and the ciphers do little else.
  sandboxInjectedGlobals: [
    "Math",
    "Number",
    "BigInt",
    "Object",
    "Array",
    "Uint8Array",
    "Uint32Array",
    "DataView",
  ],
  // Not a dependency, since it depends on the packages that it tests.
  moduleNameMapper: {
    "^@alcove/testkit$": `${__dirname}/packages/testkit/src`,
    "^@alcove/testkit/(.*)$": `${__dirname}/packages/testkit/src/$1`,
  },
  transform: { "\\.m?[jt]s$": ["@swc/jest", { jsc: { target: "es2023" } }] },
  transformIgnorePatterns: [
    "/node_modules/(?!@noble|@scure|emoji-regex|fast-check|pure-rand)",
  ],
};
