/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import { formatYuan, night } from "@nightlife/contract";
import { sql } from "kysely";
import { numberCursor, toPage } from "../../../platform/paging";
import { refuse } from "../../../platform/refusal";
import { Card, List, When } from "../kit/parts";
import { inReach, pageWanted } from "../kit/reach";
import { page, type Visit } from "../kit/route";
import { Shell } from "../kit/Shell";
import { termOf } from "../kit/terms";
import { loadStatement, statementCsv } from "../statement";
import { moneyTab } from "./frames";

const ENTRIES_SHOWN = 200;

const nights = moneyTab("", "staff", async (visit) => {
  const { t } = visit;
  const wanted = pageWanted(visit);
  const offset = numberCursor(wanted) ?? 0;
  const rows = await visit.scope.db
    .selectFrom("events")
    .innerJoin("venues", "venues.id", "events.venueId")
    .select(["venues.id", "venues.name", "events.night", sql<string>`string_agg(events.title, ' · ')`.as("titles")])
    .where("events.status", "!=", "draft")
    .where(inReach(visit, "events.venueId"))
    .groupBy(["events.night", "venues.id"])
    .orderBy("events.night", "desc")
    .orderBy("venues.id")
    .offset(offset)
    .limit(wanted.limit + 1)
    .execute();
  return (
    <List
      {...toPage(rows, wanted, () => offset + wanted.limit)}
      empty={t("Each published night gets a statement here.", "每个已发布的营业日都会在此生成对账单。")}
      columns={[
        [
          t("Night", "营业日"),
          (row) => (
            <a href={`/console/money/statements/${row.id}?night=${row.night}`}>
              <time>{row.night}</time>
            </a>
          ),
        ],
        [t("Venue", "场地"), ({ name }) => name],
        [t("Events", "活动"), ({ titles }) => titles],
      ]}
    />
  );
});

const statementOf = ({ scope, id, query }: Visit) =>
  loadStatement(scope, id, night.safeParse(query.night).data ?? refuse("not_found"));

const statement = page("/money/statements/:id", "venue", async (visit) => {
  const { t } = visit;
  const { venue, night, entries, totals, takenFen, totalFen, differenceFen } = await statementOf(visit);
  return (
    <Shell title={t("Statement", "对账单")} about={`${night} · ${venue.name}`}>
      <Card title={t("Money taken, after refunds", "扣除退款后的实收")}>
        <p class="amount">{formatYuan(takenFen)}</p>
        <List
          items={[
            ...totals.map(({ kind, amountFen }) => ({ name: termOf(kind, t), amountFen })),
            { name: t("Total sales", "营业额合计"), amountFen: totalFen },
          ]}
          columns={[
            [t("Entry", "类型"), ({ name }) => name],
            [t("Amount", "金额"), ({ amountFen }) => formatYuan(amountFen), "figure"],
          ]}
        />
        {differenceFen === 0 ? (
          <p class="banner success">
            {t("Balanced: the ledger agrees with the payments and refunds.", "账目平衡：账本与收款、退款记录一致。")}
          </p>
        ) : (
          <p class="banner danger">
            {t("The ledger differs from the payments and refunds by ", "账本与收款、退款记录相差 ")}
            {formatYuan(differenceFen)}
          </p>
        )}
        <p>
          <a class="button filled" href={`/console/money/statements/${venue.id}/csv?night=${night}`}>
            {t("Download the spreadsheet", "下载表格")}
          </a>
        </p>
      </Card>
      <List
        items={entries.slice(-ENTRIES_SHOWN)}
        empty={t("No money has moved for this night.", "该营业日暂无收支。")}
        columns={[
          [t("Time", "时间"), ({ at }) => <When at={at} zone={venue.timeZone} />],
          [t("Guest", "客人"), ({ nickname }) => nickname],
          [t("For", "内容"), ({ purpose }) => termOf(purpose, t)],
          [t("Entry", "类型"), ({ kind }) => termOf(kind, t)],
          [t("Amount", "金额"), ({ amountFen }) => formatYuan(amountFen), "figure"],
        ]}
      />
      {entries.length > ENTRIES_SHOWN && (
        <p class="soft">
          {t(`The spreadsheet has all ${entries.length} entries.`, `全部 ${entries.length} 条记录见下载的表格。`)}
        </p>
      )}
    </Shell>
  );
});

export const statementPages = [
  nights,
  statement,
  page("/money/statements/:id/csv", "venue", async (visit) => {
    const loaded = await statementOf(visit);
    void visit.reply
      .type("text/csv; charset=utf-8")
      .header("content-disposition", `attachment; filename="statement-${loaded.night}.csv"`);
    return statementCsv(loaded, visit.t);
  }),
];
