// Exports the web app to dist/web.
import { spawnSync } from "node:child_process";
import { copyFileSync } from "node:fs";
import { createRequire } from "node:module";
import { basename, join } from "node:path";

const root = join(import.meta.dirname, "..");
const app = join(root, "apps/mobile");
const { resolve } = createRequire(join(app, "package.json"));

// Skia and the QR scanner would otherwise fetch these from a CDN.
for (const wasm of ["canvaskit-wasm/bin/full/canvaskit.wasm", "zxing-wasm/reader/zxing_reader.wasm"]) {
  copyFileSync(resolve(wasm), join(app, "public", basename(wasm)));
}

const { status } = spawnSync(
  process.execPath,
  [
    resolve("expo/bin/cli"),
    "export",
    "--platform",
    "web",
    "--output-dir",
    join(root, "dist/web"),
    ...process.argv.slice(2),
  ],
  { cwd: app, stdio: "inherit", env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" } },
);
process.exit(status ?? 1);
