import { api } from "@nightlife/contract";
import { afterEach, expect, test } from "vitest";
import { expectBalancedBooks, party } from "../../testing/party";
import { outcomeOf, testServer } from "../../testing/testServer";
import { nextWorkingMoment } from "./workingHours";

const world = await testServer();
afterEach(() => expectBalancedBooks(world));

const hold = (who, { id }, outingId) => who.call(api.holdTable, { params: { id }, body: { outingId } });
const states = async ({ id }) =>
  (await world.admin.call(api.getMap, { params: { id } })).tables.map(({ state }) => state);
const orderDeposit = (who, { bookingId }) => who.call(api.placeOrder, { body: { kind: "deposit", bookingId } });
const outingOf = (who, { outingId }) => who.call(api.getOuting, { params: { id: outingId } });
const scene = async (fields) => [await world.event(fields), await world.person(), await world.person()];

test("a hold is free the instant it expires, with no sweep, and asking again doesn't extend it", async () => {
  const [event, ana, ben] = await scene();
  const first = await hold(ana, event.tables[0]);
  await world.advance(590);
  expect(await hold(ana, event.tables[0])).toEqual(first);
  await expect(hold(ben, event.tables[0])).rejects.toMatchObject({
    status: 409,
    message: expect.stringContaining("Just taken — pick another"),
  });

  await world.platform.db
    .updateTable("bookings")
    .set({ heldUntil: world.platform.clock.now() })
    .where("id", "=", first.bookingId)
    .execute();
  expect(await states(event)).toEqual(["free", "free", "free"]);
  expect(await outcomeOf(orderDeposit(ana, first))).toBe("409 hold_expired");
  expect(await outcomeOf(hold(ben, event.tables[0]))).toBe("ok");
});

test("picking another table releases the first, unless the other is taken, and the map hears of it", async () => {
  const [event, ana, ben] = await scene();
  const watcher = await world.connect(ben);
  await watcher.emit("map:watch", { eventId: event.id });
  const first = await hold(ana, event.tables[0]);
  await hold(ben, event.tables[2]);
  expect(await outcomeOf(hold(ana, event.tables[2]))).toBe("409 just_taken");
  expect(await states(event)).toEqual(["held", "free", "held"]);

  expect((await hold(ana, event.tables[1])).outingId).toBe(first.outingId);
  expect(await states(event)).toEqual(["free", "held", "held"]);
  const heardOfFirst = () => watcher.heard("seat:state").filter(({ id }) => id === event.tables[0].id);
  await expect.poll(() => heardOfFirst().map(({ state }) => state)).toEqual(["held", "free"]);
});

test("an outing made for a hold lapses with it, and a late deposit brings it back", async () => {
  const [event, ana] = await scene();
  const held = await hold(ana, event.tables[0]);
  const order = await orderDeposit(ana, held);
  await world.advance(601);
  expect(await outingOf(ana, held)).toMatchObject({ state: "cancelled", ending: "lapsed", booking: null });
  expect((await ana.call(api.listMyOutings)).items).toEqual([]);

  await world.submit(order);
  expect(await outingOf(ana, held)).toMatchObject({ state: "open", booking: { state: "locked" } });
  expect((await ana.call(api.listMyBookings)).items).toMatchObject([{ id: held.bookingId, table: { label: "A1" } }]);
});

test("an outing that something was done with outlives its hold", async () => {
  const [event, ana] = await scene();
  const held = await hold(ana, event.tables[0]);
  await ana.call(api.changeOuting, { params: { id: held.outingId }, body: { title: "Ours" } });
  await world.advance(601);
  expect(await outingOf(ana, held)).toMatchObject({ state: "open", booking: null });
});

test("a deposit paid within the hold locks the table even after the doors open, and a later one doesn't", async () => {
  const [event, ana, ben] = await scene({ startsInHours: 0.05 });
  const [anas, bens] = [await hold(ana, event.tables[0]), await hold(ben, event.tables[1])];
  const orders = [await orderDeposit(ana, anas), await orderDeposit(ben, bens)];
  await world.advance(300);
  await world.submit(orders[0]);
  await world.advance(301);
  await world.submit(orders[1]);
  expect(await states(event)).toEqual(["locked", "free", "free"]);
  expect(await outcomeOf(hold(ben, event.tables[1]))).toBe("409 event_started");
});

test("a table must seat the party, and then limits it", async () => {
  const tables = [2, 3].map((capacity) => ({ label: `T${capacity}`, capacity, minSpendFen: 0, depositFen: 0 }));
  const [event, ana, ben] = await scene({ tables });
  const outing = await ana.call(api.startOuting, { body: { eventId: event.id, title: "Us", maxPeople: 6 } });
  await world.join(ben, outing);
  await world.join(await world.person(), outing);
  expect(await outcomeOf(hold(ana, event.tables[0], outing.id))).toBe("422 table_too_small");
  expect(await outcomeOf(hold(ben, event.tables[1], outing.id))).toBe("403 initiator_only");

  const held = await hold(ana, event.tables[1], outing.id);
  expect(await outingOf(ana, held)).toMatchObject({ state: "full", peopleLimit: 3 });
  expect(await orderDeposit(ana, held)).toMatchObject({ state: "paid", payUrl: null });
});

