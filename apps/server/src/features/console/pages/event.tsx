/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import { complain, eventFields, formatYuan, wholeNumber, eventBoost } from "@nightlife/contract";
import { fromZonedTime } from "date-fns-tz/fromZonedTime";
import { sql } from "kysely";
import { z } from "zod";
import { boostEvent } from "../../catalogue/hotScore";
import { getEvent } from "../../events/detail";
import { cancelEvent } from "../../events/lifecycle";
import { storeImage } from "../../media/store";
import { copyEvent, isEditable, publishEvent, updateEvent } from "../editing/event";
import { Field, Form } from "../kit/Form";
import { Card } from "../kit/parts";
import { change, post, saveOnce, type Visit } from "../kit/route";
import { chosenFile, noFields, parseForm, PICTURE_MB, ticked, toWallTime, wallTime } from "../kit/typed";
import { editing, eventTab } from "./frames";

async function refundProgress({ t, scope: { db }, id }: Visit) {
  const { total, sent, sentFen, queuedFen } = await db
    .selectFrom("refunds")
    .innerJoin("orders", "orders.id", "refunds.orderId")
    .select([
      sql<number>`count(*)`.as("total"),
      sql<number>`count(done_at)`.as("sent"),
      sql<number>`coalesce(sum(refunds.amount_fen) filter (where done_at is not null), 0)::bigint`.as("sentFen"),
      sql<number>`coalesce(sum(refunds.amount_fen) filter (where done_at is null), 0)::bigint`.as("queuedFen"),
    ])
    .where("orders.eventId", "=", id)
    .executeTakeFirstOrThrow();
  const { kept } = await db
    .selectFrom("orders")
    .select(sql<number>`count(*)`.as("kept"))
    .where("eventId", "=", id)
    .where("state", "=", "paid")
    .executeTakeFirstOrThrow();
  return (
    <Card title={t("Refunds", "退款进度")}>
      <progress aria-label={t("Refunds", "退款进度")} max={total + kept || 1} value={total + kept ? sent : 1} />
      <p>
        {t(
          `${sent} of ${total} refunds sent: ${formatYuan(sentFen)} returned, ${formatYuan(queuedFen)} on its way.`,
          `已完成 ${sent}/${total} 笔退款：已退 ${formatYuan(sentFen)}，待退 ${formatYuan(queuedFen)}。`,
        )}
      </p>
      {kept > 0 && <p class="banner">{t(`Paid orders not refunded: ${kept}.`, `尚未退款的已付订单：${kept} 笔。`)}</p>}
      <div class="row">
        <a class="button" href={`/console/events/${id}`}>
          {t("Refresh", "刷新")}
        </a>
        <a class="button" href="/console/money/refunds">
          {t("Refunds still to send", "待处理退款")}
        </a>
      </div>
    </Card>
  );
}

