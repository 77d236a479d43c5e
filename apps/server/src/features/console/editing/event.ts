import { nightOf, type Performer } from "@nightlife/contract";
import { sql } from "kysely";
import { refuse } from "../../../platform/refusal";
import { takeTurnOn, type Scope, type Work } from "../../../platform/scope";
import { logChange, type Actor } from "../../accounts/adminLog";
import { getMap } from "../../bookings/map";
import { getEvent } from "../../events/detail";
import { createEvent } from "../../events/lifecycle";
import { requireVenueStaff } from "../../venues/staff";

export type EditedEvent = Awaited<ReturnType<typeof getEvent>>;

export const isEditable = ({ status }: EditedEvent) => status === "draft" || status === "onSale";

/** Editors of one event take turns. Its buyers never wait for them. */
export async function lockEditable(work: Work, actor: Actor, id: string): Promise<EditedEvent> {
  await takeTurnOn(work, `edit event ${id}`);
  const event = await getEvent(work, actor, id);
  await requireVenueStaff(work, actor, event.venueId);
  if (event.status === "cancelled") refuse("event_not_on_sale");
  return event.status === "ended" ? refuse("event_ended") : event;
}

export const logEdit = (work: Work, actor: Actor, event: EditedEvent, action: string, detail = {}) =>
  logChange(work, actor, action, {
    subjectId: event.id,
    venueId: event.venueId,
    detail: { title: event.title, ...detail },
  });

async function hasTakers({ db, now }: Scope, id: string): Promise<boolean> {
  const { rows } = await sql`
    select 1 from orders where event_id = ${id} and state in ('pending', 'paid')
    union all select 1 from bookings where event_id = ${id} and state <> 'cancelled' and (state <> 'held' or held_until > ${now})
    union all select 1 from outings where event_id = ${id} and phase <> 'cancelled' and not provisional
    union all select 1 from seats where event_id = ${id} and held_until > ${now}
    limit 1`.execute(db);
  return rows.length > 0;
}

type Changes = Partial<{
  title: string;
  description: string;
  startsAt: Date;
  endsAt: Date;
  posterUrl: string;
  performers: Performer[];
}>;

export async function updateEvent(work: Work, actor: Actor, event: EditedEvent, changes: Changes): Promise<void> {
  const { startsAt = event.startsAt, endsAt = event.endsAt, performers = event.performers } = changes;
  if (endsAt <= startsAt) refuse("event_ends_first", {}, "endsAt");
  // Refund cut-offs and bills are timed from these, so moving them would change what people agreed to.
  const moved = (["startsAt", "endsAt"] as const).find(
    (name) => Number(changes[name] ?? event[name]) !== Number(event[name]),
  );
  if (moved && (await hasTakers(work, event.id))) refuse("event_times_fixed", {}, moved);

  const derived = { night: nightOf(startsAt, event.timeZone), performers: JSON.stringify(performers) };
  await work.db
    .updateTable("events")
    .set({ ...changes, ...derived })
    .where("id", "=", event.id)
    .execute();
  await logEdit(work, actor, event, "event.change", { fields: Object.keys(changes) });
}

export async function publishEvent(work: Work, actor: Actor, event: EditedEvent): Promise<void> {
  if (event.endsAt <= work.now) refuse("event_ended");
  await work.db
    .updateTable("events")
    .set({ status: "onSale" })
    .where("id", "=", event.id)
    .where("status", "=", "draft")
    .execute();
  await logEdit(work, actor, event, "event.publish");
}

/** A draft with the same length, line-up, tables and tiers, and nothing sold. */
export async function copyEvent(work: Work, actor: Actor, source: EditedEvent, title: string, startsAt: Date) {
  const { tables, seats } = await getMap(work, actor, source.id);
  const { venueId, description, posterUrl, performers } = source;
  return createEvent(work, actor, {
    ...{ venueId, description, posterUrl, performers, title, startsAt },
    endsAt: new Date(Number(startsAt) + Number(source.endsAt) - Number(source.startsAt)),
    status: "draft",
    tables: tables.map(({ label, capacity, minSpendFen, depositFen }) => ({
      label,
      capacity,
      minSpendFen,
      depositFen,
    })),
    tiers: source.tiers.map(({ id, name, priceFen, quota }) => ({
      name,
      priceFen,
      quota,
      seats: seats.filter(({ tierId }) => tierId === id).map(({ label }) => label),
    })),
  });
}
