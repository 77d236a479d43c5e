import { refuse } from "../../platform/refusal";
import type { Scope } from "../../platform/scope";
import type { Actor } from "../accounts/adminLog";
import { loadPeople } from "../accounts/people";
import { TABLES_HOSTED } from "../bookings/managers";
import { loadOuting } from "../outings/records";
import { activeStaff, mayActAt } from "../venues/staff";

export async function listColleagues(scope: Scope, viewer: Actor, outingId: string) {
  const { venueId, managerId } = await loadOuting(scope, outingId);
  if (!(await mayActAt(scope, viewer, venueId))) refuse("not_found");

  const staff = await activeStaff(scope)
    .select(["users.id", TABLES_HOSTED.as("openTables")])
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
