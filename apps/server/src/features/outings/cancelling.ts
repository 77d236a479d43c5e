import { sql } from "kysely";
import type { Scope, Work } from "../../platform/scope";
import { send, signal } from "../../platform/slots";
import { deadlineSweep, SWEEP_BATCH } from "../../platform/sweeps";
import { loadPeople } from "../accounts/people";
import { moneyBack, refundOrder } from "../payments/refunds";
import { lockAsInitiator, requireBeforeEvent, requireInitiator } from "./access";
import { announceOuting, tellEachMember } from "./announcements";
import { isPastCutOff, paidOrdersOf, requireExpectedRefund } from "./leaving";
import { loadOuting, lockOuting, updateOuting } from "./records";
import type { OutingRecord } from "./summaries";

export const outingCancelled = signal<OutingRecord>("outing cancelled");

async function cancellationOf(scope: Scope, outing: OutingRecord) {
  requireBeforeEvent(outing);
  const orders = await paidOrdersOf(scope, outing.id);
  const deposit = orders.find(({ kind }) => kind === "deposit");
  const forfeited = deposit && isPastCutOff(outing, scope.now) ? deposit : undefined;
  return {
    forfeited,
    refunded: orders.filter((order) => order !== forfeited),
    depositRefundFen: deposit && !forfeited ? moneyBack(deposit) : 0,
  };
}

export async function previewCancellation(scope: Scope, userId: string, outingId: string) {
  const outing = requireInitiator(await loadOuting(scope, outingId), userId);
  const { forfeited, refunded, depositRefundFen } = await cancellationOf(scope, outing);
  const shares = refunded.filter(({ kind }) => kind === "share").toReversed();
  const personOf = await loadPeople(
    scope,
    shares.map((share) => share.userId),
  );
  return {
    cutOffAt: outing.paidBooking?.cutOffAt ?? null,
    depositRefundFen,
    depositForfeitFen: forfeited ? moneyBack(forfeited) : 0,
    shares: shares.map((share) => ({ person: personOf(share.userId), refundFen: moneyBack(share) })),
  };
}

export async function cancelOuting(work: Work, userId: string, outingId: string, expectedRefundFen?: number) {
  const outing = await lockAsInitiator(work, userId, outingId);
  const { forfeited, refunded, depositRefundFen } = await cancellationOf(work, outing);
  requireExpectedRefund(expectedRefundFen, depositRefundFen);

  await updateOuting(work, outing.id, {
    phase: "cancelled",
    ending: "cancelled",
    depositForfeited: forfeited !== undefined,
  });
  await send(work, outingCancelled, outing);
  if (!outing.provisional) await tellEachMember(work, outing, "outing_cancelled");
  for (const { id } of refunded) await refundOrder(work, id, "outingCancelled");
  return announceOuting(work, outing);
}

/** A deposit that was forfeited by cancelling late comes back too. */
const owedByCancellation = sql<boolean>`((phase = 'open' and not provisional) or deposit_forfeited)`;

const outingsOfCancelledEvents = ({ db }: Scope) =>
  db
    .selectFrom("outings")
    .innerJoin("events", "events.id", "outings.eventId")
    .select("outings.id")
    .where("events.status", "=", "cancelled")
    .where(owedByCancellation)
    .limit(SWEEP_BATCH);

async function callOff(work: Work, { id }: { id: string }) {
  const outing = await lockOuting(work, id);
  if (outing.phase !== "open" && !outing.depositForfeited) return;
  await updateOuting(work, id, { phase: "cancelled", ending: "eventCancelled", depositForfeited: false });
  await send(work, outingCancelled, outing);
  await tellEachMember(work, outing, "outing_event_cancelled");
  for (const order of await paidOrdersOf(work, id)) await refundOrder(work, order.id, "eventCancelled");
  await announceOuting(work, outing);
}

export const callOffOutings = deadlineSweep(
  "call off outings of cancelled events",
  10,
  (scope) => outingsOfCancelledEvents(scope).execute(),
  callOff,
);

/** The first batch goes with the cancellation itself. The sweep takes the rest. */
export async function onEventCancelled(work: Work, { eventId }: { eventId: string }): Promise<void> {
  for (const outing of await outingsOfCancelledEvents(work).where("eventId", "=", eventId).execute())
    await callOff(work, outing);
  work.afterCommit(() => work.platform.sweeper.wake(callOffOutings));
}
