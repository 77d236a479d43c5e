import { api } from "@nightlife/contract";
import { afterEach, expect, test } from "vitest";
import { expectBalancedBooks, party, refundedTo } from "../../testing/party";
import { outcomeOf, testServer } from "../../testing/testServer";

const world = await testServer();
afterEach(() => expectBalancedBooks(world));

const HOUR = 3600;
const amounts = (requests) => requests.map(({ amountFen }) => amountFen);
const openAmounts = async (night) => amounts((await night.bill()).requests.filter(({ state }) => state === "open"));
const resolve = ({ id }, resolution) => world.admin.call(api.resolveRequest, { params: { id }, body: { resolution } });
const reopen = (who, { params }) => who.call(api.reopenBill, { params, body: { reason: "Late items" } });

test("the remainder goes to the initiator, and the last payment settles the outing", async () => {
  const night = await party(world, { free: 2 });
  await night.drink(250_000);
  expect(await night.bill()).toMatchObject({ subtotalFen: 250_000, totalFen: 300_000, dueFen: 200_000 });
  const requests = await night.request();
  expect(amounts(requests)).toEqual([66_668, 66_666, 66_666]);
  expect(await night.read()).toMatchObject({
    state: "settling",
    booking: { state: "closed" },
    viewer: { openRequest: { amountFen: 66_668 } },
  });
  expect((await night.host.call(api.getMap, { params: { id: night.event.id } })).tables[0].state).toBe("released");

  await night.payRequest(night.host, requests[0]);
  await night.payRequest(night.people[1], requests[1]);
  expect((await night.read()).state).toBe("settling");
  await night.payRequest(night.host, requests[2]);
  expect(await night.read()).toMatchObject({ state: "settled", ending: "paid" });
  expect((await night.people[2].call(api.listMyRequests)).items).toMatchObject([
    { state: "paid", paidBy: { id: night.host.id } },
  ]);
});

test("only the assigned manager adds items, only while live, and members get each one once", async () => {
  const night = await party(world, { free: 1 });
  const [stranger, colleague] = [await world.person(), await world.manager(night.event.venueId)];
  const [member, outsider] = [await world.connect(night.people[1]), await world.connect(stranger)];
  const add = (who, key = "k", qty = 2) =>
    who.call(
      api.addItem,
      { params: night.params, body: { name: "Gin", qty, unitFen: 30_000 } },
      { "idempotency-key": key },
    );

  expect(await outcomeOf(add(night.manager))).toBe("409 bill_not_open_yet");
  await world.advanceTo(night.event.startsAt);
  expect(await outcomeOf(add(night.host))).toBe("403 manager_only");
  expect(await outcomeOf(add(colleague))).toBe("404 not_found");
  expect(await outcomeOf(stranger.call(api.getBill, { params: night.params }))).toBe("404 not_found");

  const repeats = await Promise.all([add(night.manager), add(night.manager), add(night.manager)]);
  expect(new Set(repeats.map(({ id }) => id)).size).toBe(1);
  expect(await outcomeOf(add(night.manager, "k", 3))).toBe("422 idempotency_key_reused");
  await expect
    .poll(() => member.heard("bill:item"))
    .toMatchObject([{ name: "Gin", qty: 2, unitFen: 30_000, clientKey: "k" }]);
  expect(outsider.heard("bill:item")).toEqual([]);
  expect((await night.read()).booking.state).toBe("seated");
});

