import { execFile } from "node:child_process";
import { existsSync } from "node:fs";
import { cp, mkdir, mkdtemp, rename, rm } from "node:fs/promises";
import { dirname, join, resolve } from "node:path";
import { promisify } from "node:util";
import type { Config } from "../platform/config";
import { StartupError } from "../platform/startupError";
import { kindAt } from "./databaseKind";
import { readSettings, storageSettings } from "./settings";

const DUMP = "database.dump";
const MEDIA = "media";

async function postgresTool(program: string, databaseUrl: string, options: string[]) {
  // Every user of the machine can read a process's arguments, so the password goes by the environment.
  const url = new URL(databaseUrl);
  const env = { ...process.env, ...(url.password && { PGPASSWORD: decodeURIComponent(url.password) }) };
  url.password = "";
  await promisify(execFile)(program, ["--no-owner", "--no-privileges", `--dbname=${url.href}`, ...options], {
    env,
  }).catch((error: Error & { stderr?: string }) =>
    Promise.reject(new StartupError(`${program} failed: ${error.stderr || error.message}`)),
  );
}

/** Safe while the server runs: the dump is one snapshot, and files are copied after it and never change. */
export async function backUp(folder: string, env: Config["env"]): Promise<void> {
  const { DATABASE_URL, MEDIA_DIR } = readSettings(storageSettings, env);
  if (existsSync(folder)) throw new StartupError(`${folder} exists already. Name a new folder.`);
  if (!existsSync(MEDIA_DIR)) throw new StartupError(`MEDIA_DIR, ${MEDIA_DIR}, doesn't exist.`);
  // It gets its name only when it is whole, so that a backup that failed can't be taken for one.
  await mkdir(dirname(resolve(folder)), { recursive: true });
  const unfinished = await mkdtemp(`${resolve(folder)}.unfinished-`);
  try {
    await postgresTool("pg_dump", DATABASE_URL, ["--format=custom", `--file=${join(unfinished, DUMP)}`]);
    await cp(MEDIA_DIR, join(unfinished, MEDIA), { recursive: true });
    await rename(unfinished, folder);
  } finally {
    await rm(unfinished, { recursive: true, force: true });
  }
}

export async function restore(folder: string, env: Config["env"]): Promise<void> {
  const { DATABASE_URL, MEDIA_DIR } = readSettings(storageSettings, env);
  if (![DUMP, MEDIA].every((name) => existsSync(join(folder, name))))
    throw new StartupError(`${folder} is not a whole backup.`);
  if ((await kindAt(DATABASE_URL)) !== "empty")
    throw new StartupError("DATABASE_URL is not empty. Restore into a new database.");
  await cp(join(folder, MEDIA), MEDIA_DIR, { recursive: true });
  await postgresTool("pg_restore", DATABASE_URL, ["--single-transaction", "--", join(folder, DUMP)]);
}
