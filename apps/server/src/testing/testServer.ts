import { afterAll, inject } from "vitest";
import { startDemo } from "../cli/startDemo";
import { clientOf } from "./client";
import { createCrowd } from "./crowd";
import { createDatabase } from "./postgres";
import { connectSocket } from "./sockets";
import { createWorld } from "./world";

export const onPostgres = inject("postgresUrl") !== undefined;

export const freshDatabaseUrl = async () => (onPostgres ? createDatabase(inject("postgresUrl")) : undefined);

/** The real server, empty, for one test file: `const world = await testServer()` at its top. */
export async function testServer(env = {}) {
  const databaseUrl = await freshDatabaseUrl();
  const { url, platform, close } = await startDemo({
    port: 0,
    data: "memory",
    empty: true,
    env: { DATABASE_URL: databaseUrl, ...env },
  });
  afterAll(close);

  /** The keys of the notices that someone can read, oldest first. */
  async function noticesOf({ id }) {
    const rows = await platform.db
      .selectFrom("messages")
      .innerJoin("threadMembers", "threadMembers.threadId", "messages.threadId")
      .select("notice")
      .where("userId", "=", id)
      .whereRef("seq", ">", "afterSeq")
      .where("notice", "is not", null)
      .orderBy("messages.id")
      .execute();
    return rows.map(({ notice }) => notice.key);
  }

  return {
    ...(await createWorld(url)),
    platform,
    databaseUrl,
    noticesOf,
    crowd: (count) => createCrowd(platform, (token) => clientOf(url, token), count),
    connect: (who) => connectSocket(url, who),
  };
}

/** "409 just_taken" for a call that is refused, and "ok" for one that isn't. */
export const outcomeOf = (call) =>
  call.then(
    () => "ok",
    (error) => (error.status ? `${error.status} ${error.code}` : Promise.reject(error)),
  );
