import type { Person } from "@nightlife/contract";
import { lookupById } from "../../platform/collections";
import { anyOf } from "../../platform/database/tables";
import type { Scope } from "../../platform/scope";

export const isMember = ({ memberUntil }: { memberUntil: Date | null }, now: Date) =>
  memberUntil !== null && memberUntil > now;

/** Loads people as others see them, in one query, and gives a lookup by id. */
export async function loadPeople(
  { db, now }: Scope,
  ids: (string | null | undefined)[],
): Promise<(id: string) => Person> {
  const wanted = ids.filter((id) => typeof id === "string");
  if (wanted.length === 0) return lookupById<Person>([]);
  const rows = await db
    .selectFrom("users")
    .select(["id", "nickname", "avatarUrl", "isFeaturedHost", "memberUntil"])
    .where("id", "=", anyOf(wanted))
    .execute();
  return lookupById(
    rows.map(({ memberUntil, ...person }) => ({ ...person, isMember: isMember({ memberUntil }, now) })),
  );
}

export async function nicknamesOf(scope: Scope, ids: string[]): Promise<string> {
  const personOf = await loadPeople(scope, ids);
  return ids.map((id) => personOf(id).nickname).join(", ");
}
