import { anyOf } from "../../platform/database/tables";
import type { Scope } from "../../platform/scope";
import { onSaleAt, selectListed, toListed } from "../catalogue/listed";
import { selectOutings, toSummaries } from "../outings/summaries";

const byId = <Row extends { id: string }>(rows: Row[]) => new Map(rows.map((row) => [row.id, row]));

/** Those of these outings that are still public and not over. */
export async function loadShownOutings(scope: Scope, viewerId: string, ids: string[]) {
  const query = selectOutings(scope)
    .where("outings.id", "=", anyOf(ids))
    .where("outings.visibility", "=", "public")
    .where("outings.phase", "=", "open")
    .where(onSaleAt(scope.now));
  return byId(await toSummaries(scope, viewerId, ids.length === 0 ? [] : await query.execute()));
}

/** Those of these events that are still on sale. */
export async function loadShownEvents(scope: Scope, viewerId: string, ids: string[]) {
  const query = selectListed(scope, viewerId).where("events.id", "=", anyOf(ids)).where(onSaleAt(scope.now));
  return byId(toListed(scope, ids.length === 0 ? [] : await query.execute()));
}
