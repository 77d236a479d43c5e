/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import { eventFields } from "@nightlife/contract";
import { fromZonedTime } from "date-fns-tz/fromZonedTime";
import { refuse } from "../../../platform/refusal";
import { createEvent } from "../../events/lifecycle";
import { selectEvents, statusOf } from "../../events/summaries";
import { getVenue } from "../../venues/venues";
import { Field, Form, useVisit } from "../kit/Form";
import { Badge, List, When } from "../kit/parts";
import { inReach, newestFirst, venuesInReach } from "../kit/reach";
import { change, page } from "../kit/route";
import { Shell } from "../kit/Shell";
import { wallTime } from "../kit/typed";

function NoVenue() {
  const { t, viewer } = useVisit();
  if (viewer.role !== "admin")
    return <p class="banner">{t("Ask an admin to add you to a venue's staff.", "请联系管理员将你加入场地员工。")}</p>;
  return (
    <p>
      <a class="button filled" href="/console/venues">
        {t("Start by adding a venue", "先添加一个场地")}
      </a>
    </p>
  );
}

const events = page("/events", "staff", async (visit) => {
  const { t, scope } = visit;
  const venues = await venuesInReach(visit);
  const listed = await newestFirst(visit, "events.id", selectEvents(scope).where(inReach(visit, "events.venueId")));
  return (
    <Shell title={t("Events", "活动")}>
      {venues.length === 0 ? (
        <NoVenue />
      ) : (
        <Form action="/console/events/new" fold={t("New event", "新建活动")} submit={t("Create a draft", "创建草稿")}>
          <Field name="venueId" label={t("Venue", "场地")} options={venues.map(({ id, name }) => [id, name])} />
          <Field name="title" label={t("Title", "标题")} />
          <Field
            name="startsAt"
            type="datetime-local"
            label={t("Starts", "开始时间")}
            hint={t("On the venue's clock.", "按场地所在时区。")}
          />
          <Field name="endsAt" type="datetime-local" label={t("Ends", "结束时间")} />
        </Form>
      )}
      <List
        {...listed}
        empty={t("No events yet.", "还没有活动。")}
        columns={[
          [t("Event", "活动"), ({ id, title }) => <a href={`/console/events/${id}`}>{title}</a>],
          [t("Starts", "开始时间"), ({ startsAt, timeZone }) => <When at={startsAt} zone={timeZone} />],
          [t("Venue", "场地"), ({ venueName }) => venueName],
          [t("Status", "状态"), (event) => <Badge of={statusOf(event, scope.now)} />],
        ]}
      />
    </Shell>
  );
});

const draftForm = eventFields.pick({ venueId: true, title: true }).extend({ startsAt: wallTime, endsAt: wallTime });
const BLANK = { description: "", posterUrl: "", performers: [], tables: [], tiers: [] };

export const eventListPages = [
  events,
  change(events, "new", "staff", draftForm, async (work, form, { viewer }) => {
    const { timeZone } = await getVenue(work, form.venueId);
    const times = { startsAt: fromZonedTime(form.startsAt, timeZone), endsAt: fromZonedTime(form.endsAt, timeZone) };
    if (times.endsAt <= times.startsAt) refuse("event_ends_first", {}, "endsAt");
    return `/console/events/${(await createEvent(work, viewer, { ...BLANK, ...form, ...times, status: "draft" })).id}`;
  }),
];
