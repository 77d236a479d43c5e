import { defineConfig } from "@playwright/test";
import { installedChromium } from "./scripts/chromium.mjs";

export default defineConfig({
  testDir: "e2e",
  workers: 1,
  timeout: 90_000,
  expect: { timeout: 10_000 },
  forbidOnly: !!process.env.CI,
  reporter: "list",
  use: {
    actionTimeout: 15_000,
    launchOptions: {
      executablePath: installedChromium,
      // WebGL in software, for the venue map on machines with no GPU.
      args: ["--enable-unsafe-swiftshader"],
    },
  },
});
