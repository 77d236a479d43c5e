import type { EventFilters } from "@nightlife/contract";
import { sql } from "kysely";
import { idCursor, toPage, type PageQuery } from "../../platform/paging";
import type { Scope } from "../../platform/scope";
import { onSaleAt, selectListed, toListed } from "./listed";
import { hasWords, inCity } from "./search";

const searchable = sql`concat_ws(' ', events.title, venues.name,
  (select string_agg(performer ->> 'name', ' ') from jsonb_array_elements(events.performers) performer))`;

export async function listEvents(scope: Scope, viewerId: string, { city, date, q, ...page }: EventFilters & PageQuery) {
  let query = selectListed(scope, viewerId).where(onSaleAt(scope.now));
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
  return toPage(toListed(scope, rows), page, ({ id }) => id);
}

export function getEventChoices({ db, now }: Scope) {
  return db
    .selectFrom("events")
    .innerJoin("venues", "venues.id", "events.venueId")
    .select(sql<string[]>`coalesce(array_agg(distinct venues.city order by venues.city), '{}')`.as("cities"))
    .select(sql<string[]>`coalesce(array_agg(distinct events.night order by events.night), '{}')`.as("nights"))
    .where(onSaleAt(now))
    .executeTakeFirstOrThrow();
}
