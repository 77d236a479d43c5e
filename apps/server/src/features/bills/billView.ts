import type { bill } from "@nightlife/contract";
import type { z } from "zod";
import { refusalOf } from "../../platform/refusal";
import type { Scope } from "../../platform/scope";
import type { Actor } from "../accounts/adminLog";
import { loadPeople } from "../accounts/people";
import { loadEvents } from "../events/summaries";
import { isOver, requireInsider } from "../outings/access";
import { loadOuting } from "../outings/records";
import { selectRefunds, toRefund } from "../payments/orderViews";
import { autoRequestAt, requireReopenable, requireRequestable } from "./closing";
import { loadFigures } from "./figures";
import { selectRequests, viewRequests } from "./requestViews";

const passes = async (check: () => void) => (await refusalOf(check)) === null;

export async function getBill(scope: Scope, viewer: Actor, outingId: string): Promise<z.output<typeof bill>> {
  // The version is read before the items, so a bill is never older than the version that it shows.
  const outing = await loadOuting(scope, outingId);
  const role = requireInsider(outing, viewer.id);
  const figures = await loadFigures(scope, outing);
  const personOf = await loadPeople(
    scope,
    figures.split.map(({ userId }) => userId),
  );

  const standing = selectRequests(scope)
    .where("outingId", "=", outingId)
    .where("state", "!=", "cancelled")
    .orderBy("paymentRequests.id");
  const requests = outing.closedAt ? await viewRequests(scope, await standing.execute()) : [];
  const refunds = await selectRefunds(scope)
    .where("orders.outingId", "=", outingId)
    .where("orders.fulfilled", "=", true)
    .execute();

  return {
    ...figures.totals,
    outingId: outing.id,
    outingTitle: outing.title,
    event: (await loadEvents(scope, [outing.eventId]))(outing.eventId),
    tableLabel: outing.tableLabel,
    state: outing.state,
    version: outing.version,
    items: figures.items,
    voidedItems: figures.voidedItems,
    split: figures.split.map((line) => ({ ...line, person: personOf(line.userId) })),
    requests,
    refunds: refunds.map(toRefund),
    autoRequestAt: autoRequestAt(outing),
    viewer: {
      role,
      canAddItems: outing.managerId === viewer.id && outing.state === "live",
      canChangeSplit: role === "initiator" && !isOver(outing) && outing.state !== "settling",
      canRequestPayment: role === "initiator" && (await passes(() => requireRequestable(outing, figures, scope.now))),
      canReopen: await passes(() => requireReopenable(outing, viewer, scope.now)),
    },
  };
}
