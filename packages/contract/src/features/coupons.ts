import { z } from "zod";
import { fen, id, instant, pageOf, pageQuery, text } from "../core/fields";
import { refusal } from "../core/refusal";
import { route } from "../core/route";

export const coupon = z.object({
  id,
  userId: id,
  title: z.string(),
  discountFen: z.int(),
  minSpendFen: z.int(),
  memberOnly: z.boolean(),
  expiresAt: instant,
  state: z.enum(["unused", "used", "expired"]),
});
export type Coupon = z.input<typeof coupon>;

export const newCoupon = z.object({
  userId: id,
  title: text(60, 1),
  discountFen: fen.min(1),
  minSpendFen: fen.default(0),
  memberOnly: z.boolean().default(false),
  expiresAt: instant,
});

export const couponRoutes = {
  listMyCoupons: route({
    method: "GET",
    path: "/me/coupons",
    summary: "My coupons; member-only ones show while I am a member",
    access: "user",
    query: pageQuery,
    response: pageOf(coupon),
  }),
  issueCoupon: route({
    method: "POST",
    path: "/admin/coupons",
    summary: "Issue a coupon to someone",
    access: "admin",
    body: newCoupon,
    response: coupon,
  }),
};

export const couponRefusals = {
  coupon_unknown: refusal(422, "That isn't one of your coupons.", "这不是你的优惠券。"),
  coupon_used: refusal(422, "This coupon is used, or held by another order.", "该优惠券已使用，或被其他订单占用。"),
  coupon_expired: refusal(422, "This coupon has expired.", "该优惠券已过期。"),
  coupon_members_only: refusal(422, "This coupon is for members only.", "该优惠券仅限会员使用。"),
  coupon_min_spend: refusal(422, "This coupon needs an order of {amount} or more.", "该优惠券需订单满 {amount} 可用。"),
};

export const couponNotices = {
  coupon_issued: {
    en: "You have a new coupon: {title}, {amount} off.",
    zh: "你获得一张优惠券：{title}，立减 {amount}。",
  },
};
