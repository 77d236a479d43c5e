import { formatYuan } from "@nightlife/contract";
import { prepared } from "../../platform/database/prepared";
import { newSecretCode } from "../../platform/ids";
import { refuse } from "../../platform/refusal";
import { openThread } from "../chat/threads";
import { announcePlace } from "../events/mapWatch";
import { announceChange, tellParty } from "../outings/announcements";
import { lockOuting, updateOuting } from "../outings/records";
import { makeLasting, requireUpcoming } from "../outings/starting";
import { derive, selectOutings } from "../outings/summaries";
import type { Seller } from "../payments/sellers";
import { clearWayTo, requireAvailable, requireRoomFor } from "./holds";
import { planHosting, startHosting } from "./managers";
import { lockTable, updateBooking } from "./tables";
import { dropWishes } from "./wishes";

const bookingById = prepared(({ db }, { id }: { id: string }) =>
  db
    .selectFrom("bookings")
    .select(["id", "tableId", "eventId", "tableLabel", "capacity", "depositFen"])
    .where("id", "=", id),
);

const outingOfBooking = prepared((scope, own: { id: string; initiatorId: string }) =>
  selectOutings(scope).where(
    "outings.id",
    "=",
    scope.db
      .selectFrom("bookings")
      .select("outingId")
      .where((eb) => eb.and(own)),
  ),
);

export const depositSeller: Seller<"deposit"> = {
  kind: "deposit",

  async offer(work, buyer, { bookingId: id }) {
    const [row = refuse("not_found")] = await outingOfBooking(work, { id, initiatorId: buyer.id });
    const outing = derive(row, work.now);
    const { booking } = outing;
    if (outing.eventStatus !== "onSale") refuse("event_not_on_sale");
    if (outing.phase !== "open") refuse("outing_over");
    if (outing.paidBooking) refuse("outing_has_table");
    if (booking?.id !== id || !booking.heldUntil) refuse("hold_expired");
    return {
      subject: `deposit ${id}`,
      lines: [{ label: booking.table.label, qty: 1, unitFen: booking.table.depositFen }],
      eventId: outing.eventId,
      outingId: outing.id,
      heldUntil: booking.heldUntil,
      cutOffAt: booking.cutOffAt,
    };
  },

  async fulfil(work, { id: depositOrderId, userId, outingId, purchase }) {
    const [[booking = refuse("not_found")], before] = await Promise.all([
      bookingById(work, { id: purchase.bookingId }),
      lockOuting(work, outingId ?? refuse("not_found")),
    ]);
    // A refusal undoes the outing's chat too, so opening it needn't wait for the checks.
    const [table, lasting, hosting] = await Promise.all([
      lockTable(work, booking.tableId),
      makeLasting(work, before),
      planHosting(work, before),
    ]);
    requireRoomFor(before, booking);
    requireAvailable(table, userId);
    // Within the hold the table is theirs, even if the doors opened while they paid. Later it is a new purchase.
    const inTime = table.state === "held" && table.bookingId === booking.id;
    if (!inTime) {
      requireUpcoming(table, work.now);
      await clearWayTo(work, table, userId);
    }

    await updateBooking(work, {
      id: booking.id,
      state: "locked",
      depositOrderId,
      passCode: newSecretCode(),
      ...hosting,
    });
    const changes = {
      bookingId: booking.id,
      managerThreadId: await openThread(work, "manager", before.id, userId),
      version: before.version + 1,
    };
    await updateOuting(work, before.id, changes);
    const outing = { ...lasting, ...changes, tableLabel: booking.tableLabel };
    tellParty(work, outing, "table_locked", { table: booking.tableLabel, amount: formatYuan(booking.depositFen) });
    await dropWishes(work, { userId, eventId: outing.eventId });
    await startHosting(work, outing, hosting);

    announcePlace(work, { eventId: outing.eventId, kind: "table", id: table.id, state: "locked", heldUntil: null });
    // It had no table, so it is private, and only its version and its manager are news.
    announceChange(work, before, { ...outing, managerId: hosting.managerId });
  },
};
