import type { ThreadKind } from "@nightlife/contract";
import { sql } from "kysely";
import { inserter, prepared } from "../../platform/database/prepared";
import { newId } from "../../platform/ids";
import { emit, userRoom } from "../../platform/realtime";
import { refuse } from "../../platform/refusal";
import type { Scope, Work } from "../../platform/scope";

const insertThread = inserter("threads");

/** Opens an outing's own thread, or its thread with the manager, with one member. */
export async function openThread(work: Work, kind: "outing" | "manager", outingId: string, userId: string) {
  const id = newId();
  await insertThread(work, { id, kind, outingId, lastAt: work.now });
  await addToThread(work, id, userId, "fromStart");
  return id;
}

/** Someone's own notices or support thread, opened on first use. */
export async function ownThread(
  work: Work,
  kind: Extract<ThreadKind, "system" | "support">,
  ownerId: string,
): Promise<string> {
  const id = newId();
  const thread = await work.db
    .insertInto("threads")
    .values({ id, kind, ownerId, lastAt: work.now })
    .onConflict((conflict) =>
      conflict.columns(["ownerId", "kind"]).doUpdateSet({ lastSeq: (eb) => eb.ref("threads.lastSeq") }),
    )
    .returning("id")
    .executeTakeFirstOrThrow();
  if (thread.id === id) await addToThread(work, id, ownerId, "fromStart");
  return thread.id;
}

const insertMember = prepared(
  ({ db }, { fromStart, ...member }: { threadId: string; userId: string; fromStart: boolean }) => {
    const afterSeq = fromStart ? 0 : sql<number>`(select last_seq from threads where id = ${member.threadId})`;
    return db
      .insertInto("threadMembers")
      .values({ ...member, afterSeq, readSeq: afterSeq })
      .onConflict((conflict) => conflict.doNothing());
  },
);

export async function addToThread(work: Work, threadId: string, userId: string, reads: "fromStart" | "fromNow") {
  await insertMember(work, { threadId, userId, fromStart: reads === "fromStart" });
}

export async function removeFromThread(work: Work, threadId: string, userId: string): Promise<void> {
  await work.db.deleteFrom("threadMembers").where("threadId", "=", threadId).where("userId", "=", userId).execute();
  emit(work, [userRoom(userId)], "thread:left", { threadId });
}

/** Someone's threads, with their own place in each. */
export const threadsOf = ({ db }: Scope, userId: string) =>
  db
    .selectFrom("threadMembers as mine")
    .innerJoin("threads", "threads.id", "mine.threadId")
    .select(["threads.id", "threads.kind", "threads.outingId", "threads.lastSeq", "threads.lastAt"])
    .select(["mine.afterSeq", "mine.readSeq"])
    .where("mine.userId", "=", userId);

/** To anyone but its members, a thread doesn't exist. */
export async function requireThread(scope: Scope, userId: string, threadId: string) {
  return (await threadsOf(scope, userId).where("threads.id", "=", threadId).executeTakeFirst()) ?? refuse("not_found");
}

/** As `requireThread`, and makes writers take turns. */
export async function lockThread(work: Work, userId: string, threadId: string) {
  const thread = threadsOf(work, userId).where("threads.id", "=", threadId).forNoKeyUpdate("threads");
  return (await thread.executeTakeFirst()) ?? refuse("not_found");
}
