import { spawn } from "node:child_process";
import { once } from "node:events";
import { join } from "node:path";

const root = join(import.meta.dirname, "../../../..");

/** Starts the demo as a process of its own, in memory unless told otherwise. `stop` kills it outright. */
export async function spawnDemo({ empty = true, data = "memory", port = 0, databaseUrl = undefined, env = {} } = {}) {
  const program = process.env.NIGHTLIFE_BIN
    ? ["dist/nightlife.mjs"]
    : ["--import", "tsx", "apps/server/src/cli/main.ts"];
  const options = ["--data", data, "--port", String(port), ...(empty ? ["--empty"] : [])];
  const child = spawn(process.execPath, [...program, "demo", ...options], {
    cwd: root,
    env: { ...process.env, DATABASE_URL: databaseUrl, ...env },
    stdio: ["ignore", "pipe", "inherit"],
  });
  const exited = once(child, "exit");

  let printed = "";
  const url = await new Promise<string>((resolve, reject) => {
    child.stdout.on("data", (chunk) => {
      printed = (printed + chunk).slice(-4000);
      const address = /http:\/\/127\.0\.0\.1:\d+/.exec(printed);
      if (address) resolve(address[0]);
    });
    void exited.then(() => reject(new Error(`The demo stopped before it was ready:\n${printed}`)));
  });

  const stop = async () => {
    child.kill("SIGKILL");
    await exited;
  };
  return { url, stop, pid: child.pid };
}
