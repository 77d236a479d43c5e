import type { Seat, SeatState, ServerEventPayload, Table, TableState, VenueMap } from "@nightlife/contract";

export type PlaceChange = ServerEventPayload<"seat:state">;
type Hold = Pick<PlaceChange, "state" | "heldUntil">;

const FREE: Hold = { state: "free", heldUntil: null };

// An announcement doesn't say whose hold it is: a place stays mine only while it is the hold that I already have.
const sameHold = (place: Hold, next: Hold) => next.state === "held" && next.heldUntil === place.heldUntil;

function changeTable(table: Table, next: Hold): Table {
  const kept = sameHold(table, next) || next.state === "locked";
  const state = next.state as TableState;
  return { ...table, state, heldUntil: next.heldUntil, ...(!kept && { bookingId: null, outingId: null }) };
}

function changeSeat(seat: Seat, next: Hold): Seat {
  return {
    ...seat,
    state: next.state as SeatState,
    heldUntil: next.heldUntil,
    mine: seat.mine && sameHold(seat, next),
  };
}

export function withChange(map: VenueMap, change: PlaceChange): VenueMap {
  return change.kind === "table"
    ? { ...map, tables: map.tables.map((table) => (table.id === change.id ? changeTable(table, change) : table)) }
    : { ...map, seats: map.seats.map((seat) => (seat.id === change.id ? changeSeat(seat, change) : seat)) };
}

/** My hold on a seat, or with null its end. Someone else may already have taken a seat that I gave up. */
export function withMySeat(map: VenueMap, seatId: string, heldUntil: string | null): VenueMap {
  const change = (seat: Seat): Seat => {
    if (heldUntil) return { ...seat, state: "held", heldUntil, mine: true };
    return seat.mine ? changeSeat(seat, FREE) : seat;
  };
  return { ...map, seats: map.seats.map((seat) => (seat.id === seatId ? change(seat) : seat)) };
}

const endOf = ({ state, heldUntil }: Hold) => (state === "held" && heldUntil ? Date.parse(heldUntil) : Infinity);

/** When the first of these holds runs out; Infinity with none. */
export const firstLapse = (places: Hold[]) => places.reduce((first, place) => Math.min(first, endOf(place)), Infinity);

export function withoutLapsedHolds(map: VenueMap, now: number): VenueMap {
  return {
    ...map,
    tables: map.tables.map((table) => (endOf(table) <= now ? changeTable(table, FREE) : table)),
    seats: map.seats.map((seat) => (endOf(seat) <= now ? changeSeat(seat, FREE) : seat)),
  };
}
