import { formatYuan, type RefundReason } from "@nightlife/contract";
import { inserter, prepared } from "../../platform/database/prepared";
import { newId } from "../../platform/ids";
import { refuse } from "../../platform/refusal";
import { attempt, type Work } from "../../platform/scope";
import { pinAccount } from "../accounts/users";
import { notify } from "../chat/notices";
import { discountFor, freeCoupon, takeCoupon } from "../coupons/coupons";
import { accountOf, record } from "./ledger";
import { updateOrder } from "./orderState";
import type { Callback, Charge } from "./protocol";
import { queueRefund } from "./refunds";
import type { OrderRow } from "./schema";
import { sellerOf } from "./sellers";

async function bookAndFulfil(work: Work, order: OrderRow, paymentId: string | null): Promise<OrderRow> {
  const { id, userId, couponId, faceFen, amountFen } = order;
  if (couponId) {
    await discountFor(work, { couponId, userId, faceFen, orderId: id });
    await takeCoupon(work, couponId, id, null);
  }
  await record(work, [
    { ...accountOf(order), kind: "payment", amountFen, sourceId: paymentId },
    { ...accountOf(order), kind: "coupon", amountFen: faceFen - amountFen },
  ]);
  const paid = await updateOrder(work, order, {
    state: "paid",
    failure: null,
    fulfilled: true,
    paymentId,
    checkAt: null,
  });
  await sellerOf(work.platform, order.kind).fulfil(work, paid);
  return paid;
}

/** Books the money and hands over the thing, or refuses. With nothing to pay there is no payment. */
export async function completeOrder(work: Work, order: OrderRow, paymentId: string | null): Promise<OrderRow> {
  const [active, paid] = await Promise.all([pinAccount(work, order.userId), bookAndFulfil(work, order, paymentId)]);
  return active ? paid : refuse("account_suspended");
}

/** Only a pending order fails, so a stale "failed" never undoes "paid". Any hold stays until it runs out. */
export async function failOrder(
  work: Work,
  order: OrderRow,
  failure: NonNullable<OrderRow["failure"]>,
): Promise<OrderRow> {
  if (order.state !== "pending") return order;
  await freeCoupon(work, order);
  return updateOrder(work, order, { state: "failed", failure });
}

/** Money that bought nothing goes straight back, and counts toward no bill. */
async function turnAway(work: Work, order: OrderRow, paymentId: string, amountFen: number, reason: RefundReason) {
  const account = { ...accountOf(order), userId: order.userId, outingId: null };
  const refundId = await queueRefund(work, { orderId: order.id, paymentId, amountFen, reason });
  await record(work, [
    { ...account, kind: "payment", amountFen, sourceId: paymentId },
    { ...account, kind: "refund", amountFen: -amountFen, sourceId: refundId },
  ]);
  const key = reason === "secondCharge" ? "refund_second_charge" : "refund_late";
  await notify(work, order.userId, key, { amount: formatYuan(amountFen) }, { screen: "orders" });
}

async function isPaidAlready({ db }: Work, { kind, userId, subject, outingId }: OrderRow): Promise<boolean> {
  const paid = db.selectFrom("orders").select("id").where("subject", "=", subject).where("state", "=", "paid");
  // Anyone in the party may have paid a request. Everything else is the buyer's own.
  const theirs = kind === "billPayment" ? paid.where("outingId", "=", outingId) : paid.where("userId", "=", userId);
  return (await theirs.executeTakeFirst()) !== undefined;
}

const insertPayment = inserter("payments");

async function applyCharge(work: Work, order: OrderRow, { chargeRef, amountFen }: Charge): Promise<void> {
  const payment = { id: newId(), orderId: order.id, chargeRef, amountFen, createdAt: work.now };
  await insertPayment(work, payment);

  if (order.state === "paid" || order.state === "refunded")
    return turnAway(work, order, payment.id, amountFen, "secondCharge");
  if (amountFen !== order.amountFen) return turnAway(work, order, payment.id, amountFen, "wrongAmount");

  const refusal = await attempt(work, (inner) => completeOrder(inner, order, payment.id));
  if (!refusal) return;
  await freeCoupon(work, order);
  await updateOrder(work, order, {
    state: "refunded",
    failure: null,
    paymentId: payment.id,
    returnedFen: order.faceFen,
    checkAt: null,
  });
  await turnAway(work, order, payment.id, amountFen, (await isPaidAlready(work, order)) ? "secondCharge" : "late");
}

const lockOrder = prepared(({ db }, { providerRef }: { providerRef: string }) =>
  db.selectFrom("orders").selectAll().where("providerRef", "=", providerRef).forNoKeyUpdate(),
);

const findPayment = prepared(({ db }, { chargeRef }: { chargeRef: string }) =>
  db.selectFrom("payments").select("id").where("chargeRef", "=", chargeRef),
);

/** Takes the provider's word on an order. Any word can come twice, late or out of order. */
export async function applyCallback(work: Work, news: Callback): Promise<void> {
  // The charge is looked for behind the order's lock, so a repeat that had to wait finds it.
  const [[order], [known]] = await Promise.all([
    lockOrder(work, { providerRef: news.providerRef }),
    news.outcome === "paid" ? findPayment(work, { chargeRef: news.chargeRef }) : [],
  ]);
  if (!order) refuse("not_found");
  if (news.outcome !== "paid") await failOrder(work, order, news.outcome);
  else if (!known) await applyCharge(work, order, news);
}
