import type { Person } from "@nightlife/contract";
import { lookupById } from "../../platform/collections";
import { prepared } from "../../platform/database/prepared";
import { anyOf } from "../../platform/database/tables";
import type { Scope } from "../../platform/scope";

export const isMember = ({ memberUntil }: { memberUntil: Date | null }, now: Date) =>
  memberUntil !== null && memberUntil > now;

const selectPeople = prepared(({ db }, { ids }: { ids: string[] }) =>
  db
    .selectFrom("users")
    .select(["id", "nickname", "avatarUrl", "isFeaturedHost", "memberUntil"])
    .where("id", "=", anyOf(ids)),
);

/** Loads people as others see them, in one query, and gives a lookup by id. */
export async function loadPeople(scope: Scope, ids: (string | null | undefined)[]): Promise<(id: string) => Person> {
  const wanted = ids.filter((id) => typeof id === "string");
  const rows = wanted.length === 0 ? [] : await selectPeople(scope, { ids: wanted });
  return lookupById(
    rows.map(({ memberUntil, ...person }) => ({ ...person, isMember: isMember({ memberUntil }, scope.now) })),
  );
}

export async function nicknamesOf(scope: Scope, ids: string[]): Promise<string> {
  const personOf = await loadPeople(scope, ids);
  return ids.map((id) => personOf(id).nickname).join(", ");
}
