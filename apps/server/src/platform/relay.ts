import { createAdapter } from "@socket.io/postgres-adapter";
import type { FastifyBaseLogger } from "fastify";
import type pg from "pg";
import type { Server } from "socket.io";
import { createDriver } from "./database/postgres";

export const relayMigrations = {
  "0002-sockets":
    "create table socket_io_attachments (id bigserial unique, created_at timestamptz default now(), payload bytea)",
};

/** Passes socket events to the other processes on this database. Gives the way to stop. */
export function relayBetweenProcesses(io: Server, databaseUrl: string, log: FastifyBaseLogger): () => Promise<void> {
  // One connection listens. One sends, which keeps events in order, and apart from the queue of requests.
  const pool = createDriver(databaseUrl, 2);
  // The adapter never gives back a listener whose connection broke, which would use up the pool.
  const lent = new Set<pg.PoolClient>();
  pool.on("acquire", (client) => lent.add(client)).on("release", (_error, client) => lent.delete(client));
  pool.on("connect", (client) => client.on("end", () => setImmediate(() => lent.has(client) && client.release(true))));

  io.adapter(createAdapter(pool, { errorHandler: (err) => log.warn({ err }, "A socket event was not relayed") }));
  return async () => {
    await io.of("/").adapter.close();
    await pool.end();
  };
}
