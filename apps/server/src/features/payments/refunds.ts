import { formatYuan, type RefundReason } from "@nightlife/contract";
import { addSeconds } from "date-fns/addSeconds";
import { sql } from "kysely";
import { callGateway } from "../../platform/gateway";
import { newId } from "../../platform/ids";
import { emitNow, userRoom } from "../../platform/realtime";
import type { Platform, Work } from "../../platform/scope";
import { handleEach, type Sweep } from "../../platform/sweeps";
import { notify } from "../chat/notices";
import { freeCoupon } from "../coupons/coupons";
import { accountOf, record } from "./ledger";
import { updateOrder } from "./orderState";
import type { OrderRow } from "./schema";

type NewRefund = { orderId: string; paymentId: string; amountFen: number; reason: RefundReason };

/** The row is the promise: it is sent after the commit, and again until the provider takes it. */
export async function queueRefund(work: Work, refund: NewRefund): Promise<string> {
  const id = newId();
  await work.db
    .insertInto("refunds")
    .values({ ...refund, id, createdAt: work.now, retryAt: work.now })
    .execute();
  work.afterCommit(() => work.platform.sweeper.wake(sendRefunds));
  return id;
}

/** Face value that a paid order still holds. */
export const keptFen = (order: OrderRow) => order.faceFen - order.returnedFen;

/** The money that giving back this much face value brings. The rest cancels the coupon's part. */
export const moneyBack = (order: OrderRow, faceFen = keptFen(order)) =>
  Math.min(faceFen, Math.max(0, order.amountFen - order.returnedFen));

/** Gives back up to `faceFen` of a paid order, all of it by default, and says how much that was. */
export async function refundOrder(
  work: Work,
  orderId: string,
  reason: RefundReason,
  faceFen = Infinity,
): Promise<number> {
  const order = await work.db
    .selectFrom("orders")
    .selectAll()
    .where("id", "=", orderId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
  if (order.state !== "paid") return 0;

  const returnedFen = Math.min(faceFen, keptFen(order));
  const amountFen = moneyBack(order, returnedFen);
  const { paymentId } = order;
  const refundId =
    amountFen > 0 && paymentId ? await queueRefund(work, { orderId, paymentId, amountFen, reason }) : null;
  await record(work, [
    { ...accountOf(order), kind: "refund", amountFen: -amountFen, sourceId: refundId },
    { ...accountOf(order), kind: "couponReturn", amountFen: amountFen - returnedFen },
  ]);

  const whole = returnedFen === keptFen(order);
  await updateOrder(work, order, { returnedFen: order.returnedFen + returnedFen, state: whole ? "refunded" : "paid" });
  if (whole) await freeCoupon(work, order);
  if (refundId)
    await notify(work, order.userId, "refund_started", { amount: formatYuan(amountFen) }, { screen: "orders" });
  return returnedFen;
}

// Small, so that a batch ends within its lease even when every call times out.
const REFUND_BATCH = 16;
const LEASE_SECONDS = 60;
const retryDelaySeconds = (attempts: number) => Math.min(3600, 15 * 2 ** Math.min(attempts - 1, 8));

/** Leases a batch, so that other processes leave it alone, and a crash only delays it. */
async function leaseDueRefunds({ db, clock }: Platform) {
  const now = clock.now();
  const due = db
    .selectFrom("refunds")
    .select("id")
    .where("doneAt", "is", null)
    .where("retryAt", "<=", now)
    .orderBy("retryAt");
  const ids = sql<string[]>`array(${due.limit(REFUND_BATCH).forUpdate().skipLocked()})`;
  return db
    .updateTable("refunds")
    .from(["payments", "orders"])
    .set({ retryAt: addSeconds(now, LEASE_SECONDS), attempts: sql`refunds.attempts + 1` })
    .where("refunds.id", "=", sql<string>`any(${ids})`)
    .whereRef("payments.id", "=", "refunds.paymentId")
    .whereRef("orders.id", "=", "refunds.orderId")
    .returning([
      "refunds.id",
      "refunds.orderId",
      "refunds.amountFen",
      "refunds.attempts",
      "payments.chargeRef",
      "orders.userId",
      "orders.state",
    ])
    .execute();
}

export const sendRefunds: Sweep = {
  name: "send refunds",
  everySeconds: 5,
  async run(platform) {
    const { db, clock } = platform;
    let sent = 0;
    for (;;) {
      const batch = await leaseDueRefunds(platform);
      const sentBefore = sent;
      await handleEach(
        platform,
        "send a refund",
        batch,
        async ({ id, orderId, chargeRef, amountFen, attempts, userId, state }) => {
          const refund = db.updateTable("refunds").where("id", "=", id);
          try {
            await callGateway(platform, "/refunds", { refundRef: id, chargeRef, amountFen }, id);
          } catch (error) {
            const retryAt = addSeconds(clock.now(), retryDelaySeconds(attempts));
            return refund.set({ lastError: (error as Error).message, retryAt }).execute();
          }
          await refund.set({ doneAt: clock.now(), lastError: null }).execute();
          emitNow(platform, [userRoom(userId)], "order:changed", { orderId, state });
          sent++;
        },
      );
      // A batch with no success means that the provider is down. The next run tries again.
      if (sent === sentBefore) return sent;
    }
  },
};
