import { api } from "@nightlife/contract";
import { sql } from "kysely";
import { afterAll, afterEach, expect, test } from "vitest";
import { postSigned } from "../../platform/signedHttp";
import { faultyLink } from "../../testing/faultyLink";
import { expectBalancedBooks, party, refundedTo } from "../../testing/party";
import { outcomeOf, testServer } from "../../testing/testServer";

const world = await testServer({ LOG_LEVEL: "silent" });
const { db, config } = world.platform;

const passOn = (_path, deliver) => deliver();
let meddle = passOn;
const link = await faultyLink(
  () => world.url,
  (path, deliver) => meddle(path, deliver),
);
config.gateway.url = `${link.url}/sandbox`;
afterAll(link.close);
afterEach(async () => {
  meddle = passOn;
  await expectBalancedBooks(world);
});

async function checkout(couponFields) {
  const [event, ana] = [await world.event(), await world.person()];
  const expiresAt = new Date((await world.now()) + 3_600_000).toISOString();
  const coupon =
    couponFields &&
    (await world.admin.call(api.issueCoupon, {
      body: { userId: ana.id, title: "Welcome", expiresAt, ...couponFields },
    }));
  const { bookingId, outingId } = await ana.call(api.holdTable, { params: { id: event.tables[0].id } });
  return {
    ...{ event, ana, params: { id: outingId } },
    order: (rest, headers) =>
      ana.call(api.placeOrder, { body: { kind: "deposit", bookingId, couponId: coupon?.id, ...rest } }, headers),
    reread: ({ id }) => ana.call(api.getOrder, { params: { id } }),
    bookingState: async () => (await ana.call(api.getOuting, { params: { id: outingId } })).booking?.state,
    couponState: async () => (await ana.call(api.listMyCoupons)).items[0].state,
  };
}

test("a failure keeps the hold, paid may follow it, and nothing after that changes anything", async () => {
  const { order, reread, bookingState } = await checkout();
  const placed = await order();
  await world.submit(placed, "failed");
  expect([(await reread(placed)).state, await bookingState()]).toEqual(["failed", "held"]);

  await Promise.all([world.submit(placed), world.submit(placed)]);
  await world.submit(placed, "cancelled");
  await world.submit(placed);
  expect(await reread(placed)).toMatchObject({ state: "paid", fulfilled: true, refunds: [] });
  expect(await bookingState()).toBe("locked");
});

test("a retried order is made once, and only at the price that was shown", async () => {
  const { order } = await checkout();
  const headers = { "idempotency-key": "tap-1" };
  expect(await order({}, headers)).toEqual(await order({}, headers));
  expect(await outcomeOf(order({ expectedAmountFen: 1 }))).toBe("409 price_changed");
});

test("a second charge for something already paid is refunded once, with a notice", async () => {
  const { ana, order, reread } = await checkout();
  const [first, second] = [await order(), await order()];
  for (const placed of [first, second, second]) await world.submit(placed);
  await world.advance(0);
  expect(await reread(second)).toMatchObject({
    state: "refunded",
    fulfilled: false,
    refundedFen: 100_000,
    refunds: [{ reason: "secondCharge", state: "done" }],
  });
  expect((await world.noticesOf(ana)).filter((key) => key.startsWith("refund"))).toEqual(["refund_second_charge"]);
});

test.each([0, 3600, 30 * 3600])(
  "money taken %i s after ordering, with its callback lost, is found within two minutes",
  async (wait) => {
    const { order, bookingState } = await checkout();
    const placed = await order();
    await world.advance(wait);
    await world.submit(placed, "lost");
    await world.advance(100);
    expect(await bookingState()).toBe("locked");
  },
);

test("late money for a table that someone else has is refunded", async () => {
  const { event, order, reread } = await checkout();
  const placed = await order();
  await world.advance(601);
  expect(await reread(placed)).toMatchObject({ state: "failed", failure: "lapsed", payUrl: null });
  await (await world.person()).call(api.holdTable, { params: { id: event.tables[0].id } });
  await world.submit(placed);
  expect(await reread(placed)).toMatchObject({
    state: "refunded",
    refundedFen: 100_000,
    refunds: [{ reason: "late" }],
  });
});

test("with the provider down, orders are still made and refunds wait; a lost answer never refunds twice", async () => {
  const { ana, params, order, reread } = await checkout();
  const placed = await order();
  await world.submit(placed);
  meddle = async () => ({ status: 503, body: "" });
  await ana.call(api.cancelOuting, { params });
  await world.advance(0);
  expect((await reread(placed)).refunds).toMatchObject([{ state: "delayed" }]);
  expect(await outcomeOf((await checkout()).order())).toBe("ok");
  expect((await world.admin.call(api.audit)).problems).toEqual([
    expect.stringContaining("statement could not be read"),
  ]);

  meddle = (_path, deliver) => deliver().then(() => undefined);
  await world.advance(60);
  meddle = passOn;
  await world.advance(60);
  expect((await reread(placed)).refunds).toMatchObject([{ state: "done", amountFen: 100_000 }]);
});

