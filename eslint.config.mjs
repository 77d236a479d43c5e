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
  forbidImports(
    ["apps/mobile/src/{components,services,constants}/**"],
    "/features/",
    "Shared parts and infrastructure know nothing of features.",
  ),
);
