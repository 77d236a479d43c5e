/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import { formatYuan, plainYuan, tierFields, typedYuan, wholeNumber } from "@nightlife/contract";
import { z } from "zod";
import { createTier, deleteTier, updateTier } from "../editing/tiers";
import { Field, Form } from "../kit/Form";
import { change } from "../kit/route";
import { noFields, seatLabels, seatRanges } from "../kit/typed";
import { editing, eventTab } from "./frames";

const tiers = eventTab("/tiers", async ({ t, scope }, event, base) => {
  const seats = await scope.db
    .selectFrom("seats")
    .select(["tierId", "label"])
    .where("eventId", "=", event.id)
    .orderBy("position")
    .execute();
  const nameAndPrice = (name?: string, price?: string) => (
    <>
      <Field name="name" label={t("Name", "名称")} value={name} />
      <Field name="priceFen" type="yuan" label={t("Price", "票价")} value={price} />
    </>
  );
  const quotaField = (quota?: number) => (
    <Field
      name="quota"
      type="number"
      label={t("Quota", "配额")}
      value={quota}
      hint={t("For tickets without seats.", "适用于不选座的门票。")}
    />
  );
  const seatsField = (labels: string[]) => (
    <Field
      name="seats"
      type="lines"
      label={t("Seats", "座位")}
      value={seatRanges(labels)}
      hint={t(
        "For picked seats, such as S1-S12, T1-T12. Each seat is one ticket.",
        "适用于选座，如 S1-S12, T1-T12。每个座位一张票。",
      )}
    />
  );
  return (
    <>
      {event.tiers.map(({ id, name, priceFen, quota, sold, seated }) => (
        <Form
          key={id}
          action={`${base}/${id}/save`}
          submit={t("Save", "保存")}
          fold={
            <>
              {name}{" "}
              <span class="caption soft">
                {formatYuan(priceFen)} · {t(`${sold} of ${quota} sold`, `已售 ${sold}/${quota}`)}
              </span>
            </>
          }
          after={sold === 0 && <Form action={`${base}/${id}/remove`} submit={t("Remove", "移除")} tone="danger" />}
        >
          {nameAndPrice(name, plainYuan(priceFen))}
          {seated
            ? seatsField(seats.filter(({ tierId }) => tierId === id).map(({ label }) => label))
            : quotaField(quota)}
        </Form>
      ))}
      <Form action={`${base}/add`} fold={t("Add a tier", "添加票档")} submit={t("Add", "添加")}>
        {nameAndPrice()}
        {quotaField()}
        {seatsField([])}
      </Form>
    </>
  );
});

/** A tier with seats needs no quota typed. */
const tierForm = z.preprocess(
  (form: Record<string, unknown>) => ({
    seats: "",
    ...form,
    ...(form.seats || form.quota === undefined ? { quota: "0" } : {}),
  }),
  tierFields.extend({ priceFen: typedYuan, quota: wholeNumber(0, 1_000_000), seats: seatLabels }),
);

export const tierPages = [
  tiers,
  change(tiers, "add", "event", tierForm, async (work, tier, visit) =>
    createTier(...(await editing(work, visit)), tier),
  ),
  change(tiers, ":part/save", "event", tierForm, async (work, tier, visit) =>
    updateTier(...(await editing(work, visit)), visit.part, tier),
  ),
  change(tiers, ":part/remove", "event", noFields, async (work, _form, visit) =>
    deleteTier(...(await editing(work, visit)), visit.part),
  ),
];
