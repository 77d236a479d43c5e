/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import { complain, DEFAULT_TIME_ZONE, venueFields, wholeNumber, workingHours } from "@nightlife/contract";
import { z } from "zod";
import { createVenue, updateVenue } from "../../venues/venues";
import { Field, Form, useVisit } from "../kit/Form";
import { Card, List } from "../kit/parts";
import { venuesInReach } from "../kit/reach";
import { change, page } from "../kit/route";
import { Shell } from "../kit/Shell";
import { venueTab, type VenueRecord } from "./frames";

const venueForm = venueFields
  .pick({ name: true, city: true, address: true, timeZone: true })
  .extend({ cutOffHours: wholeNumber(0, 720), from: z.string().default(""), to: z.string().default("") })
  .transform(({ from, to, ...venue }, context) => {
    if (!from && !to) return { ...venue, workingHours: null };
    const hours = workingHours.safeParse({ from, to }).data;
    return hours
      ? { ...venue, workingHours: hours }
      : complain(context, { en: "Give both times, or neither.", zh: "请同时填写开始和结束时间，或都留空。" }, {}, [
          from ? "to" : "from",
        ]);
  });

function VenueFields({ venue }: { venue?: VenueRecord }) {
  const { t } = useVisit();
  const zone = venue?.timeZone ?? DEFAULT_TIME_ZONE;
  const zones = [...new Set([zone, ...Intl.supportedValuesOf("timeZone")])];
  return (
    <>
      <Field name="name" label={t("Name", "名称")} value={venue?.name} />
      <Field name="city" label={t("City", "城市")} value={venue?.city} />
      <Field name="address" label={t("Address", "地址")} value={venue?.address} />
      <Field name="timeZone" label={t("Time zone", "时区")} value={zone} options={zones.map((name) => [name, name])} />
      <Field
        name="from"
        type="time"
        label={t("Managers work from", "经理上班时间")}
        value={venue?.workingHours?.from}
        hint={t("Leave empty for all day.", "留空表示全天。")}
      />
      <Field name="to" type="time" label={t("Until", "下班时间")} value={venue?.workingHours?.to} />
      <Field
        name="cutOffHours"
        type="number"
        label={t("Cancellation cut-off (hours)", "取消截止（小时）")}
        value={venue?.cutOffHours ?? 24}
        hint={t("Deposits are refunded until this long before the start.", "距开场超过此时长取消可退订金。")}
      />
    </>
  );
}

const venues = page("/venues", "staff", async (visit) => {
  const { t } = visit;
  return (
    <Shell title={t("Venues", "场地")}>
      <List
        items={await venuesInReach(visit)}
        empty={t("No venues yet. An admin adds them here.", "还没有场地，管理员可在此添加。")}
        columns={[
          [t("Venue", "场地"), ({ id, name }) => <a href={`/console/venues/${id}`}>{name}</a>],
          [t("City", "城市"), ({ city }) => city],
          [t("Address", "地址"), ({ address }) => address],
        ]}
      />
      {visit.viewer.role === "admin" && (
        <Card title={t("New venue", "新建场地")}>
          <Form action="/console/venues/new" submit={t("Add the venue", "添加场地")}>
            <VenueFields />
          </Form>
        </Card>
      )}
    </Shell>
  );
});

const details = venueTab("", ({ t }, venue, base) => (
  <Form action={`${base}/save`} submit={t("Save", "保存")}>
    <VenueFields venue={venue} />
  </Form>
));

export const venuePages = [
  venues,
  change(
    venues,
    "new",
    "admin",
    venueForm,
    async (work, form, { viewer }) =>
      `/console/venues/${(await createVenue(work, viewer, { ...form, layoutJson: null })).id}`,
  ),
  details,
  change(details, "save", "venue", venueForm, (work, form, { viewer, id }) => updateVenue(work, viewer, id, form)),
];
