/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import { formatYuan } from "@nightlife/contract";
import { z } from "zod";
import type { Work } from "../../../platform/scope";
import { logChange } from "../../accounts/adminLog";
import { resolveRequest } from "../../bills/requests";
import { audit } from "../../payments/audit";
import { sendRefunds } from "../../payments/refunds";
import { Field, Form } from "../kit/Form";
import { Badge, List, More, PersonLink, When } from "../kit/parts";
import { inReach, newestFirst } from "../kit/reach";
import { change, type Visit } from "../kit/route";
import { termOf, termOptions } from "../kit/terms";
import { noFields } from "../kit/typed";
import { moneyTab } from "./frames";
import { ReopenForm, reopenRoute } from "./reopening";

const ordersInReach = (visit: Visit) =>
  visit.scope.db
    .selectFrom("orders")
    .innerJoin("events", "events.id", "orders.eventId")
    .innerJoin("venues", "venues.id", "events.venueId")
    .innerJoin("users", "users.id", "orders.userId")
    .select(["events.title", "events.venueId", "venues.timeZone", "orders.userId", "users.nickname"])
    .where(inReach(visit, "events.venueId"));

const orders = moneyTab("/orders", "staff", async (visit) => {
  const { t } = visit;
  const all = ordersInReach(visit).select([
    "orders.id",
    "orders.kind",
    "orders.state",
    "orders.amountFen",
    "orders.createdAt",
    "orders.providerRef",
  ]);
  const personId = z.uuid().safeParse(visit.query.person).data;
  return (
    <List
      {...await newestFirst(visit, "orders.id", personId ? all.where("orders.userId", "=", personId) : all)}
      empty={t("No orders yet.", "还没有订单。")}
      columns={[
        [t("When", "时间"), ({ createdAt, timeZone }) => <When at={createdAt} zone={timeZone} />],
        [t("Guest", "客人"), ({ userId, nickname }) => <PersonLink id={userId} nickname={nickname} />],
        [
          t("For", "内容"),
          ({ kind, title, providerRef }) => (
            <>
              {termOf(kind, t)} · {title}
              <p class="caption soft">{providerRef}</p>
            </>
          ),
        ],
        [t("State", "状态"), ({ state }) => <Badge of={state} />],
        [t("Amount", "金额"), ({ amountFen }) => formatYuan(amountFen), "figure"],
      ]}
    />
  );
});

const unsentRefunds = (visit: Visit) =>
  ordersInReach(visit)
    .innerJoin("refunds", "refunds.orderId", "orders.id")
    .select(["refunds.id", "refunds.amountFen", "refunds.attempts", "refunds.lastError", "refunds.retryAt"])
    .where("refunds.doneAt", "is", null);

const refunds = moneyTab("/refunds", "staff", async (visit) => {
  const { t } = visit;
  return (
    <List
      {...await newestFirst(visit, "refunds.id", unsentRefunds(visit))}
      empty={t("Every refund has been sent.", "所有退款均已发出。")}
      columns={[
        [t("Guest", "客人"), ({ nickname, title }) => `${nickname} · ${title}`],
        [t("Amount", "金额"), ({ amountFen }) => formatYuan(amountFen), "figure"],
        [t("Tries", "已尝试"), ({ attempts }) => attempts, "figure"],
        [t("Last error", "最近错误"), ({ lastError }) => lastError],
        [t("Next try", "下次重试"), ({ retryAt, timeZone }) => <When at={retryAt} zone={timeZone} />],
        [
          "",
          ({ id }) =>
            visit.viewer.role === "admin" && (
              <Form action={`/console/money/refunds/${id}/retry`} submit={t("Retry now", "立即重试")} tone="plain" />
            ),
        ],
      ]}
    />
  );
});

async function retryRefund(work: Work, visit: Visit) {
  const refund = await unsentRefunds({ ...visit, scope: work })
    .where("refunds.id", "=", visit.id)
    .executeTakeFirst();
  if (!refund) return;
  await work.db.updateTable("refunds").set({ retryAt: work.now }).where("id", "=", refund.id).execute();
  await logChange(work, visit.viewer, "refund.retry", {
    subjectId: refund.id,
    venueId: refund.venueId,
    detail: { amountFen: refund.amountFen },
  });
  work.afterCommit(() => work.platform.sweeper.wake(sendRefunds));
}

const resolution = z.enum(["venue", "writeOff"]);

const overdue = moneyTab("/overdue", "staff", async (visit) => {
  const { t, scope } = visit;
  const late = scope.db
    .selectFrom("paymentRequests as request")
    .innerJoin("outings", "outings.id", "request.outingId")
    .innerJoin("events", "events.id", "outings.eventId")
    .innerJoin("venues", "venues.id", "events.venueId")
    .innerJoin("users", "users.id", "request.payerId")
    .select([
      "request.id",
      "request.outingId",
      "request.amountFen",
      "request.dueAt",
      "outings.title",
      "venues.name",
      "venues.timeZone",
      "users.nickname",
      "users.phone",
    ])
    .where("request.state", "=", "open")
    .where("request.dueAt", "<=", scope.now)
    .where(inReach(visit, "events.venueId"));
  const { items, nextCursor } = await newestFirst(visit, "request.id", late);
  const isAdmin = visit.viewer.role === "admin";
  return (
    <>
      {items.length === 0 && <p class="soft">{t("No payment request is overdue.", "没有逾期的付款请求。")}</p>}
      {items.map(({ id, outingId, ...request }) => (
        <section key={id} class="card stack">
          <h2>
            {request.nickname} · {formatYuan(request.amountFen)}
          </h2>
          <p class="soft">
            {request.title} · {request.name} · {t("due ", "到期 ")}
            <When at={request.dueAt} zone={request.timeZone} />
            {isAdmin && request.phone && ` · ${request.phone}`}
          </p>
          {isAdmin && (
            <>
              <Form
                action={`/console/money/overdue/${id}/resolve`}
                fold={t("Settle it", "结清")}
                submit={t("Record it", "确认记录")}
              >
                <Field
                  name="resolution"
                  label={t("How it ended", "处理结果")}
                  options={termOptions(resolution.options, t)}
                  hint={t("This can't be undone.", "此操作不可撤销。")}
                />
              </Form>
              <ReopenForm base="/console/money/overdue" outingId={outingId} card={id} />
            </>
          )}
        </section>
      ))}
      <More cursor={nextCursor} />
    </>
  );
});

const auditReport = moneyTab("/audit", "admin", async ({ t, scope }) => {
  const { ok, problems } = await audit(scope.platform);
  if (ok)
    return (
      <p class="banner success">
        {t(
          "The ledger agrees with the orders, the bills and the provider's statement.",
          "账本与订单、账单及支付方对账单一致。",
        )}
      </p>
    );
  return problems.map((problem) => (
    <p key={problem} class="banner danger">
      {problem}
    </p>
  ));
});

export const moneyPages = [
  orders,
  refunds,
  change(refunds, ":id/retry", "admin", noFields, (work, _form, visit) => retryRefund(work, visit)),
  overdue,
  change(overdue, ":id/resolve", "admin", z.object({ resolution }), (work, form, { viewer, id }) =>
    resolveRequest(work, viewer, id, form.resolution),
  ),
  reopenRoute(overdue),
  auditReport,
];
