import { formatYuan } from "@nightlife/contract";
import { refuse } from "../../platform/refusal";
import type { Scope, Work } from "../../platform/scope";
import { nicknamesOf } from "../accounts/people";
import { notify } from "../chat/notices";
import { removeFromThread } from "../chat/threads";
import { accountOf, record } from "../payments/ledger";
import { keptFen, moneyBack, refundOrder } from "../payments/refunds";
import type { OrderRow } from "../payments/schema";
import { lockAsInitiator, requireBeforeEvent, requireSight } from "./access";
import { announceOuting, tellParty } from "./announcements";
import { changeMemberCount, lockOuting } from "./records";
import type { OutingRecord } from "./summaries";

/** The outing's orders that still hold something, newest first. */
export function paidOrdersOf({ db }: Scope, outingId: string): Promise<OrderRow[]> {
  return db
    .selectFrom("orders")
    .selectAll()
    .where("outingId", "=", outingId)
    .where("state", "=", "paid")
    .orderBy("id", "desc")
    .execute();
}

export const isPastCutOff = ({ booking }: OutingRecord, now: Date) => booking !== null && now > booking.cutOffAt;

export function leavingRefundFen(outing: OutingRecord, share: OrderRow | undefined, now: Date): number {
  return share && !isPastCutOff(outing, now) ? moneyBack(share) : 0;
}

export function requireExpectedRefund(expectedFen: number | undefined, actualFen: number): void {
  if (expectedFen !== undefined && expectedFen !== actualFen)
    refuse("refund_changed", { amount: formatYuan(actualFen) });
}

/** Takes a member out, and gives their share's order if they paid one. */
async function dropMember(work: Work, outing: OutingRecord, userId: string): Promise<OrderRow | undefined> {
  if (userId === outing.initiatorId) refuse("initiator_stays");
  if (!outing.memberIds.includes(userId)) refuse("not_a_member");
  requireBeforeEvent(outing);

  const { shareOrderId } = await work.db
    .deleteFrom("outingMembers")
    .where("outingId", "=", outing.id)
    .where("userId", "=", userId)
    .returning("shareOrderId")
    .executeTakeFirstOrThrow();
  await changeMemberCount(work, { id: outing.id, by: -1 });
  await work.db
    .insertInto("formerMembers")
    .values({ outingId: outing.id, userId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  if (outing.threadId) await removeFromThread(work, outing.threadId, userId);
  return (await paidOrdersOf(work, outing.id)).find(({ id }) => id === shareOrderId);
}

async function creditToInitiator(work: Work, share: OrderRow, initiatorId: string) {
  await work.db.updateTable("orders").set({ creditedTo: initiatorId }).where("id", "=", share.id).execute();
  await record(work, [
    { ...accountOf(share), kind: "transfer", amountFen: -keptFen(share) },
    { ...accountOf(share), kind: "transfer", amountFen: keptFen(share), userId: initiatorId },
  ]);
}

export async function leaveOuting(
  work: Work,
  userId: string,
  outingId: string,
  expectedRefundFen?: number,
): Promise<void> {
  const outing = await lockOuting(work, outingId);
  requireSight(outing, userId);
  const share = await dropMember(work, outing, userId);
  requireExpectedRefund(expectedRefundFen, leavingRefundFen(outing, share, work.now));

  const name = await nicknamesOf(work, [userId]);
  if (share && isPastCutOff(outing, work.now)) {
    await creditToInitiator(work, share, outing.initiatorId);
    tellParty(work, outing, "member_left_late", { name, amount: formatYuan(keptFen(share)) });
  } else {
    if (share) await refundOrder(work, share.id, "left");
    tellParty(work, outing, "member_left", { name });
  }
  await announceOuting(work, outing);
}

export async function removeMember(
  work: Work,
  initiatorId: string,
  outingId: string,
  userId: string,
): Promise<OutingRecord> {
  const outing = await lockAsInitiator(work, initiatorId, outingId);
  const share = await dropMember(work, outing, userId);
  await work.db.insertInto("outingBans").values({ outingId, userId }).execute();
  await notify(work, userId, "you_were_removed", { title: outing.title }, { screen: "event", id: outing.eventId });
  if (share) await refundOrder(work, share.id, "removed");
  tellParty(work, outing, "member_removed", { name: await nicknamesOf(work, [userId]) });
  return announceOuting(work, outing);
}
