import type { nextThing } from "@nightlife/contract";
import { addHours } from "date-fns/addHours";
import { sql } from "kysely";
import type { z } from "zod";
import type { Scope } from "../../platform/scope";
import { onSaleAt } from "../catalogue/listed";
import { loadEvents } from "../events/summaries";
import { selectMyOutings } from "../outings/mine";
import { derive } from "../outings/summaries";

type Served = z.output<typeof nextThing>;
type Found<Thing = Served> = Thing extends unknown ? Omit<Thing, "event"> & { eventId: string } : never;

const AT_MOST = 10;
/** A pass or ticket appears this long before the doors open. */
const HOURS_AHEAD = 24;
const URGENCY: Served["kind"][] = ["tableHold", "seatHold", "pass", "ticket", "request", "bill"];

async function atTables(scope: Scope, userId: string): Promise<Found[]> {
  const { now } = scope;
  const rows = await selectMyOutings(scope, userId)
    .where("outings.phase", "=", "open")
    .where((eb) => eb("events.startsAt", "<=", addHours(now, HOURS_AHEAD)).or("bookings.state", "=", "held"))
    .execute();
  // Tonight's bill comes before one left over from last night.
  rows.sort((a, b) => Number(a.endsAt <= now) - Number(b.endsAt <= now));
  return rows.flatMap((row): Found[] => {
    const { booking, state, id: outingId, eventId, startsAt, endsAt } = derive(row, now);
    if (!booking || state === "cancelled") return [];
    const table = { eventId, outingId, tableLabel: booking.table.label };
    const { heldUntil } = booking;
    if (heldUntil)
      return booking.initiatorId === userId ? [{ kind: "tableHold", ...table, bookingId: booking.id, heldUntil }] : [];
    if (state === "live" && (booking.state === "seated" || endsAt <= now)) return [{ kind: "bill", ...table }];
    return startsAt <= addHours(now, HOURS_AHEAD) ? [{ kind: "pass", ...table }] : [];
  });
}

const seatHolds = ({ db, now }: Scope, userId: string): Promise<Found[]> =>
  db
    .selectFrom("seats")
    .select([sql.lit("seatHold" as const).as("kind"), "eventId"])
    .select([sql<string[]>`array_agg(id order by position)`.as("seatIds"), sql<Date>`min(held_until)`.as("heldUntil")])
    .where("heldBy", "=", userId)
    .where("heldUntil", ">", now)
    .where("sold", "=", false)
    .groupBy("eventId")
    .execute();

const requests = ({ db }: Scope, userId: string): Promise<Found[]> =>
  db
    .selectFrom("paymentRequests")
    .innerJoin("outings", "outings.id", "paymentRequests.outingId")
    .select([
      sql.lit("request" as const).as("kind"),
      "paymentRequests.id as requestId",
      "eventId",
      "amountFen",
      "dueAt",
    ])
    .where("payerId", "=", userId)
    .where("state", "=", "open")
    .orderBy("dueAt")
    .execute();

const tickets = ({ db, now }: Scope, userId: string): Promise<Found[]> =>
  db
    .selectFrom("tickets")
    .innerJoin("events", "events.id", "tickets.eventId")
    .select([sql.lit("ticket" as const).as("kind"), "events.id as eventId", sql<number>`count(*)::int`.as("count")])
    .where("userId", "=", userId)
    .where("tickets.state", "=", "valid")
    .where(onSaleAt(now))
    .where("startsAt", "<=", addHours(now, HOURS_AHEAD))
    .groupBy("events.id")
    .orderBy("startsAt")
    .execute();

/** What is waiting for someone, the most pressing first. */
export async function listNextThings(scope: Scope, userId: string): Promise<Served[]> {
  const found = await Promise.all([atTables, seatHolds, requests, tickets].map((find) => find(scope, userId)));
  const things = found
    .flat()
    .toSorted((a, b) => URGENCY.indexOf(a.kind) - URGENCY.indexOf(b.kind))
    .slice(0, AT_MOST);
  const eventOf = await loadEvents(
    scope,
    things.map(({ eventId }) => eventId),
  );
  return things.map((thing) => ({ ...thing, event: eventOf(thing.eventId) }));
}
