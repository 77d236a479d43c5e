import { formatYuan } from "@nightlife/contract";
import { addHours } from "date-fns/addHours";
import { max } from "date-fns/max";
import { subHours } from "date-fns/subHours";
import { sql } from "kysely";
import { refuse } from "../../platform/refusal";
import type { Work } from "../../platform/scope";
import { deadlineSweep, SWEEP_BATCH } from "../../platform/sweeps";
import { logChange, type Actor } from "../accounts/adminLog";
import { announceTable } from "../bookings/wishes";
import { lockAsInitiator, requireSight } from "../outings/access";
import { announceOuting, tellEachMember, tellParty } from "../outings/announcements";
import { paidOrdersOf } from "../outings/leaving";
import { lockOuting, updateOuting } from "../outings/records";
import type { OutingRecord } from "../outings/summaries";
import { refundOrder } from "../payments/refunds";
import { loadFigures, type Figures } from "./figures";
import { logBill } from "./log";
import { reconcile } from "./reconcile";

const GRACE_HOURS = 24;
/** How long after a bill closes its manager can reopen it. */
export const REOPEN_HOURS = 24;

export const autoRequestAt = ({ endsAt, reopenedAt }: OutingRecord) =>
  addHours(max([endsAt, reopenedAt ?? endsAt]), GRACE_HOURS);

async function setBooking(work: Work, outing: OutingRecord, state: "closed" | "seated" | "locked") {
  await work.db.updateTable("bookings").set({ state }).where("id", "=", outing.bookingId).execute();
  if (outing.tableId) await announceTable(work, outing.tableId);
}

async function sendRequests(
  work: Work,
  outing: OutingRecord,
  { totals }: Figures,
  byId: string | null,
): Promise<string[]> {
  await updateOuting(work, outing.id, { phase: "settling", closedAt: work.now });
  await setBooking(work, outing, "closed");
  await logBill(work, outing.id, byId, "requested");
  tellParty(
    work,
    outing,
    "payment_requested",
    { amount: formatYuan(totals.totalFen) },
    { screen: "bill", id: outing.id },
  );
  return reconcile(work, outing.id, { everyone: true });
}

export function requireRequestable(outing: OutingRecord, { items }: Figures, now: Date): void {
  if (outing.state === "settling") refuse("bill_closed");
  if (outing.state === "settled" || outing.state === "cancelled") refuse("outing_over");
  if (now < outing.endsAt) refuse("event_not_over");
  if (items.length === 0) refuse("bill_empty");
}

export async function requestPayment(
  work: Work,
  userId: string,
  outingId: string,
  billVersion: number,
): Promise<string[]> {
  const outing = await lockAsInitiator(work, userId, outingId);
  const figures = await loadFigures(work, outing);
  requireRequestable(outing, figures, work.now);
  if (billVersion !== outing.version) refuse("bill_changed");
  const requestIds = await sendRequests(work, outing, figures, userId);
  await announceOuting(work, outing);
  return requestIds;
}

async function closeAsNoShow(work: Work, outing: OutingRecord) {
  await updateOuting(work, outing.id, { phase: "settled", ending: "noShow", closedAt: work.now });
  await setBooking(work, outing, "closed");
  await tellEachMember(work, outing, "outing_no_show");
  for (const { id, kind } of await paidOrdersOf(work, outing.id))
    if (kind === "share") await refundOrder(work, id, "noShow");
}

/** Nothing stays stuck: every outing whose night is past moves on by itself. */
export const closeFinishedOutings = deadlineSweep(
  "close finished outings",
  15,
  ({ db, now }) =>
    db
      .selectFrom("outings")
      .innerJoin("events", "events.id", "outings.eventId")
      .leftJoin("bookings", "bookings.id", "outings.bookingId")
      .select("outings.id")
      .where(sql<boolean>`phase = 'open' and not provisional and events.status = 'onSale'`)
      .where("endsAt", "<=", now)
      .where(
        sql<boolean>`(deposit_order_id is null or greatest(ends_at, reopened_at) <= ${subHours(now, GRACE_HOURS)})`,
      )
      .limit(SWEEP_BATCH)
      .execute(),
  async (work, { id }) => {
    const outing = await lockOuting(work, id);
    if (outing.phase !== "open") return;
    if (outing.ending === "noTable") await updateOuting(work, id, { phase: "settled", ending: "noTable" });
    else if (outing.state !== "live" || work.now < autoRequestAt(outing)) return;
    else if (outing.bookingState === "locked") await closeAsNoShow(work, outing);
    else await sendRequests(work, outing, await loadFigures(work, outing), null);
    await announceOuting(work, outing);
  },
);

export function requireReopenable(outing: OutingRecord, actor: Actor, now: Date): void {
  if (actor.role !== "admin" && outing.managerId !== actor.id) refuse("manager_only");
  if (outing.bookingState !== "closed" || !outing.closedAt) refuse("bill_not_closed");
  if (actor.role !== "admin" && now > addHours(outing.closedAt, REOPEN_HOURS)) refuse("reopen_too_late");
}

/** What was paid stays in the ledger, so the next requests ask only for the difference. */
export async function reopenBill(work: Work, actor: Actor, outingId: string, reason: string): Promise<void> {
  const outing = await lockOuting(work, outingId);
  if (actor.role !== "admin") requireSight(outing, actor.id);
  requireReopenable(outing, actor, work.now);

  await work.db
    .updateTable("paymentRequests")
    .set({ state: "cancelled" })
    .where("outingId", "=", outingId)
    .where((eb) => eb("state", "=", "open").or("resolution", "=", "nothingDue"))
    .execute();
  await updateOuting(work, outingId, {
    phase: "open",
    ending: null,
    reopenedAt: work.now,
    version: outing.version + 1,
  });
  await setBooking(work, outing, outing.checkedInAt ? "seated" : "locked");
  await logBill(work, outingId, actor.id, "reopened", { reason });
  await logChange(work, actor, "bill.reopen", { subjectId: outingId, venueId: outing.venueId, detail: { reason } });
  tellParty(work, outing, "bill_reopened", { reason }, { screen: "bill", id: outingId });
  await announceOuting(work, outing);
}
