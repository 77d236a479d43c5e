import { readFileSync } from "node:fs";
import { api } from "@nightlife/contract";
import { sql } from "kysely";
import { expect, onTestFinished, test } from "vitest";
import { claimDatabase } from "./cli/databaseKind";
import { startDemo } from "./cli/startDemo";
import { sandbox } from "./features/sandbox/feature";
import { migrateFeatures } from "./platform/assemble";
import { openDatabase } from "./platform/database/database";
import { productFeatures } from "./product";
import { expectBalancedBooks } from "./testing/party";
import { freshDatabaseUrl, onPostgres } from "./testing/testServer";
import { createWorld } from "./testing/world";

const EVENT_ENDED_AT = Date.parse("2027-01-08T16:43:43Z");

async function format1Database() {
  const url = await freshDatabaseUrl();
  const { db } = await openDatabase({ url });
  await claimDatabase(db, "demo");
  const released = [...productFeatures, sandbox].map(({ migrations = {} }) => ({
    migrations: Object.fromEntries(Object.entries(migrations).filter(([name]) => name < "2000")),
  }));
  await migrateFeatures(db, released);
  await sql.raw(readFileSync(new URL("testing/format1.sql", import.meta.url), "utf8")).execute(db);
  await db.destroy();
  return url;
}

test.runIf(onPostgres)("a bill that format 1 left open keeps its figures, and settles", async () => {
  const env = { DATABASE_URL: await format1Database() };
  const { url, platform, close } = await startDemo({ port: 0, data: "memory", empty: true, idle: true, env });
  onTestFinished(close);
  platform.clock.offsetMs = EVENT_ENDED_AT + 60_000 - Date.now();
  const world = await createWorld(url);
  const host = await world.signIn("+8613900000002");

  const [{ id, title }] = (await host.call(api.listMyOutings)).items;
  const bill = await host.call(api.getBill, { params: { id } });
  expect([title, ...bill.split.map(({ requestFen, agreedPartFen }) => [requestFen, agreedPartFen])]).toEqual([
    "周五生日派对",
    [25_000, null],
    [250_000, 100_000],
    [0, 100_000],
  ]);

  const { requests } = await host.call(api.requestPayment, { params: { id }, body: { billVersion: bill.version } });
  for (const request of requests.filter(({ state }) => state === "open"))
    await world.pay(host, { kind: "billPayment", requestId: request.id });
  expect((await host.call(api.getOuting, { params: { id } })).state).toBe("settled");
  await expectBalancedBooks(world);
});
