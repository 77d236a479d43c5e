import { shareOfDeposit, type Outing, type OutingState, type outingSummary } from "@nightlife/contract";
import { subHours } from "date-fns/subHours";
import { sql, type InferResult } from "kysely";
import type { z } from "zod";
import type { Querying } from "../../platform/database/prepared";
import type { Scope } from "../../platform/scope";
import { loadPeople } from "../accounts/people";
import { loadEvents } from "../events/summaries";

/** Outings joined to their event, venue and latest booking, with the columns that `derive` reads. */
export const selectOutings = ({ db, now }: Querying) =>
  db
    .selectFrom("outings")
    .innerJoin("events", "events.id", "outings.eventId")
    .innerJoin("venues", "venues.id", "events.venueId")
    .leftJoin("bookings", "bookings.id", "outings.bookingId")
    .selectAll("outings")
    .select(["events.startsAt", "events.endsAt", "events.status as eventStatus", "events.title as eventTitle"])
    .select(["events.venueId", "venues.name as venueName", "venues.timeZone"])
    .select(["bookings.state as bookingState", "bookings.tableId", "bookings.heldUntil", "bookings.tableLabel"])
    .select(["bookings.capacity", "bookings.minSpendFen", "bookings.depositFen", "bookings.cutOffHours"])
    .select([
      "bookings.depositOrderId",
      "bookings.managerId",
      "bookings.assignAt",
      "bookings.passCode",
      "bookings.checkedInAt",
    ])
    .select(sql<string[]>`array(select user_id from outing_members where outing_id = outings.id)`.as("memberIds"))
    .select(
      sql<string[]>`array(select user_id from place_holds where outing_id = outings.id and held_until > ${now})`.as(
        "payingIds",
      ),
    );

export type OutingRow = InferResult<ReturnType<typeof selectOutings>>[number];

/** The booking that counts: a running hold, or one whose deposit was paid. */
function bookingOf(row: OutingRow, now: Date) {
  const {
    bookingId: id,
    bookingState: state,
    tableId,
    heldUntil,
    depositOrderId,
    managerId,
    passCode,
    checkedInAt,
  } = row;
  if (!id || !state || !tableId || !heldUntil) return null;
  if (!depositOrderId && !(state === "held" && heldUntil > now)) return null;
  return {
    ...{ id, state, tableId, depositOrderId, managerId, passCode, checkedInAt },
    outingId: row.id,
    initiatorId: row.initiatorId,
    table: {
      label: row.tableLabel ?? "",
      capacity: row.capacity ?? 0,
      minSpendFen: row.minSpendFen ?? 0,
      depositFen: row.depositFen ?? 0,
    },
    heldUntil: state === "held" ? heldUntil : null,
    cutOffAt: subHours(row.startsAt, row.cutOffHours ?? 0),
    managerExpectedAt: managerId ? null : row.assignAt,
  };
}

type Booking = NonNullable<ReturnType<typeof bookingOf>>;

/** The clock decides at once, whether or not a sweep has run. */
function stateOf(row: OutingRow, booking: Booking | null, limit: number, now: Date): [OutingState, Outing["ending"]] {
  if (row.phase !== "open") return [row.phase, row.ending];
  if (row.eventStatus === "cancelled") return ["cancelled", "eventCancelled"];
  if (row.provisional && !booking) return ["cancelled", "lapsed"];
  if (row.endsAt <= now && !booking?.depositOrderId) return ["settled", "noTable"];
  if (row.startsAt <= now) return ["live", null];
  return [row.memberCount >= limit ? "full" : "open", null];
}

/** A row with everything that follows from it. */
export function derive<Row extends OutingRow>(row: Row, now: Date) {
  const booking = bookingOf(row, now);
  const paidBooking = booking?.depositOrderId ? booking : null;
  const peopleLimit = Math.min(row.maxPeople, booking?.table.capacity ?? Infinity);
  const [state, ending] = stateOf(row, booking, peopleLimit, now);
  const table = paidBooking?.table;
  return {
    ...row,
    ...{ state, ending, booking, paidBooking, peopleLimit },
    seatsLeft: Math.max(0, peopleLimit - row.memberCount - row.payingIds.length),
    shareFen: table && row.sharesEnabled ? shareOfDeposit(table.depositFen, table.capacity) : 0,
    tableLabel: table?.label ?? null,
  };
}

export type OutingRecord = ReturnType<typeof derive<OutingRow>>;

/** Cards for these rows, in two more queries. */
export async function toSummaries(
  scope: Scope,
  viewerId: string,
  rows: OutingRow[],
): Promise<z.output<typeof outingSummary>[]> {
  const eventOf = await loadEvents(
    scope,
    rows.map(({ eventId }) => eventId),
  );
  const personOf = await loadPeople(
    scope,
    rows.map(({ initiatorId }) => initiatorId),
  );
  return rows.map((row) => ({
    ...derive(row, scope.now),
    event: eventOf(row.eventId),
    initiator: personOf(row.initiatorId),
    joined: row.memberIds.includes(viewerId),
  }));
}
