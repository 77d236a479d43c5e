import { api } from "@nightlife/contract";
import { sql } from "kysely";
import { afterEach, expect, test } from "vitest";
import { expectBalancedBooks, party, refundedTo } from "../../testing/party";
import { outcomeOf, testServer } from "../../testing/testServer";

const world = await testServer();
afterEach(() => expectBalancedBooks(world));

const PAST_CUT_OFF = 25 * 3600;
const orderShare = (who, { id, inviteCode }) =>
  who.call(api.placeOrder, { body: { kind: "share", outingId: id, inviteCode } });

test("a new outing is open and private, and goes public only with a locked table", async () => {
  const [event, ana, ben] = [await world.event(), await world.person(), await world.person()];
  const outing = await ana.call(api.startOuting, { body: { eventId: event.id, title: " Friday ", maxPeople: "６" } });
  expect(outing).toMatchObject({ title: "Friday", maxPeople: 6, state: "open", visibility: "private", shareFen: 0 });
  const params = { id: outing.id };
  const publish = (who) => who.call(api.changeOuting, { params, body: { visibility: "public" } });
  expect(await outcomeOf(publish(ana))).toBe("409 needs_locked_table");
  expect(await outcomeOf(ben.call(api.getOuting, { params }))).toBe("404 not_found");
  expect(await outcomeOf(ben.call(api.joinOuting, { params }))).toBe("404 not_found");

  await world.lockTable(ana, event.tables[0], outing.id);
  await publish(ana);
  const seen = await ben.call(api.getOuting, { params });
  expect(seen).toMatchObject({ shareFen: 25_000, inviteCode: null, threadId: null, booking: { passCode: null } });
  expect(seen.viewer).toMatchObject({ joinRefusal: null, likelyTotal: { nowFen: 100_000, whenFullFen: 50_000 } });
  expect(JSON.stringify(seen)).not.toContain(ana.phone.slice(3));
  expect(await outcomeOf(ben.call(api.getBill, { params }))).toBe("403 members_only");
  expect(await outcomeOf(ben.call(api.joinOuting, { params }))).toBe("422 share_due");
  expect(await outcomeOf(publish(ben))).toBe("403 initiator_only");

  await ana.call(api.changeOuting, { params, body: { sharesEnabled: false } });
  expect((await ben.call(api.joinOuting, { params })).members.map(({ userId }) => userId)).toEqual([ana.id, ben.id]);
  expect(await world.noticesOf(ben)).toEqual(["member_joined"]);
});

test("a reset invite stops working", async () => {
  const [night, ben] = [await party(world), await world.person()];
  const { inviteCode } = await night.host.call(api.resetInvite, { params: night.params });
  expect(await outcomeOf(ben.call(api.openInvite, { params: { code: night.outing.inviteCode } }))).toBe(
    "404 not_found",
  );
  expect(await ben.call(api.openInvite, { params: { code: inviteCode } })).toMatchObject({
    id: night.outing.id,
    inviteCode: null,
  });
});

test("ordering a share holds the place for ten minutes, and late money for a taken place goes back", async () => {
  const night = await party(world, { paying: 1, table: { capacity: 3, minSpendFen: 0, depositFen: 100_000 } });
  const [slow, quick] = [await world.person(), await world.person()];
  const order = await orderShare(slow, night.outing);
  expect(order.amountFen).toBe(33_334);
  await world.advance(300);
  expect((await orderShare(slow, night.outing)).expiresAt).toBe(order.expiresAt);
  expect(await outcomeOf(orderShare(quick, night.outing))).toBe("409 outing_full");
  expect(await outcomeOf(night.change({ maxPeople: 2 }))).toBe("422 too_many_members");

  await world.advance(301);
  await world.join(quick, night.outing);
  await world.submit(order);
  expect(await night.read()).toMatchObject({ state: "full", memberCount: 3 });
  expect([await refundedTo(slow), await world.noticesOf(slow)]).toEqual([33_334, ["refund_late"]]);
});

test("leaving refunds the share until the cut-off, and after it credits the initiator", async () => {
  const night = await party(world, { paying: 3 });
  const [host, early, late] = night.people;
  const leave = (who, body) => who.call(api.leaveOuting, { params: night.params, body });
  expect(await outcomeOf(leave(host))).toBe("422 initiator_stays");
  await leave(early, { expectedRefundFen: 25_000 });
  expect([(await night.read()).state, await refundedTo(early)]).toEqual(["open", 25_000]);

  await world.advance(PAST_CUT_OFF);
  expect(await outcomeOf(leave(late, { expectedRefundFen: 25_000 }))).toBe("409 refund_changed");
  expect((await night.read(late)).viewer.leaveRefundFen).toBe(0);
  await leave(late);
  expect(await refundedTo(late)).toBe(0);

  await night.drink(300_000);
  expect(await outcomeOf(leave(night.people[3]))).toBe("409 event_started");
  expect((await night.request()).map(({ amountFen }) => amountFen)).toEqual([75_000, 75_000]);
});

