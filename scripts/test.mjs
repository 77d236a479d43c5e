// Sets up, then runs every check. Names given as arguments run only those; --no-skips fails on anything skipped.
import { spawn } from "node:child_process";
import { once } from "node:events";
import { existsSync } from "node:fs";
import { availableParallelism } from "node:os";
import { delimiter, join } from "node:path";
import { parseArgs } from "node:util";
import { buildAll } from "./builds.mjs";
import { installedChromium } from "./chromium.mjs";
import { install, root } from "./steps.mjs";

const { values: flags, positionals: only } = parseArgs({
  options: { "no-skips": { type: "boolean" } },
  allowPositionals: true,
});
await install();

const PATH = join(root, "node_modules/.bin") + delimiter + process.env.PATH;
async function passes(command, env = {}) {
  const child = spawn(command, { cwd: root, stdio: "inherit", shell: true, env: { ...process.env, PATH, ...env } });
  return (await once(child, "exit"))[0] === 0;
}
const allPass = async (...commands) => (await Promise.all(commands.map((command) => passes(command)))).every(Boolean);
const workers = Math.min(4, availableParallelism());
const skipped = [];

async function hasBrowser() {
  const { chromium } = await import("@playwright/test");
  return Boolean(installedChromium) || existsSync(chromium.executablePath()) || passes("playwright install chromium");
}

const checks = {
  lint: () => allPass("prettier --check --log-level warn .", "eslint . --max-warnings 0"),
  types: () => allPass("tsc -p apps/server", "tsc -p apps/mobile"),
  async server() {
    const { tsImport } = await import("tsx/esm/api");
    const { testsUsePostgres } = await tsImport("../apps/server/src/testing/postgres.ts", import.meta.url);
    if (!testsUsePostgres()) {
      skipped.push("races, production and backup tests: they need PostgreSQL's server programs (initdb)");
    }
    return passes(`vitest run --maxWorkers ${workers}`);
  },
  app: () => passes(`npm test -w apps/mobile -- --maxWorkers ${workers}`),
  async browser() {
    if (!(await hasBrowser()))
      return skipped.push("browser tests: no Chromium is installed, and Playwright's could not be fetched") > 0;
    await buildAll();
    return passes("playwright test --workers 2", { NIGHTLIFE_BIN: "1" });
  },
};

const unknown = only.filter((name) => !(name in checks));
if (unknown.length > 0)
  throw new Error(`No check is called ${unknown.join(", ")}. There are: ${Object.keys(checks).join(", ")}.`);

const results = [];
for (const name of only.length > 0 ? only : Object.keys(checks)) {
  console.log(`\n== ${name}`);
  const startedAt = Date.now();
  results.push({ name, ok: await checks[name](), seconds: Math.round((Date.now() - startedAt) / 1000) });
}

console.log();
for (const { name, ok, seconds } of results) console.log(`${ok ? "ok    " : "FAILED"} ${name} (${seconds} s)`);
for (const what of skipped) console.log(`Skipped ${what}`);
process.exit(results.every(({ ok }) => ok) && !(flags["no-skips"] && skipped.length > 0) ? 0 : 1);
