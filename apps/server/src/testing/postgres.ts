import { execFile } from "node:child_process";
import { randomBytes } from "node:crypto";
import { once } from "node:events";
import { existsSync, readdirSync } from "node:fs";
import { chmod, mkdtemp, rm } from "node:fs/promises";
import { createServer } from "node:net";
import { tmpdir } from "node:os";
import { delimiter, join } from "node:path";
import { promisify } from "node:util";
import pg from "pg";

const DEBIAN_VERSIONS = "/usr/lib/postgresql";

/** The folder of PostgreSQL's server programs, if they are installed. */
export function postgresPrograms() {
  const versions = existsSync(DEBIAN_VERSIONS) ? readdirSync(DEBIAN_VERSIONS).sort((a, b) => b - a) : [];
  const folders = [
    ...versions.map((version) => join(DEBIAN_VERSIONS, version, "bin")),
    ...process.env.PATH.split(delimiter),
  ];
  return folders.find((folder) => existsSync(join(folder, "initdb")));
}

/** Tests run on PostgreSQL where it is installed, and otherwise, or with TEST_ON=pglite, on PGlite. */
export const testsUsePostgres = () => process.env.TEST_ON !== "pglite" && postgresPrograms() !== undefined;

export async function freePort() {
  const probe = createServer().listen(0, "127.0.0.1");
  await once(probe, "listening");
  const { port } = probe.address();
  await once(probe.close(), "close");
  return port;
}

/** A throw-away cluster on loopback. Only a `durable` one syncs its commits to disk. */
export async function startPostgres({ durable = false } = {}) {
  const folder = await mkdtemp(join(tmpdir(), "nightlife-pg-"));
  await chmod(folder, 0o777);
  const data = join(folder, "data");
  const port = await freePort();

  // PostgreSQL refuses to run as root.
  const asUser = process.getuid?.() === 0 ? ["runuser", "-u", "postgres", "--"] : [];
  function run(program, ...args) {
    const [command, ...rest] = [...asUser, join(postgresPrograms(), program), "-D", data, ...args];
    return promisify(execFile)(command, rest, { cwd: folder });
  }
  const settings = `-p ${port} -h 127.0.0.1 -k ${folder} -N 200 -c shared_buffers=512MB ${durable ? "" : "-F"}`;
  const control = (action) => run("pg_ctl", "-w", "-m", "immediate", "-l", join(folder, "log"), "-o", settings, action);

  await run("initdb", "-U", "postgres", "-A", "trust", "-E", "UTF8", "--no-locale", "--no-sync");
  await control("start");
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    folder,
    /** As after a crash. */
    restart: () => control("restart"),
    stop: () => control("stop").finally(() => rm(folder, { recursive: true })),
  };
}

/** Makes an empty database in the cluster and answers its URL. */
export async function createDatabase(clusterUrl) {
  const name = `test_${randomBytes(6).toString("hex")}`;
  const client = new pg.Client(clusterUrl);
  await client.connect();
  await client.query(`create database ${name}`);
  await client.end();
  return new URL(name, clusterUrl).href;
}
