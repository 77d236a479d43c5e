import { venueTime, type Person } from "@nightlife/contract";
import { min } from "date-fns/min";
import { sql } from "kysely";
import { prepared } from "../../platform/database/prepared";
import { anyOf } from "../../platform/database/tables";
import { refuse } from "../../platform/refusal";
import type { Work } from "../../platform/scope";
import { send, signal } from "../../platform/slots";
import { deadlineSweep, SWEEP_BATCH } from "../../platform/sweeps";
import { logChange, type Actor } from "../accounts/adminLog";
import { loadPeople } from "../accounts/people";
import { postNotice } from "../chat/notices";
import { addToThread, removeFromThread } from "../chat/threads";
import { announceOuting } from "../outings/announcements";
import { lockOuting } from "../outings/records";
import type { OutingRecord } from "../outings/summaries";
import { activeStaff, mayActAt, worksAt } from "../venues/staff";
import { updateBooking } from "./tables";
import { nextWorkingMoment } from "./workingHours";

export type Assignment = {
  outing: OutingRecord;
  threadId: string;
  guest: Person;
  manager: Person;
  handedOver: boolean;
};
export const managerAssigned = signal<Assignment>("manager assigned");

export const IS_HOSTED = sql<boolean>`bookings.state in ('locked', 'seated')`;
/** For a query on `users`. */
export const TABLES_HOSTED = sql<number>`(select count(*)::int from bookings where manager_id = users.id and ${IS_HOSTED})`;
export const isHosted = ({ bookingState }: OutingRecord) => bookingState === "locked" || bookingState === "seated";

/** Lets the manager into the thread of an outing that had none, or another. */
async function introduce(work: Work, outing: OutingRecord, threadId: string, managerId: string) {
  const handedOver = outing.managerId !== null;
  await addToThread(work, threadId, managerId, "fromStart");
  const personOf = await loadPeople(work, [outing.initiatorId, managerId]);
  const [guest, manager] = [personOf(outing.initiatorId), personOf(managerId)];
  const values = { name: manager.nickname, table: outing.tableLabel ?? "" };
  postNotice(work, threadId, handedOver ? "manager_handed_over" : "manager_assigned", values);
  await send(work, managerAssigned, { outing, threadId, guest, manager, handedOver });
}

/** Moves the thread and the bill to another manager, or to nobody. */
async function setManager(work: Work, outing: OutingRecord, managerId: string | null) {
  const { bookingId, managerThreadId: threadId, managerId: previousId } = outing;
  if (!bookingId || !threadId) return;
  await updateBooking(work, { id: bookingId, managerId });
  if (previousId && previousId !== outing.initiatorId) await removeFromThread(work, threadId, previousId);
  if (managerId) await introduce(work, outing, threadId, managerId);
}

const staffByLoad = prepared((scope, { venueId, memberIds }: { venueId: string; memberIds: string[] }) =>
  activeStaff(scope)
    .select("users.id")
    .where("venueId", "=", venueId)
    // Someone in the party keeps its bill only if there is nobody else.
    .orderBy(sql`users.id = ${anyOf(memberIds)}`)
    .orderBy(TABLES_HOSTED)
    .orderBy("users.id")
    .limit(sql.lit(1)),
);

async function leastBusyManager(work: Work, { venueId, memberIds }: OutingRecord): Promise<string | null> {
  const [manager] = await staffByLoad(work, { venueId, memberIds });
  return manager?.id ?? null;
}

const workingHoursAt = prepared(({ db }, { venueId }: { venueId: string }) =>
  db.selectFrom("venues").select("workingHours").where("id", "=", venueId),
);

type Hosting = { assignAt: Date; managerId: string | null };

/** When a table that locks now gets its manager, and who that is if the time has come. */
export async function planHosting(work: Work, outing: OutingRecord): Promise<Hosting> {
  const { venueId, timeZone, startsAt } = outing;
  const [[venue], managerId] = await Promise.all([workingHoursAt(work, { venueId }), leastBusyManager(work, outing)]);
  const assignAt = min([nextWorkingMoment(venue?.workingHours ?? null, timeZone, work.now), startsAt]);
  return { assignAt, managerId: assignAt <= work.now ? managerId : null };
}

/** Introduces the manager of a table that has just locked, or says when to expect one. */
export async function startHosting(
  work: Work,
  outing: OutingRecord & { managerThreadId: string },
  { assignAt, managerId }: Hosting,
) {
  if (managerId) return introduce(work, outing, outing.managerThreadId, managerId);
  const time = venueTime(assignAt > work.now ? assignAt : outing.startsAt, outing.timeZone);
  postNotice(work, outing.managerThreadId, "manager_expected", { time });
}

export const assignManagers = deadlineSweep(
  "assign managers",
  10,
  (scope) =>
    scope.db
      .selectFrom("bookings")
      .innerJoin("events", "events.id", "bookings.eventId")
      .select("outingId as id")
      .where("managerId", "is", null)
      .where(IS_HOSTED)
      .where(sql<Date>`least(assign_at, starts_at)`, "<=", scope.now)
      .where("events.venueId", "in", activeStaff(scope).select("venueStaff.venueId"))
      .limit(SWEEP_BATCH)
      .execute(),
  async (work, { id }) => {
    const outing = await lockOuting(work, id);
    if (outing.managerId || !isHosted(outing)) return;
    await setManager(work, outing, await leastBusyManager(work, outing));
    await announceOuting(work, outing);
  },
);

/** Whoever no longer works at a venue loses its tables at once, past ones too. */
export async function onStaffChanged(work: Work, { userId }: { userId: string }): Promise<void> {
  const lost = await work.db
    .selectFrom("bookings")
    .innerJoin("events", "events.id", "bookings.eventId")
    .select("outingId")
    .where("managerId", "=", userId)
    .where("events.venueId", "not in", activeStaff(work).select("venueStaff.venueId").where("users.id", "=", userId))
    .execute();
  for (const { outingId } of lost) {
    const outing = await lockOuting(work, outingId);
    await setManager(work, outing, isHosted(outing) ? await leastBusyManager(work, outing) : null);
    await announceOuting(work, outing);
  }
  work.afterCommit(() => work.platform.sweeper.wake(assignManagers));
}

/** Locks the outing for one of its venue's staff. To other staff it doesn't exist. */
export async function lockAsVenueStaff(work: Work, actor: Actor, outingId: string): Promise<OutingRecord> {
  const outing = await lockOuting(work, outingId);
  return (await mayActAt(work, actor, outing.venueId)) ? outing : refuse("not_found");
}

export async function handOver(work: Work, actor: Actor, outingId: string, managerId: string): Promise<void> {
  const outing = await lockAsVenueStaff(work, actor, outingId);
  if (actor.role !== "admin" && outing.managerId && outing.managerId !== actor.id) refuse("manager_only");
  if (!isHosted(outing)) refuse("booking_not_active");
  if (!(await worksAt(work, managerId, outing.venueId))) refuse("manager_not_at_venue", {}, "managerId");
  if (managerId === outing.managerId) return;
  await setManager(work, outing, managerId);
  await logChange(work, actor, "booking.handover", {
    subjectId: outingId,
    venueId: outing.venueId,
    detail: { managerId },
  });
  await announceOuting(work, outing);
}
