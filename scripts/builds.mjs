import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { gzipSync } from "node:zlib";
import { root, run, whenStale } from "./steps.mjs";

const shared = ["package-lock.json", "packages/contract/src", "scripts/builds.mjs"];

export const buildServer = () =>
  whenStale("dist/.built", { inputs: [...shared, "apps/server/src"] }, async () => {
    const { build } = await import("esbuild");
    const { dependencies } = JSON.parse(readFileSync(join(root, "package.json"), "utf8"));
    await build({
      absWorkingDir: root,
      entryPoints: ["apps/server/src/cli/main.ts"],
      outfile: "dist/nightlife.mjs",
      bundle: true,
      platform: "node",
      format: "esm",
      target: "node20",
      external: Object.keys(dependencies),
      banner: { js: "#!/usr/bin/env node" },
    });
  });

const appSettings = Object.entries(process.env).filter(([name]) => name.startsWith("EXPO_PUBLIC_"));

export const buildWeb = () =>
  whenStale(
    "dist/web/.built",
    { inputs: [...shared, "apps/mobile", "scripts/build-web.mjs"], settings: appSettings.sort() },
    () => {
      console.error("Building the web app. The first build takes a minute or two.");
      run(process.execPath, ["scripts/build-web.mjs"], { stdio: ["ignore", "ignore", "inherit"] });
      // The server sends the compressed twin to browsers that take it.
      const web = join(root, "dist/web");
      for (const file of readdirSync(web, { recursive: true }).filter((name) => /\.(js|css|wasm)$/.test(name))) {
        writeFileSync(join(web, `${file}.gz`), gzipSync(readFileSync(join(web, file)), { level: 9 }));
      }
    },
  );

export async function buildAll() {
  await buildServer();
  await buildWeb();
}
