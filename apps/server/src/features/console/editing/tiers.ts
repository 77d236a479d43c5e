import type { TierFields } from "@nightlife/contract";
import { sql } from "kysely";
import { anyOf } from "../../../platform/database/tables";
import { newId } from "../../../platform/ids";
import { refuse } from "../../../platform/refusal";
import type { Work } from "../../../platform/scope";
import type { Actor } from "../../accounts/adminLog";
import { addTier } from "../../events/lifecycle";
import { logEdit, type EditedEvent } from "./event";

async function requireUnusedLabels({ db }: Work, eventId: string, labels: string[], tierId?: string) {
  const seats = await db.selectFrom("seats").select(["label", "tierId"]).where("eventId", "=", eventId).execute();
  const wanted = new Set(labels);
  const taken = seats.find((seat) => seat.tierId !== tierId && wanted.has(seat.label));
  if (taken) refuse("place_label_taken", { label: taken.label }, "seats");
}

/** Makes these the tier's seats, unless that would drop one that is held or ever had a ticket. */
async function setSeats({ db, now }: Work, eventId: string, tierId: string, labels: string[]) {
  const dropped = await db
    .selectFrom("seats")
    .select(["id", "label", "heldUntil"])
    .where("tierId", "=", tierId)
    .where(sql<boolean>`label <> all(${labels}::text[])`)
    .orderBy("id")
    .forUpdate()
    .execute();
  const ids = anyOf(dropped.map(({ id }) => id));
  const ticket = await db.selectFrom("tickets").select("seatId").where("seatId", "=", ids).limit(1).executeTakeFirst();
  const inUse = dropped.find(({ id, heldUntil }) => id === ticket?.seatId || (heldUntil && heldUntil > now));
  if (inUse) refuse("place_in_use", { label: inUse.label }, "seats");

  await db.deleteFrom("seats").where("id", "=", ids).execute();
  if (labels.length === 0) return;
  await db
    .insertInto("seats")
    .values(labels.map((label, position) => ({ id: newId(), eventId, tierId, position, label })))
    .onConflict((conflict) => conflict.columns(["eventId", "label"]).doNothing())
    .execute();
}

/** Unseated tickets that are sold or held. Buyers of the tier wait until the transaction ends. */
async function lockTaken({ db, now }: Work, tierId: string): Promise<number> {
  await sql`insert into tier_stock values (${tierId}, 0) on conflict (tier_id) do update set taken = tier_stock.taken`.execute(
    db,
  );
  const { rows } = await sql<{ taken: number }>`
    select sold + (select coalesce(sum(qty), 0) from quota_holds where tier_id = ${tierId} and held_until > ${now}) as taken
    from ticket_tiers where id = ${tierId}`.execute(db);
  return Number(rows[0]?.taken);
}

const tierOf = (event: EditedEvent, tierId: string) =>
  event.tiers.find(({ id }) => id === tierId) ?? refuse("not_found");

export async function createTier(work: Work, actor: Actor, event: EditedEvent, fields: TierFields): Promise<void> {
  const { name, priceFen, seats } = fields;
  await requireUnusedLabels(work, event.id, seats);
  const last = await work.db
    .selectFrom("ticketTiers")
    .select("position")
    .where("eventId", "=", event.id)
    .orderBy("position", "desc")
    .executeTakeFirst();
  const quota = seats.length || fields.quota;
  await addTier(work, event.id, (last?.position ?? -1) + 1, { ...fields, quota });
  await logEdit(work, actor, event, "tier.save", { name, priceFen, quota });
}

export async function updateTier(
  work: Work,
  actor: Actor,
  event: EditedEvent,
  tierId: string,
  fields: TierFields,
): Promise<void> {
  const { name, priceFen, seats } = fields;
  const { seated } = tierOf(event, tierId);
  const quota = seated ? seats.length : fields.quota;
  if (seated) {
    await requireUnusedLabels(work, event.id, seats, tierId);
    await setSeats(work, event.id, tierId, seats);
  } else {
    const count = await lockTaken(work, tierId);
    if (quota < count) refuse("quota_below_sold", { count }, "quota");
  }
  await work.db.updateTable("ticketTiers").set({ name, priceFen, quota }).where("id", "=", tierId).execute();
  await logEdit(work, actor, event, "tier.save", { name, priceFen, quota });
}

export async function deleteTier(work: Work, actor: Actor, event: EditedEvent, tierId: string): Promise<void> {
  const { name } = tierOf(event, tierId);
  if ((await lockTaken(work, tierId)) > 0) refuse("place_in_use", { label: name });
  await setSeats(work, event.id, tierId, []);
  await work.db.deleteFrom("ticketTiers").where("id", "=", tierId).execute();
  await logEdit(work, actor, event, "tier.delete", { name });
}
