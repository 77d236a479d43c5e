import { sql, type InferResult } from "kysely";
import { numberCursor, toPage, type PageQuery } from "../../platform/paging";
import type { Scope } from "../../platform/scope";
import { selectEvents, toEventSummary } from "../events/summaries";

/** Events as a row of a list shows them to one person. */
export const selectListed = (scope: Scope, viewerId: string) =>
  selectEvents(scope).select([
    sql<number | null>`(select min(price_fen) from ticket_tiers where event_id = events.id and quota > 0)`.as(
      "lowestPriceFen",
    ),
    sql<boolean>`exists (select from want_to_go where event_id = events.id and user_id = ${viewerId})`.as("wantToGo"),
  ]);

export const onSaleAt = (now: Date) => sql<boolean>`(events.status = 'onSale' and events.ends_at > ${now})`;

/** Nothing that is still on sale began before this. */
export const earliestStartAt = (now: Date) =>
  sql<Date>`(${now}::timestamptz - (select max(ends_at - starts_at) from events where status = 'onSale'))`;

/** The same as `onSaleAt`, for a list in order of start: it also lets the index skip the past. */
export const upcomingAt = (now: Date) =>
  sql<boolean>`(${onSaleAt(now)} and events.starts_at > ${earliestStartAt(now)})`;

export const toListed = ({ now }: Scope, rows: InferResult<ReturnType<typeof selectListed>>) =>
  rows.map((row) => toEventSummary(row, now));

/** One person's ranking has no stable key to page by, and is short. */
export async function rankedPage(scope: Scope, ranked: ReturnType<typeof selectListed>, page: PageQuery) {
  const offset = numberCursor(page) ?? 0;
  const rows = await ranked
    .orderBy("events.id")
    .offset(offset)
    .limit(page.limit + 1)
    .execute();
  return toPage(toListed(scope, rows), page, () => offset + page.limit);
}
