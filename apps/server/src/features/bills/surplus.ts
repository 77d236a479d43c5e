import { formatYuan } from "@nightlife/contract";
import type { Work } from "../../platform/scope";
import { notify } from "../chat/notices";
import { paidOrdersOf } from "../outings/leaving";
import type { OutingRecord } from "../outings/summaries";
import { record } from "../payments/ledger";
import { refundOrder } from "../payments/refunds";
import type { OrderRow } from "../payments/schema";

/** An entry for money that never passed through the provider. */
export function recordOffline(
  work: Work,
  outing: OutingRecord,
  kind: "venue" | "writeOff",
  userId: string,
  amountFen: number,
  requestId?: string,
) {
  return record(work, [
    {
      kind,
      purpose: "billPayment",
      amountFen,
      userId,
      eventId: outing.eventId,
      outingId: outing.id,
      sourceId: requestId,
    },
  ]);
}

const isLeaversShare = ({ kind, userId, creditedTo }: OrderRow) => kind === "share" && userId !== creditedTo;

/**
 * Gives back what is credited to a member beyond their part. It cancels write-offs first, then refunds the newest
 * orders to whoever paid them. Only what was paid at the venue is left for the venue to hand back.
 */
export async function returnSurplus(
  work: Work,
  outing: OutingRecord,
  userId: string,
  surplusFen: number,
  writtenOffFen: number,
) {
  const cancelledFen = Math.min(surplusFen, Math.max(0, writtenOffFen));
  await recordOffline(work, outing, "writeOff", userId, -cancelledFen);
  let leftFen = surplusFen - cancelledFen;

  const orders = (await paidOrdersOf(work, outing.id)).filter(({ creditedTo }) => creditedTo === userId);
  for (const order of orders.toSorted((a, b) => Number(isLeaversShare(a)) - Number(isLeaversShare(b)))) {
    if (leftFen > 0) leftFen -= await refundOrder(work, order.id, "overpaid", leftFen);
  }
  if (leftFen === 0) return;
  await recordOffline(work, outing, "venue", userId, -leftFen);
  await notify(
    work,
    userId,
    "collect_at_venue",
    { amount: formatYuan(leftFen), title: outing.title },
    { screen: "bill", id: outing.id },
  );
}
