import { api } from "@nightlife/contract";
import { expect, test } from "vitest";
import { outcomeOf, testServer } from "../../testing/testServer";
import { startMockStores } from "../../testing/mockStores";
import { storesOf } from "./stores/settings";

const DAY = 86_400_000;
const stores = await startMockStores();
const world = await testServer({ ...stores.env, STORE_NOTIFICATION_SECRET: "hush", LOG_LEVEL: "fatal" });

let purchases = 1000;
async function buy(store, who, changes = {}) {
  const reference = String(++purchases);
  const purchase = { state: "active", productId: "membership.month", accountId: who?.id, ...changes };
  stores.purchases.set(reference, Object.assign(purchase, { store, reference, until: (await world.now()) + 30 * DAY }));
  return purchase;
}
const submit = (who, { store, reference }) => who.call(api.submitPurchase, { body: { store, reference } });
const isMember = async (who) => (await who.call(api.getMe)).isMember;
const post = (path, body) =>
  fetch(world.url + path, {
    method: "POST",
    headers: { "content-type": "application/json" },
    body: JSON.stringify(body),
  });
const notify = async (purchase, secret = "hush") =>
  (await post(`/stores/${purchase.store}?secret=${secret}`, await stores.notificationOf(purchase))).status;

for (const store of ["apple", "google"]) {
  test(`${store}: a verified purchase is followed through renewal, grace, lapse, recovery and refund`, async () => {
    const ana = await world.person();
    const purchase = await buy(store, ana);
    const expiresAt = new Date(purchase.until).toISOString();
    expect(await submit(ana, purchase)).toEqual({
      subscription: { userId: ana.id, plan: "month", active: true, willRenew: true, store, expiresAt },
    });
    expect(await ana.call(api.getMe)).toMatchObject({ isMember: true, memberUntil: expiresAt });

    for (const [state, member] of [
      ["active", true],
      ["grace", true],
      ["retrying", false],
      ["active", true],
    ]) {
      Object.assign(purchase, { state, until: purchase.until + 10 * DAY });
      await world.advance((11 * DAY) / 1000);
      expect([state, await isMember(ana)]).toEqual([state, member]);
    }
    expect((await ana.call(api.getMe)).memberUntil).toBe(new Date(purchase.until).toISOString());

    purchase.state = "refunded";
    expect(await notify(purchase, "guess")).toBe(403);
    expect(await isMember(ana)).toBe(true);
    expect(await notify(purchase)).toBe(200);
    expect(await isMember(ana)).toBe(false);
  });

  test(`${store}: a purchase serves one account, and is free again once that account is deleted`, async () => {
    const [ana, ben, cy] = [await world.person(), await world.person(), await world.person()];
    const purchase = await buy(store, ana);
    expect(await outcomeOf(submit(ben, purchase))).toBe("409 purchase_other_account");
    expect([await isMember(ana), await isMember(ben)]).toEqual([true, false]);

    await ana.call(api.deleteMe);
    const outcomes = await Promise.all([ben, cy].map((who) => outcomeOf(submit(who, purchase))));
    expect(outcomes.sort()).toEqual(["409 purchase_other_account", "ok"]);
    expect([await isMember(ben), await isMember(cy)].sort()).toEqual([false, true]);
  });

  test(`${store}: unknown purchases, other products and an outage change nothing`, async () => {
    const ana = await world.person();
    expect(await outcomeOf(submit(ana, { store, reference: "1" }))).toBe("422 purchase_unknown");
    expect(await outcomeOf(submit(ana, await buy(store, ana, { productId: "coins" })))).toBe("422 purchase_unknown");
    const purchase = await buy(store, ana, { outage: true });
    expect(await outcomeOf(submit(ana, purchase))).toBe("503 unavailable");
    expect(await notify(purchase)).toBe(503);
    expect((await post(`/stores/${store}?secret=hush`, { signedPayload: "junk" })).status).toBe(400);
    expect(await ana.call(api.getSubscription)).toEqual({ subscription: null });

    // The phone never reports it; the store's retried notification is enough.
    purchase.outage = false;
    await notify(purchase);
    expect(await isMember(ana)).toBe(true);
  });
}

test("a sandbox purchase counts, and moves to the account that subscribes again with the same Apple ID", async () => {
  const [ana, ben] = [await world.person(), await world.person()];
  const purchase = await buy("apple", ana, { sandbox: true });
  await submit(ana, purchase);
  purchase.accountId = ben.id.toUpperCase();
  await submit(ben, purchase);
  expect([await isMember(ana), await isMember(ben)]).toEqual([false, true]);
});

test("the local kind can be set and ended in the demo, and is refused outside it", async () => {
  const ana = await world.person();
  const set = (plan) => ana.call(api.submitPurchase, { body: { store: "local", plan } });
  expect((await set("year")).subscription).toMatchObject({ plan: "year", active: true });
  expect((await set(null)).subscription).toMatchObject({ plan: "year", active: false });

  world.platform.config.demo = false;
  const outcome = await outcomeOf(set("month"));
  world.platform.config.demo = true;
  expect([outcome, await isMember(ana)]).toEqual(["422 store_not_accepted", false]);
});

test.each([
  [{ APPLE_KEY_ID: "" }, "Set APPLE_KEY_ID too"],
  [{ GOOGLE_PACKAGE_NAME: undefined }, "Set GOOGLE_PACKAGE_NAME too"],
  [{ APPLE_KEY_FILE: stores.env.GOOGLE_KEY_FILE }, "APPLE_KEY_FILE must name"],
  [{ GOOGLE_API_URL: "localhost" }, "GOOGLE_API_URL must be an address"],
])("a wrong setting is named: %o", (changes, message) => {
  expect(() => storesOf({ ...stores.env, ...changes })).toThrow(message);
});
