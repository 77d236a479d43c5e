import { limits, type EventStatus } from "@nightlife/contract";
import { sql } from "kysely";
import { prepared } from "../../platform/database/prepared";
import type { Tables } from "../../platform/database/tables";
import { refuse } from "../../platform/refusal";
import type { Scope, Work } from "../../platform/scope";
import { deadlineSweep, SWEEP_BATCH } from "../../platform/sweeps";
import { failOrder } from "../payments/outcomes";
import type { OrderRow } from "../payments/schema";
import type { Offer } from "../payments/sellers";
import { refuseShortage, requireTicketsOnSale } from "./sale";

export type Unseated = { tierId: string; qty: number };

type TierOnOffer = {
  eventId: string;
  name: string;
  priceFen: number;
  seated: boolean;
  status: EventStatus;
  endsAt: Date;
  left: number;
  heldUntil: Date | null;
};

// Holds are only added up when the exact figure could matter.
const selectTier = prepared(
  ({ now }, { buyerId, tierId }: { buyerId: string; tierId: string }) => sql<TierOnOffer>`
    select tier.event_id, tier.name, price_fen, seated, events.status, events.ends_at, mine.held_until,
      case when quota - taken >= ${limits.seatsPerHold} then quota - taken
        else quota - sold - (select coalesce(sum(qty), 0) from quota_holds
          where tier_id = tier.id and held_until > ${now} and user_id <> ${buyerId}) end as "left"
    from ticket_tiers tier
    join events on events.id = tier.event_id
    left join tier_stock on tier_stock.tier_id = tier.id
    left join quota_holds mine on mine.user_id = ${buyerId} and mine.event_id = events.id
      and mine.tier_id = tier.id and mine.held_until > ${now}
    where tier.id = ${tierId}`,
);

/** An unseated tier that is on sale, as one buyer sees it: their own hold counts as left. */
async function loadTier(scope: Scope, buyerId: string, tierId: string) {
  const [tier = refuse("not_found")] = await selectTier(scope, { buyerId, tierId });
  requireTicketsOnSale(tier, scope.now);
  return tier.seated ? refuse("tier_needs_seats", { tier: tier.name }) : tier;
}

export async function offerQuota(work: Work, buyerId: string, { tierId, qty }: Unseated): Promise<Offer> {
  const { eventId, name, priceFen, left, heldUntil } = await loadTier(work, buyerId, tierId);
  if (left < qty) refuseShortage(name, left);
  const lines = [{ label: name, qty, unitFen: priceFen }];
  return { subject: `tier:${tierId}:${qty}`, lines, eventId, heldUntil: heldUntil ?? undefined };
}

export async function returnStock({ db }: Work, { tierId, qty }: Unseated): Promise<void> {
  if (qty > 0) await sql`update tier_stock set taken = taken - ${qty} where tier_id = ${tierId}`.execute(db);
}

/** Skips a hold that is being paid for at this moment. */
async function clearLapsedHolds(work: Work, tierId: string): Promise<void> {
  const { rows } = await sql<{ qty: number }>`
    delete from quota_holds where (user_id, event_id) in (
      select user_id, event_id from quota_holds
      where tier_id = ${tierId} and held_until <= ${work.now} for update skip locked)
    returning qty`.execute(work.db);
  await returnStock(work, { tierId, qty: rows.reduce((total, { qty }) => total + qty, 0) });
}

/** The one statement that decides who gets the last tickets. */
const addToTaken = prepared((_scope, { tierId, qty }: Unseated) => {
  const quota = sql`(select quota from ticket_tiers where id = ${tierId})`;
  return sql`
    insert into tier_stock (tier_id, taken) select ${tierId}::uuid, ${qty}::int where ${qty} <= ${quota}
    on conflict (tier_id) do update set taken = tier_stock.taken + excluded.taken
      where tier_stock.taken + excluded.taken <= ${quota}
    returning taken`;
});

const tryTakeStock = async (work: Work, wanted: Unseated) => (await addToTaken(work, wanted)).length > 0;

async function takeStock(work: Work, buyerId: string, wanted: Unseated): Promise<void> {
  if (await tryTakeStock(work, wanted)) return;
  await clearLapsedHolds(work, wanted.tierId);
  if (await tryTakeStock(work, wanted)) return;
  const { name, left } = await loadTier(work, buyerId, wanted.tierId);
  refuseShortage(name, Math.min(left, wanted.qty - 1));
}

async function replaceHold(work: Work, { userId, eventId }: OrderRow): Promise<void> {
  const mine = work.db.deleteFrom("quotaHolds").where("userId", "=", userId).where("eventId", "=", eventId);
  const replaced = await mine.returningAll().executeTakeFirst();
  if (!replaced) return;
  const earlier = work.db.selectFrom("orders").selectAll().where("id", "=", replaced.orderId).forNoKeyUpdate();
  await failOrder(work, await earlier.executeTakeFirstOrThrow(), "cancelled");
  await returnStock(work, replaced);
}

const insertHold = prepared(({ db }, hold: Tables["quotaHolds"]) =>
  db
    .insertInto("quotaHolds")
    .values(hold)
    .onConflict((conflict) => conflict.doNothing())
    .returning("orderId"),
);

/** Holds the order's tickets, in place of whatever the buyer's last order for the event held. */
export async function reserveQuota(work: Work, order: OrderRow, wanted: Unseated): Promise<void> {
  const { id: orderId, userId, eventId, expiresAt: heldUntil } = order;
  const hold = { ...wanted, userId, eventId, orderId, heldUntil };
  while ((await insertHold(work, hold)).length === 0) await replaceHold(work, order);
  await takeStock(work, userId, wanted);
}

const deleteHold = prepared(({ db }, hold: { userId: string; eventId: string; tierId: string }) =>
  db
    .deleteFrom("quotaHolds")
    .where((eb) => eb.and(hold))
    .returning(["qty", "heldUntil"]),
);

// It answers nothing, so it leaves with the commit, and the tier's other buyers hardly wait for its row.
const addToSold = prepared(
  (_scope, { tierId, qty }: Unseated) => sql`update ticket_tiers set sold = sold + ${qty} where id = ${tierId}`,
);

/** Turns the buyer's hold into a sale. Late money takes what is left like a new order, as the quota may be lower by now. */
export async function sellQuota(work: Work, { userId, eventId }: OrderRow, { tierId, qty }: Unseated): Promise<void> {
  const [, [hold]] = await Promise.all([loadTier(work, userId, tierId), deleteHold(work, { userId, eventId, tierId })]);
  const kept = hold && hold.heldUntil > work.now ? Math.min(hold.qty, qty) : 0;
  await returnStock(work, { tierId, qty: (hold?.qty ?? 0) - kept });
  if (kept < qty) await takeStock(work, userId, { tierId, qty: qty - kept });
  await addToSold(work, { tierId, qty });
}

export async function dropQuotaHolds(work: Work, userId: string): Promise<void> {
  const holds = await work.db.deleteFrom("quotaHolds").where("userId", "=", userId).returningAll().execute();
  for (const hold of holds) await returnStock(work, hold);
}

export const tidyLapsedQuota = deadlineSweep(
  "clear lapsed ticket holds",
  60,
  ({ db, now }) =>
    db
      .selectFrom("quotaHolds")
      .select("tierId as id")
      .distinct()
      .where("heldUntil", "<=", now)
      .limit(SWEEP_BATCH)
      .execute(),
  (work, { id }) => clearLapsedHolds(work, id),
);
