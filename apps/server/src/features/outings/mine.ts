import { sql } from "kysely";
import { numberCursor, toPage, type PageQuery } from "../../platform/paging";
import type { Scope } from "../../platform/scope";
import { selectOutings, toSummaries } from "./summaries";

/** Someone's outings, less those that lapsed with a hold: the unfinished ones by date, then the past, latest first. */
export function selectMyOutings(scope: Scope, userId: string) {
  const unfinished = sql`outings.phase in ('open', 'settling')`;
  return selectOutings(scope)
    .where("outings.id", "in", scope.db.selectFrom("outingMembers").select("outingId").where("userId", "=", userId))
    .where(sql<boolean>`(not outings.provisional or (bookings.state = 'held' and bookings.held_until > ${scope.now}))`)
    .orderBy(sql`case when ${unfinished} then events.starts_at end`)
    .orderBy("events.startsAt", "desc")
    .orderBy("outings.id");
}

export async function pageOfMine(query: ReturnType<typeof selectMyOutings>, page: PageQuery) {
  const offset = numberCursor(page) ?? 0;
  return toPage(
    await query
      .offset(offset)
      .limit(page.limit + 1)
      .execute(),
    page,
    () => offset + page.limit,
  );
}

export async function listMyOutings(scope: Scope, userId: string, page: PageQuery) {
  const { items, nextCursor } = await pageOfMine(selectMyOutings(scope, userId), page);
  return { items: await toSummaries(scope, userId, items), nextCursor };
}
