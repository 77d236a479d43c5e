import { formatYuan, type newCoupon } from "@nightlife/contract";
import type { Selectable } from "kysely";
import type { z } from "zod";
import type { Tables } from "../../platform/database/tables";
import { newId } from "../../platform/ids";
import { idCursor, toPage, type PageQuery } from "../../platform/paging";
import { refuse } from "../../platform/refusal";
import type { Scope, Work } from "../../platform/scope";
import { logChange, type Actor } from "../accounts/adminLog";
import { isMember } from "../accounts/people";
import { getUser } from "../accounts/users";
import { notify } from "../chat/notices";

type CouponRow = Selectable<Tables["coupons"]>;

const isTaken = ({ orderId, reservedUntil }: CouponRow, now: Date) =>
  orderId !== null && (reservedUntil === null || reservedUntil > now);

function toCoupon(row: CouponRow, now: Date) {
  const unspent = row.expiresAt > now ? "unused" : "expired";
  return { ...row, state: isTaken(row, now) ? "used" : unspent } as const;
}

export async function issueCoupon(work: Work, actor: Actor, fields: z.output<typeof newCoupon>) {
  const owner = await getUser(work, fields.userId);
  const row = await work.db
    .insertInto("coupons")
    .values({ ...fields, id: newId() })
    .returningAll()
    .executeTakeFirstOrThrow();
  await logChange(work, actor, "coupon.issue", { subjectId: fields.userId, detail: fields });
  if (!row.memberOnly || owner.isMember) {
    await notify(
      work,
      owner.id,
      "coupon_issued",
      { title: row.title, amount: formatYuan(row.discountFen) },
      { screen: "coupons" },
    );
  }
  return toCoupon(row, work.now);
}

export async function listCoupons(scope: Scope, userId: string, page: PageQuery) {
  let query = scope.db.selectFrom("coupons").selectAll().where("userId", "=", userId);
  if (!(await getUser(scope, userId)).isMember) query = query.where("memberOnly", "=", false);
  const before = idCursor(page);
  if (before) query = query.where("id", "<", before);
  const rows = await query
    .orderBy("id", "desc")
    .limit(page.limit + 1)
    .execute();
  return toPage(
    rows.map((row) => toCoupon(row, scope.now)),
    page,
    ({ id }) => id,
  );
}

type Use = { couponId: string; userId: string; faceFen: number; orderId?: string };

/** What the coupon takes off this order, or the reason that it doesn't apply. Locks the coupon. */
export async function discountFor({ db, now }: Scope, { couponId, userId, faceFen, orderId }: Use): Promise<number> {
  const coupon = await db
    .selectFrom("coupons")
    .innerJoin("users", "users.id", "coupons.userId")
    .selectAll("coupons")
    .select("users.memberUntil")
    .where("coupons.id", "=", couponId)
    .where("userId", "=", userId)
    .forUpdate("coupons")
    .executeTakeFirst();
  if (!coupon) refuse("coupon_unknown", {}, "couponId");

  const taken = isTaken(coupon, now);
  if (taken && coupon.orderId !== orderId) refuse("coupon_used", {}, "couponId");
  // An order keeps the terms that it was placed on for as long as its reservation stands.
  if (!taken) {
    if (coupon.expiresAt <= now) refuse("coupon_expired", {}, "couponId");
    if (coupon.memberOnly && !isMember(coupon, now)) refuse("coupon_members_only", {}, "couponId");
    if (faceFen < coupon.minSpendFen)
      refuse("coupon_min_spend", { amount: formatYuan(coupon.minSpendFen) }, "couponId");
  }
  return Math.min(coupon.discountFen, faceFen);
}

/** Reserves the coupon until then, or spends it when that is null. Call `discountFor` first. */
export async function takeCoupon({ db }: Work, couponId: string, orderId: string, reservedUntil: Date | null) {
  await db.updateTable("coupons").set({ orderId, reservedUntil }).where("id", "=", couponId).execute();
}

export async function freeCoupon({ db }: Work, order: { id: string; couponId: string | null }) {
  if (!order.couponId) return;
  await db
    .updateTable("coupons")
    .set({ orderId: null, reservedUntil: null })
    .where("id", "=", order.couponId)
    .where("orderId", "=", order.id)
    .execute();
}