test("items are edited or voided, never erased, and members read the log", async () => {
  const night = await party(world, { free: 1 });
  const [kept, dropped] = await night.drink(10_000, 20_000);
  const on = ({ id }) => ({ ...night.params, itemId: id });
  await night.people[1].call(api.questionItem, { params: on(dropped) });
  expect(await world.noticesOf(night.manager)).toContain("item_questioned");
  await night.manager.call(api.editItem, { params: on(kept), body: { qty: 3, reason: "Three came" } });
  await night.manager.call(api.voidItem, { params: on(dropped), body: { reason: "Wrong table" } });

  expect(await night.bill()).toMatchObject({
    subtotalFen: 30_000,
    voidedItems: [{ id: dropped.id, questionedBy: [] }],
  });
  const { items } = await night.people[1].call(api.listBillLog, { params: night.params });
  expect(items.map(({ action }) => action)).toEqual(["voided", "edited", "questioned", "added", "added"]);
  expect(items[1]).toMatchObject({ before: { qty: 1 }, after: { qty: 3 }, reason: "Three came" });
  expect(await outcomeOf(night.add(1_000_000_000))).toBe("422 bill_too_large");
});

test("payment is requested after the end, with an item, for the version that was previewed", async () => {
  const night = await party(world, { free: 1 });
  await world.advanceTo(night.event.startsAt);
  expect(await outcomeOf(night.request())).toBe("409 event_not_over");
  await night.drink();
  expect(await outcomeOf(night.request())).toBe("409 bill_empty");
  await night.add(100);
  const body = { billVersion: (await night.bill()).version };
  await night.change({ shareDeposit: true });
  expect(await outcomeOf(night.host.call(api.requestPayment, { params: night.params, body }))).toBe("409 bill_changed");
  expect(await outcomeOf(night.people[1].call(api.requestPayment, { params: night.params, body }))).toBe(
    "403 initiator_only",
  );
  await night.request();
  expect(await outcomeOf(night.add(100))).toBe("409 bill_closed");
  expect(await outcomeOf(night.change({ shareDeposit: false }))).toBe("409 split_closed");
});

test("a member can add only themselves to an item", async () => {
  const night = await party(world, { free: 2 });
  const [host, ana, ben] = night.people;
  const [{ id: itemId }] = await night.drink(300_000);
  const params = { ...night.params, itemId };
  const assign = (who, ...people) =>
    who.call(api.assignItem, { params, body: { userIds: people.map(({ id }) => id) } });

  await assign(host, ana);
  expect(await outcomeOf(assign(ana))).toBe("403 only_add_yourself");
  expect(await outcomeOf(assign(ana, ana, ben))).toBe("403 only_add_yourself");
  expect(await outcomeOf(assign(host, night.manager))).toBe("422 not_a_member");
  expect((await ben.call(api.claimItem, { params })).forUserIds).toEqual([ana.id, ben.id]);
  expect(amounts(await night.request())).toEqual([0, 100_000, 100_000]);
});

test("a member asked for more can pay their agreed part, and the initiator carries the rest", async () => {
  const night = await party(world, { paying: 1 });
  const [host, ana] = night.people;
  await night.drink(500_000);
  await night.change({ shareDeposit: true });
  const [hosts, anas] = await night.request();
  expect(anas).toMatchObject({ amountFen: 225_000, agreedAmountFen: 175_000 });
  expect(await outcomeOf(host.call(api.chooseAgreedPart, { params: { id: anas.id } }))).toBe("403 forbidden");

  const inFlight = await host.call(api.placeOrder, { body: { kind: "billPayment", requestId: hosts.id } });
  const tooLarge = await ana.call(api.placeOrder, { body: { kind: "billPayment", requestId: anas.id } });
  expect(await ana.call(api.chooseAgreedPart, { params: { id: anas.id } })).toMatchObject({
    amountFen: 175_000,
    agreedAmountFen: null,
  });
  expect(await openAmounts(night)).toEqual([200_000, 175_000]);

  await world.submit(inFlight);
  await world.submit(tooLarge);
  expect(await openAmounts(night)).toEqual([175_000, 50_000]);
  expect(await refundedTo(ana)).toBe(225_000);
});

test("a cap lowered after requests went out refunds whoever paid more", async () => {
  const night = await party(world, { free: 1 });
  await night.drink(500_000);
  await night.payRequest(night.people[1], (await night.request())[1]);
  await night.change({ capFen: 150_000 });
  expect(await refundedTo(night.people[1])).toBe(50_000);
  expect(await openAmounts(night)).toEqual([250_000]);
});

