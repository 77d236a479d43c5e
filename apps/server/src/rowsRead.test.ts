import { api } from "@nightlife/contract";
import { sql } from "kysely";
import pg from "pg";
import { expect, test } from "vitest";
import { onPostgres, testServer } from "./testing/testServer";

const world = await testServer();
const { db } = world.platform;
const [SEATS, PEOPLE] = [2000, 5000];

/** A connection hands in its counts when it ends. */
async function rowsRead() {
  const client = new pg.Client(world.databaseUrl);
  await client.connect();
  await client.query(`select pg_terminate_backend(pid, 5000) from pg_stat_activity
    where datname = current_database() and pid <> pg_backend_pid()`);
  const { rows } = await client.query("select relname, seq_tup_read + idx_tup_fetch as read from pg_stat_user_tables");
  await client.end();
  return Object.fromEntries(rows.map(({ relname, read }) => [relname, read]));
}

test.runIf(onPostgres)("a checkout reads neither every seat nor every person, though statistics are old", async () => {
  const seats = Array.from({ length: SEATS }, (_, index) => `S${index + 1}`);
  const event = await world.event({ tiers: [{ name: "Seated", priceFen: 30_000, quota: SEATS, seats }] });
  for (let hired = 0; hired < 8; hired++) await world.manager(event.venueId);
  await world.crowd(250);
  await sql`alter table users set (autovacuum_enabled = off); analyze`.execute(db);
  const [buyer] = await world.crowd(PEOPLE);
  await world.manager(event.venueId);

  const before = await rowsRead();
  await buyer.call(api.holdSeat, { params: { id: event.seats[0].id } });
  await world.pay(buyer, { kind: "ticket", seatIds: [event.seats[0].id] });
  await world.lockTable(buyer, event.tables[0]);
  const after = await rowsRead();

  expect.soft(after.seats - before.seats).toBeLessThan(SEATS);
  expect.soft(after.users - before.users).toBeLessThan(PEOPLE);
});
