/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import { complain, DEFAULT_TIME_ZONE, digitsOf, formatYuan, newCoupon, role, typedYuan } from "@nightlife/contract";
import { fromZonedTime } from "date-fns-tz/fromZonedTime";
import { sql } from "kysely";
import { z } from "zod";
import type { Scope } from "../../../platform/scope";
import { changeStanding, getUser } from "../../accounts/users";
import { hasWords, type Searchable } from "../../catalogue/search";
import { issueCoupon, listCoupons } from "../../coupons/coupons";
import { Field, Form } from "../kit/Form";
import { Badge, Card, List, When } from "../kit/parts";
import { newestFirst, pageWanted } from "../kit/reach";
import { change, page } from "../kit/route";
import { Shell } from "../kit/Shell";
import { termOptions } from "../kit/terms";
import { FormProblems, ticked, wallTime } from "../kit/typed";

const searchIn = (column: "nickname" | "phone"): Searchable => ({
  id: sql`users.id`,
  text: sql.ref(column),
  candidates: (keys) => sql`select id from users where search_keys(${sql.ref(column)}) @> ${keys}`,
});

async function matching(scope: Scope, typed: string) {
  const byName = await hasWords(scope, searchIn("nickname"), typed);
  // Leading zeros are a dialling prefix, unless they start the last few digits of a number.
  const phone = /\p{L}/u.test(typed) ? "" : digitsOf(typed).replace(/^0+(?=\d{8})/, "");
  return phone ? sql<boolean>`(${byName} or ${await hasWords(scope, searchIn("phone"), phone)})` : byName;
}

const people = page("/people", "admin", async (visit) => {
  const { t, scope, query } = visit;
  const users = scope.db
    .selectFrom("users")
    .selectAll()
    .where("deletedAt", "is", null)
    .where(await matching(scope, query.q?.trim() ?? ""));
  return (
    <Shell title={t("People", "用户")}>
      <form class="row" role="search">
        <input
          name="q"
          type="search"
          value={query.q}
          aria-label={t("Name or phone", "昵称或手机号")}
          placeholder={t("Name or phone", "昵称或手机号")}
        />
        <button class="button filled">{t("Find", "查找")}</button>
      </form>
      <List
        {...await newestFirst(visit, "id", users)}
        empty={t("Nobody matches. Try part of the name or number.", "没有匹配的用户，可尝试输入部分昵称或号码。")}
        columns={[
          [t("Name", "昵称"), ({ id, nickname, phone }) => <a href={`/console/people/${id}`}>{nickname || phone}</a>],
          [t("Phone", "手机号"), ({ phone }) => phone],
          [
            t("Standing", "身份"),
            (user) => (
              <>
                <Badge of={user.role} /> {user.isFeaturedHost && <Badge of="featured" />}{" "}
                {user.suspendedAt && <Badge of="suspended" />}
              </>
            ),
          ],
        ]}
      />
    </Shell>
  );
});

const person = page("/people/:id", "admin", async (visit) => {
  const { t, scope, id } = visit;
  const user = await getUser(scope, id);
  const base = `/console/people/${id}`;
  const venues = await scope.db
    .selectFrom("venueStaff")
    .innerJoin("venues", "venues.id", "venueStaff.venueId")
    .select("venues.name")
    .where("userId", "=", id)
    .orderBy("venues.name")
    .execute();
  const places = venues.map(({ name }) => name).join(" · ");
  return (
    <Shell title={user.nickname || user.phone} about={[user.phone, user.city].filter(Boolean).join(" · ")}>
      <p>
        <a class="button" href={`/console/money/orders?person=${id}`}>
          {t("Their orders", "查看订单")}
        </a>
      </p>
      <Card title={t("Access", "权限")}>
        <Form action={`${base}/save`} submit={t("Save", "保存")}>
          <Field
            name="role"
            label={t("Role", "角色")}
            value={user.role}
            options={termOptions(role.options, t)}
            hint={
              places
                ? t(`Works at ${places}.`, `任职于 ${places}。`)
                : t("Give a manager a venue on its Staff tab.", "请在场地的“员工”页为经理分配场地。")
            }
          />
          <Field
            name="isFeaturedHost"
            type="tick"
            label={t("Featured host: shown on Home, and can post", "推荐达人：在首页展示，可发动态")}
            value={user.isFeaturedHost}
          />
          <Field
            name="suspended"
            type="tick"
            label={t("Suspended: can't sign in", "停用：无法登录")}
            value={user.suspendedAt !== null}
          />
        </Form>
      </Card>
      <Form action={`${base}/coupon`} fold={t("Issue a coupon", "发放优惠券")} submit={t("Issue", "发放")}>
        <Field name="title" label={t("Title", "名称")} />
        <Field name="discountFen" type="yuan" label={t("Discount", "立减")} />
        <Field name="minSpendFen" type="yuan" label={t("On orders from", "使用门槛")} value="0" />
        <Field name="expiresAt" type="datetime-local" label={t("Expires", "到期时间")} hint={DEFAULT_TIME_ZONE} />
        <Field
          name="memberOnly"
          type="tick"
          label={t("Members only: hidden while they aren't a member", "仅限会员：非会员期间不显示")}
        />
      </Form>
      <List
        {...await listCoupons(scope, id, pageWanted(visit))}
        empty={t("They see no coupons.", "该用户暂无可见的优惠券。")}
        columns={[
          [t("Coupon", "优惠券"), ({ title }) => title],
          [t("Discount", "立减"), ({ discountFen }) => formatYuan(discountFen), "figure"],
          [t("Expires", "到期时间"), ({ expiresAt }) => <When at={expiresAt} zone={DEFAULT_TIME_ZONE} />],
          [t("State", "状态"), ({ state }) => <Badge of={state} />],
        ]}
      />
    </Shell>
  );
});

const couponForm = z.object({
  title: newCoupon.shape.title,
  discountFen: typedYuan.transform(
    (fen, context) => fen || complain(context, { en: "Enter an amount above 0.", zh: "金额须大于 0。" }),
  ),
  minSpendFen: typedYuan,
  memberOnly: ticked,
  expiresAt: wallTime.transform((typed) => fromZonedTime(typed, DEFAULT_TIME_ZONE)),
});

export const peoplePages = [
  people,
  person,
  change(
    person,
    "save",
    "admin",
    z.object({ role, isFeaturedHost: ticked, suspended: ticked }),
    // A guest keeps no venues, so that a later promotion doesn't bring the old ones back.
    (work, form, { viewer, id }) =>
      changeStanding(work, viewer, id, { ...form, ...(form.role === "user" && { venueIds: [] }) }),
  ),
  change(person, "coupon", "admin", couponForm, (work, form, { viewer, t, id }) => {
    if (form.expiresAt <= work.now)
      throw new FormProblems({ expiresAt: t("Choose a time in the future.", "请选择将来的时间。") });
    return issueCoupon(work, viewer, { ...form, userId: id });
  }),
];
