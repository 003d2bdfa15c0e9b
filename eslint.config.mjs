import js from "@eslint/js";
import { defineConfig } from "eslint/config";
import importX from "eslint-plugin-import-x";
import reactHooks from "eslint-plugin-react-hooks";
import tseslint from "typescript-eslint";

const TESTS = ["**/*.test.{ts,tsx}", "**/test/**", "e2e/**"];

/** Imports go one way: app → client → protocol ← server. */
const layer = (files, banned) => ({
  files,
  ignores: TESTS,
  rules: {
    "no-restricted-imports": [
      "error",
      {
        patterns: [
          {
            group: [
              "@alcove/testkit*",
              "**/apps/**",
              "**/packages/**",
              ...banned,
            ],
            message: "Imports go one way: app → client → protocol ← server.",
          },
        ],
        paths: [
          {
            name: "expo-crypto",
            importNames: ["getRandomBytes", "getRandomBytesAsync"],
            message: "It falls back to Math.random in development builds.",
          },
        ],
      },
    ],
  },
});

const notInHermes = (what) => ({ ...what, message: "Hermes lacks this." });

export default defineConfig(
  {
    ignores: [
      "**/dist/",
      "**/dist-phone/",
      "**/.expo/",
      "apps/app/{ios,android}/",
    ],
  },
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    plugins: { "import-x": importX },
    rules: {
      "@typescript-eslint/no-unused-vars": [
        "error",
        {
          argsIgnorePattern: "^_",
          varsIgnorePattern: "^_",
          caughtErrorsIgnorePattern: "^_",
        },
      ],
      "import-x/no-duplicates": "error",
      "import-x/order": [
        "error",
        {
          groups: ["builtin", "external", "parent", "sibling", "index", "type"],
          "newlines-between": "never",
          alphabetize: { order: "asc", caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ["**/*.js"],
    languageOptions: {
      sourceType: "commonjs",
      globals: { __dirname: "readonly", process: "readonly" },
    },
    rules: { "@typescript-eslint/no-require-imports": "off" },
  },
  {
    files: TESTS,
    rules: {
      "no-restricted-syntax": [
        "error",
        {
          selector:
            "ExpressionStatement > CallExpression[callee.object.name='fc']",
          message: "Await it, or a failing property passes the test.",
        },
      ],
    },
  },
  layer(
    ["packages/protocol/**"],
    ["@alcove/client", "node:*", "react", "react-native*", "expo*"],
  ),
  layer(["packages/client/**"], ["node:*", "react", "react-native*", "expo*"]),
  layer(["apps/server/**"], ["@alcove/client"]),
  layer(["apps/app/**"], ["@alcove/client/testing"]),
  {
    files: ["apps/app/**/*.{ts,tsx}"],
    plugins: { "react-hooks": reactHooks },
    rules: {
      "react-hooks/rules-of-hooks": "error",
      "react-hooks/exhaustive-deps": "error",
    },
  },
  {
    files: ["apps/app/{app,lib}/**", "packages/{client,protocol}/src/**"],
    ignores: [...TESTS, "**/*.web.{ts,tsx}", "**/web{Primitives,Curves}.ts"],
    rules: {
      "no-console": "error",
      "no-restricted-globals": [
        "error",
        ...["crypto", "WebAssembly", "Buffer"].map((name) =>
          notInHermes({ name }),
        ),
      ],
      "no-restricted-properties": [
        "error",
        ...[
          "toSorted",
          "toBase64",
          "fromBase64",
          "toHex",
          "fromHex",
          "Segmenter",
        ].map((property) => notInHermes({ property })),
      ],
      "no-restricted-syntax": [
        "error",
        notInHermes({ selector: "Literal[regex.flags=/v/]" }),
      ],
    },
  },
);
