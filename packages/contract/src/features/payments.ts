import { z } from "zod";
import { byId, id, instant, pageOf, pageQuery } from "../core/fields";
import { limits } from "../core/limits";
import { refusal } from "../core/refusal";
import { route } from "../core/route";
import { eventSummary } from "./events";
import { inviteCode } from "./outings";

export const orderKind = z.enum(["ticket", "deposit", "share", "billPayment"]);
export type OrderKind = z.infer<typeof orderKind>;
export const orderState = z.enum(["pending", "paid", "failed", "refunded"]);
export type OrderState = z.infer<typeof orderState>;

/** What is being bought. A ticket order takes `seatIds`, or `tierId` and `qty`. */
export const purchase = z.discriminatedUnion("kind", [
  z.object({ kind: z.literal("deposit"), bookingId: id }),
  z.object({ kind: z.literal("share"), outingId: id, inviteCode: inviteCode.optional() }),
  z.object({ kind: z.literal("billPayment"), requestId: id }),
  z.object({
    kind: z.literal("ticket"),
    seatIds: z.array(id).min(1).max(limits.seatsPerHold).optional(),
    tierId: id.optional(),
    qty: z.int().min(1).max(limits.seatsPerHold).optional(),
  }),
]);
export type Purchase = z.infer<typeof purchase>;

/** `label` is the table's label, the outing's title, the person owing, or the tier and seat. */
export const orderLine = z.object({ label: z.string(), qty: z.int(), unitFen: z.int() });
export type OrderLine = z.infer<typeof orderLine>;

const priced = {
  kind: orderKind,
  lines: z.array(orderLine),
  /** The price before any coupon: what a bill credits. */
  faceFen: z.int(),
  discountFen: z.int(),
  /** What is left to pay. */
  amountFen: z.int(),
  outingId: id.nullable(),
  event: eventSummary,
};

export const quote = z.object({
  ...priced,
  /** When the table, seats or place stop being held; null where nothing is held yet. */
  heldUntil: instant.nullable(),
  /** For a deposit or a share: it comes back on cancelling or leaving until then. */
  cutOffAt: instant.nullable(),
  /** My unpaid order for this same purchase: resume it, or abandon it before making another. */
  pendingOrderId: id.nullable(),
});
export type Quote = z.input<typeof quote>;

export const refundReason = z.enum([
  "late",
  "secondCharge",
  "wrongAmount",
  "left",
  "removed",
  "outingCancelled",
  "eventCancelled",
  "noShow",
  "overpaid",
]);
export type RefundReason = z.infer<typeof refundReason>;

export const refund = z.object({
  id,
  orderId: id,
  userId: id,
  amountFen: z.int(),
  reason: refundReason,
  /** A delayed refund has failed at the provider and is being retried. */
  state: z.enum(["pending", "delayed", "done"]),
  createdAt: instant,
});
export type Refund = z.input<typeof refund>;

export const order = z.object({
  ...priced,
  id,
  userId: id,
  couponId: id.nullable(),
  providerRef: z.string(),
  state: orderState,
  /** Why a failed order failed. */
  failure: z.enum(["failed", "cancelled", "lapsed"]).nullable(),
  /** Whether the buyer got the thing. False on a refunded order means that the money came too late. */
  fulfilled: z.boolean(),
  refundedFen: z.int(),
  refunds: z.array(refund),
  purchase,
  createdAt: instant,
  expiresAt: instant,
  /** The provider's page, while there is something to pay. */
  payUrl: z.string().nullable(),
});
export type Order = z.input<typeof order>;

/** Where the pay page sends the buyer back: `nightlife://result/ID` or `/app/result/ID`. */
const returnTo = z.enum(["app", "web"]).default("web");
const orderRequest = purchase.and(
  z.object({
    couponId: id.nullish(),
    returnTo,
    /** The amount that the buyer was shown. If it is no longer true, no order is made. */
    expectedAmountFen: z.int().optional(),
  }),
);
export type OrderRequest = z.output<typeof orderRequest>;

export const auditReport = z.object({ ok: z.boolean(), problems: z.array(z.string()) });
export type AuditReport = z.infer<typeof auditReport>;

export const paymentRoutes = {
  quoteOrder: route({
    method: "POST",
    path: "/orders/quote",
    summary: "Price a purchase, with or without a coupon; changes nothing",
    access: "user",
    body: orderRequest,
    response: quote,
  }),
  placeOrder: route({
    method: "POST",
    path: "/orders",
    summary: "Order a purchase; with nothing left to pay it is paid at once",
    access: "user",
    body: orderRequest,
    response: order,
  }),
  getOrder: route({
    method: "GET",
    path: "/orders/:id",
    summary: "One of my orders",
    access: "user",
    params: byId,
    response: order,
  }),
  abandonOrder: route({
    method: "POST",
    path: "/orders/:id/abandon",
    summary: "Give up a pending order and free its coupon; the hold stays",
    access: "user",
    params: byId,
    response: order,
  }),
  listMyOrders: route({
    method: "GET",
    path: "/me/orders",
    summary: "My orders and their refunds, newest first",
    access: "user",
    query: pageQuery,
    response: pageOf(order),
  }),
  audit: route({
    method: "GET",
    path: "/admin/audit",
    summary: "Check the ledger against the orders, the bills and the provider's statement",
    access: "admin",
    response: auditReport,
  }),
};

export const paymentServerEvents = { "order:changed": z.object({ orderId: id, state: orderState }) };

export const paymentRefusals = {
  price_changed: refusal(
    409,
    "The amount is now {amount}. Check it and pay again.",
    "金额已变为 {amount}，请确认后再支付。",
  ),
};

export const paymentNotices = {
  refund_late: {
    en: "Your {amount} arrived when that purchase was no longer possible, so it is being refunded.",
    zh: "你的 {amount} 到账时该订单已无法完成，款项将原路退回。",
  },
  refund_second_charge: {
    en: "That was already paid, so your second payment of {amount} is being refunded.",
    zh: "该款项此前已支付，重复支付的 {amount} 将原路退回。",
  },
  refund_started: { en: "{amount} is on its way back to you.", zh: "{amount} 正在原路退回。" },
};
