import { formatYuan, limits, purchase as purchaseSchema, sumFen, type OrderRequest } from "@nightlife/contract";
import { addSeconds } from "date-fns/addSeconds";
import { inserter } from "../../platform/database/prepared";
import { newId, newSecretCode } from "../../platform/ids";
import { refuse } from "../../platform/refusal";
import type { Work } from "../../platform/scope";
import type { Viewer } from "../../platform/viewer";
import { discountFor, takeCoupon } from "../coupons/coupons";
import { loadEvents } from "../events/summaries";
import { completeOrder, failOrder } from "./outcomes";
import { ownOrder } from "./orderViews";
import { FIRST_CHECK_SECONDS } from "./reconciliation";
import type { OrderRow } from "./schema";
import { sellerOf } from "./sellers";

const insertOrder = inserter("orders");

async function price(work: Work, buyer: Viewer, request: OrderRequest) {
  const purchase = purchaseSchema.parse(request);
  const offer = await sellerOf(work.platform, purchase.kind).offer(work, buyer, purchase);
  const event = (await loadEvents(work, [offer.eventId]))(offer.eventId);
  return { ...offer, purchase, event, faceFen: sumFen(offer.lines.map(({ qty, unitFen }) => qty * unitFen)) };
}

export async function quoteOrder(work: Work, buyer: Viewer, request: OrderRequest) {
  const { kind, couponId } = request;
  const {
    faceFen,
    lines,
    subject,
    event,
    outingId = null,
    heldUntil = null,
    cutOffAt = null,
  } = await price(work, buyer, request);
  const pending = await work.db
    .selectFrom("orders")
    .select("id")
    .where("userId", "=", buyer.id)
    .where("subject", "=", subject)
    .where("state", "=", "pending")
    .where("expiresAt", ">", work.now)
    .orderBy("id", "desc")
    .executeTakeFirst();
  const discountFen = couponId
    ? await discountFor(work, { couponId, userId: buyer.id, faceFen, orderId: pending?.id })
    : 0;
  const amounts = { faceFen, discountFen, amountFen: faceFen - discountFen };
  return { kind, lines, ...amounts, event, outingId, heldUntil, cutOffAt, pendingOrderId: pending?.id ?? null };
}

export async function placeOrder(work: Work, buyer: Viewer, request: OrderRequest) {
  const { now } = work;
  const { kind, returnTo, expectedAmountFen } = request;
  const { faceFen, subject, event, eventId, outingId = null, ...offer } = await price(work, buyer, request);
  const offered = request.couponId && { couponId: request.couponId, userId: buyer.id, faceFen };
  const amountFen = faceFen - (offered ? await discountFor(work, offered) : 0);
  if (expectedAmountFen !== undefined && expectedAmountFen !== amountFen)
    refuse("price_changed", { amount: formatYuan(amountFen) });

  const { purchase, lines, terms = null } = offer;
  const order: OrderRow = {
    id: newId(),
    userId: buyer.id,
    creditedTo: offer.creditedTo ?? buyer.id,
    ...{ kind, subject, eventId, outingId, purchase, terms, lines, faceFen, amountFen, returnTo },
    // A coupon that takes nothing off is not spent.
    couponId: (amountFen < faceFen && request.couponId) || null,
    providerRef: newSecretCode(),
    ...{ state: "pending", failure: null, fulfilled: false, paymentId: null, returnedFen: 0 },
    createdAt: now,
    expiresAt: offer.heldUntil ?? addSeconds(now, limits.holdSeconds),
    checkAt: addSeconds(now, FIRST_CHECK_SECONDS),
  };
  await insertOrder(work, {
    ...order,
    purchase: JSON.stringify(purchase),
    terms: JSON.stringify(terms),
    lines: JSON.stringify(lines),
  });

  if (order.couponId) await takeCoupon(work, order.couponId, order.id, order.expiresAt);
  // Last, since other buyers may wait on what it locks until the commit.
  await sellerOf(work.platform, kind).reserve?.(work, order);
  return { order: amountFen === 0 ? await completeOrder(work, order, null) : order, event };
}

export async function abandonOrder(work: Work, userId: string, id: string): Promise<OrderRow> {
  const order = (await ownOrder(work, userId, id).forNoKeyUpdate().executeTakeFirst()) ?? refuse("not_found");
  return failOrder(work, order, "cancelled");
}
