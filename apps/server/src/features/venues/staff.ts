import type { Querying } from "../../platform/database/prepared";
import { anyOf } from "../../platform/database/tables";
import { refuse } from "../../platform/refusal";
import type { Scope, Work } from "../../platform/scope";
import { send, signal } from "../../platform/slots";
import type { Actor } from "../accounts/adminLog";

/** Someone may have joined or left a venue's staff. */
export const staffChanged = signal<{ userId: string }>("staff changed");

/** The people who can host at a venue today, as `users` joined to `venueStaff`. */
export const activeStaff = ({ db }: Querying) =>
  db
    .selectFrom("venueStaff")
    .innerJoin("users", "users.id", "venueStaff.userId")
    .where("users.role", "!=", "user")
    .where("users.suspendedAt", "is", null);

export async function worksAt(scope: Scope, userId: string, venueId: string): Promise<boolean> {
  const found = activeStaff(scope).select("users.id").where("venueId", "=", venueId).where("userId", "=", userId);
  return (await found.executeTakeFirst()) !== undefined;
}

/** Admins may act at every venue, managers at their own. */
export async function mayActAt(scope: Scope, actor: Actor, venueId: string): Promise<boolean> {
  return actor.role === "admin" || worksAt(scope, actor.id, venueId);
}

export async function requireVenueStaff(scope: Scope, actor: Actor, venueId: string): Promise<void> {
  if (!(await mayActAt(scope, actor, venueId))) refuse("forbidden");
}

export async function updateStaff(
  work: Work,
  { userId, venueIds }: { userId: string; venueIds: string[] | undefined },
) {
  const { db } = work;
  if (venueIds) {
    const venues = await db.selectFrom("venues").select("id as venueId").where("id", "=", anyOf(venueIds)).execute();
    if (venues.length < new Set(venueIds).size) refuse("venue_unknown", {}, "venueIds");
    await db.deleteFrom("venueStaff").where("userId", "=", userId).execute();
    if (venues.length > 0)
      await db
        .insertInto("venueStaff")
        .values(venues.map((venue) => ({ ...venue, userId })))
        .execute();
  }
  await send(work, staffChanged, { userId });
}
