import { sql } from "kysely";
import { idCursor, toPage, type PageQuery } from "../../platform/paging";
import { refuse } from "../../platform/refusal";
import type { Scope, Work } from "../../platform/scope";
import { loadPeople } from "../accounts/people";
import { getUser } from "../accounts/users";

/** An SQL condition: the viewer has not blocked the person in `column`, such as "posts.authorId". */
export const notBlocked = (viewerId: string, column: string) =>
  sql<boolean>`not exists (select from blocks where blocker_id = ${viewerId} and blocked_id = ${sql.ref(column)})`;

/** Whether either has blocked the other. */
export async function isBlockedBetween({ db }: Scope, a: string, b: string): Promise<boolean> {
  const block = db
    .selectFrom("blocks")
    .select("blockerId")
    .where("blockerId", "in", [a, b])
    .where("blockedId", "in", [a, b]);
  return (await block.executeTakeFirst()) !== undefined;
}

export async function block(work: Work, blockerId: string, blockedId: string): Promise<void> {
  if (blockerId === blockedId) refuse("cannot_block_self");
  await getUser(work, blockedId);
  await work.db
    .insertInto("blocks")
    .values({ blockerId, blockedId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function unblock({ db }: Work, blockerId: string, blockedId: string): Promise<void> {
  await db.deleteFrom("blocks").where("blockerId", "=", blockerId).where("blockedId", "=", blockedId).execute();
}

export async function listBlocks(scope: Scope, blockerId: string, page: PageQuery) {
  const after = idCursor(page);
  const all = scope.db.selectFrom("blocks").select("blockedId").where("blockerId", "=", blockerId);
  const rows = await (after ? all.where("blockedId", ">", after) : all)
    .orderBy("blockedId")
    .limit(page.limit + 1)
    .execute();
  const ids = rows.map(({ blockedId }) => blockedId);
  const personOf = await loadPeople(scope, ids);
  return toPage(ids.map(personOf), page, ({ id }) => id);
}

export async function forgetBlocksOf({ db }: Work, { userId }: { userId: string }): Promise<void> {
  await db
    .deleteFrom("blocks")
    .where((eb) => eb.or({ blockerId: userId, blockedId: userId }))
    .execute();
}
