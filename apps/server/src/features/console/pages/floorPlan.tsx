/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import { placeLabel, text, wholeNumber } from "@nightlife/contract";
import { z } from "zod";
import {
  editPlan,
  EMPTY_PLAN,
  PLACE_KINDS,
  placesOf,
  seatRowsOf,
  withPlace,
  withSeatRow,
  type Place,
  type SeatRow,
} from "../editing/plan";
import { Field, Form, useVisit } from "../kit/Form";
import { change } from "../kit/route";
import { termOf, termOptions } from "../kit/terms";
import { venueTab } from "./frames";
import { PlanPicture } from "./PlanPicture";

function CornerFields({ x, y }: { x: number; y: number }) {
  const { t } = useVisit();
  return (
    <>
      <Field name="x" type="number" label={t("From the left", "距左侧")} value={Math.round(x)} />
      <Field name="y" type="number" label={t("From the top", "距顶部")} value={Math.round(y)} />
    </>
  );
}

function PlaceFields({ kind, label, x, y, width, height }: Place) {
  const { t } = useVisit();
  return (
    <>
      <Field name="kind" label={t("Kind", "类型")} value={kind} options={termOptions(PLACE_KINDS, t)} />
      <Field name="label" label={t("Label", "名称")} value={label} />
      <CornerFields x={x} y={y} />
      <Field name="width" type="number" label={t("Width", "宽")} value={Math.round(width)} />
      <Field name="height" type="number" label={t("Depth", "深")} value={Math.round(height)} />
    </>
  );
}

function RowFields({ row, count, x, y }: SeatRow) {
  const { t } = useVisit();
  return (
    <>
      <Field
        name="row"
        label={t("Row", "排")}
        value={row}
        hint={t("Row S has seats S1, S2…", "S 排的座位为 S1、S2…")}
      />
      <Field name="count" type="number" label={t("Seats", "座位数")} value={count} />
      <CornerFields x={x} y={y} />
    </>
  );
}

const floorPlan = venueTab("/plan", ({ t }, { layoutJson }, base) => {
  const plan = layoutJson ?? EMPTY_PLAN;
  const next = { x: 40, y: layoutJson?.height ?? 40 };
  const [places, rows] = [placesOf(plan), seatRowsOf(plan)];
  const among = places.length + rows.length;
  const remove = (name: string, was: string) => (
    <Form action={`${base}/${name}`} hidden={{ was }} submit={t("Remove", "移除")} tone="danger" />
  );
  return (
    <div class="halves">
      <div class="stack">
        <PlanPicture plan={plan} />
        <p class="caption soft">
          {t(
            `The plan is ${plan.width} units wide, and grows to fit. An event's tables and seats are matched to it by label; any others go in a grid below it.`,
            `平面图宽 ${plan.width} 个单位，会随内容扩大。活动的桌台和座位按名称对应，未放置的会排在下方。`,
          )}
        </p>
      </div>
      <div class="stack">
        <Form
          action={`${base}/place`}
          hidden={{ adding: "1" }}
          fold={t("Add a table, stage or bar", "添加桌台、舞台或吧台")}
          submit={t("Place it", "放置")}
        >
          <PlaceFields kind="booth" label="" {...next} width={80} height={80} />
        </Form>
        <Form
          action={`${base}/row`}
          hidden={{ adding: "1" }}
          fold={t("Add a row of seats", "添加一排座位")}
          submit={t("Place the row", "放置这一排")}
        >
          <RowFields row="" count={10} {...next} />
        </Form>
        {places.map((place) => (
          <Form
            key={place.label}
            action={`${base}/place`}
            hidden={{ was: place.label }}
            fold={`${place.label} · ${termOf(place.kind, t)}`}
            listed={{ as: `place ${place.label}`, among }}
            submit={t("Save", "保存")}
            after={remove("remove-place", place.label)}
          >
            <PlaceFields {...place} />
          </Form>
        ))}
        {rows.map((row) => (
          <Form
            key={row.row}
            action={`${base}/row`}
            hidden={{ was: row.row }}
            fold={t(`Row ${row.row} · ${row.count} seats`, `${row.row} 排 · ${row.count} 座`)}
            listed={{ as: `row ${row.row}`, among }}
            submit={t("Save", "保存")}
            after={remove("remove-row", row.row)}
          >
            <RowFields {...row} />
          </Form>
        ))}
      </div>
    </div>
  );
});

const removal = z.object({ was: z.string() });
const placed = removal.partial().extend({ x: wholeNumber(0, 10_000), y: wholeNumber(0, 10_000) });
const placeForm = placed.extend({
  kind: z.enum(PLACE_KINDS),
  label: placeLabel,
  width: wholeNumber(10, 5000),
  height: wholeNumber(10, 5000),
});
const rowForm = placed.extend({
  row: text(16, 1).transform((row) => row.replace(/\d$/, "$&-")),
  count: wholeNumber(1, 200),
});

export const floorPlanPages = [
  floorPlan,
  change(floorPlan, "place", "venue", placeForm, (work, { was, ...place }, visit) =>
    editPlan(work, visit, (plan) => withPlace(plan, was, place)),
  ),
  change(floorPlan, "row", "venue", rowForm, (work, { was, ...row }, visit) =>
    editPlan(work, visit, (plan) => withSeatRow(plan, was, row)),
  ),
  change(floorPlan, "remove-place", "venue", removal, (work, { was }, visit) =>
    editPlan(work, visit, (plan) => withPlace(plan, was)),
  ),
  change(floorPlan, "remove-row", "venue", removal, (work, { was }, visit) =>
    editPlan(work, visit, (plan) => withSeatRow(plan, was)),
  ),
];
