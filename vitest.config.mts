import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    include: ["apps/server/src/**/*.test.ts", "packages/*/src/**/*.test.ts"],
    globalSetup: "apps/server/src/testing/globalSetup.ts",
    // Each file has a server and database of its own, and loading the modules again would take longer than most tests.
    isolate: false,
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 15_000 } },
  },
});
