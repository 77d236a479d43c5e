/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import { formatYuan, plainYuan, type TableFields } from "@nightlife/contract";
import { z } from "zod";
import { getMap } from "../../bookings/map";
import { withdrawTable } from "../../bookings/withdrawing";
import { lockTableOf, removeTable, replaceTables, saveTable } from "../editing/tables";
import { Field, Form, useVisit } from "../kit/Form";
import { Badge, type Column } from "../kit/parts";
import { change, type Visit } from "../kit/route";
import { noFields, ticked } from "../kit/typed";
import { importRoutes, SheetForm } from "../sheets/importing";
import { tableSheet, typedTable } from "../sheets/kinds";
import { editing, editorTab } from "./frames";
import { PlanPicture } from "./PlanPicture";

const columns = ({ t }: Visit): Column<TableFields>[] => [
  [t("Label", "桌号"), ({ label }) => label],
  [t("Capacity", "人数"), ({ capacity }) => capacity, "figure"],
  [t("Minimum spend", "最低消费"), ({ minSpendFen }) => formatYuan(minSpendFen), "figure"],
  [t("Deposit", "订金"), ({ depositFen }) => formatYuan(depositFen), "figure"],
];

function TermFields({ table }: { table?: TableFields }) {
  const { t } = useVisit();
  return (
    <>
      <Field name="capacity" type="number" label={t("Capacity", "人数")} value={table?.capacity} />
      <Field
        name="minSpendFen"
        type="yuan"
        label={t("Minimum spend", "最低消费")}
        value={table && plainYuan(table.minSpendFen)}
      />
      <Field name="depositFen" type="yuan" label={t("Deposit", "订金")} value={table && plainYuan(table.depositFen)} />
    </>
  );
}

const tables = editorTab("/tables", async ({ t, scope, viewer }, event, base) => {
  const map = await getMap(scope, viewer, event.id);
  return (
    <div class="halves">
      <div class="stack">
        <SheetForm kind={tableSheet} base={base} />
        <Form action={`${base}/add`} fold={t("Add a table", "添加桌台")} submit={t("Add", "添加")}>
          <Field name="label" label={t("Label", "桌号")} />
          <TermFields />
        </Form>
        {map.tables.map((table) => {
          const { id, label, state, capacity } = table;
          const [minimum, deposit] = [formatYuan(table.minSpendFen), formatYuan(table.depositFen)];
          const isOff = state === "released";
          const fold = (
            <>
              {label} <Badge of={state} />{" "}
              <span class="caption soft">
                {t(
                  `${capacity} people · ${minimum} minimum · ${deposit} deposit`,
                  `${capacity} 人 · 低消 ${minimum} · 订金 ${deposit}`,
                )}
              </span>
            </>
          );
          const after =
            state === "free" || isOff ? (
              <div class="row">
                <Form
                  action={`${base}/${id}/sale`}
                  hidden={{ withdrawn: isOff ? "" : "1" }}
                  submit={isOff ? t("Put on sale", "上架") : t("Withdraw", "下架")}
                  tone="plain"
                />
                <Form action={`${base}/${id}/remove`} submit={t("Remove", "移除")} tone="danger" />
              </div>
            ) : (
              <p class="caption soft">
                {t("Its party keeps the terms that they booked on.", "已订客人仍按预订时的条件执行。")}
              </p>
            );
          return (
            <Form
              key={id}
              action={`${base}/${id}/save`}
              hidden={{ label }}
              fold={fold}
              listed={{ as: label, among: map.tables.length }}
              after={after}
              submit={t("Save", "保存")}
            >
              <TermFields table={table} />
            </Form>
          );
        })}
      </div>
      <PlanPicture plan={map.layoutJson} />
    </div>
  );
});

export const tablePages = [
  tables,
  change(tables, "add", "event", typedTable, async (work, table, visit) =>
    saveTable(...(await editing(work, visit)), table),
  ),
  change(tables, ":part/save", "event", typedTable, async (work, table, visit) =>
    saveTable(...(await editing(work, visit)), table, visit.part),
  ),
  change(tables, ":part/remove", "event", noFields, async (work, _form, visit) =>
    removeTable(...(await editing(work, visit)), visit.part),
  ),
  change(tables, ":part/sale", "event", z.object({ withdrawn: ticked }), async (work, { withdrawn }, visit) => {
    const [, actor, event] = await editing(work, visit);
    await withdrawTable(work, actor, (await lockTableOf(work, event, visit.part)).id, withdrawn);
  }),
  ...importRoutes(tables, {
    kind: tableSheet,
    columns,
    save: async (work, rows, visit) => replaceTables(...(await editing(work, visit)), rows),
  }),
];
