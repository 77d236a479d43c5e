import { limits } from "@nightlife/contract";
import { addSeconds } from "date-fns/addSeconds";
import { sql, type RawBuilder } from "kysely";
import { prepared } from "../../platform/database/prepared";
import { anyOf } from "../../platform/database/tables";
import { refuse } from "../../platform/refusal";
import { takeTurnOn, transact, type Scope, type Work } from "../../platform/scope";
import type { Sweep } from "../../platform/sweeps";
import { pinAccount } from "../accounts/users";
import { announcePlace } from "../events/mapWatch";
import type { Offer } from "../payments/sellers";
import { refuseShortage, requireTicketsOnSale } from "./sale";

const selectSeats = prepared(({ db }, { seatIds }: { seatIds: string[] }) =>
  db
    .selectFrom("seats")
    .innerJoin("ticketTiers as tier", "tier.id", "seats.tierId")
    .innerJoin("events", "events.id", "seats.eventId")
    .select(["seats.id", "seats.eventId", "seats.tierId", "seats.label", "seats.sold", "heldBy", "heldUntil"])
    .select(["tier.name as tierName", "tier.priceFen", "tier.quota", "events.status", "events.endsAt"])
    // Positions count from 0 in each tier, so this says that it has more seats than its quota.
    .select(sql<boolean>`(select max(position) from seats where tier_id = tier.id) >= tier.quota`.as("rationed"))
    .where("seats.id", "=", anyOf(seatIds))
    .orderBy("tier.position")
    .orderBy("seats.position"),
);

/** Seats of one event that is on sale. */
async function loadSeats(scope: Scope, seatIds: string[]) {
  const seats = await selectSeats(scope, { seatIds });
  const [first] = seats;
  if (!first || seats.length < new Set(seatIds).size) refuse("not_found");
  if (seats.some(({ eventId }) => eventId !== first.eventId)) refuse("seats_of_two_events");
  requireTicketsOnSale(first, scope.now);
  return { first, seats };
}

type SeatRow = Awaited<ReturnType<typeof loadSeats>>["first"];

const liveHold = ({ heldUntil }: SeatRow, now: Date) => (heldUntil && heldUntil > now ? heldUntil : null);

/** Call it after taking the seats. Only buyers of a tier with more seats than quota take turns. */
async function requireWithinQuota(work: Work, seats: SeatRow[]): Promise<void> {
  const rationed = new Map(seats.filter((seat) => seat.rationed).map((seat) => [seat.tierId, seat]));
  for (const { tierId, tierName, quota } of rationed.values()) {
    await takeTurnOn(work, `tier:${tierId}`);
    const { taken } = await work.db
      .selectFrom("seats")
      .select((eb) => eb.fn.countAll<number>().as("taken"))
      .where("tierId", "=", tierId)
      .where(sql<boolean>`(sold or held_until > ${work.now})`)
      .executeTakeFirstOrThrow();
    if (taken > quota) refuseShortage(tierName, 0);
  }
}

const unheldAt = (now: Date) => sql<boolean>`(not sold and (held_until is null or held_until <= ${now}))`;

const takeSeat = prepared(({ db, now }, hold: { seatId: string; heldBy: string; heldUntil: Date }) =>
  db
    .updateTable("seats")
    .set({ heldBy: hold.heldBy, heldUntil: hold.heldUntil })
    .where("id", "=", hold.seatId)
    .where(unheldAt(now))
    .returning(
      sql<number>`(select count(*) from seats where held_by = ${hold.heldBy} and held_until > ${now})`.as("others"),
    ),
);

export async function holdSeat(work: Work, userId: string, seatId: string) {
  const { now } = work;
  // One person's taps take turns, so that their limit holds.
  const [, { first: seat }] = await Promise.all([pinAccount(work, userId), loadSeats(work, [seatId])]);
  const standing = liveHold(seat, now);
  if (standing && seat.heldBy === userId) return { heldUntil: standing };
  if (standing || seat.sold) refuse("just_taken");

  const heldUntil = addSeconds(now, limits.holdSeconds);
  const [won] = await takeSeat(work, { seatId, heldBy: userId, heldUntil });
  if (!won) refuse("just_taken");
  if (won.others >= limits.seatsPerHold) refuse("too_many_seats", { max: limits.seatsPerHold });
  await requireWithinQuota(work, [seat]);
  announcePlace(work, { eventId: seat.eventId, kind: "seat", id: seatId, state: "held", heldUntil });
  return { heldUntil };
}

/** Clears the holds and sales of the seats that match, and tells whoever is watching their maps. */
export async function freeSeats(work: Work, which: RawBuilder<boolean>): Promise<number> {
  const freed = await work.db
    .updateTable("seats")
    .set({ sold: false, heldBy: null, heldUntil: null })
    .where(which)
    .returning(["id", "eventId"])
    .execute();
  for (const seat of freed) announcePlace(work, { ...seat, kind: "seat", state: "free", heldUntil: null });
  return freed.length;
}

export const releaseSeat = (work: Work, userId: string, seatId: string) =>
  freeSeats(work, sql`id = ${seatId} and held_by = ${userId}`);

/** A lapsed hold is free already. This is for the maps that still show it. */
export const announceLapsedSeats: Sweep = {
  name: "announce lapsed seat holds",
  everySeconds: 2,
  run: (platform) => transact(platform, (work) => freeSeats(work, sql`held_until <= ${work.now}`)),
};

export async function offerSeats(work: Work, buyerId: string, seatIds: string[]): Promise<Offer> {
  const { first, seats } = await loadSeats(work, seatIds);
  const deadlines = seats.map((seat) => {
    const heldUntil = liveHold(seat, work.now);
    if (seat.sold || (heldUntil && seat.heldBy !== buyerId)) refuse("just_taken");
    return (heldUntil ?? refuse("hold_expired")).getTime();
  });
  return {
    subject: `seats:${seats.map(({ id }) => id).join()}`,
    lines: seats.map(({ tierName, label, priceFen }) => ({
      label: `${tierName} · ${label}`,
      qty: 1,
      unitFen: priceFen,
    })),
    eventId: first.eventId,
    heldUntil: new Date(Math.min(...deadlines)),
  };
}

const markSold = prepared(({ db, now }, { seatIds, buyerId }: { seatIds: string[]; buyerId: string }) =>
  db
    .updateTable("seats")
    .set({ sold: true, heldBy: null, heldUntil: null })
    .where("id", "=", anyOf(seatIds))
    .where(sql<boolean>`(held_by = ${buyerId} or ${unheldAt(now)})`)
    .returning("id"),
);

/** Sells all of the seats or none. Each must be the buyer's or free, as after a hold that nobody took over. */
export async function sellSeats(work: Work, buyerId: string, seatIds: string[]) {
  const [{ seats }, sold] = await Promise.all([loadSeats(work, seatIds), markSold(work, { seatIds, buyerId })]);
  if (sold.length < seats.length) refuse("just_taken");
  await requireWithinQuota(work, seats);
  for (const { id, eventId } of seats)
    announcePlace(work, { eventId, kind: "seat", id, state: "sold", heldUntil: null });
  return seats.map(({ id, tierId }) => ({ seatId: id, tierId }));
}
