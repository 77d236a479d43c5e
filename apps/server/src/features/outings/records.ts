import type { Updateable } from "kysely";
import { prepared, updater } from "../../platform/database/prepared";
import type { Tables } from "../../platform/database/tables";
import { refuse } from "../../platform/refusal";
import { rowLock, type Scope, type Work } from "../../platform/scope";
import { derive, selectOutings, type OutingRecord } from "./summaries";

const outingById = prepared((scope, { id }: { id: string }) => selectOutings(scope).where("outings.id", "=", id));
const lockRow = rowLock("outings");
const saveOuting = updater("outings");

export async function loadOuting(scope: Scope, id: string): Promise<OutingRecord> {
  const [row] = await outingById(scope, { id });
  return derive(row ?? refuse("not_found"), scope.now);
}

/**
 * The one lock on an outing's members, booking, bill and requests. Locks are taken in the order: order, person,
 * outing, table. It reads in a second statement, so that the joined rows are as fresh as the locked one.
 */
export async function lockOuting(work: Work, id: string): Promise<OutingRecord> {
  await lockRow(work, { id });
  return loadOuting(work, id);
}

export async function updateOuting(work: Work, id: string, changes: Updateable<Tables["outings"]>): Promise<void> {
  await saveOuting(work, { ...changes, id });
}

/** Someone joined or left, which changes the bill too. */
export const changeMemberCount = prepared(({ db }, { id, by }: { id: string; by: 1 | -1 }) =>
  db
    .updateTable("outings")
    .set((eb) => ({ memberCount: eb("memberCount", "+", by), version: eb("version", "+", 1) }))
    .where("id", "=", id),
);

/** The initiator first, then in order of joining. */
export function listMembers({ db }: Scope, outingId: string) {
  return db
    .selectFrom("outingMembers")
    .selectAll()
    .where("outingId", "=", outingId)
    .orderBy("role")
    .orderBy("joinedAt")
    .orderBy("userId")
    .execute();
}

export type MemberRow = Awaited<ReturnType<typeof listMembers>>[number];
