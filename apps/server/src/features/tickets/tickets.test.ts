import { api } from "@nightlife/contract";
import { afterEach, describe, expect, test, vi } from "vitest";
import { onPostgres, outcomeOf, testServer } from "../../testing/testServer";

const world = await testServer();
const [ana, ben] = [await world.person("Ana"), await world.person("Ben")];
const crowd = await Promise.all(Array.from({ length: onPostgres ? 100 : 0 }, () => world.person()));

const eventWith = (tier, fields) => world.event({ tiers: [{ name: "Floor", priceFen: 10_000, ...tier }], ...fields });
const labels = (count) => Array.from({ length: count }, (_, index) => `S${index + 1}`);
const some = (event, qty = 1) => ({ kind: "ticket", tierId: event.tiers[0].id, qty });
const these = (...seats) => ({ kind: "ticket", seatIds: seats.map(({ id }) => id) });
const order = (who, body) => who.call(api.placeOrder, { body });
const orderNow = (who, { id }) => who.call(api.getOrder, { params: { id } });
const hold = (who, { id }) => who.call(api.holdSeat, { params: { id } });
const release = (who, { id }) => who.call(api.releaseSeat, { params: { id } });
const soldOf = async ({ id }) => (await ana.call(api.getEvent, { params: { id } })).tiers[0].sold;
const ticketsOf = async (who, event) =>
  (await who.call(api.listMyTickets, { query: { limit: 100 } })).items.filter(({ eventId }) => eventId === event.id);
const count = (outcomes, outcome) => outcomes.filter((each) => each === outcome).length;

afterEach(async () => {
  await world.advance(601);
  expect(await world.admin.call(api.audit)).toEqual({ ok: true, problems: [] });
});

describe("unseated tickets", () => {
  test("an order holds its quota, through a failed payment, until it lapses", async () => {
    const event = await eventWith({ quota: 3 });
    await world.pay(ana, some(event, 2), "failed");
    await expect(order(ben, some(event, 2))).rejects.toThrow("“Floor” has only 1 left.");

    // No sweep runs: the hold is free because the time has come.
    world.platform.clock.offsetMs += 600_000;
    expect(await world.pay(ben, some(event, 3))).toMatchObject({ state: "paid", amountFen: 30_000 });
    const codes = (await ticketsOf(ben, event)).map(({ code }) => code);
    expect(new Set(codes).size).toBe(3);
    expect(await outcomeOf(order(ana, some(event)))).toBe("409 sold_out");
    await world.advance(600);
  });

  test("a buyer's next order replaces their hold without extending it", async () => {
    const event = await eventWith({ quota: 3 });
    const first = await order(ana, some(event, 3));
    await world.advance(60);
    const second = await order(ana, some(event, 1));
    expect(second.expiresAt).toBe(first.expiresAt);
    expect((await orderNow(ana, first)).state).toBe("failed");
    expect(await outcomeOf(order(ben, some(event, 2)))).toBe("ok");
  });

  test("one buyer's simultaneous orders leave one hold", async () => {
    const event = await eventWith({ quota: 3 });
    await Promise.all([1, 2, 3, 4].map(() => order(ana, some(event, 2))));
    await expect(order(ben, some(event, 2))).rejects.toThrow("only 1 left");
  });

  test("late money gets the place if it is still there, and is refunded if not", async () => {
    const event = await eventWith({ quota: 1 });
    const anas = await order(ana, some(event));
    await world.advance(601);
    const bens = await order(ben, some(event));
    await world.submit(anas);
    await world.advance(601);
    await world.submit(bens);

    expect(await orderNow(ana, anas)).toMatchObject({ state: "refunded", refundedFen: 10_000 });
    expect(await ticketsOf(ana, event)).toEqual([]);
    expect(await ticketsOf(ben, event)).toMatchObject([{ state: "valid", tierName: "Floor", seatId: null }]);
  });

  test("late money never takes the place of a running hold, once the quota is lower", async () => {
    const event = await eventWith({ quota: 2 });
    const anas = await order(ana, some(event));
    world.platform.clock.offsetMs += 601_000;
    const bens = await order(ben, some(event));
    await world.platform.db.updateTable("ticketTiers").set({ quota: 1 }).where("eventId", "=", event.id).execute();
    for (const placed of [anas, bens]) await world.submit(placed);

    expect([(await orderNow(ana, anas)).state, (await orderNow(ben, bens)).state]).toEqual(["refunded", "paid"]);
  });

  test("they sell until the event ends, and an order must say what it wants", async () => {
    const event = await world.event({ startsInHours: 1, hours: 1 });
    expect(await outcomeOf(order(ana, { kind: "ticket", qty: 1 }))).toBe("400 tickets_unspecified");
    expect(await outcomeOf(order(ana, { ...some(event), tierId: event.tiers[1].id }))).toBe("422 tier_needs_seats");
    await world.advanceTo(event.startsAt);
    expect((await world.pay(ana, some(event))).state).toBe("paid");
    await world.advanceTo(event.endsAt);
    expect(await outcomeOf(order(ana, some(event)))).toBe("409 event_ended");
    expect(await outcomeOf(hold(ana, event.seats[0]))).toBe("409 event_ended");
  });

  test.runIf(onPostgres)("a quota of 3 sells exactly 3 to 100 racing buyers", async () => {
    const event = await eventWith({ quota: 3 });
    const outcomes = await Promise.all(crowd.map((who) => outcomeOf(world.pay(who, some(event)))));
    expect([count(outcomes, "ok"), count(outcomes, "409 sold_out"), await soldOf(event)]).toEqual([3, 97, 3]);
  });
});

