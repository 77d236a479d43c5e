import { createAdapter } from "@socket.io/postgres-adapter";
import type { FastifyBaseLogger } from "fastify";
import type pg from "pg";
import type { Server } from "socket.io";
import { createDriver } from "./database/postgres";

export const relayMigrations = {
  "0002-sockets":
    "create table socket_io_attachments (id bigserial unique, created_at timestamptz default now(), payload bytea)",
};

const NOTIFY = "SELECT pg_notify($1, $2)";
// An announcement needn't survive a crash, so it doesn't wait for the disk.
const NOTIFY_ALL = `
  select set_config('synchronous_commit', 'off', true), pg_notify(channel, payload)
  from unnest($1::text[], $2::text[]) as message(channel, payload)`;
const RELISTEN_MS = 500;

/** Sends notifications in order, taking all that gathered during the last round trip in one statement. */
function batchingSender(pool: pg.Pool, onError: (error: unknown) => void) {
  const queue: unknown[][] = [];
  let sending: Promise<void> | undefined;
  async function drain() {
    while (queue.length > 0) {
      const batch = queue.splice(0);
      await pool
        .query(NOTIFY_ALL, [batch.map(([channel]) => channel), batch.map(([, payload]) => payload)])
        .catch(onError);
    }
    sending = undefined;
  }
  return {
    send(values: unknown[]) {
      queue.push(values);
      sending ??= drain();
    },
    finished: () => sending,
  };
}

/** Passes socket events to the other processes on this database. Gives the way to stop. */
export function relayBetweenProcesses(io: Server, databaseUrl: string, log: FastifyBaseLogger): () => Promise<void> {
  const errorHandler = (err: unknown) => log.warn({ err }, "A socket event was not relayed");
  const pool = createDriver(databaseUrl, 3);
  const sender = batchingSender(pool, errorHandler);
  let listener: pg.PoolClient | undefined;
  pool.on("release", (_error, client) => client === listener && (listener = undefined));

  const forAdapter = {
    // Answering at once also lets this process's own sockets hear without waiting for the database.
    query: async (text: string, values: unknown[] = []) =>
      text === NOTIFY ? sender.send(values) : pool.query(text, values),
    // The adapter asks for a connection only to listen on, and again when that one breaks.
    async connect() {
      const client = await pool.connect();
      if (listener) {
        listener.release(true);
        // Events were missed meanwhile. Phones fetch what they missed whenever they reconnect.
        setTimeout(() => io.sockets.sockets.forEach(({ conn }) => conn.close()), RELISTEN_MS).unref();
      }
      listener = client;
      return client;
    },
  };
  io.adapter(createAdapter(forAdapter as unknown as pg.Pool, { errorHandler }));

  return async () => {
    await io.of("/").adapter.close();
    await sender.finished();
    // The adapter gives back a listener that works, but not a broken one.
    listener?.release(true);
    await pool.end();
  };
}
