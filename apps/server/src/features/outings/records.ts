import type { UpdateObject } from "kysely";
import type { Tables } from "../../platform/database/tables";
import { refuse } from "../../platform/refusal";
import { lockRow, type Scope, type Work } from "../../platform/scope";
import { derive, selectOutings, type OutingRecord } from "./summaries";

export async function loadOuting(scope: Scope, id: string): Promise<OutingRecord> {
  const row = await selectOutings(scope).where("outings.id", "=", id).executeTakeFirst();
  return derive(row ?? refuse("not_found"), scope.now);
}

/**
 * The one lock on an outing's members, booking, bill and requests. Locks are taken in the order: order, person,
 * outing, table. It reads in a second statement, so that the joined rows are as fresh as the locked one.
 */
export async function lockOuting(work: Work, id: string): Promise<OutingRecord> {
  await lockRow(work, "outings", id);
  return loadOuting(work, id);
}

export async function updateOuting({ db }: Work, id: string, changes: UpdateObject<Tables, "outings">): Promise<void> {
  await db.updateTable("outings").set(changes).where("id", "=", id).execute();
}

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