describe("seats", () => {
  test("a hold is one person's, is not extended, and is announced when it lapses", async () => {
    const event = await world.event();
    const [seat] = event.seats;
    const watcher = await world.connect(ben);
    await watcher.emit("map:watch", { eventId: event.id });

    const held = await hold(ana, seat);
    await world.advance(300);
    expect(await hold(ana, seat)).toEqual(held);
    await release(ben, seat);
    expect(await outcomeOf(hold(ben, seat))).toBe("409 just_taken");
    expect(await outcomeOf(order(ben, these(seat)))).toBe("409 just_taken");

    await world.advance(301);
    expect(await outcomeOf(order(ana, these(seat)))).toBe("409 hold_expired");
    await hold(ben, seat);
    await world.pay(ben, these(seat));
    expect(await ticketsOf(ben, event)).toMatchObject([{ seatId: seat.id, seatLabel: "S1" }]);
    expect(await outcomeOf(hold(ana, seat))).toBe("409 just_taken");
    await vi.waitFor(() =>
      expect(watcher.heard("seat:state").map(({ state }) => state)).toEqual(["held", "free", "held", "sold"]),
    );
    watcher.socket.close();
  });

  test("one person holds at most ten, even tapping at once", async () => {
    const { seats } = await eventWith({ quota: 12, seats: labels(12) });
    const outcomes = await Promise.all(seats.map((seat) => outcomeOf(hold(ana, seat))));
    expect([count(outcomes, "ok"), count(outcomes, "422 too_many_seats")]).toEqual([10, 2]);
    await release(ana, seats[outcomes.indexOf("ok")]);
    expect(await outcomeOf(hold(ana, seats[outcomes.indexOf("422 too_many_seats")]))).toBe("ok");
  });

  test("late money gets all of its seats or none, within the tier's quota", async () => {
    const event = await eventWith({ quota: 3, seats: labels(6) });
    async function lapsedOrder(...seats) {
      for (const seat of seats) await hold(ana, seat);
      const placed = await order(ana, these(...seats));
      await world.advance(601);
      return placed;
    }
    const [s1, s2, s3, s4, s5, s6] = event.seats;
    const orders = [await lapsedOrder(s1, s2), await lapsedOrder(s3, s4), await lapsedOrder(s5)];
    await hold(ben, s2);
    for (const placed of orders) await world.submit(placed);

    const states = await Promise.all(orders.map(async (placed) => (await orderNow(ana, placed)).state));
    expect(states).toEqual(["refunded", "paid", "refunded"]);
    expect((await ticketsOf(ana, event)).map(({ seatLabel }) => seatLabel)).toEqual(["S3", "S4"]);
    expect(await outcomeOf(hold(ana, s6))).toBe("409 sold_out");
  });

  test.runIf(onPostgres)("a race gives a seat to one person, and a tier's quota to three", async () => {
    const { seats } = await world.event();
    const forOne = await Promise.all(crowd.slice(0, 30).map((who) => outcomeOf(hold(who, seats[0]))));
    expect([count(forOne, "ok"), count(forOne, "409 just_taken")]).toEqual([1, 29]);

    const rationed = await eventWith({ quota: 3, seats: labels(30) });
    const forQuota = await Promise.all(rationed.seats.map((seat, index) => outcomeOf(hold(crowd[index], seat))));
    expect([count(forQuota, "ok"), count(forQuota, "409 sold_out")]).toEqual([3, 27]);
  });

  test("deleting an account frees what it held", async () => {
    const [event, leaver] = [await world.event(), await world.person()];
    const last = await eventWith({ quota: 1 });
    await hold(leaver, event.seats[0]);
    await order(leaver, some(last));
    await leaver.call(api.deleteMe);
    expect([await outcomeOf(hold(ana, event.seats[0])), await outcomeOf(order(ana, some(last)))]).toEqual(["ok", "ok"]);
  });
});

