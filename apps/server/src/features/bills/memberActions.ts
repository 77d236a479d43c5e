import { formatYuan } from "@nightlife/contract";
import { refuse } from "../../platform/refusal";
import type { Work } from "../../platform/scope";
import { nicknamesOf } from "../accounts/people";
import { notify, postNotice } from "../chat/notices";
import { requireInsider } from "../outings/access";
import { tellParty } from "../outings/announcements";
import { lockOuting } from "../outings/records";
import { findItem, publishItem, requireLive, saveItem } from "./itemAccess";
import type { ItemRef } from "./items";
import { logBill } from "./log";

async function lockAsMember(work: Work, userId: string, outingId: string) {
  const outing = await lockOuting(work, outingId);
  return requireInsider(outing, userId) === "manager" ? refuse("members_only") : outing;
}

/** Says whom an item is for. `choose` is given whom it is for now. */
export async function assignItem(
  work: Work,
  userId: string,
  { id, itemId }: ItemRef,
  choose: (current: string[]) => string[],
) {
  const outing = await lockAsMember(work, userId, id);
  requireLive(outing);
  const item = await findItem(work, outing, itemId);
  const forUserIds = [...new Set(choose(item.forUserIds))];
  if (forUserIds.some((chosen) => !outing.memberIds.includes(chosen))) refuse("not_a_member", {}, "userIds");

  const added = forUserIds.filter((chosen) => !item.forUserIds.includes(chosen));
  const dropped = item.forUserIds.filter((current) => !forUserIds.includes(current));
  if (added.length + dropped.length === 0) return item;
  if (userId !== outing.initiatorId && (dropped.length > 0 || added.some((chosen) => chosen !== userId)))
    refuse("only_add_yourself");

  await logBill(work, id, userId, "assigned", { itemId, after: item, forUserIds });
  const values = { item: item.name, names: await nicknamesOf(work, forUserIds) };
  tellParty(work, outing, forUserIds.length > 0 ? "item_assigned" : "item_common", values, {
    screen: "bill",
    id,
  });
  return publishItem(work, outing, await saveItem(work, item, { forUserIds }));
}

export async function questionItem(work: Work, userId: string, { id, itemId }: ItemRef) {
  const outing = await lockAsMember(work, userId, id);
  const item = await findItem(work, outing, itemId);
  if (item.questionedBy.includes(userId)) return item;

  await logBill(work, id, userId, "questioned", { itemId, after: item });
  const values = {
    name: await nicknamesOf(work, [userId]),
    item: item.name,
    qty: item.qty,
    amount: formatYuan(item.qty * item.unitFen),
  };
  if (outing.managerThreadId)
    postNotice(work, outing.managerThreadId, "item_questioned", values, { screen: "bill", id });
  if (outing.managerId) await notify(work, outing.managerId, "item_questioned", values, { screen: "table", id });
  return publishItem(work, outing, await saveItem(work, item, { questionedBy: [...item.questionedBy, userId] }), {
    changesMoney: false,
  });
}
