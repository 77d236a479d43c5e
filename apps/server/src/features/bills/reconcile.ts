import { formatYuan, type Working } from "@nightlife/contract";
import { addHours } from "date-fns/addHours";
import { newId } from "../../platform/ids";
import type { Work } from "../../platform/scope";
import { notify } from "../chat/notices";
import { tellParty } from "../outings/announcements";
import { loadOuting, updateOuting } from "../outings/records";
import type { OutingRecord } from "../outings/summaries";
import { loadFigures, workingOf } from "./figures";
import type { RequestRow } from "./schema";
import { recordOffline, returnSurplus } from "./surplus";

const DUE_HOURS = 48;
const FIRST_REMINDER_HOURS = 24;

/** Makes a member's open request say what they owe now, and gives its id. */
async function ask(work: Work, outing: OutingRecord, working: Working, open: RequestRow | undefined): Promise<string> {
  const { db, now } = work;
  const { userId: payerId, requestFen: amountFen } = working;
  const id = open?.id ?? newId();
  const standing =
    amountFen > 0 ? ({ state: "open" } as const) : ({ state: "paid", resolution: "nothingDue", paidAt: now } as const);
  const figures = { amountFen, working: JSON.stringify(working), ...standing };
  const deadlines = { dueAt: addHours(now, DUE_HOURS), remindAt: addHours(now, FIRST_REMINDER_HOURS) };

  if (open) await db.updateTable("paymentRequests").set(figures).where("id", "=", id).execute();
  else
    await db
      .insertInto("paymentRequests")
      .values({ id, outingId: outing.id, payerId, ...figures, ...deadlines })
      .execute();
  if (amountFen > 0 && amountFen !== open?.amountFen) {
    await notify(
      work,
      payerId,
      open ? "request_changed" : "request_opened",
      { title: outing.title, amount: formatYuan(amountFen) },
      { screen: "request", id },
    );
  }
  return id;
}

/**
 * Brings a settling outing's requests and refunds in line with its figures, and settles it once nobody owes anything.
 * It runs after every change, so no step has arithmetic of its own. `everyone` also records requests of nothing.
 * Gives the ids of the requests that stand, the initiator's first.
 */
export async function reconcile(work: Work, outingId: string, { everyone = false } = {}): Promise<string[]> {
  const outing = await loadOuting(work, outingId);
  const before = await loadFigures(work, outing);

  const overpaid = before.split.filter(({ isInitiator, refundFen }) => !isInitiator && refundFen > 0);
  for (const { userId, refundFen, writtenOffFen } of overpaid)
    await returnSurplus(work, outing, userId, refundFen, writtenOffFen);
  let figures = overpaid.length > 0 ? await loadFigures(work, outing) : before;
  // A write-off that came out of the initiator's refund has since been cancelled, so they get that back.
  if (figures.writtenOffFen < 0) {
    await recordOffline(work, outing, "writeOff", outing.initiatorId, -figures.writtenOffFen);
    figures = await loadFigures(work, outing);
  }

  const open = await work.db
    .selectFrom("paymentRequests")
    .selectAll()
    .where("outingId", "=", outingId)
    .where("state", "=", "open")
    .execute();
  const requestIds: string[] = [];
  for (const line of figures.split) {
    const theirs = open.find(({ payerId }) => payerId === line.userId);
    // Someone who was just refunded is shown the figures that led to it.
    const shown = overpaid.find(({ userId }) => userId === line.userId) ?? line;
    if (everyone || theirs || line.requestFen > 0)
      requestIds.push(await ask(work, outing, workingOf(figures, shown), theirs));
  }

  if (figures.split.every(({ requestFen }) => requestFen === 0)) {
    await returnSurplus(work, outing, outing.initiatorId, figures.split[0]?.refundFen ?? 0, figures.writtenOffFen);
    await updateOuting(work, outingId, { phase: "settled", ending: "paid" });
    tellParty(work, outing, "outing_settled", {}, { screen: "bill", id: outingId });
  }
  return requestIds;
}
