import type { newReport, ReportKind } from "@nightlife/contract";
import { sql } from "kysely";
import type { z } from "zod";
import { newId } from "../../platform/ids";
import { idCursor, toPage, type PageQuery } from "../../platform/paging";
import { refuse } from "../../platform/refusal";
import type { Scope, Work } from "../../platform/scope";
import { providedTo, slot } from "../../platform/slots";
import { logChange, type Actor } from "../accounts/adminLog";
import { loadPeople } from "../accounts/people";
import type { ReportState } from "./schema";

export type Reportable = {
  kind: ReportKind;
  /** What the reporter sees. It refuses if they can't see it. */
  describe(
    scope: Scope,
    reporterId: string,
    id: string,
  ): Promise<{ authorId: string; text: string; imageUrls: string[] }>;
  /** Does nothing where the thing is already gone. */
  remove(work: Work, actor: Actor, id: string): Promise<unknown>;
};

export const reportables = slot<Reportable>("reportables");

const reportable = ({ platform }: Scope, kind: ReportKind) =>
  providedTo(platform, reportables).find((each) => each.kind === kind) ?? refuse("not_found");

const MAX_OPEN_REPORTS = 50;

/** Reporting the same thing again updates the open report. */
export async function fileReport(work: Work, reporterId: string, report: z.output<typeof newReport>): Promise<void> {
  const seen = await reportable(work, report.kind).describe(work, reporterId, report.targetId);
  if (seen.authorId === reporterId) refuse("cannot_report_self");
  const open = work.db
    .selectFrom("reports")
    .select("id")
    .where("reporterId", "=", reporterId)
    .where("state", "=", "open");
  if (
    await open
      .offset(MAX_OPEN_REPORTS - 1)
      .limit(1)
      .executeTakeFirst()
  )
    refuse("rate_limited");
  await work.db
    .insertInto("reports")
    .values({ id: newId(), reporterId, createdAt: work.now, ...report, ...seen })
    .onConflict((conflict) =>
      conflict
        .columns(["targetId", "reporterId"])
        // A literal: a prepared statement can't match a parameter to the partial index.
        .where("state", "=", sql.lit("open" as const))
        .doUpdateSet({ reason: report.reason, note: report.note }),
    )
    .execute();
}

/** Open reports come oldest first, as a queue; closed ones latest first. */
export async function listReports(scope: Scope, page: PageQuery, state: ReportState = "open") {
  const cursor = idCursor(page);
  const [beyond, order] = state === "open" ? ([">", "asc"] as const) : (["<", "desc"] as const);
  const all = scope.db.selectFrom("reports").selectAll().where("state", "=", state);
  const rows = await (cursor ? all.where("id", beyond, cursor) : all)
    .orderBy("id", order)
    .limit(page.limit + 1)
    .execute();
  const personOf = await loadPeople(
    scope,
    rows.flatMap(({ reporterId, authorId }) => [reporterId, authorId]),
  );
  const reports = rows.map((row) => ({ ...row, reporter: personOf(row.reporterId), author: personOf(row.authorId) }));
  return toPage(reports, page, ({ id }) => id);
}

/** One decision closes every open report of the same thing. */
async function close(work: Work, actor: Actor, reportId: string, state: Exclude<ReportState, "open">) {
  const report =
    (await work.db.selectFrom("reports").select(["kind", "targetId"]).where("id", "=", reportId).executeTakeFirst()) ??
    refuse("not_found");
  const closed = await work.db
    .updateTable("reports")
    .set({ state })
    .where("targetId", "=", report.targetId)
    .where("state", "=", "open")
    .returning("id")
    .execute();
  if (!closed.some(({ id }) => id === reportId)) refuse("report_closed");
  await logChange(work, actor, `report.${state}`, { subjectId: report.targetId, detail: { kind: report.kind } });
  return report;
}

export async function dismissReport(work: Work, actor: Actor, reportId: string): Promise<void> {
  await close(work, actor, reportId, "dismissed");
}

/** Takes down what a report is about. */
export async function removeReported(work: Work, actor: Actor, reportId: string): Promise<void> {
  const { kind, targetId } = await close(work, actor, reportId, "removed");
  await reportable(work, kind).remove(work, actor, targetId);
}

export async function forgetReportsOf({ db }: Work, { userId }: { userId: string }): Promise<void> {
  await db
    .deleteFrom("reports")
    .where((eb) => eb.or({ reporterId: userId, authorId: userId }))
    .execute();
}