const details = eventTab("", async (visit, event, base) => {
  const { t, scope, viewer } = visit;
  const boosted = await scope.db
    .selectFrom("eventBoosts")
    .select("boost")
    .where("eventId", "=", event.id)
    .executeTakeFirst();
  return (
    <>
      {event.status === "cancelled" && (await refundProgress(visit))}
      {event.status === "draft" && (
        <Card title={t("Guests can't see this draft", "草稿对客人不可见")}>
          <p class="soft">
            {t(
              `Tables: ${event.tableCount}. Ticket tiers: ${event.tiers.length}.`,
              `桌台 ${event.tableCount} 个，票档 ${event.tiers.length} 个。`,
            )}
          </p>
          <Form action={`${base}/publish`} submit={t("Publish", "发布")} />
        </Card>
      )}
      {event.posterUrl && <img class="picture" src={event.posterUrl} alt={t("Poster", "海报")} />}
      {isEditable(event) && (
        <Form
          action={`${base}/save`}
          submit={t("Save", "保存")}
          tone={event.status === "draft" ? "plain" : "filled"}
          upload
        >
          <Field name="title" label={t("Title", "标题")} value={event.title} />
          <Field
            name="startsAt"
            type="datetime-local"
            label={t("Starts", "开始时间")}
            value={toWallTime(event.startsAt, event.timeZone)}
            hint={event.timeZone}
          />
          <Field
            name="endsAt"
            type="datetime-local"
            label={t("Ends", "结束时间")}
            value={toWallTime(event.endsAt, event.timeZone)}
          />
          <Field name="description" type="lines" label={t("Description", "介绍")} value={event.description} />
          <Field
            name="file"
            type="file"
            accept="image/*"
            label={t("Poster", "海报")}
            hint={t(`Up to ${PICTURE_MB} MB.`, `不超过 ${PICTURE_MB} MB。`)}
          />
        </Form>
      )}
      <Form
        action={`${base}/copy`}
        fold={t("Copy to another night", "复制到另一晚")}
        submit={t("Create the copy", "创建副本")}
      >
        <Field name="title" label={t("Title of the copy", "副本标题")} value={event.title} />
        <Field name="startsAt" type="datetime-local" label={t("The copy starts", "副本开始时间")} />
      </Form>
      {isEditable(event) && viewer.role === "admin" && (
        <>
          <Form action={`${base}/boost`} fold={t("Boost on Home", "首页加热")} submit={t("Set the boost", "设置热度")}>
            <Field
              name="boost"
              type="number"
              label={t("Extra points", "额外热度")}
              value={boosted?.boost ?? 0}
              hint={t(`Its score is ${event.hotScore} now.`, `当前热度为 ${event.hotScore}。`)}
            />
          </Form>
          <Form
            action={`${base}/cancel`}
            fold={t("Cancel the event", "取消活动")}
            submit={t("Cancel and refund everyone", "取消并全部退款")}
            tone="danger"
          >
            <Field
              name="sure"
              type="tick"
              label={t(
                "Refund every ticket, deposit and share. This can't be undone.",
                "退还所有门票、订金和份额，此操作不可撤销。",
              )}
            />
          </Form>
        </>
      )}
    </>
  );
});

const detailsForm = eventFields
  .pick({ title: true, description: true })
  .extend({ startsAt: wallTime, endsAt: wallTime, file: chosenFile(PICTURE_MB) });
const confirmation = z.object({
  sure: ticked.transform(
    (sure, context) => sure || complain(context, { en: "Tick the box to confirm.", zh: "请勾选以确认。" }),
  ),
});

export const eventPages = [
  details,
  post(details, "save", "event", async (visit) => {
    const { file, ...form } = parseForm(detailsForm, visit);
    const poster = file && { posterUrl: (await storeImage(visit.scope.platform, null, file)).url };
    return saveOnce(visit, async (work) => {
      const [, actor, event] = await editing(work, visit);
      // The form drops seconds, so a time that reads the same has not been changed.
      const timeOf = (name: "startsAt" | "endsAt") =>
        form[name] === toWallTime(event[name], event.timeZone)
          ? event[name]
          : fromZonedTime(form[name], event.timeZone);
      await updateEvent(work, actor, event, {
        ...form,
        ...poster,
        startsAt: timeOf("startsAt"),
        endsAt: timeOf("endsAt"),
      });
    });
  }),
  change(details, "publish", "event", noFields, async (work, _form, visit) =>
    publishEvent(...(await editing(work, visit))),
  ),
  change(
    details,
    "copy",
    "event",
    detailsForm.pick({ title: true, startsAt: true }),
    async (work, { title, startsAt }, { viewer, id }) => {
      const source = await getEvent(work, viewer, id);
      return `/console/events/${(await copyEvent(work, viewer, source, title, fromZonedTime(startsAt, source.timeZone))).id}`;
    },
  ),
  change(
    details,
    "boost",
    "admin",
    z.object({ boost: wholeNumber(0, eventBoost.shape.boost.maxValue ?? 0) }),
    (work, { boost }, { viewer, id }) => boostEvent(work, viewer, id, boost),
  ),
  change(details, "cancel", "admin", confirmation, (work, _form, { viewer, id }) => cancelEvent(work, viewer, id)),
];
