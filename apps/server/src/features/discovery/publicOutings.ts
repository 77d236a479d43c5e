import type { OutingFilters } from "@nightlife/contract";
import { sql, type RawBuilder } from "kysely";
import { idCursor, toPage, type PageQuery } from "../../platform/paging";
import type { Scope } from "../../platform/scope";
import { eventsWithKeys } from "../catalogue/browse";
import { upcomingAt } from "../catalogue/listed";
import { hasWords, inCity, likelyMet, type Searchable } from "../catalogue/search";
import { notBlocked } from "../moderation/blocks";
import { selectOutings, toSummaries } from "../outings/summaries";

const IS_LISTED = sql<boolean>`outings.visibility = 'public' and outings.phase = 'open'`;

const searchable: Searchable = {
  id: sql`outings.id`,
  text: sql`concat_ws(' ', outings.title, outings.note, hosts.nickname, events.title, venues.name)`,
  candidates: (keys, now) => sql`
    select id from outings where search_keys(title || ' ' || note) @> ${keys} and ${IS_LISTED}
    union all
    select id from outings where ${IS_LISTED} and event_id = any(array(${eventsWithKeys(keys, now)}))
    union all
    select id from outings where ${IS_LISTED}
      and initiator_id = any(array(select id from users where search_keys(nickname) @> ${keys}))`,
};

// `derive` has these two rules for one row; a filter needs them in SQL. A public outing always has a paid table.
const seatsLeftAt = (now: Date) => sql<number>`greatest(0, least(outings.max_people, bookings.capacity)
  - outings.member_count - (select count(*) from place_holds where outing_id = outings.id and held_until > ${now}))`;
const shareFen = sql<number>`case when outings.shares_enabled
  then (bookings.deposit_fen + bookings.capacity - 1) / bookings.capacity else 0 end`;

const SOONEST = sql`events.starts_at, events.id, outings.id`;

/** The ids of those that match, soonest first. PostgreSQL drops the left joins that no filter uses. */
async function matching(scope: Scope, viewerId: string, asked: OutingFilters) {
  const { db, now } = scope;
  const { city, date, q, minSeats, maxShareFen, eventId, initiatorId } = asked;
  let query = db
    .selectFrom("events")
    .innerJoin("outings", "outings.eventId", "events.id")
    .leftJoin("users as hosts", "hosts.id", "outings.initiatorId")
    .leftJoin("venues", "venues.id", "events.venueId")
    .leftJoin("bookings", "bookings.id", "outings.bookingId")
    .select("outings.id")
    .where(IS_LISTED)
    .where(upcomingAt(now))
    .where(notBlocked(viewerId, "outings.initiatorId"));
  if (city) query = query.where(inCity(city));
  if (date) query = query.where("events.night", "=", date);
  if (q) query = query.where(await hasWords(scope, searchable, q));
  if (minSeats) query = query.where(likelyMet(sql`${seatsLeftAt(now)} >= ${minSeats}`));
  if (maxShareFen !== undefined) query = query.where(likelyMet(sql`${shareFen} <= ${maxShareFen}`));
  if (eventId) query = query.where("outings.eventId", "=", eventId);
  if (initiatorId) query = query.where("outings.initiatorId", "=", initiatorId);
  return query.orderBy(SOONEST);
}

/** A page of the outings that this viewer may browse, in a fixed number of queries. */
export async function listPublicOutings(scope: Scope, viewerId: string, asked: OutingFilters & PageQuery) {
  const query = await matching(scope, viewerId, asked);
  const after = idCursor(asked);
  const ofCursor = (columns: RawBuilder<unknown>) => sql`(select ${columns} from outings
    join events on events.id = outings.event_id join users hosts on hosts.id = outings.initiator_id where outings.id = ${after})`;
  const pastCursor = after ? sql<boolean>`(${SOONEST}) > ${ofCursor(SOONEST)}` : sql<boolean>`true`;
  const cursorIsFeatured = after ? ofCursor(sql`hosts.is_featured_host`) : sql`true`;

  // Each run walks the events in order of start and stops at a page, however many outings there are.
  const run = (where: RawBuilder<unknown>) =>
    sql`array(${query.where(sql<boolean>`(${where})`).limit(sql.lit(asked.limit + 1))})`;
  const featured = sql`hosts.is_featured_host and ${cursorIsFeatured} and ${pastCursor}`;
  const others = sql`not hosts.is_featured_host and (${cursorIsFeatured} or ${pastCursor})`;
  const ids = asked.order === "featured" ? sql`${run(featured)} || ${run(others)}` : run(pastCursor);

  const rows = await selectOutings(scope)
    .innerJoin(
      sql<{ id: string; place: number }>`unnest((${ids})[:${sql.lit(asked.limit + 1)}]) with ordinality`.as<"page">(
        sql`page(id, place)`,
      ),
      "page.id",
      "outings.id",
    )
    .orderBy("page.place")
    .execute();
  const { items, nextCursor } = toPage(rows, asked, ({ id }) => id);
  return { items: await toSummaries(scope, viewerId, items), nextCursor };
}
