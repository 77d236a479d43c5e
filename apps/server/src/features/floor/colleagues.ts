import { sql } from "kysely";
import { refuse } from "../../platform/refusal";
import type { Scope } from "../../platform/scope";
import type { Actor } from "../accounts/adminLog";
import { loadPeople } from "../accounts/people";
import { loadOuting } from "../outings/records";
import { activeStaff, mayActAt } from "../venues/staff";

export async function listColleagues(scope: Scope, viewer: Actor, outingId: string) {
  const { venueId, managerId } = await loadOuting(scope, outingId);
  if (!(await mayActAt(scope, viewer, venueId))) refuse("not_found");

  const openTables = sql<number>`(select count(*)::int from bookings where manager_id = users.id and state in ('locked', 'seated'))`;
  const staff = await activeStaff(scope)
    .select(["users.id", openTables.as("openTables")])
    .where("venueId", "=", venueId)
    .where("users.id", "is distinct from", managerId)
    .orderBy("openTables")
    .orderBy("users.id")
    .execute();
  const personOf = await loadPeople(
    scope,
    staff.map(({ id }) => id),
  );
  return { items: staff.map((row) => ({ ...personOf(row.id), ...row })), nextCursor: null };
}
