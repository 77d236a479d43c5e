import { addHours } from "date-fns/addHours";
import { refuse } from "../../platform/refusal";
import { transact, type Platform } from "../../platform/scope";
import { handleEach, SWEEP_BATCH, type Sweep } from "../../platform/sweeps";
import { storesOf } from "./stores/settings";
import type { StoreName } from "./stores/store";
import { recordEntitlement } from "./subscriptions";

/** Asks the store and records its answer. Gives the account that the purchase belongs to, if any. */
export async function verifyPurchase(platform: Platform, name: StoreName, reference: string, claimantId?: string) {
  const store = storesOf(platform.config.env)[name] ?? refuse("store_not_accepted");
  const askedAt = platform.clock.now();
  const entitlement = await store.lookUp(reference, askedAt).catch((err: unknown) => {
    platform.log.error({ err, store: name }, "A store could not verify a purchase");
    return refuse("unavailable");
  });
  return entitlement && transact(platform, (work) => recordEntitlement(work, name, entitlement, askedAt, claimantId));
}

export async function claimPurchase(platform: Platform, userId: string, name: StoreName, reference: string) {
  const ownerId = (await verifyPurchase(platform, name, reference, userId)) ?? refuse("purchase_unknown");
  if (ownerId !== userId) refuse("purchase_other_account");
}

export const recheckSubscriptions: Sweep = {
  name: "recheck subscriptions",
  everySeconds: 60,
  async run(platform) {
    const { db } = platform;
    const now = platform.clock.now();
    const batch = db.selectFrom("subscriptions").select("id").where("nextCheckAt", "<=", now);
    // Moving the deadline first keeps other processes off these, and is the retry if the store doesn't answer.
    const due = await db
      .updateTable("subscriptions")
      .set({ nextCheckAt: addHours(now, 1) })
      .where("id", "in", batch.orderBy("nextCheckAt").limit(SWEEP_BATCH).forUpdate().skipLocked())
      .returning(["id", "store", "reference"])
      .$narrowType<{ store: StoreName }>()
      .execute();
    await handleEach(platform, this.name, due, async ({ id, store, reference }) => {
      if (await verifyPurchase(platform, store, reference)) return;
      const lapsed = db.updateTable("subscriptions").where("id", "=", id).where("expiresAt", "<=", now);
      await lapsed.set({ nextCheckAt: null }).execute();
    });
    return due.length;
  },
};