describe("the door", () => {
  const scan = (who, code) => who.call(api.admitTicket, { body: { code } });

  test("admits a ticket once, on its night, for its venue's staff", async () => {
    const event = await world.event();
    const [staff, stranger] = [await world.manager(event.venueId), await world.manager((await world.venue()).id)];
    await world.pay(ana, some(event, 2));
    const [{ code }, unused] = await ticketsOf(ana, event);

    expect((await scan(staff, code)).outcome).toBe("otherNight");
    await world.advanceTo(event.startsAt);
    expect(await outcomeOf(scan(ana, code))).toBe("403 forbidden");
    expect(await scan(stranger, code)).toEqual({ outcome: "unknown", ticket: null });
    expect(await scan(staff, "https://example.com/menu")).toEqual({ outcome: "unknown", ticket: null });

    const fullWidth = (letter) => String.fromCharCode(letter.charCodeAt(0) + 0xfee0);
    const typed = code
      .toLowerCase()
      .replace(/0/g, "o")
      .replace(/1/g, "l")
      .replace(/.{4}/g, "$& ")
      .replace(/\d/g, fullWidth);
    const verdicts = await Promise.all([scan(staff, typed), scan(staff, code), scan(world.admin, code)]);
    expect(verdicts.map(({ outcome }) => outcome).sort()).toEqual(["admitted", "alreadyUsed", "alreadyUsed"]);
    const used = (await ticketsOf(ana, event))[1];
    for (const { ticket } of verdicts)
      expect(ticket).toMatchObject({ nickname: "Ana", state: "used", usedAt: used.usedAt });

    await world.advanceTo(event.endsAt);
    expect((await scan(staff, unused.code)).outcome).toBe("otherNight");
  });

  test("a cancelled event refunds every ticket, and money that comes after it", async () => {
    const [event, cleo] = [await world.event(), await world.person()];
    await hold(cleo, event.seats[0]);
    const paid = [await world.pay(cleo, some(event, 2)), await world.pay(cleo, these(event.seats[0]))];
    const late = await order(cleo, some(event));
    await world.admin.call(api.cancelEvent, { params: { id: event.id } });
    await world.submit(late);
    await world.advance(0);

    for (const placed of [...paid, late])
      expect(await orderNow(cleo, placed)).toMatchObject({ state: "refunded", refundedFen: placed.amountFen });
    const tickets = await ticketsOf(cleo, event);
    expect(tickets.map(({ state }) => state)).toEqual(["refunded", "refunded", "refunded"]);
    expect((await scan(world.admin, tickets[0].code)).outcome).toBe("refunded");
    expect(await world.noticesOf(cleo)).toContain("tickets_cancelled");
  });

  test("a sale that the cancellation missed is refunded by the sweep", async () => {
    const event = await world.event();
    const paid = await world.pay(ana, some(event));
    await world.platform.db.updateTable("events").set({ status: "cancelled" }).where("id", "=", event.id).execute();
    await world.advance(0);
    expect(await orderNow(ana, paid)).toMatchObject({ state: "refunded", refundedFen: 30_000 });
  });
});

test("the audit notices a ticket that its order and tier don't bear out", async () => {
  const event = await world.event();
  const { id } = await world.pay(ana, some(event));
  const setState = (state) =>
    world.platform.db.updateTable("tickets").set({ state }).where("orderId", "=", id).execute();
  await setState("refunded");
  expect((await world.admin.call(api.audit)).problems).toEqual([
    `order ${id} paid for 1 tickets, but has 0`,
    `tier ${event.tiers[0].id} has sold 1 of 100, but has 0 tickets`,
  ]);
  await setState("valid");
});
