import { access, constants, mkdir } from "node:fs/promises";
import { api } from "@nightlife/contract";
import { authenticator } from "../features/accounts/sessions";
import { assemble, migrateFeatures, type Assembly } from "../platform/assemble";
import type { Config } from "../platform/config";
import { openDatabase } from "../platform/database/database";
import type { Feature } from "../platform/feature";
import { read } from "../platform/http/endpoints";
import { StartupError } from "../platform/startupError";
import { productFeatures } from "../product";
import { claimDatabase } from "./databaseKind";
import { listen } from "./listen";
import { productionSettings } from "./settings";

const notADemo: Feature = { endpoints: [read(api.getServerInfo, async ({ now }) => ({ now, demo: null }))] };
const features = [...productFeatures, notADemo];

async function requireWritable(folder: string) {
  await mkdir(folder, { recursive: true })
    .then(() => access(folder, constants.W_OK))
    .catch((error: Error) => Promise.reject(new StartupError(`MEDIA_DIR can't be written to: ${error.message}`)));
}

/** The production server, migrated, and not yet listening or sweeping. */
export async function openProduction(env: Config["env"]): Promise<Assembly> {
  const { config, databaseUrl } = productionSettings(env);
  await requireWritable(config.mediaDir);
  const database = await openDatabase({ url: databaseUrl });
  await claimDatabase(database.db, "production");
  await migrateFeatures(database.db, features);
  return assemble(config, database, features, authenticator);
}

export async function startProduction(env: Config["env"]) {
  const { host, port } = productionSettings(env);
  const server = await openProduction(env);
  const url = `http://${host}:${await listen(server, host, port)}`;
  server.platform.sweeper.start(server.platform);
  return { ...server, url };
}
