// Bundles the app for iOS and Android, which catches imports that only the web accepts.
import { createRequire } from "node:module";
import { join } from "node:path";
import { root, run } from "./steps.mjs";

const cwd = join(root, "apps/mobile");
const expo = createRequire(join(cwd, "package.json")).resolve("expo/bin/cli");
// Hermes's compiler has no build for Arm Linux.
const bytecode = process.platform === "linux" && process.arch !== "x64" ? ["--no-bytecode"] : [];
const options = [
  "--platform",
  "ios",
  "--platform",
  "android",
  "--output-dir",
  join(root, ".cache/phones"),
  ...bytecode,
];
run(process.execPath, [expo, "export", ...options], {
  cwd,
  env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
});
