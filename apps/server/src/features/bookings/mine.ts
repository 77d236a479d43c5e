import { sql } from "kysely";
import type { PageQuery } from "../../platform/paging";
import type { Scope } from "../../platform/scope";
import { loadPeople } from "../accounts/people";
import { loadEvents } from "../events/summaries";
import { viewBooking } from "../outings/detail";
import { pageOfMine, selectMyOutings } from "../outings/mine";
import { derive } from "../outings/summaries";

export async function listMyBookings(scope: Scope, userId: string, page: PageQuery) {
  const paidOrHeld = sql<boolean>`(bookings.deposit_order_id is not null or (bookings.state = 'held' and bookings.held_until > ${scope.now}))`;
  const { items, nextCursor } = await pageOfMine(selectMyOutings(scope, userId).where(paidOrHeld), page);
  const eventOf = await loadEvents(
    scope,
    items.map(({ eventId }) => eventId),
  );
  const personOf = await loadPeople(
    scope,
    items.map(({ managerId }) => managerId),
  );
  const bookings = items.flatMap((row) => {
    const { booking } = derive(row, scope.now);
    return booking
      ? { ...viewBooking(booking, personOf, true), event: eventOf(row.eventId), outingTitle: row.title }
      : [];
  });
  return { items: bookings, nextCursor };
}
