import { sql } from "kysely";
import { numberCursor, toPage, type PageQuery } from "../../platform/paging";
import type { Scope } from "../../platform/scope";
import { loadEvents } from "../events/summaries";

export const selectTickets = ({ db }: Scope) =>
  db
    .selectFrom("tickets")
    .innerJoin("ticketTiers", "ticketTiers.id", "tickets.tierId")
    .leftJoin("seats", "seats.id", "tickets.seatId")
    .selectAll("tickets")
    .select(["ticketTiers.name as tierName", "seats.label as seatLabel"]);

/** The next night's tickets come first, so that the page a phone keeps is the one needed at the door. */
export async function listMyTickets(scope: Scope, userId: string, page: PageQuery) {
  const offset = numberCursor(page) ?? 0;
  const rows = await selectTickets(scope)
    .innerJoin("events", "events.id", "tickets.eventId")
    .where("tickets.userId", "=", userId)
    .orderBy(sql`case when tickets.state = 'valid' and events.ends_at > ${scope.now} then events.starts_at end`)
    .orderBy("events.startsAt", "desc")
    .orderBy("tickets.id")
    .offset(offset)
    .limit(page.limit + 1)
    .execute();
  const eventOf = await loadEvents(
    scope,
    rows.map(({ eventId }) => eventId),
  );
  const tickets = rows.map((row) => ({ ...row, event: eventOf(row.eventId) }));
  return toPage(tickets, page, () => offset + page.limit);
}
