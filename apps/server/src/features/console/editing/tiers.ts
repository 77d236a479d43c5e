import type { TierFields } from "@nightlife/contract";
import { sql } from "kysely";
import { anyOf } from "../../../platform/database/tables";
import { newId } from "../../../platform/ids";
import { refuse } from "../../../platform/refusal";
import type { Scope, Work } from "../../../platform/scope";
import type { Actor } from "../../accounts/adminLog";
import { addTier } from "../../events/lifecycle";
import { seatRanges } from "../kit/typed";
import { logEdit, type EditedEvent } from "./event";

export const seatsOf = ({ db }: Scope, eventId: string) =>
  db.selectFrom("seats").select(["label", "tierId"]).where("eventId", "=", eventId).orderBy("position").execute();

export const labelsIn = (seats: { label: string; tierId: string }[], tierId: string) =>
  seats.filter((seat) => seat.tierId === tierId).map(({ label }) => label);

async function requireUnusedLabels(work: Work, eventId: string, labels: string[], tierId?: string) {
  const seats = await seatsOf(work, eventId);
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
    .onConflict((conflict) =>
      // Sales rely on a tier's positions counting from 0 with no gaps.
      conflict
        .columns(["eventId", "label"])
        .doUpdateSet(({ ref }) => ({ position: ref("excluded.position") }))
        .whereRef("seats.position", "!=", "excluded.position"),
    )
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

async function seatsTaken({ db, now }: Work, tierId: string): Promise<number> {
  const { taken } = await db
    .selectFrom("seats")
    .select((eb) => eb.fn.countAll<number>().as("taken"))
    .where("tierId", "=", tierId)
    .where(sql<boolean>`(sold or held_until > ${now})`)
    .executeTakeFirstOrThrow();
  return taken;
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
  const quota = Math.min(fields.quota, seats.length || Infinity);
  await addTier(work, event.id, (last?.position ?? -1) + 1, fields);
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
  const quota = seated ? Math.min(fields.quota, seats.length) : fields.quota;
  if (seated) {
    await requireUnusedLabels(work, event.id, seats, tierId);
    await setSeats(work, event.id, tierId, seats);
  }
  const count = await (seated ? seatsTaken : lockTaken)(work, tierId);
  if (quota < count) refuse("quota_below_sold", { count }, "quota");
  await work.db.updateTable("ticketTiers").set({ name, priceFen, quota }).where("id", "=", tierId).execute();
  await logEdit(work, actor, event, "tier.save", { name, priceFen, quota });
}

/** Takes free seats off the event's map. They keep their places on the venue's plan, for when they come back. */
export async function withdrawSeats(work: Work, actor: Actor, event: EditedEvent, labels: string[]): Promise<void> {
  const seats = await seatsOf(work, event.id);
  const unknown = labels.find((label) => !seats.some((seat) => seat.label === label));
  if (unknown !== undefined) refuse("seat_unknown", { label: unknown }, "seats");
  const withdrawn = new Set(labels);
  for (const { id, quota } of event.tiers) {
    const all = labelsIn(seats, id);
    const kept = all.filter((label) => !withdrawn.has(label));
    if (kept.length === all.length) continue;
    await setSeats(work, event.id, id, kept);
    await work.db
      .updateTable("ticketTiers")
      .set({ quota: Math.min(quota, kept.length) })
      .where("id", "=", id)
      .execute();
  }
  await logEdit(work, actor, event, "seat.withdraw", { label: seatRanges(labels) });
}

export async function deleteTier(work: Work, actor: Actor, event: EditedEvent, tierId: string): Promise<void> {
  const { name } = tierOf(event, tierId);
  if ((await lockTaken(work, tierId)) > 0) refuse("place_in_use", { label: name });
  await setSeats(work, event.id, tierId, []);
  await work.db.deleteFrom("ticketTiers").where("id", "=", tierId).execute();
  await logEdit(work, actor, event, "tier.delete", { name });
}
