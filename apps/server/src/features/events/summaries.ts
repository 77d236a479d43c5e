import type { EventStatus, eventSummary } from "@nightlife/contract";
import type { InferResult } from "kysely";
import type { z } from "zod";
import { lookupById } from "../../platform/collections";
import { prepared, type Querying } from "../../platform/database/prepared";
import { anyOf } from "../../platform/database/tables";
import type { Scope } from "../../platform/scope";

export type ServedEvent = z.output<typeof eventSummary>;

export function statusOf({ status, endsAt }: { status: EventStatus; endsAt: Date }, now: Date): EventStatus {
  return status === "onSale" && endsAt <= now ? "ended" : status;
}

/** Events joined to their venues, with the columns that `toEventSummary` reads. */
export const selectEvents = ({ db }: Querying) =>
  db
    .selectFrom("events")
    .innerJoin("venues", "venues.id", "events.venueId")
    .select(["events.id", "events.venueId", "events.title", "events.startsAt", "events.endsAt", "events.night"])
    .select(["events.posterUrl", "events.status", "events.hotScore"])
    .select(["venues.name as venueName", "venues.city", "venues.address", "venues.timeZone"]);

type EventRow = InferResult<ReturnType<typeof selectEvents>>[number];

export function toEventSummary<Row extends EventRow>(row: Row, now: Date): Omit<Row, "status"> & ServedEvent {
  const { venueId: id, venueName: name, city, address, timeZone } = row;
  return { ...row, status: statusOf(row, now), venue: { id, name, city, address, timeZone } };
}

const eventsById = prepared((scope, { ids }: { ids: string[] }) =>
  selectEvents(scope).where("events.id", "=", anyOf(ids)),
);

/** Loads events in one query, and gives a lookup by id. */
export async function loadEvents(scope: Scope, ids: string[]): Promise<(id: string) => ServedEvent> {
  const rows = ids.length === 0 ? [] : await eventsById(scope, { ids });
  return lookupById(rows.map((row) => toEventSummary(row, scope.now)));
}
