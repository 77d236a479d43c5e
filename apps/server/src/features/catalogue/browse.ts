import type { EventFilters } from "@nightlife/contract";
import { sql } from "kysely";
import { groupBy } from "../../platform/collections";
import { idCursor, toPage, type PageQuery } from "../../platform/paging";
import type { Scope } from "../../platform/scope";
import { listTiers } from "../events/detail";
import { toEventSummary } from "../events/summaries";
import { onSaleAt, selectListed, upcomingAt } from "./listed";
import { hasWords, inCity } from "./search";

const searchable = sql`concat_ws(' ', events.title, venues.name,
  translate(jsonb_path_query_array(events.performers, '$[*].name')::text, '[]",', ''))`;

export async function listEvents(scope: Scope, viewerId: string, { city, date, q, ...page }: EventFilters & PageQuery) {
  let query = selectListed(scope, viewerId).select("events.performers").where(upcomingAt(scope.now));
  if (city) query = query.where(inCity(city));
  if (date) query = query.where("events.night", "=", date);
  if (q) query = query.where(hasWords(searchable, q));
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

export function getEventChoices({ db, now }: Scope) {
  const cities = sql<string[]>`array(
    select distinct city from venues where exists (select from events where venue_id = venues.id and ${onSaleAt(now)} offset 0) order by city)`;
  const nights = sql<string[]>`array(select night from events where ${onSaleAt(now)} group by night order by night)`;
  return db.selectNoFrom([cities.as("cities"), nights.as("nights")]).executeTakeFirstOrThrow();
}
