import { nightOf, type FloorTable } from "@nightlife/contract";
import { addDays } from "date-fns/addDays";
import { subHours } from "date-fns/subHours";
import { sql } from "kysely";
import { groupBy } from "../../platform/collections";
import type { Scope } from "../../platform/scope";
import type { Actor } from "../accounts/adminLog";
import { loadPeople } from "../accounts/people";
import { REOPEN_HOURS } from "../bills/closing";
import { IS_HOSTED } from "../bookings/managers";
import { unreadBy } from "../chat/reading";
import { loadEvents, type ServedEvent } from "../events/summaries";

const DAYS_AHEAD = 7;
const MAX_TABLES = 500;

const byLabel = new Intl.Collator("en", { numeric: true });

function periodOf({ startsAt, endsAt, night, venue }: ServedEvent, now: Date): FloorTable["period"] {
  if (night === nightOf(now, venue.timeZone) || (startsAt <= now && now < endsAt)) return "tonight";
  return startsAt > now ? "coming" : "earlier";
}

function selectTables({ db, now }: Scope, viewer: Actor) {
  const overItems = (total: string) =>
    sql<number>`(select coalesce(${sql.raw(total)}, 0)::int from bill_items where outing_id = outings.id and not voided)`;
  const myVenues = db.selectFrom("venueStaff").select("venueId").where("userId", "=", viewer.id);
  return db
    .selectFrom("bookings")
    .innerJoin("events", "events.id", "bookings.eventId")
    .innerJoin("outings", "outings.id", "bookings.outingId")
    .leftJoin("threadMembers as mine", (join) =>
      join.onRef("mine.threadId", "=", "outings.managerThreadId").on("mine.userId", "=", viewer.id),
    )
    .leftJoin("threads", "threads.id", "mine.threadId")
    .select(["bookings.outingId", "bookings.eventId", "bookings.tableLabel", "bookings.state as bookingState"])
    .select(["bookings.checkedInAt", "bookings.minSpendFen", "bookings.managerId", "outings.initiatorId"])
    .select(["outings.title as outingTitle", "outings.memberCount as partySize", "mine.threadId"])
    .select(overItems("sum(qty * unit_fen)").as("subtotalFen"))
    .select(overItems("count(*) filter (where questioned_by <> '{}')").as("openQuestions"))
    .select(unreadBy(viewer.id).as("unread"))
    .$if(viewer.role !== "admin", (tables) => tables.where("events.venueId", "in", myVenues))
    .where("events.status", "!=", "cancelled")
    .where("events.startsAt", "<", addDays(now, DAYS_AHEAD))
    .where((eb) =>
      eb.or([
        IS_HOSTED,
        eb("bookings.state", "=", "closed").and("outings.closedAt", ">=", subHours(now, REOPEN_HOURS)),
      ]),
    )
    .orderBy("events.startsAt")
    .limit(MAX_TABLES);
}

/** Three queries, however many tables there are. An admin sees every venue. */
export async function getBoard(scope: Scope, viewer: Actor) {
  const rows = await selectTables(scope, viewer).execute();
  const eventOf = await loadEvents(
    scope,
    rows.map(({ eventId }) => eventId),
  );
  const personOf = await loadPeople(
    scope,
    rows.flatMap(({ initiatorId, managerId }) => [initiatorId, managerId]),
  );
  // Working in a time zone is slow, so it is done once for each event.
  const tables = [...groupBy(rows, ({ eventId }) => eventId)].flatMap(([eventId, booked]) => {
    const event = eventOf(eventId);
    const night = { event, period: periodOf(event, scope.now), started: event.startsAt <= scope.now };
    return booked.map((row) =>
      Object.assign(row, night, {
        initiator: personOf(row.initiatorId),
        manager: row.managerId ? personOf(row.managerId) : null,
        mine: row.managerId === viewer.id,
      }),
    );
  });
  return {
    tables: tables.sort((a, b) => +a.event.startsAt - +b.event.startsAt || byLabel.compare(a.tableLabel, b.tableLabel)),
  };
}
