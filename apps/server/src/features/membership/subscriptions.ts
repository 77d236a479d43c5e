import { id, type MembershipPlan, type Subscription } from "@nightlife/contract";
import { addDays } from "date-fns/addDays";
import { addHours } from "date-fns/addHours";
import { addMonths } from "date-fns/addMonths";
import { min } from "date-fns/min";
import { newId } from "../../platform/ids";
import { refuse } from "../../platform/refusal";
import { takeTurnOn, type Scope, type Work } from "../../platform/scope";
import type { Entitlement } from "./stores/store";

const MONTHS = { month: 1, quarter: 3, year: 12 };
/** Both stores stop retrying a failed renewal by then. */
const RETRY_DAYS = 60;

export async function subscriptionOf({ db, now }: Scope, userId: string) {
  const row = await db
    .selectFrom("subscriptions")
    .selectAll()
    .where("userId", "=", userId)
    .orderBy("expiresAt", "desc")
    .executeTakeFirst();
  return { subscription: row ? { ...row, active: row.expiresAt > now } : null };
}

/** Daily for refunds, at the end of the period for its renewal, and hourly in the day after that. */
function nextCheckOf(expiresAt: Date, now: Date): Date | null {
  if (expiresAt > now) return min([expiresAt, addDays(now, 1)]);
  if (addDays(expiresAt, 1) > now) return addHours(now, 1);
  return addDays(expiresAt, RETRY_DAYS) > now ? addDays(now, 1) : null;
}

/** Locks those of the accounts that still exist, so that memberUntil is worked out by one transaction at a time. */
async function lockAccounts({ db }: Work, ids: string[]) {
  if (ids.length === 0) return [];
  const existing = db.selectFrom("users").select("id").where("id", "in", ids).where("deletedAt", "is", null);
  return (await existing.orderBy("id").forNoKeyUpdate().execute()).map((user) => user.id);
}

/**
 * Stores what a store said, and gives the account that it belongs to: the one named when it was bought, else the one
 * that already has it, else the claimant.
 */
export async function recordEntitlement(
  work: Work,
  store: Subscription["store"],
  { accountId, ...entitlement }: Entitlement,
  askedAt: Date,
  claimantId?: string,
): Promise<string | undefined> {
  const { db, now } = work;
  await takeTurnOn(work, `subscription ${store} ${entitlement.reference}`);
  const known = await db
    .selectFrom("subscriptions")
    .select(["userId", "askedAt"])
    .where("store", "=", store)
    .where("reference", "=", entitlement.reference)
    .executeTakeFirst();
  if (known && known.askedAt > askedAt) return known.userId;

  const candidates = [id.safeParse(accountId).data, known?.userId, claimantId].filter((given) => given !== undefined);
  const accounts = await lockAccounts(work, candidates);
  const userId = candidates.find((candidate) => accounts.includes(candidate));
  if (!userId) return undefined;

  const nextCheckAt = store === "local" ? null : nextCheckOf(entitlement.expiresAt, now);
  const row = { ...entitlement, userId, askedAt, nextCheckAt };
  await db
    .insertInto("subscriptions")
    .values({ id: newId(), store, ...row })
    .onConflict((conflict) => conflict.columns(["store", "reference"]).doUpdateSet(row))
    .execute();
  await db
    .updateTable("users")
    .set((eb) => ({
      memberUntil: eb
        .selectFrom("subscriptions")
        .select(({ fn }) => fn.max("expiresAt").as("latest"))
        .whereRef("subscriptions.userId", "=", "users.id"),
    }))
    .where("id", "in", accounts)
    .execute();
  return userId;
}

/** The demo's stand-in for a store: one period from now, which doesn't renew. No plan ends it. */
export async function setLocalPlan(work: Work, userId: string, plan: MembershipPlan | null) {
  if (!work.platform.config.demo) refuse("store_not_accepted");
  const current = (await subscriptionOf(work, userId)).subscription;
  const kept = plan ?? current?.plan;
  if (!kept) return;
  const expiresAt = plan ? addMonths(work.now, MONTHS[plan]) : work.now;
  await recordEntitlement(
    work,
    "local",
    { reference: userId, plan: kept, expiresAt, willRenew: false },
    work.now,
    userId,
  );
}
