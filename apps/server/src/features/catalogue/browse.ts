import type { EventFilters } from "@nightlife/contract";
import { sql, type RawBuilder } from "kysely";
import { groupBy } from "../../platform/collections";
import { idCursor, toPage, type PageQuery } from "../../platform/paging";
import type { Scope } from "../../platform/scope";
import { listTiers } from "../events/detail";
import { toEventSummary } from "../events/summaries";
import { earliestStartAt, onSaleAt, selectListed, upcomingAt } from "./listed";
import { hasWords, inCity, type Searchable } from "./search";

// The expression of the search index, to the letter.
const EVENT_WORDS = sql`events.title || ' ' || translate(jsonb_path_query_array(events.performers, '$[*].name')::text, '[]",', '')`;

export const eventsWithKeys: Searchable["candidates"] = (keys, now) => sql`
  select id from events where search_keys(${EVENT_WORDS}) @> ${keys} and ${onSaleAt(now)}
  union all
  select events.id from venues join events on events.venue_id = venues.id
  where search_keys(venues.name) @> ${keys} and ${onSaleAt(now)}`;

const searchable = {
  id: sql`events.id`,
  text: sql`(${EVENT_WORDS} || ' ' || venues.name)`,
  candidates: eventsWithKeys,
};

export async function listEvents(scope: Scope, viewerId: string, { city, date, q, ...page }: EventFilters & PageQuery) {
  let query = selectListed(scope, viewerId).select("events.performers").where(upcomingAt(scope.now));
  if (city) query = query.where(inCity(city));
  if (date) query = query.where("events.night", "=", date);
  if (q) query = query.where(await hasWords(scope, searchable, q));
  const after = idCursor(page);
  if (after)
    query = query.where(
      sql<boolean>`(events.starts_at, events.id) > (select starts_at, id from events where id = ${after})`,
    );
  const rows = await query
    .orderBy("events.startsAt")
    .orderBy("events.id")
    .limit(page.limit + 1)
    .execute();
  const tiersOf = groupBy(await listTiers(scope, ...rows.map(({ id }) => id)), ({ eventId }) => eventId);
  const events = rows.map((row) => ({ ...toEventSummary(row, scope.now), tiers: tiersOf.get(row.id) ?? [] }));
  return toPage(events, page, ({ id }) => id);
}

/** A column's values after `start`, each once. It hops along an index, however many rows share a value. */
const distinctAfter = (start: RawBuilder<unknown>, next: RawBuilder<unknown>) => sql<string[]>`array(
  with recursive hop(value, found) as (
    select ${start}, false union all select (${next}), true from hop where value is not null)
  select value from hop where found and value is not null)`;

export function getEventChoices({ db, now }: Scope) {
  const cities = distinctAfter(
    sql`''`,
    sql`select city from venues
      where city > hop.value and exists (select from events where venue_id = venues.id and ${onSaleAt(now)} offset 0)
      order by city limit 1`,
  );
  const nights = distinctAfter(
    // Three days back is early enough in any zone.
    sql`to_char(${earliestStartAt(now)} - interval '3 days', 'YYYY-MM-DD')`,
    sql`select min(night) from events where night > hop.value and ${onSaleAt(now)}`,
  );
  return db.selectNoFrom([cities.as("cities"), nights.as("nights")]).executeTakeFirstOrThrow();
}