test("a member's refund goes out at once, the initiator's on settling, less any write-off", async () => {
  const table = { capacity: 4, minSpendFen: 0, depositFen: 200_000 };
  const night = await party(world, { free: 1, paying: 1, table, terms: { shareDeposit: true } });
  const [host, , payer] = night.people;
  await night.drink(90_000);
  const requests = await night.request();
  expect(requests).toMatchObject([
    { amountFen: 0, state: "paid" },
    { amountFen: 30_000 },
    { amountFen: 0, working: { refundFen: 20_000 } },
  ]);
  expect([await refundedTo(host), await refundedTo(payer)]).toEqual([0, 20_000]);

  await resolve(requests[1], "writeOff");
  expect((await night.read()).state).toBe("settled");
  expect(await refundedTo(host)).toBe(170_000 - 30_000);
});

test("requests go out by themselves after 24 hours, with reminders", async () => {
  const night = await party(world, { free: 1 });
  const ana = night.people[1];
  await night.drink(100);
  await world.advance(23 * HOUR);
  expect((await night.read()).state).toBe("live");
  await world.advance(HOUR);
  const [, { id, dueAt }] = (await night.bill()).requests;
  expect(Math.round((Date.parse(dueAt) - (await world.now())) / 3_600_000)).toBe(48);

  await night.host.call(api.remindPayer, { params: { id } });
  expect(await outcomeOf(night.host.call(api.remindPayer, { params: { id } }))).toBe("429 reminded_recently");
  await world.advance(24 * HOUR);
  await world.advance(24 * HOUR);
  expect((await world.noticesOf(ana)).slice(-4)).toEqual([
    "request_opened",
    "request_reminder",
    "request_reminder",
    "request_overdue",
  ]);
});

test("a no-show forfeits the deposit and refunds shares, and can be reopened for items that waited", async () => {
  const night = await party(world, { paying: 1 });
  await night.drink();
  await world.advance(24 * HOUR);
  expect(await night.read()).toMatchObject({ state: "settled", ending: "noShow" });
  expect(await night.bill()).toMatchObject({ totalFen: 100_000, dueFen: 0 });
  expect([await refundedTo(night.host), await refundedTo(night.people[1])]).toEqual([0, 25_000]);

  await reopen(night.manager, night);
  await night.add(400_000);
  expect(amounts(await night.request())).toEqual([150_000, 150_000]);
});

test("a party that checked in and ordered nothing owes the minimum", async () => {
  const night = await party(world);
  await night.drink();
  await night.manager.call(api.checkInByTap, { params: night.params });
  await world.advance(24 * HOUR);
  expect(await openAmounts(night)).toEqual([200_000]);
});

test("reopening credits what was paid, and after 24 hours only operations can", async () => {
  const night = await party(world, { free: 1 });
  await night.drink(300_000);
  const [hosts, anas] = await night.request();
  await night.payRequest(night.people[1], anas);
  await resolve(hosts, "venue");
  await world.advance(25 * HOUR);
  expect(await outcomeOf(reopen(night.manager, night))).toBe("409 reopen_too_late");

  await reopen(world.admin, night);
  await night.add(50_000);
  expect(amounts(await night.request())).toEqual([25_000, 25_000]);
});

test("an outing with no table is settled when its event ends", async () => {
  const [event, ana] = [await world.event(), await world.person()];
  const { id } = await ana.call(api.startOuting, { body: { eventId: event.id, title: "Just dancing", maxPeople: 4 } });
  expect(await outcomeOf(ana.call(api.deleteMe))).toBe("409 account_has_outing");
  await world.advanceTo(event.endsAt);
  expect(await ana.call(api.getOuting, { params: { id } })).toMatchObject({ state: "settled", ending: "noTable" });
  expect(await outcomeOf(ana.call(api.deleteMe))).toBe("ok");
});
