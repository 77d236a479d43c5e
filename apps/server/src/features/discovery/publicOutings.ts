import type { OutingFilters } from "@nightlife/contract";
import { sql } from "kysely";
import { idCursor, toPage, type PageQuery } from "../../platform/paging";
import type { Scope } from "../../platform/scope";
import { onSaleAt } from "../catalogue/listed";
import { hasWords, inCity } from "../catalogue/search";
import { notBlocked } from "../moderation/blocks";
import { selectOutings, toSummaries } from "../outings/summaries";

const searchable = sql`concat_ws(' ', outings.title, outings.note, hosts.nickname, events.title, venues.name)`;

// `derive` has these two rules for one row; a filter needs them in SQL. A public outing always has a paid table.
const seatsLeftAt = (now: Date) => sql<number>`greatest(0, least(outings.max_people, bookings.capacity)
  - outings.member_count - (select count(*) from place_holds where outing_id = outings.id and held_until > ${now}))`;
const shareFen = sql<number>`case when outings.shares_enabled
  then (bookings.deposit_fen + bookings.capacity - 1) / bookings.capacity else 0 end`;

const SORT_KEYS = {
  soonest: sql`events.starts_at, outings.id`,
  featured: sql`not hosts.is_featured_host, events.starts_at, outings.id`,
};

/** A page of the outings that this viewer may browse, in three queries. */
export async function listPublicOutings(scope: Scope, viewerId: string, asked: OutingFilters & PageQuery) {
  const { city, date, q, minSeats, maxShareFen, eventId, initiatorId, order = "soonest" } = asked;
  let query = selectOutings(scope)
    .innerJoin("users as hosts", "hosts.id", "outings.initiatorId")
    .where(sql<boolean>`outings.visibility = 'public' and outings.phase = 'open'`)
    .where(onSaleAt(scope.now))
    .where(notBlocked(viewerId, "outings.initiatorId"));
  if (city) query = query.where(inCity(city));
  if (date) query = query.where("events.night", "=", date);
  if (q) query = query.where(hasWords(searchable, q));
  if (minSeats) query = query.where(seatsLeftAt(scope.now), ">=", minSeats);
  if (maxShareFen !== undefined) query = query.where(shareFen, "<=", maxShareFen);
  if (eventId) query = query.where("outings.eventId", "=", eventId);
  if (initiatorId) query = query.where("outings.initiatorId", "=", initiatorId);

  const sortKey = SORT_KEYS[order];
  const after = idCursor(asked);
  if (after) {
    query = query.where(sql<boolean>`(${sortKey}) > (select ${sortKey} from outings
      join events on events.id = outings.event_id join users hosts on hosts.id = outings.initiator_id
      where outings.id = ${after})`);
  }
  const rows = await query
    .orderBy(sortKey)
    .limit(asked.limit + 1)
    .execute();
  const { items, nextCursor } = toPage(rows, asked, ({ id }) => id);
  return { items: await toSummaries(scope, viewerId, items), nextCursor };
}
