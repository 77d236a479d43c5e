import { firstCharacters, limits } from "@nightlife/contract";
import { addSeconds } from "date-fns/addSeconds";
import { sql } from "kysely";
import { inserter, prepared } from "../../platform/database/prepared";
import { newId } from "../../platform/ids";
import { emit, userRoom } from "../../platform/realtime";
import { refuse } from "../../platform/refusal";
import type { Scope, Work } from "../../platform/scope";
import { deadlineSweep, SWEEP_BATCH } from "../../platform/sweeps";
import { pinAccount } from "../accounts/users";
import { announcePlace } from "../events/mapWatch";
import { isOver, lockAsInitiator } from "../outings/access";
import { announceOuting } from "../outings/announcements";
import { lockOuting, updateOuting } from "../outings/records";
import { createProvisionalOuting, requireUpcoming } from "../outings/starting";
import type { OutingRecord } from "../outings/summaries";
import { loadTable, lockTable, type TableRecord } from "./tables";
import { announceTable } from "./wishes";

// A literal, so that prepared statements can use the partial index on holds.
const HELD = sql.lit("held" as const);

/** Whether the table is there for this person to take. Their own hold is no obstacle. */
export function requireAvailable(table: TableRecord, userId: string): void {
  if (table.state === "released") refuse("table_off_sale");
  if (table.state === "locked" || (table.state === "held" && table.initiatorId !== userId)) refuse("just_taken");
}

export function requireRoomFor(
  outing: OutingRecord,
  { eventId, capacity }: { eventId: string; capacity: number },
): void {
  if (isOver(outing) && outing.ending !== "lapsed") refuse("outing_over");
  if (outing.paidBooking) refuse("outing_has_table");
  if (outing.eventId !== eventId) refuse("table_other_event");
  if (outing.memberCount > capacity) refuse("table_too_small", { capacity, members: outing.memberCount });
}

const heldBookings = ({ db }: Scope) =>
  db.updateTable("bookings").set({ state: "cancelled" }).where("state", "=", HELD);

/** Ends the person's hold, and any hold left on the locked table that they are taking. */
export async function clearWayTo(work: Work, table: TableRecord, userId: string): Promise<void> {
  const ended = await heldBookings(work)
    .where((eb) => eb("initiatorId", "=", userId).or("tableId", "=", table.id))
    .returning("tableId")
    .execute();
  for (const { tableId } of ended) if (tableId !== table.id) await announceTable(work, tableId);
}

/** A person has one hold at most. It may have run out. */
const holdOf = prepared(({ db }, { userId }: { userId: string }) =>
  db
    .selectFrom("bookings")
    .innerJoin("outings", "outings.id", "bookings.outingId")
    .select(["outingId", "tableId", "bookings.eventId", "heldUntil", "provisional"])
    .where("bookings.initiatorId", "=", userId)
    .where("bookings.state", "=", HELD),
);

const insertBooking = inserter("bookings");

export async function holdTable(work: Work, userId: string, tableId: string, chosenOutingId?: string) {
  // In a rush most people lose, and this tells them so without a lock.
  const glimpse = await loadTable(work, tableId);
  requireUpcoming(glimpse, work.now);
  requireAvailable(glimpse, userId);

  const [active, [hold]] = await Promise.all([pinAccount(work, userId), holdOf(work, { userId })]);
  if (!active) refuse("unauthenticated");
  // Someone who picks again without naming an outing stays in the one that their running hold is for.
  const running = hold && hold.heldUntil > work.now && hold.eventId === glimpse.eventId;
  const existingId = chosenOutingId ?? (running && (hold.provisional || hold.tableId === tableId) && hold.outingId);
  const outing = existingId ? await lockAsInitiator(work, userId, existingId) : undefined;
  const table = await lockTable(work, tableId);
  requireAvailable(table, userId);
  if (outing) requireRoomFor(outing, table);

  // Asking again never extends a hold, even for another outing.
  const heldUntil = (table.state === "held" && table.heldUntil) || addSeconds(work.now, limits.holdSeconds);
  if (outing?.booking?.tableId === table.id) return { bookingId: outing.booking.id, outingId: outing.id, heldUntil };

  if (hold || table.bookingId) await clearWayTo(work, table, userId);
  const { eventId, label: tableLabel, capacity, minSpendFen, depositFen, cutOffHours } = table;
  const bookingId = newId();
  const maxPeople = Math.min(Math.max(capacity, limits.people.min), limits.people.max);
  const title = firstCharacters(table.eventTitle, limits.outingTitle);
  const outingId =
    outing?.id ?? (await createProvisionalOuting(work, userId, { eventId, title, note: "", maxPeople, bookingId }));
  const terms = { tableLabel, capacity, minSpendFen, depositFen, cutOffHours };
  await insertBooking(work, {
    id: bookingId,
    tableId,
    eventId,
    outingId,
    initiatorId: userId,
    state: "held",
    heldUntil,
    ...terms,
  });

  announcePlace(work, { eventId, kind: "table", id: table.id, state: "held", heldUntil });
  if (outing) {
    await updateOuting(work, outingId, { bookingId, ...(outing.provisional && { maxPeople }) });
    await announceOuting(work, outing);
  } else {
    emit(work, [userRoom(userId)], "outing:changed", { outingId, version: 0 });
  }
  return { bookingId, outingId, heldUntil };
}

async function endHold(work: Work, { id, outingId, tableId }: { id: string; outingId: string; tableId: string }) {
  const outing = await lockOuting(work, outingId);
  if (!(await heldBookings(work).where("id", "=", id).returning("id").executeTakeFirst())) return;
  await announceTable(work, tableId);
  await announceOuting(work, outing);
}

const selectHolds = ({ db }: Scope) =>
  db.selectFrom("bookings").select(["id", "outingId", "tableId"]).where("state", "=", HELD);

export async function releaseHold(work: Work, userId: string, tableId: string): Promise<void> {
  const hold = await selectHolds(work)
    .where("initiatorId", "=", userId)
    .where("tableId", "=", tableId)
    .executeTakeFirst();
  if (hold) await endHold(work, hold);
}

/** Only tells people: the table was free from the instant that its hold ran out. */
export const endExpiredHolds = deadlineSweep(
  "end expired holds",
  2,
  (scope) => selectHolds(scope).where("heldUntil", "<=", scope.now).limit(SWEEP_BATCH).execute(),
  endHold,
);

export async function freeTableOf(work: Work, { bookingId, tableId }: OutingRecord): Promise<void> {
  if (!bookingId || !tableId) return;
  await work.db.updateTable("bookings").set({ state: "cancelled" }).where("id", "=", bookingId).execute();
  await announceTable(work, tableId);
}
