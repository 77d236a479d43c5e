import { nightOf, type doorVerdict } from "@nightlife/contract";
import { subHours } from "date-fns/subHours";
import type { z } from "zod";
import type { Work } from "../../platform/scope";
import type { Actor } from "../accounts/adminLog";
import { loadEvents, type ServedEvent } from "../events/summaries";
import { mayActAt } from "../venues/staff";
import { ticketCodeOf } from "./codes";
import { selectTickets } from "./wallet";

// For an event that starts just after one night gives way to the next.
const EARLIEST_HOURS = 3;

const isOnTonight = ({ night, startsAt, endsAt, venue }: ServedEvent, now: Date) =>
  now < endsAt && (nightOf(now, venue.timeZone) === night || now >= subHours(startsAt, EARLIEST_HOURS));

const UNKNOWN = { outcome: "unknown", ticket: null } as const;

/** The ticket's row is locked, so of two scanners one admits and the other is told when. */
export async function admitTicket(work: Work, staff: Actor, typed: string): Promise<z.output<typeof doorVerdict>> {
  const { db, now } = work;
  const row = await selectTickets(work)
    .innerJoin("users", "users.id", "tickets.userId")
    .select("users.nickname")
    .where("tickets.code", "=", ticketCodeOf(typed))
    .forNoKeyUpdate("tickets")
    .executeTakeFirst();
  if (!row) return UNKNOWN;
  const event = (await loadEvents(work, [row.eventId]))(row.eventId);
  if (!(await mayActAt(work, staff, event.venueId))) return UNKNOWN;

  const ticket = { ...row, event };
  if (row.state === "refunded" || event.status === "cancelled") return { outcome: "refunded", ticket };
  if (row.state === "used") return { outcome: "alreadyUsed", ticket };
  if (!isOnTonight(event, now)) return { outcome: "otherNight", ticket };

  const admission = { state: "used", usedAt: now, admittedBy: staff.id } as const;
  await db.updateTable("tickets").set(admission).where("id", "=", row.id).execute();
  return { outcome: "admitted", ticket: { ...ticket, ...admission } };
}
