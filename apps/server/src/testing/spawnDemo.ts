import { nightlife } from "./commands";

/** Starts the demo as a process of its own, in memory unless told otherwise. `stop` kills it outright. */
export async function spawnDemo({ empty = true, data = "memory", port = 0, databaseUrl = undefined, env = {} } = {}) {
  const demo = nightlife(["demo", "--data", data, "--port", String(port), ...(empty ? ["--empty"] : [])], {
    DATABASE_URL: databaseUrl,
    ...env,
  });
  return { ...demo, url: await demo.listening() };
}
