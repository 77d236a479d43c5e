import type { messagesQuery } from "@nightlife/contract";
import { sql } from "kysely";
import type { z } from "zod";
import { anyOf } from "../../platform/database/tables";
import { numberCursor, toPage } from "../../platform/paging";
import { emit } from "../../platform/realtime";
import type { Scope, Work } from "../../platform/scope";
import { listenersOf, roomsOf } from "./delivery";
import { requireThread, threadsOf } from "./threads";
import { isBlockedFor, toMessages } from "./views";

const UNREAD_CAP = 100;

type MessagesQuery = z.output<typeof messagesQuery>;
type Reading = { threadId: string; afterSeq: number; readerId: string | null };

/** A page is always oldest first. Its cursor carries on in the direction that was asked for. */
export async function pageOfMessages(scope: Scope, { threadId, afterSeq, readerId }: Reading, query: MessagesQuery) {
  const forwards = query.after !== undefined;
  const cursor = numberCursor(query);
  const after = Math.max(afterSeq, (forwards ? (cursor ?? query.after) : undefined) ?? 0);
  const before = forwards ? query.before : (cursor ?? query.before);
  const rows = await scope.db
    .selectFrom("messages")
    .selectAll()
    .select((readerId ? isBlockedFor(readerId) : sql<boolean>`false`).as("blocked"))
    .where("threadId", "=", threadId)
    .where("seq", ">", after)
    .$if(before !== undefined, (messages) => messages.where("seq", "<", before ?? 0))
    .orderBy("seq", forwards ? "asc" : "desc")
    .limit(query.limit + 1)
    .execute();
  const { items, nextCursor } = toPage(rows, query, ({ seq }) => seq);
  return { items: await toMessages(scope, forwards ? items : items.reverse()), nextCursor };
}

export async function listMessages(scope: Scope, readerId: string, threadId: string, query: MessagesQuery) {
  const { afterSeq } = await requireThread(scope, readerId, threadId);
  return pageOfMessages(scope, { threadId, afterSeq, readerId }, query);
}

/** For a row of `threadsOf`. It looks only at the latest messages, so a long thread costs no more than a short one. */
export const unreadBy = (readerId: string) => sql<number>`case when threads.last_seq = mine.read_seq then 0 else (
  select count(*)::int from (
    select sender_id, removed from messages
    where messages.thread_id = threads.id and messages.seq > mine.read_seq
    order by messages.seq desc
    limit ${sql.lit(UNREAD_CAP)}
  ) messages
  where not messages.removed and messages.sender_id is distinct from ${readerId} and not ${isBlockedFor(readerId)}
) end`;

export function countUnread(scope: Scope, readerId: string) {
  return threadsOf(scope, readerId)
    .clearSelect()
    .whereRef("threads.lastSeq", ">", "mine.readSeq")
    .select(sql<number>`coalesce(sum(${unreadBy(readerId)}), 0)::int`.as("total"))
    .executeTakeFirstOrThrow();
}

/** The latest message of each thread that the reader can see, by thread. */
export async function loadPreviews(scope: Scope, readerId: string, threadIds: string[]) {
  const rows = await scope.db
    .selectFrom("threadMembers as mine")
    .crossJoinLateral((eb) =>
      eb
        .selectFrom("messages")
        .selectAll("messages")
        .whereRef("messages.threadId", "=", "mine.threadId")
        .whereRef("messages.seq", ">", "mine.afterSeq")
        .where((eb) => eb.not(isBlockedFor(readerId)))
        .orderBy("messages.seq", "desc")
        .limit(1)
        .as("latest"),
    )
    .selectAll("latest")
    .where("mine.userId", "=", readerId)
    .where("mine.threadId", "=", anyOf(threadIds))
    .execute();
  return new Map((await toMessages(scope, rows)).map((message) => [message.threadId, message]));
}

/** The marker only moves forwards, and never past the last message. */
export async function markRead(work: Work, userId: string, threadId: string, upTo: number): Promise<void> {
  const seq = Math.min(upTo, (await requireThread(work, userId, threadId)).lastSeq);
  const moved = await work.db
    .updateTable("threadMembers")
    .set({ readSeq: seq })
    .where((eb) => eb.and({ threadId, userId }))
    .where("readSeq", "<", seq)
    .returning("readSeq")
    .executeTakeFirst();
  if (moved) emit(work, roomsOf(await listenersOf(work, threadId, null)), "thread:read", { threadId, userId, seq });
}
