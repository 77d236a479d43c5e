import { sql } from "kysely";
import { numberCursor, toPage, type PageQuery } from "../../platform/paging";
import type { Scope, Work } from "../../platform/scope";
import type { Viewer } from "../../platform/viewer";
import { requireVisible } from "../events/detail";
import { onSaleAt, selectListed, toListed } from "./listed";
import { inCity } from "./search";

export async function saveEvent(work: Work, viewer: Pick<Viewer, "id" | "role">, eventId: string): Promise<void> {
  const { db, now } = work;
  const event = await db
    .selectFrom("events")
    .select(["status", "venueId"])
    .where("id", "=", eventId)
    .executeTakeFirst();
  await requireVisible(work, viewer, event);
  await db
    .insertInto("wantToGo")
    .values({ userId: viewer.id, eventId, createdAt: now })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export function unsaveEvent({ db }: Work, userId: string, eventId: string) {
  return db.deleteFrom("wantToGo").where("userId", "=", userId).where("eventId", "=", eventId).execute();
}

export function forgetSavedEvents({ db }: Work, { userId }: { userId: string }) {
  return db.deleteFrom("wantToGo").where("userId", "=", userId).execute();
}

/** One person's ranking has no stable key to page by, and is short. */
async function rankedPage(scope: Scope, ranked: ReturnType<typeof selectListed>, page: PageQuery) {
  const offset = numberCursor(page) ?? 0;
  const rows = await ranked
    .orderBy("events.id")
    .offset(offset)
    .limit(page.limit + 1)
    .execute();
  return toPage(toListed(scope, rows), page, () => offset + page.limit);
}

export function listWantToGo(scope: Scope, userId: string, page: PageQuery) {
  const ranked = selectListed(scope, userId)
    .where("events.id", "in", scope.db.selectFrom("wantToGo").select("eventId").where("userId", "=", userId))
    .where("events.status", "!=", "draft")
    .orderBy(sql`case when ${onSaleAt(scope.now)} then events.starts_at end`)
    .orderBy("events.startsAt", "desc");
  return rankedPage(scope, ranked, page);
}

/** Likeness counts in doublings of hotScore, so that taste isn't drowned by one very popular night. */
const LIKENESS = { performer: 6, venue: 3, saved: 1 };

export function listRecommended(scope: Scope, viewer: Viewer, page: PageQuery) {
  const saved = sql`from want_to_go join events saved on saved.id = event_id`;
  const mine = sql`where user_id = ${viewer.id}`;
  const likedPerformers = sql`array(
    select distinct jsonb_build_array(jsonb_build_object('name', jsonb_array_elements(saved.performers) -> 'name')) ${saved} ${mine})`;
  const score = sql`ln(1 + events.hot_score) / ln(2)
    + ${sql.lit(LIKENESS.saved)} * (events.id in (select saved.id ${saved} ${mine}))::int
    + ${sql.lit(LIKENESS.venue)} * (events.venue_id in (select saved.venue_id ${saved} ${mine}))::int
    + ${sql.lit(LIKENESS.performer)} * (events.performers @> any(${likedPerformers}))::int`;

  let query = selectListed(scope, viewer.id).where(onSaleAt(scope.now));
  if (viewer.city) query = query.where(inCity(viewer.city));
  return rankedPage(scope, query.orderBy(score, "desc").orderBy("events.startsAt"), page);
}
