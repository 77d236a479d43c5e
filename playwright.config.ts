import { readdirSync } from "node:fs";
import { defineConfig } from "@playwright/test";
import { installedChromium } from "./scripts/chromium.mjs";

export default defineConfig({
  testDir: "e2e",
  globalSetup: "./e2e/support/globalSetup.ts",
  // A project for each file gives each a server of its own, so that none sees what another left in the lists.
  projects: readdirSync("e2e")
    .filter((file) => file.endsWith(".spec.ts"))
    .map((file) => ({ name: file.replace(".spec.ts", ""), testMatch: `**/${file}` })),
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
