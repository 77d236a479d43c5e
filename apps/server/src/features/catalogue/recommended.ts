import { sql, type RawBuilder } from "kysely";
import { numberCursor, type PageQuery } from "../../platform/paging";
import type { Scope } from "../../platform/scope";
import type { Viewer } from "../../platform/viewer";
import { HOTTEST_FIRST } from "./hotEvents";
import { onSaleAt, rankedPage, selectListed } from "./listed";
import { inCity, likelyMet } from "./search";

/** Likeness counts in doublings of hotScore, so that taste isn't drowned by one very popular night. */
const LIKENESS = { performer: 6, venue: 3, saved: 1 };

export function listRecommended(scope: Scope, viewer: Viewer, page: PageQuery) {
  const ofSaved = (value: RawBuilder<unknown>) => sql`any(array(
    select distinct ${value} from want_to_go join events saved on saved.id = event_id where user_id = ${viewer.id}))`;
  const isSaved = sql`(events.id = ${ofSaved(sql`saved.id`)})`;
  const atLikedVenue = sql`(events.venue_id = ${ofSaved(sql`saved.venue_id`)})`;
  const performer = sql`jsonb_build_array(jsonb_build_object('name', jsonb_array_elements(saved.performers) -> 'name'))`;
  const hasLikedPerformer = likelyMet(sql`events.performers @> ${ofSaved(performer)}`);
  const score = sql`ln(1 + events.hot_score) / ln(2) + ${sql.lit(LIKENESS.saved)} * ${isSaved}::int
    + ${sql.lit(LIKENESS.venue)} * ${atLikedVenue}::int + ${sql.lit(LIKENESS.performer)} * ${hasLikedPerformer}::int`;

  // Away from a liked venue only the hottest can reach this page, so the rest are never scored.
  const depth = (numberCursor(page) ?? 0) + page.limit + 1;
  const best = (among: RawBuilder<unknown>, order: RawBuilder<unknown>) => sql`array(
    select id from events where ${onSaleAt(scope.now)} and ${viewer.city ? inCity(viewer.city) : sql`true`} and ${among}
    order by ${order} limit ${depth})`;
  const candidates = sql<string>`any(${best(atLikedVenue, sql`${score} desc, starts_at, id`)}
    || ${best(hasLikedPerformer, HOTTEST_FIRST)} || ${best(sql`true`, HOTTEST_FIRST)})`;

  const ranked = selectListed(scope, viewer.id).where("events.id", "=", candidates).orderBy(score, "desc");
  return rankedPage(scope, ranked.orderBy("events.startsAt"), page);
}
