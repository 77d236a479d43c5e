import type { FastifyInstance } from "fastify";
import { Server } from "socket.io";
import { Clock } from "./clock";
import type { Config } from "./config";
import { migrate, type Database } from "./database/database";
import { platformMigrations, type Db } from "./database/tables";
import type { Authenticator, Feature } from "./feature";
import { closeHttp, createHttp, equipHttp } from "./http/createHttp";
import { mountEndpoint } from "./http/endpoints";
import { forgetOldKeys } from "./http/idempotency";
import { createBoss, startQueues } from "./jobs";
import { serveSockets } from "./realtime";
import { relayBetweenProcesses, relayMigrations } from "./relay";
import type { Platform } from "./scope";
import { Sweeper } from "./sweeps";

export type Assembly = {
  app: FastifyInstance;
  platform: Platform;
  /** Finishes the requests and sweeps under way, then closes the database. */
  close(): Promise<void>;
};

const MAX_SOCKET_MESSAGE_BYTES = 100_000;

export function migrateFeatures(db: Db, features: Feature[]): Promise<void> {
  return migrate(
    db,
    Object.assign({}, platformMigrations, relayMigrations, ...features.map((feature) => feature.migrations)),
  );
}

/** Puts a server together on a migrated database. The caller listens, then starts `platform.sweeper`. */
export async function assemble(
  config: Config,
  { db, pool, url }: Database,
  features: Feature[],
  authenticator: Authenticator,
): Promise<Assembly> {
  const app = createHttp(config);
  const io = new Server(app.server, { serveClient: false, maxHttpBufferSize: MAX_SOCKET_MESSAGE_BYTES });
  const closeRelay = url ? relayBetweenProcesses(io, url, app.log) : undefined;

  const sweeps = [...features.flatMap((feature) => feature.sweeps ?? []), forgetOldKeys];
  const platform: Platform = {
    config,
    db,
    pool,
    io,
    clock: new Clock(),
    log: app.log,
    boss: createBoss(db),
    sweeper: new Sweeper(sweeps),
    provisions: features.flatMap((feature) => feature.provides ?? []),
  };

  await startQueues(platform, sweeps);
  await equipHttp(app, platform);
  for (const feature of features) {
    await app.register(async (scope) => {
      await feature.mount?.(scope, platform);
      for (const endpoint of feature.endpoints ?? []) mountEndpoint(scope, platform, authenticator, endpoint);
    });
  }
  serveSockets(
    platform,
    authenticator,
    features.flatMap((feature) => feature.sockets ?? []),
  );

  async function close() {
    await platform.sweeper.stop();
    // Dropping the transports, not disconnecting, lets clients reconnect by themselves to another process.
    io.engine.close();
    await closeHttp(app);
    await closeRelay?.();
    await platform.boss.stop({ graceful: false, wait: true });
    await db.destroy();
  }
  return { app, platform, close };
}