test("someone removed is refunded even after the cut-off, and can't come back", async () => {
  const night = await party(world, { paying: 1 });
  const ben = night.people[1];
  await world.advance(PAST_CUT_OFF);
  await night.host.call(api.removeMember, { params: { ...night.params, userId: ben.id } });
  expect(await refundedTo(ben)).toBe(25_000);
  expect(await outcomeOf(orderShare(ben, night.outing))).toBe("403 cannot_join");
});

test.each([
  [0, 100_000],
  [PAST_CUT_OFF, 0],
])("cancelling after %i s refunds the shares and %i of the deposit, as previewed", async (wait, depositRefundFen) => {
  const night = await party(world, { paying: 1 });
  await world.advance(wait);
  expect(await night.host.call(api.previewCancellation, { params: night.params })).toMatchObject({
    depositRefundFen,
    depositForfeitFen: 100_000 - depositRefundFen,
    shares: [{ refundFen: 25_000 }],
  });
  expect((await night.host.call(api.cancelOuting, { params: night.params })).state).toBe("cancelled");
  expect([await refundedTo(night.host), await refundedTo(night.people[1])]).toEqual([depositRefundFen, 25_000]);
  expect((await night.host.call(api.getMap, { params: { id: night.event.id } })).tables[0].state).toBe("free");

  await world.admin.call(api.cancelEvent, { params: { id: night.event.id } });
  expect(await refundedTo(night.host)).toBe(100_000);
});

test("a cancelled event refunds everyone and tells them", async () => {
  const night = await party(world, { paying: 1 });
  await world.advance(PAST_CUT_OFF);
  await world.admin.call(api.cancelEvent, { params: { id: night.event.id } });
  expect(await night.read()).toMatchObject({ state: "cancelled", ending: "eventCancelled" });
  expect([await refundedTo(night.host), await refundedTo(night.people[1])]).toEqual([100_000, 25_000]);
  expect(await world.noticesOf(night.people[1])).toContain("outing_event_cancelled");
  const chat = await night.host.call(api.listMessages, { params: { id: night.outing.threadId } });
  expect(chat.items.at(-1).notice.key).toBe("outing_event_cancelled");
});

test("a cap that someone joined under is only lowered, and changes of terms are announced", async () => {
  const night = await party(world, { free: 1 });
  await night.change({ capFen: 50_000 });
  await night.change({ capFen: 90_000, shareDeposit: true, leftOut: [night.people[1].id] });
  expect((await world.noticesOf(night.people[1])).slice(-4)).toEqual([
    "cap_set",
    "deposit_shared",
    "cap_set",
    "left_out_set",
  ]);
  expect(await outcomeOf(night.change({ leftOut: [night.host.id] }))).toBe("422 initiator_stays");

  await world.join(await world.person(), night.outing);
  expect(await outcomeOf(night.change({ capFen: 90_001 }))).toBe("422 cap_promised");
  expect(await outcomeOf(night.change({ capFen: null }))).toBe("422 cap_promised");
  expect(await night.change({ capFen: 80_000 })).toMatchObject({ capFen: 80_000, capPromised: true });
});

test("a deleted account's number, and every nickname and title that it used, are nowhere in the database", async () => {
  const night = await party(world, { free: 1 });
  const [stayer, leaver] = [await world.person("Zephyrine"), await world.person("Quillon")];
  for (const guest of [stayer, leaver]) await world.join(guest, night.outing);
  await stayer.call(api.updateMe, { body: { nickname: "Xanthippe" } });

  const { id } = await world.lockTable(leaver, (await world.event()).tables[0]);
  const retitle = (title) => leaver.call(api.changeOuting, { params: { id }, body: { title } });
  await world.join(night.host, await retitle("Ozymandias turns 30"));
  await retitle("Wolfsbane night");
  await leaver.call(api.cancelOuting, { params: { id } });

  await leaver.call(api.leaveOuting, { params: night.params });
  await night.host.call(
    api.changeOuting,
    { params: night.params, body: { note: "Hi" } },
    { "idempotency-key": crypto.randomUUID() },
  );
  const [item] = await night.drink(400_000);
  await stayer.call(api.questionItem, { params: { ...night.params, itemId: item.id } });
  for (const request of await night.request()) await night.payRequest(night.host, request);
  const numbers = [stayer, leaver].map(({ phone }) => phone.slice(1));
  const traces = ["Zephyrine", "Xanthippe", "Quillon", "Ozymandias", "Wolfsbane", ...numbers].join("|");
  async function tablesWithTraces() {
    const { db } = world.platform;
    const found = [];
    for (const { name } of (await sql`select tablename as name from pg_tables where schemaname = 'public'`.execute(db))
      .rows)
      if ((await sql`select 1 from ${sql.table(name)} t where t::text ~ ${traces}`.execute(db)).rows.length > 0)
        found.push(name);
    return found.sort();
  }
  expect(await tablesWithTraces()).toEqual([
    "former_names",
    "idempotency_keys",
    "messages",
    "orders",
    "outings",
    "users",
  ]);
  for (const guest of [stayer, leaver]) await guest.call(api.deleteMe);
  expect(await tablesWithTraces()).toEqual([]);
});