test("someone waiting is told once, when a table that fits frees up", async () => {
  const [event, ana, ben] = await scene();
  await ben.call(api.wishForTable, { params: { id: event.id }, body: { partySize: 5, budgetFen: 500_000 } });
  for (const table of [event.tables[0], event.tables[2], event.tables[1]]) await hold(ana, table);
  expect(await world.noticesOf(ben)).toEqual([]);
  await world.advance(601);
  await hold(ana, event.tables[1]);
  await ana.call(api.releaseTable, { params: { id: event.tables[1].id } });
  expect(await world.noticesOf(ben)).toEqual(["table_freed"]);
});

test("the least busy manager is assigned, and a handover or a lost role moves the table", async () => {
  const [event, ana, ben] = await scene();
  const managers = [await world.manager(event.venueId), await world.manager(event.venueId)];
  const outings = [await world.lockTable(ana, event.tables[0]), await world.lockTable(ben, event.tables[1])];
  expect(outings.map(({ booking }) => booking.managerId)).toEqual(managers.map(({ id }) => id));

  const params = { id: outings[0].id };
  const handOver = (who, { id }) => who.call(api.handOver, { params, body: { managerId: id } });
  expect(await outcomeOf(handOver(managers[1], managers[1]))).toBe("403 manager_only");
  expect(await outcomeOf(handOver(managers[0], ben))).toBe("422 manager_not_at_venue");
  await handOver(managers[0], managers[1]);
  expect(await outcomeOf(managers[0].call(api.getBill, { params }))).toBe("404 not_found");
  expect(await world.noticesOf(managers[0])).toEqual([]);

  await world.admin.call(api.updateUser, { params: { id: managers[1].id }, body: { role: "user" } });
  expect(await outcomeOf(managers[1].call(api.getBill, { params }))).toBe("404 not_found");
  expect((await ana.call(api.getOuting, { params })).booking.managerId).toBe(managers[0].id);
});

test("outside working hours the thread says when to expect a manager, at the latest by the start", async () => {
  const hourIn = async (hours) => new Date((await world.now()) + hours * 3_600_000).toISOString().slice(11, 16);
  const { id: venueId } = await world.venue({
    timeZone: "UTC",
    workingHours: { from: await hourIn(5), to: await hourIn(6) },
  });
  const [later, sooner] = [await party(world, { venueId }), await party(world, { venueId, startsInHours: 2 })];
  const assigned = async () => [
    (await later.read()).booking.managerId !== null,
    (await sooner.read()).booking.managerId !== null,
  ];
  expect(await world.noticesOf(later.host)).toContain("manager_expected");
  expect(await assigned()).toEqual([false, false]);
  await world.advance(2 * 3600 + 5);
  expect(await assigned()).toEqual([false, true]);
  await world.advance(3 * 3600);
  expect(await assigned()).toEqual([true, true]);
});

test("working hours can run past midnight", () => {
  const next = (time) =>
    nextWorkingMoment({ from: "18:00", to: "04:00" }, "Asia/Shanghai", new Date(`2027-01-09T${time}+08:00`));
  expect([next("03:00"), next("04:00")]).toEqual([
    new Date("2027-01-09T03:00+08:00"),
    new Date("2027-01-09T18:00+08:00"),
  ]);
});

test("a pass checks the party in at its own venue, on its own night", async () => {
  const night = await party(world, { free: 1 });
  const scan = (who) => who.call(api.checkInByPass, { body: { passCode: night.outing.booking.passCode } });
  expect(await outcomeOf(scan(night.manager))).toBe("409 check_in_too_early");
  await world.advanceTo(night.event.startsAt);
  expect(await outcomeOf(scan(await world.manager((await world.venue()).id)))).toBe("404 pass_unknown");
  expect(await scan(night.manager)).toMatchObject({ tableLabel: "A1", partySize: 2, alreadyCheckedIn: false });
  expect(await scan(night.manager)).toMatchObject({ alreadyCheckedIn: true });
});

test("a withdrawn table is off sale, and a booked one can't be withdrawn", async () => {
  const [event, ana] = await scene();
  const withdraw = ({ id }) => world.admin.call(api.withdrawTable, { params: { id }, body: { withdrawn: true } });
  await hold(ana, event.tables[0]);
  expect(await outcomeOf(withdraw(event.tables[0]))).toBe("409 table_booked");
  await withdraw(event.tables[1]);
  expect(await outcomeOf(hold(ana, event.tables[1]))).toBe("409 table_off_sale");
});
