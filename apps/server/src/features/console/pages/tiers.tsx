/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import { formatYuan, plainYuan, text, tierFields, typedYuan, wholeNumber } from "@nightlife/contract";
import { z } from "zod";
import { createTier, deleteTier, labelsIn, seatsOf, updateTier, withdrawSeats } from "../editing/tiers";
import { Field, Form } from "../kit/Form";
import { change } from "../kit/route";
import { noFields, seatLabels, seatRanges } from "../kit/typed";
import { editing, editorTab } from "./frames";

const tiers = editorTab("/tiers", async ({ t, scope }, event, base) => {
  const seats = await seatsOf(scope, event.id);
  const nameAndPrice = (name?: string, price?: string) => (
    <>
      <Field name="name" label={t("Name", "名称")} value={name} />
      <Field name="priceFen" type="yuan" label={t("Price", "票价")} value={price} />
    </>
  );
  const quotaField = (mayHaveSeats: boolean, quota?: number) => (
    <Field
      name="quota"
      type="number"
      label={t("Quota", "配额")}
      value={quota}
      hint={
        mayHaveSeats ? t("With seats, leave it empty to sell them all.", "选座票档留空表示全部座位可售。") : undefined
      }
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
      {event.tiers.length === 0 && <p class="soft">{t("No tickets are on offer yet.", "还没有票档。")}</p>}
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
          {quotaField(seated, seated && quota >= labelsIn(seats, id).length ? undefined : quota)}
          {seated && seatsField(labelsIn(seats, id))}
        </Form>
      ))}
      <Form action={`${base}/add`} fold={t("Add a tier", "添加票档")} submit={t("Add", "添加")}>
        {nameAndPrice()}
        {quotaField(true)}
        {seatsField([])}
      </Form>
      {seats.length > 0 && (
        <Form action={`${base}/withdraw`} fold={t("Withdraw seats", "下架座位")} submit={t("Withdraw", "下架")}>
          <Field
            name="seats"
            label={t("Seats to withdraw", "要下架的座位")}
            hint={t(
              "Such as S5 or S5-S7. To sell one again, add it back to its tier's seats.",
              "如 S5 或 S5-S7。如需恢复销售，请将其加回所属票档的座位。",
            )}
          />
        </Form>
      )}
    </>
  );
});

const MAX_QUOTA = 1_000_000;

/** With seats and no quota typed, every seat is on sale. */
const tierForm = z.preprocess(
  (form: Record<string, unknown>) => ({
    seats: "",
    ...form,
    quota: form.quota || (form.seats ? MAX_QUOTA : ""),
  }),
  tierFields.extend({ priceFen: typedYuan, quota: wholeNumber(0, MAX_QUOTA), seats: seatLabels }),
);
const withdrawal = z.object({ seats: text(1000, 1).pipe(seatLabels) });

export const tierPages = [
  tiers,
  change(tiers, "add", "event", tierForm, async (work, tier, visit) =>
    createTier(...(await editing(work, visit)), tier),
  ),
  change(tiers, "withdraw", "event", withdrawal, async (work, { seats }, visit) =>
    withdrawSeats(...(await editing(work, visit)), seats),
  ),
  change(tiers, ":part/save", "event", tierForm, async (work, tier, visit) =>
    updateTier(...(await editing(work, visit)), visit.part, tier),
  ),
  change(tiers, ":part/remove", "event", noFields, async (work, _form, visit) =>
    deleteTier(...(await editing(work, visit)), visit.part),
  ),
];
