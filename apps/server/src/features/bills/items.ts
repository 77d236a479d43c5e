import { formatYuan, limits, type ItemFields } from "@nightlife/contract";
import { sql } from "kysely";
import { newId } from "../../platform/ids";
import { refuse } from "../../platform/refusal";
import type { Work } from "../../platform/scope";
import { seatParty } from "../bookings/arrival";
import { requireSight } from "../outings/access";
import { announceOuting, tellParty } from "../outings/announcements";
import { lockOuting } from "../outings/records";
import type { OutingRecord } from "../outings/summaries";
import { findItem, publishItem, requireLive, saveItem } from "./itemAccess";
import { logBill } from "./log";
import type { ItemRow } from "./schema";

export type ItemRef = { id: string; itemId: string };

async function lockAsManager(work: Work, userId: string, outingId: string): Promise<OutingRecord> {
  const outing = await lockOuting(work, outingId);
  requireSight(outing, userId);
  return outing.managerId === userId ? outing : refuse("manager_only");
}

async function requireWithinLimits({ db }: Work, outingId: string) {
  const { items, subtotalFen } = await db
    .selectFrom("billItems")
    .select([
      sql<number>`count(*)`.as("items"),
      sql<number>`coalesce(sum(qty * unit_fen) filter (where not voided), 0)`.as("subtotalFen"),
    ])
    .where("outingId", "=", outingId)
    .executeTakeFirstOrThrow();
  if (items > limits.itemsPerBill || subtotalFen > limits.amountFen) {
    refuse("bill_too_large", { items: limits.itemsPerBill, amount: formatYuan(limits.amountFen) });
  }
}

export async function addItem(work: Work, userId: string, outingId: string, fields: ItemFields, clientKey?: string) {
  const outing = await lockAsManager(work, userId, outingId);
  requireLive(outing);
  const values = { ...fields, id: newId(), outingId, addedBy: userId, addedAt: work.now, clientKey };
  const item = await work.db.insertInto("billItems").values(values).returningAll().executeTakeFirstOrThrow();
  await requireWithinLimits(work, outingId);
  await logBill(work, outingId, userId, "added", { itemId: item.id, after: item });
  await publishItem(work, outing, item);
  if (await seatParty(work, outing)) await announceOuting(work, outing);
  return item;
}

/** Whatever the manager does about a questioned item answers the question. */
async function tellAskers(work: Work, outing: OutingRecord, item: ItemRow, reason: string) {
  if (item.questionedBy.length > 0)
    tellParty(work, outing, "item_answered", { item: item.name, reason }, { screen: "bill", id: outing.id });
}

/** Edits or voids an item. It is never erased, and the log keeps what it was. */
export async function correctItem(
  work: Work,
  userId: string,
  { id, itemId }: ItemRef,
  changes: Partial<ItemFields> | "void",
  reason: string,
) {
  const outing = await lockAsManager(work, userId, id);
  requireLive(outing);
  const before = await findItem(work, outing, itemId);
  const after = await saveItem(work, before, {
    ...(changes === "void" ? { voided: true } : { ...changes, edited: true }),
    questionedBy: [],
  });
  await requireWithinLimits(work, id);
  await logBill(work, id, userId, after.voided ? "voided" : "edited", {
    itemId,
    before,
    after: after.voided ? undefined : after,
    reason,
  });
  await tellAskers(work, outing, before, reason);
  return publishItem(work, outing, after);
}

export async function answerQuestion(work: Work, userId: string, { id, itemId }: ItemRef, reason: string) {
  const outing = await lockAsManager(work, userId, id);
  const item = await findItem(work, outing, itemId);
  await logBill(work, id, userId, "answered", { itemId, after: item, reason });
  await tellAskers(work, outing, item, reason);
  return publishItem(work, outing, await saveItem(work, item, { questionedBy: [] }), { changesMoney: false });
}
