import { purchase as purchaseSchema, type Purchase } from "@nightlife/contract";
import type { CheckoutParams } from "../../../navigation/params";

/** Undefined for a link that names nothing to buy. */
export const purchaseOf = ({ seatIds, ...params }: CheckoutParams): Purchase | undefined =>
  purchaseSchema.safeParse({ ...params, ...(seatIds && { seatIds: seatIds.split(",") }) }).data;

export function paramsOf(purchase: Purchase, couponId: string | null): CheckoutParams {
  const coupon = couponId ? { couponId } : {};
  if (purchase.kind !== "ticket") return { ...purchase, ...coupon };
  const { seatIds, ...rest } = purchase;
  return { ...rest, ...(seatIds && { seatIds: seatIds.join(",") }), ...coupon };
}

/** A table or seats: once their hold has run out they must be picked again. */
export const isPickedOnMap = (purchase: Purchase) =>
  purchase.kind === "deposit" || (purchase.kind === "ticket" && !!purchase.seatIds);
