import expo from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";
import typescript from "typescript-eslint";

// A server feature may import only from those before it. Signals carry news the other way.
const SERVER_LAYERS = [
  ["accounts", "media", "venues", "push", "moderation", "chat", "events", "coupons", "payments", "membership"],
  [
    "outings",
    "bookings",
    "bills",
    "floor",
    "hosting",
    "tickets",
    "catalogue",
    "discovery",
    "feed",
    "hostedLogin",
    "console",
  ],
].flat();

// The same holds for the app's features, which reach a later one only by opening its page.
const APP_LAYERS = [
  ["account", "media", "moderation", "push", "demo", "events", "checkout", "booking", "outings", "discovery"],
  ["bills", "floor", "tickets", "chat", "feed", "membership", "profile"],
].flat();

const NOT_ON_HERMES = [
  ...["Segmenter", "PluralRules", "RelativeTimeFormat", "ListFormat", "DisplayNames", "Locale"].map((property) => ({
    object: "Intl",
    property,
  })),
  { object: "AbortSignal" },
  { property: "toSorted" },
  { property: "groupBy" },
].map((use) => ({ ...use, message: "A phone's JavaScript engine may not have this." }));

const forbidImports = (files, regex, message) => ({
  files,
  ignores: ["**/*.test.*"],
  rules: { "no-restricted-imports": ["error", { patterns: [{ regex, message }] }] },
});

export default defineConfig(
  globalIgnores(["**/dist", "**/.expo", "**/.cache", ".data", "test-results", "playwright-report"]),
  {
    files: ["apps/mobile/**"],
    extends: [expo],
    rules: { "import/no-unresolved": "off", "import/namespace": "off", "import/no-named-as-default-member": "off" },
  },
  { ignores: ["apps/mobile/**"], extends: [typescript.configs.strict] },
  {
    files: ["**/*.{ts,tsx}"],
    rules: {
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/no-unused-vars": ["error", { argsIgnorePattern: "^_", ignoreRestSiblings: true }],
    },
  },
  {
    files: ["apps/server/src/**/*.{ts,tsx}"],
    ignores: ["**/*.test.ts", "apps/server/src/testing/**"],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
    rules: {
      "@typescript-eslint/no-floating-promises": "error",
      "@typescript-eslint/no-misused-promises": "error",
      "no-restricted-syntax": [
        "error",
        {
          selector: "Identifier[name=/^num[A-Z]\\w+Rows$/]",
          message: "A pipelined write has no row count. Use returning.",
        },
      ],
    },
  },
  forbidImports(["apps/server/src/platform/**"], "/features/", "The platform holds no product behaviour."),
  SERVER_LAYERS.map((layer, index) =>
    forbidImports(
      [`apps/server/src/features/${layer}/**`],
      `^(\\.\\./)+(${[...SERVER_LAYERS.slice(index + 1), "demo", "sandbox"].join("|")})/`,
      "Imports between features point one way. Send a signal instead.",
    ),
  ),
  {
    files: ["apps/mobile/src/**", "packages/contract/src/**"],
    ignores: ["**/*.test.*", "**/*.web.*"],
    rules: { "no-restricted-properties": ["error", ...NOT_ON_HERMES] },
  },
  forbidImports(
    ["apps/mobile/src/{services,constants}/**"],
    "^(\\.\\./)+(features|providers|navigation|components|hooks)(/|$)",
    "Infrastructure knows nothing of the screens.",
  ),
  forbidImports(
    ["apps/mobile/src/{components,hooks}/**"],
    "^(\\.\\./)+(features|providers|navigation)(/|$)",
    "Shared parts know nothing of features or pages.",
  ),
  forbidImports(
    ["apps/mobile/src/navigation/{index,go,params,paths,links,defineFeature,PageHeader,headerActions}.*"],
    "/features/|^\\./(registry|PageHost|TabShell|TabStack|SignedInFlow|StatusSwitch)",
    "Features import this file, so it can't import them.",
  ),
  APP_LAYERS.slice(0, -1).map((layer, index) =>
    forbidImports(
      [`apps/mobile/src/features/${layer}/**`],
      `^(\\.\\./)+(${APP_LAYERS.slice(index + 1).join("|")})/`,
      "Imports between features point one way. Open its page, or move the shared part down.",
    ),
  ),
);
