import type { BookingState, TableState } from "@nightlife/contract";
import { sql } from "kysely";
import { prepared, updater, type Querying } from "../../platform/database/prepared";
import { refuse } from "../../platform/refusal";
import { rowLock, type Scope, type Work } from "../../platform/scope";

/** Tables joined to the booking that has them, if any. A hold that has run out may still be joined. */
export const selectTables = ({ db }: Querying) =>
  db
    .selectFrom("eventTables")
    .leftJoin("bookings", (join) =>
      join.onRef("bookings.tableId", "=", "eventTables.id").on("bookings.state", "!=", sql.lit("cancelled" as const)),
    )
    .selectAll("eventTables")
    .select([
      "bookings.id as bookingId",
      "bookings.state as bookingState",
      "bookings.heldUntil",
      "bookings.outingId",
      "bookings.initiatorId",
    ]);

type Occupancy = { withdrawn: boolean; bookingState: BookingState | null; heldUntil: Date | null };

export function tableStateOf({ withdrawn, bookingState, heldUntil }: Occupancy, now: Date): TableState {
  if (withdrawn || bookingState === "closed") return "released";
  if (bookingState === "held") return heldUntil && heldUntil > now ? "held" : "free";
  return bookingState ? "locked" : "free";
}

const tableById = prepared((scope, { id }: { id: string }) =>
  selectTables(scope)
    .innerJoin("events", "events.id", "eventTables.eventId")
    .innerJoin("venues", "venues.id", "events.venueId")
    .select([
      "events.title as eventTitle",
      "events.status",
      "events.startsAt",
      "events.endsAt",
      "events.venueId",
      "venues.cutOffHours",
    ])
    .where("eventTables.id", "=", id),
);
const lockRow = rowLock("eventTables");

export async function loadTable(scope: Scope, id: string) {
  const [table] = await tableById(scope, { id });
  return table ? { ...table, state: tableStateOf(table, scope.now) } : refuse("not_found");
}

export const updateBooking = updater("bookings");

export type TableRecord = Awaited<ReturnType<typeof loadTable>>;

/** Whoever would take a table locks it first. The unique index on bookings stands behind this. */
export async function lockTable(work: Work, id: string): Promise<TableRecord> {
  await lockRow(work, { id });
  return loadTable(work, id);
}
