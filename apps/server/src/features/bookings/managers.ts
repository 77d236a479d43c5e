import { venueTime } from "@nightlife/contract";
import { min } from "date-fns/min";
import { sql } from "kysely";
import { refuse } from "../../platform/refusal";
import type { Work } from "../../platform/scope";
import { send, signal } from "../../platform/slots";
import { deadlineSweep, SWEEP_BATCH } from "../../platform/sweeps";
import { logChange, type Actor } from "../accounts/adminLog";
import { nicknamesOf } from "../accounts/people";
import { postNotice } from "../chat/notices";
import { addToThread, removeFromThread } from "../chat/threads";
import { announceOuting } from "../outings/announcements";
import { lockOuting } from "../outings/records";
import type { OutingRecord } from "../outings/summaries";
import { activeStaff, mayActAt, worksAt } from "../venues/staff";
import { nextWorkingMoment } from "./workingHours";

export const managerAssigned = signal<{ outingId: string; threadId: string; managerId: string; handedOver: boolean }>(
  "manager assigned",
);

const IS_HOSTED = sql<boolean>`bookings.state in ('locked', 'seated')`;
export const isHosted = ({ bookingState }: OutingRecord) => bookingState === "locked" || bookingState === "seated";

/** Moves the thread and the bill to another manager, or to nobody. */
async function setManager(work: Work, outing: OutingRecord, managerId: string | null) {
  const { id: outingId, managerThreadId: threadId, managerId: previousId } = outing;
  await work.db.updateTable("bookings").set({ managerId }).where("id", "=", outing.bookingId).execute();
  if (!threadId) return;
  if (previousId && previousId !== outing.initiatorId) await removeFromThread(work, threadId, previousId);
  if (!managerId) return;

  const handedOver = previousId !== null;
  await addToThread(work, threadId, managerId, "fromStart");
  const values = { name: await nicknamesOf(work, [managerId]), table: outing.tableLabel ?? "" };
  await postNotice(work, threadId, handedOver ? "manager_handed_over" : "manager_assigned", values);
  await send(work, managerAssigned, { outingId, threadId, managerId, handedOver });
}

async function leastBusyManager(work: Work, { venueId, memberIds }: OutingRecord): Promise<string | null> {
  const manager = await activeStaff(work)
    .select("users.id")
    .where("venueId", "=", venueId)
    // Someone in the party keeps its bill only if there is nobody else.
    .orderBy(sql`users.id = any(${memberIds}::uuid[])`)
    .orderBy(sql`(select count(*) from bookings where manager_id = users.id and ${IS_HOSTED})`)
    .orderBy("users.id")
    .limit(1)
    .executeTakeFirst();
  return manager?.id ?? null;
}

/** For a table that has just locked: assigns its manager, or says when to expect one. */
export async function arrangeManager(work: Work, outing: OutingRecord): Promise<void> {
  const { db, now } = work;
  const { workingHours } = await db
    .selectFrom("venues")
    .select("workingHours")
    .where("id", "=", outing.venueId)
    .executeTakeFirstOrThrow();
  const assignAt = min([nextWorkingMoment(workingHours, outing.timeZone, now), outing.startsAt]);
  await db.updateTable("bookings").set({ assignAt }).where("id", "=", outing.bookingId).execute();

  const managerId = assignAt <= now ? await leastBusyManager(work, outing) : null;
  if (managerId) return setManager(work, outing, managerId);
  const time = venueTime(assignAt > now ? assignAt : outing.startsAt, outing.timeZone);
  if (outing.managerThreadId) await postNotice(work, outing.managerThreadId, "manager_expected", { time });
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
