import type { BillLogEntry, ItemFields } from "@nightlife/contract";
import { newId } from "../../platform/ids";
import { idCursor, toPage, type PageQuery } from "../../platform/paging";
import type { Scope, Work } from "../../platform/scope";
import { loadPeople } from "../accounts/people";
import { requireInsider } from "../outings/access";
import { loadOuting } from "../outings/records";

type LogDetails = {
  itemId?: string;
  before?: ItemFields;
  after?: ItemFields;
  forUserIds?: string[];
  reason?: string;
};

const factsOf = (item: ItemFields | undefined) =>
  item && JSON.stringify({ name: item.name, qty: item.qty, unitFen: item.unitFen });

export async function logBill(
  { db, now }: Work,
  outingId: string,
  byId: string | null,
  action: BillLogEntry["action"],
  details: LogDetails = {},
) {
  const { itemId, before, after, forUserIds, reason = "" } = details;
  const entry = { id: newId(), outingId, at: now, action, byId, itemId, forUserIds, reason };
  await db
    .insertInto("billLog")
    .values({ ...entry, before: factsOf(before), after: factsOf(after) })
    .execute();
}

export async function listLog(scope: Scope, userId: string, outingId: string, page: PageQuery) {
  requireInsider(await loadOuting(scope, outingId), userId);
  const before = idCursor(page);
  const entries = scope.db.selectFrom("billLog").selectAll().where("outingId", "=", outingId);
  const rows = await (before ? entries.where("id", "<", before) : entries)
    .orderBy("id", "desc")
    .limit(page.limit + 1)
    .execute();
  const personOf = await loadPeople(
    scope,
    rows.map(({ byId }) => byId),
  );
  return toPage(
    rows.map((row) => ({ ...row, by: row.byId ? personOf(row.byId) : null })),
    page,
    ({ id }) => id,
  );
}