test("a slow provider holds up nobody's request", async () => {
  const { ana, params, order, reread } = await checkout();
  const placed = await order();
  await world.submit(placed);
  let release;
  const released = new Promise((resolve) => (release = resolve));
  meddle = (_path, deliver) => released.then(deliver);
  await ana.call(api.cancelOuting, { params });
  expect((await reread(placed)).refunds).toMatchObject([{ state: "pending" }]);
  release();
  await expect.poll(async () => (await reread(placed)).refunds[0].state).toBe("done");
});

test("a crash between the charge and our commit leaves nothing half done", async () => {
  const { order, reread, bookingState } = await checkout();
  const placed = await order();
  await sql`create trigger crash before insert on threads execute function refuse_rewrite()`.execute(db);
  await world.submit(placed);
  await sql`drop trigger crash on threads`.execute(db);
  expect([(await reread(placed)).state, await bookingState()]).toEqual(["pending", "held"]);
  await world.advance(100);
  expect([(await reread(placed)).state, await bookingState()]).toEqual(["paid", "locked"]);
});

test("a callback or a pay link that isn't signed by the gateway's key is refused", async () => {
  const { order, reread } = await checkout();
  const placed = await order();
  const forged = { outcome: "paid", providerRef: placed.providerRef, chargeRef: "x", amountFen: placed.amountFen };
  await expect(
    postSigned(`${world.url}/gateway/payments`, btoa("another key, of enough bytes"), forged),
  ).rejects.toThrow("401");
  await expect(world.submit({ payUrl: placed.payUrl.replace("100000", "1") })).rejects.toThrow("403");
  expect((await reread(placed)).state).toBe("pending");
  expect(await outcomeOf((await world.person()).call(api.getOrder, { params: { id: placed.id } }))).toBe(
    "404 not_found",
  );
});

test("a coupon is reserved by its order, and freed when that fails, lapses or is refunded", async () => {
  const { ana, params, order, couponState } = await checkout({ discountFen: 30_000 });
  const failing = await order();
  expect([failing.amountFen, await outcomeOf(order())]).toEqual([70_000, "422 coupon_used"]);
  await world.submit(failing, "failed");
  const lapsing = await order();
  await world.advance(601);
  expect(await couponState()).toBe("unused");

  await world.submit(lapsing);
  expect([await couponState(), (await ana.call(api.getBill, { params })).depositFen]).toEqual(["used", 100_000]);
  await ana.call(api.cancelOuting, { params });
  expect([await couponState(), await refundedTo(ana)]).toEqual(["unused", 70_000]);
});

test("late money whose coupon has expired is refunded", async () => {
  const { order, reread } = await checkout({ discountFen: 30_000 });
  const placed = await order();
  await world.advance(3601);
  await world.submit(placed);
  expect(await reread(placed)).toMatchObject({ state: "refunded", refundedFen: 70_000 });
});

test("a coupon never exceeds the order, and says why it doesn't apply", async () => {
  expect(await (await checkout({ discountFen: 999_999 })).order()).toMatchObject({
    amountFen: 0,
    discountFen: 100_000,
    state: "paid",
  });
  await expect((await checkout({ discountFen: 1, minSpendFen: 100_001 })).order()).rejects.toThrow(
    "needs an order of ¥1,000.01",
  );
  expect(await outcomeOf((await checkout({ discountFen: 1, memberOnly: true })).order())).toBe(
    "422 coupon_members_only",
  );
});

test("the ledger can't be rewritten, and the audit catches it if it is", async () => {
  const night = await party(world);
  const shift = (fen) =>
    db
      .updateTable("ledger")
      .set({ amountFen: sql`amount_fen + ${fen}` })
      .where("outingId", "=", night.outing.id)
      .execute();
  await expect(shift(1)).rejects.toThrow("append-only");

  await sql`alter table ledger disable trigger append_only`.execute(db);
  await shift(1);
  const { ok, problems } = await world.admin.call(api.audit);
  await shift(-1);
  expect(ok).toBe(false);
  expect(problems).toContainEqual(
    expect.stringMatching(/^order .* should hold 100000 fen, but the ledger has 100001$/),
  );
});

test("the audit catches money at the provider that we never booked", async () => {
  await db
    .insertInto("sandboxEntries")
    .values({ type: "charge", ref: "stray", providerRef: "none", amountFen: 5 })
    .execute();
  const { problems } = await world.admin.call(api.audit);
  await db.deleteFrom("sandboxEntries").where("ref", "=", "stray").execute();
  expect(problems).toEqual(["charge stray is 5 fen on the provider's statement, and missing here"]);
});
