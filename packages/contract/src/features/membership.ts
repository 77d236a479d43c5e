import { z } from "zod";
import { id, instant, token } from "../core/fields";
import { refusal } from "../core/refusal";
import { route } from "../core/route";

export const membershipPlan = z.enum(["month", "quarter", "year"]);
export type MembershipPlan = z.infer<typeof membershipPlan>;

/** A plan's product id, which is the same in both stores. */
export const productIdOfPlan = (plan: MembershipPlan) => `membership.${plan}`;
export const planOfProductId = (productId: string) =>
  membershipPlan.options.find((plan) => productIdOfPlan(plan) === productId);

export const subscription = z.object({
  userId: id,
  plan: membershipPlan,
  active: z.boolean(),
  expiresAt: instant,
  willRenew: z.boolean(),
  store: z.enum(["apple", "google", "local"]),
});
export type Subscription = z.input<typeof subscription>;

const membershipStatus = z.object({ subscription: subscription.nullable() });

export const membershipRoutes = {
  getSubscription: route({
    method: "GET",
    path: "/me/subscription",
    summary: "My subscription that runs longest, or the last to lapse",
    access: "user",
    response: membershipStatus,
  }),
  submitPurchase: route({
    method: "POST",
    path: "/me/subscription",
    summary: "Have a purchase verified with its store. The demo also takes a local one, where a null plan ends it",
    access: "user",
    body: z.discriminatedUnion("store", [
      z.object({ store: z.literal("apple"), reference: token(40).regex(/^\d+$/).describe("The transaction id") }),
      z.object({ store: z.literal("google"), reference: token(1000).regex(/\w/).describe("The purchase token") }),
      z.object({ store: z.literal("local"), plan: membershipPlan.nullable() }),
    ]),
    response: membershipStatus,
  }),
};

export const membershipRefusals = {
  purchase_unknown: refusal(422, "The store has no record of this membership.", "应用商店没有这笔会员购买的记录。"),
  purchase_other_account: refusal(
    409,
    "This membership belongs to another account. Sign in with the number that bought it.",
    "该会员属于另一个账号，请使用购买时的手机号登录。",
  ),
  store_not_accepted: refusal(422, "Memberships from this store aren't accepted here.", "暂不支持通过该商店开通会员。"),
};
