import { api, type Purchase } from "@nightlife/contract";
import { useState } from "react";
import { useRead } from "../../../hooks";

// The server prices a purchase as of now, so an earlier visit's answer is not shown again.
const ONLY_WHILE_SHOWN = { gcTime: 0 };

/** A purchase's price, with the coupon that is chosen or that its unpaid order already holds. */
export function usePricing(purchase: Purchase, firstCouponId?: string) {
  const plain = useRead(api.quoteOrder, { body: purchase }, ONLY_WHILE_SHOWN);
  const pendingOrderId = plain.data?.pendingOrderId ?? "";
  const pending = useRead(api.getOrder, { params: { id: pendingOrderId } }, { enabled: !!pendingOrderId });

  const [chosen, chooseCoupon] = useState<string | null | undefined>(firstCouponId);
  const reservedCouponId = pending.data?.couponId ?? null;
  const couponId = chosen === undefined ? reservedCouponId : chosen;
  const discounted = useRead(
    api.quoteOrder,
    { body: { ...purchase, couponId } },
    { ...ONLY_WHILE_SHOWN, enabled: !!couponId },
  );

  const couponError = couponId ? discounted.error : null;
  const quote = (couponId && !couponError && discounted.data) || plain.data;
  const priced = !(pendingOrderId && pending.isPending) && (!couponId || discounted.isSuccess);
  return { plain, quote, priced, couponId, reservedCouponId, couponError, chooseCoupon };
}

export type Pricing = ReturnType<typeof usePricing>;
