import { api } from "@nightlife/contract";
import { sql } from "kysely";
import pMap from "p-map";
import { afterAll, afterEach, expect, test } from "vitest";
import { clientOf } from "../../testing/client";
import { expectBalancedBooks, party, refundedTo } from "../../testing/party";
import { spawnDemo } from "../../testing/spawnDemo";
import { onPostgres, outcomeOf, testServer } from "../../testing/testServer";

const world = await testServer();
const second = onPostgres ? await spawnDemo({ databaseUrl: world.databaseUrl }) : undefined;
afterAll(() => second?.stop());
afterEach(() => expectBalancedBooks(world));

const race = test.runIf(onPostgres);
const ROUNDS = 4;
const tally = (outcomes) =>
  outcomes.reduce((counts, outcome) => ({ ...counts, [outcome]: (counts[outcome] ?? 0) + 1 }), {});
const people = (count) => pMap(Array(count).fill(), () => world.person(), { concurrency: 16 });

/** Holds every insert into `table` for a moment, so that rivals are sure to overlap. */
async function withPause(table, run) {
  const { db } = world.platform;
  await sql`create or replace function pause() returns trigger language plpgsql as 'begin perform pg_sleep(0.05); return null; end'`.execute(
    db,
  );
  await sql`create trigger pause after insert on ${sql.table(table)} execute function pause()`.execute(db);
  return run().finally(() => sql`drop trigger pause on ${sql.table(table)}`.execute(db));
}

race(
  "1,000 requests for 50 tables across two processes give exactly 50 holds",
  async () => {
    const tables = Array.from({ length: 50 }, (_, index) => ({
      label: `T${index}`,
      capacity: 4,
      minSpendFen: 0,
      depositFen: 100,
    }));
    const event = await world.event({ tables });
    const rivals = await world.crowd(1000);
    const outcomes = await Promise.all(
      rivals.map(({ token }, index) =>
        outcomeOf(
          clientOf([world.url, second.url][index % 2], token)(api.holdTable, {
            params: { id: event.tables[Math.floor(index / 20)].id },
          }),
        ),
      ),
    );
    expect(tally(outcomes)).toEqual({ ok: 50, "409 just_taken": 950 });
    const map = await world.admin.call(api.getMap, { params: { id: event.id } });
    expect(tally(map.tables.map(({ state }) => state))).toEqual({ held: 50 });
  },
  180_000,
);

race("what one process commits reaches a socket on the other", async () => {
  const [event, ana, ben] = [await world.event(), await world.person(), await world.person()];
  const watcher = await world.connect(ben);
  await watcher.emit("map:watch", { eventId: event.id });
  await clientOf(second.url, ana.token)(api.holdTable, { params: { id: event.tables[0].id } });
  await expect.poll(() => watcher.heard("seat:state")).toMatchObject([{ id: event.tables[0].id, state: "held" }]);
});

race("the last place goes to one person", async () => {
  const night = await party(world, { paying: 2 });
  const rivals = await people(8);
  const outcomes = await withPause("place_holds", () =>
    Promise.all(rivals.map((rival) => outcomeOf(world.join(rival, night.outing)))),
  );
  expect(tally(outcomes)).toEqual({ ok: 1, "409 outing_full": 7 });
  expect(await night.read()).toMatchObject({ state: "full", memberCount: 4 });
});

race("two people paying one request: one pays, and the other is refunded", async () => {
  const night = await party(world, { free: 1 });
  await night.drink(300_000);
  const [, { id: requestId }] = await night.request();
  const orders = await Promise.all(
    night.people.map((who) => who.call(api.placeOrder, { body: { kind: "billPayment", requestId } })),
  );
  await withPause("messages", () => Promise.all(orders.map((order) => world.submit(order))));
  expect((await Promise.all(night.people.map(refundedTo))).toSorted()).toEqual([0, 100_000]);
});

race("an item against Request payment: exactly one wins, and the requests match the bill", async () => {
  for (let round = 0; round < ROUNDS; round++) {
    const night = await party(world);
    await night.drink(300_000);
    const body = { billVersion: (await night.bill()).version };
    const moves = [() => night.add(50_000), () => night.host.call(api.requestPayment, { params: night.params, body })];
    const outcomes = await withPause("bill_log", () =>
      Promise.all((round % 2 ? moves : moves.toReversed()).map((move) => outcomeOf(move()))),
    );
    expect(tally(outcomes).ok).toBe(1);
    const { state, dueFen, requests } = await night.bill();
    expect([dueFen, requests.map(({ amountFen }) => amountFen)]).toEqual(
      state === "live" ? [250_000, []] : [200_000, [200_000]],
    );
  }
});

race.each(["outing", "event"])("a payment against cancelling the %s ends refunded either way", async (what) => {
  for (let round = 0; round < ROUNDS; round++) {
    const [night, ben] = [await party(world), await world.person()];
    const order = await ben.call(api.placeOrder, {
      body: { kind: "share", outingId: night.outing.id, inviteCode: night.outing.inviteCode },
    });
    const cancel = async () => {
      await new Promise((resolve) => setTimeout(resolve, round * 25));
      await (what === "outing"
        ? night.host.call(api.cancelOuting, { params: night.params })
        : world.admin.call(api.cancelEvent, { params: { id: night.event.id } }));
    };
    await withPause("outing_members", () => Promise.all([world.submit(order), cancel()]));
    await world.advance(0);
    expect([await refundedTo(ben), await refundedTo(night.host)]).toEqual([25_000, 100_000]);
  }
});
