import { nightOf, type NewEvent, type TierFields } from "@nightlife/contract";
import { newId } from "../../platform/ids";
import { refuse } from "../../platform/refusal";
import type { Work } from "../../platform/scope";
import { send, signal } from "../../platform/slots";
import { logChange, type Actor } from "../accounts/adminLog";
import { requireVenueStaff } from "../venues/staff";
import { getEvent } from "./detail";

/** Listeners refund what they sold. Each also sweeps cancelled events, for a sale that raced the cancellation. */
export const eventCancelled = signal<{ eventId: string }>("event cancelled");

export async function addTier({ db }: Work, eventId: string, position: number, { seats, ...tier }: TierFields) {
  const tierId = newId();
  const seated = seats.length > 0;
  const quota = seated ? Math.min(tier.quota, seats.length) : tier.quota;
  await db
    .insertInto("ticketTiers")
    .values({ ...tier, id: tierId, eventId, position, seated, quota })
    .execute();
  if (seated)
    await db
      .insertInto("seats")
      .values(seats.map((label, position) => ({ id: newId(), eventId, tierId, position, label })))
      .execute();
}

export async function createEvent(work: Work, actor: Actor, { tables, tiers, performers, ...fields }: NewEvent) {
  const { db } = work;
  await requireVenueStaff(work, actor, fields.venueId);
  const venue = await db.selectFrom("venues").select("timeZone").where("id", "=", fields.venueId).executeTakeFirst();
  const night = nightOf(fields.startsAt, venue?.timeZone ?? refuse("venue_unknown", {}, "venueId"));

  const eventId = newId();
  await db
    .insertInto("events")
    .values({ ...fields, id: eventId, night, performers: JSON.stringify(performers) })
    .execute();
  if (tables.length > 0) {
    await db
      .insertInto("eventTables")
      .values(tables.map((table, position) => ({ ...table, id: newId(), eventId, position })))
      .execute();
  }
  for (const [position, tier] of tiers.entries()) await addTier(work, eventId, position, tier);
  await logChange(work, actor, "event.create", {
    subjectId: eventId,
    venueId: fields.venueId,
    detail: { title: fields.title },
  });
  return getEvent(work, actor, eventId);
}

export async function cancelEvent(work: Work, actor: Actor, eventId: string) {
  const event = await getEvent(work, actor, eventId);
  await requireVenueStaff(work, actor, event.venueId);
  if (event.status === "cancelled") return event;
  if (event.status === "ended") refuse("event_ended");

  await work.db.updateTable("events").set({ status: "cancelled" }).where("id", "=", eventId).execute();
  await send(work, eventCancelled, { eventId });
  await logChange(work, actor, "event.cancel", {
    subjectId: eventId,
    venueId: event.venueId,
    detail: { title: event.title },
  });
  return getEvent(work, actor, eventId);
}

export async function recomputeNights({ db }: Work, { venueId, timeZone }: { venueId: string; timeZone: string }) {
  for (const event of await db
    .selectFrom("events")
    .select(["id", "startsAt", "night"])
    .where("venueId", "=", venueId)
    .execute()) {
    const night = nightOf(event.startsAt, timeZone);
    if (night !== event.night) await db.updateTable("events").set({ night }).where("id", "=", event.id).execute();
  }
}
