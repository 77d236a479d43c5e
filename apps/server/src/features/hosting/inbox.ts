import type { HostedTable, Person } from "@nightlife/contract";
import { subHours } from "date-fns/subHours";
import { sql, type InferResult } from "kysely";
import { validate } from "uuid";
import { numberCursor, refuseCursor, toPage, type PageQuery } from "../../platform/paging";
import { refuse } from "../../platform/refusal";
import type { Scope } from "../../platform/scope";
import { loadPeople } from "../accounts/people";
import { IS_HOSTED } from "../bookings/managers";
import { loadPreviews, unreadBy } from "../chat/reading";
import { threadsOf } from "../chat/threads";

/** How long a finished table stays in its manager's list, for a thank-you or a lost coat. */
const HOURS_LISTED_AFTER_END = 24;

const OPEN_REQUESTS = sql`messages where thread_id = threads.id and request is not null and done_at is null`;
const IS_WAITING = sql<boolean>`coalesce(
  threads.last_writer_id = outings.initiator_id or (${IS_HOSTED} and exists (select from ${OPEN_REQUESTS})), false)`;

const selectThreads = (scope: Scope, viewerId: string) =>
  threadsOf(scope, viewerId)
    .leftJoin("outings", "outings.id", "threads.outingId")
    .leftJoin("events", "events.id", "outings.eventId")
    .leftJoin("venues", "venues.id", "events.venueId")
    .leftJoin("bookings", (join) =>
      join.onRef("bookings.id", "=", "outings.bookingId").on("threads.kind", "=", "manager"),
    )
    .select(["outings.title", "outings.memberCount", "events.posterUrl", "events.startsAt", "events.night"])
    .select(["venues.name as venueName", "venues.timeZone"])
    .select(["bookings.tableLabel", "bookings.state", "bookings.minSpendFen", "bookings.assignAt"])
    .select(["bookings.initiatorId", "bookings.managerId", IS_WAITING.as("waiting"), unreadBy(viewerId).as("unread")])
    .select([
      sql<string[]>`array(select user_id from thread_members where thread_id = threads.id)`.as("memberIds"),
      sql<number>`(
        select coalesce(max(read_seq) filter (where read_seq > after_seq), 0)
        from thread_members where thread_id = threads.id and user_id <> ${viewerId}
      )`.as("othersReadSeq"),
      sql<HostedTable["openRequests"]>`(
        select coalesce(json_agg(json_build_object('seq', seq, 'kind', request) order by seq), '[]')
        from ${OPEN_REQUESTS} and ${IS_HOSTED}
      )`.as("openRequests"),
    ]);

type ThreadRow = InferResult<ReturnType<typeof selectThreads>>[number];

function outingOf({ title, memberCount, posterUrl, venueName, startsAt, night, timeZone }: ThreadRow) {
  if (!startsAt || !night || !timeZone) return null;
  const named = { title: title ?? "", posterUrl: posterUrl ?? "", venueName: venueName ?? "" };
  return { ...named, partySize: memberCount ?? 0, startsAt, night, timeZone };
}

function tableOf(row: ThreadRow, personOf: (id: string) => Person, now: Date) {
  const { state, initiatorId, managerId, assignAt, openRequests, waiting } = row;
  if (!state || !initiatorId) return null;
  return {
    label: row.tableLabel ?? "",
    state,
    minSpendFen: row.minSpendFen ?? 0,
    initiator: personOf(initiatorId),
    manager: managerId ? personOf(managerId) : null,
    managerExpectedAt: managerId ? null : assignAt && assignAt > now ? assignAt : row.startsAt,
    openRequests,
    waiting,
  };
}

async function describe(scope: Scope, viewerId: string, rows: ThreadRow[]) {
  const threadIds = rows.map(({ id }) => id);
  const peopleIds = rows.flatMap(({ initiatorId, managerId }) => [initiatorId, managerId]);
  const [previews, personOf] = await Promise.all([
    loadPreviews(scope, viewerId, threadIds),
    loadPeople(scope, peopleIds),
  ]);
  return rows.map((row) => ({
    ...row,
    outing: outingOf(row),
    table: tableOf(row, personOf, scope.now),
    preview: previews.get(row.id) ?? null,
  }));
}

function parseCursor(cursor: string) {
  const [, time, id] = /^(\d{1,14})_(.+)$/.exec(cursor) ?? [];
  return validate(id) ? { lastAt: new Date(Number(time)), id } : refuseCursor();
}

export async function listThreads(scope: Scope, viewerId: string, query: PageQuery) {
  const from = query.cursor === undefined ? undefined : parseCursor(query.cursor);
  // The page is chosen first, so that a manager's thousands of old threads are sorted and not described.
  const page = threadsOf(scope, viewerId)
    .clearSelect()
    .select("threads.id")
    .where((eb) => eb.or([eb("threads.lastSeq", ">", 0), eb("threads.kind", "!=", "support")]))
    .$if(!!from, (threads) =>
      threads.where(sql<boolean>`(threads.last_at, threads.id) < (${from?.lastAt}, ${from?.id})`),
    )
    .orderBy("threads.lastAt", "desc")
    .orderBy("threads.id", "desc")
    .limit(query.limit + 1);
  const rows = await selectThreads(scope, viewerId)
    .where("threads.id", "in", page)
    .orderBy("threads.lastAt", "desc")
    .orderBy("threads.id", "desc")
    .execute();
  const { items, nextCursor } = toPage(rows, query, ({ lastAt, id }) => `${lastAt.getTime()}_${id}`);
  return { items: await describe(scope, viewerId, items), nextCursor };
}

export async function getThread(scope: Scope, viewerId: string, threadId: string) {
  const rows = await selectThreads(scope, viewerId).where("threads.id", "=", threadId).execute();
  return (await describe(scope, viewerId, rows))[0] ?? refuse("not_found");
}

export async function listHostedThreads(scope: Scope, managerId: string, query: PageQuery) {
  const offset = numberCursor(query) ?? 0;
  const rows = await selectThreads(scope, managerId)
    .where("bookings.managerId", "=", managerId)
    .where((eb) =>
      eb.or([
        eb("bookings.state", "!=", "cancelled").and("events.endsAt", ">", subHours(scope.now, HOURS_LISTED_AFTER_END)),
        eb("threads.lastWriterId", "=", eb.ref("outings.initiatorId")).and(unreadBy(managerId), ">", 0),
      ]),
    )
    .orderBy(IS_WAITING, "desc")
    .orderBy("events.night")
    // A2 before A10.
    .orderBy(sql`substring(bookings.table_label from '^[^0-9]*')`)
    .orderBy(sql`length(bookings.table_label)`)
    .orderBy("bookings.tableLabel")
    .orderBy("threads.id")
    .offset(offset)
    .limit(query.limit + 1)
    .execute();
  const { items, nextCursor } = toPage(rows, query, () => offset + query.limit);
  return { items: await describe(scope, managerId, items), nextCursor };
}
