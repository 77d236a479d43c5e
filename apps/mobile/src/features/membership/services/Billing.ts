import { api, type MembershipPlan, type RouteInput, type Subscription } from "@nightlife/contract";
import { call, refresh, setCached } from "../../../services";

/** `price` is worded by the store, in the buyer's currency. */
export type PlanOffer = { plan: MembershipPlan; price: string };

/** `pending` waits on someone else, such as a parent's approval or a slow payment. */
export type PurchaseOutcome = "purchased" | "pending" | "cancelled";

export type Billing = {
  getPlans(): Promise<PlanOffer[]>;
  purchase(plan: MembershipPlan): Promise<PurchaseOutcome>;
  restore(): Promise<Subscription | null>;
  status(): Promise<Subscription | null>;
};

function showEverywhere(answer: { subscription: Subscription | null }) {
  setCached(api.getSubscription, {}, answer);
  void refresh(api.getMe);
  void refresh(api.listMyCoupons);
  return answer.subscription;
}

/** The server's word is the status, whichever billing sold the plan. */
export const readStatus = async () => showEverywhere(await call(api.getSubscription));

export const submitPurchase = async (body: RouteInput<typeof api.submitPurchase>["body"]) =>
  showEverywhere(await call(api.submitPurchase, { body }));
