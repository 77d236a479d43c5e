import { sql } from "kysely";
import { anyOf } from "../../platform/database/tables";
import type { Scope, Work } from "../../platform/scope";
import { deadlineSweep, SWEEP_BATCH } from "../../platform/sweeps";
import { notify } from "../chat/notices";
import { refundOrder } from "../payments/refunds";
import { returnStock } from "./quota";
import { freeSeats } from "./seats";

const ordersToRefund = ({ db }: Scope) =>
  db
    .selectFrom("events")
    .innerJoin("tickets", "tickets.eventId", "events.id")
    .select(["tickets.orderId as id", "events.title"])
    .distinct()
    .where("events.status", "=", "cancelled")
    .where("tickets.state", "<>", sql.lit("refunded"))
    .limit(SWEEP_BATCH);

async function refundTickets(work: Work, { id, title }: { id: string; title: string }): Promise<void> {
  const tickets = await work.db
    .updateTable("tickets")
    .set({ state: "refunded" })
    .where("orderId", "=", id)
    .where("state", "<>", "refunded")
    .returning(["userId", "tierId", "seatId"])
    .execute();
  const [first] = tickets;
  if (!first) return;

  await notify(work, first.userId, "tickets_cancelled", { event: title }, { screen: "tickets" });
  await refundOrder(work, id, "eventCancelled");
  const { tierId, seatId } = first;
  if (seatId) {
    await freeSeats(work, sql`id = ${anyOf(tickets.flatMap((ticket) => ticket.seatId ?? []))}`);
  } else {
    await returnStock(work, { tierId, qty: tickets.length });
    await sql`update ticket_tiers set sold = sold - ${tickets.length} where id = ${tierId}`.execute(work.db);
  }
}

/** Takes over where an event has more orders than one transaction should refund, or a sale raced the cancellation. */
export const refundStragglers = deadlineSweep(
  "refund tickets of cancelled events",
  30,
  (scope) => ordersToRefund(scope).execute(),
  refundTickets,
);

export async function refundEventTickets(work: Work, { eventId }: { eventId: string }): Promise<void> {
  for (const order of await ordersToRefund(work).where("events.id", "=", eventId).execute())
    await refundTickets(work, order);
  work.afterCommit(() => work.platform.sweeper.wake(refundStragglers));
}
