import { spawn } from "node:child_process";
import { once } from "node:events";
import { join } from "node:path";

const root = join(import.meta.dirname, "../../../..");

/** Runs `nightlife` as a process: from source, or the built one when NIGHTLIFE_BIN is set. */
export function nightlife(args, env = {}) {
  const program = process.env.NIGHTLIFE_BIN
    ? ["dist/nightlife.mjs"]
    : ["--import", "tsx", "apps/server/src/cli/main.ts"];
  const child = spawn(process.execPath, [...program, ...args], {
    cwd: root,
    env: { ...process.env, DATABASE_URL: undefined, ...env },
  });
  let printed = "";
  for (const stream of [child.stdout, child.stderr])
    stream.on("data", (chunk) => (printed = (printed + chunk).slice(-200_000)));
  const ended = once(child, "close").then(([code]) => ({ code, printed }));

  /** Its address, once it listens. */
  const listening = () =>
    new Promise((resolve, reject) => {
      child.stdout.on("data", () => {
        const address = /^Nightlife .*(http:\/\/127\.0\.0\.1:\d+)\n/m.exec(printed);
        if (address) resolve(address[1]);
      });
      void ended.then(() => reject(new Error(`nightlife ${args[0]} stopped before it was ready:\n${printed}`)));
    });

  const stop = (signal = "SIGKILL") => {
    child.kill(signal);
    return ended;
  };
  return { pid: child.pid, ended, listening, stop, printed: () => printed };
}
