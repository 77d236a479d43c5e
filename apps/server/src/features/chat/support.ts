import { MESSAGES_PER_PAGE } from "@nightlife/contract";
import { sql } from "kysely";
import { numberCursor, toPage, type PageQuery } from "../../platform/paging";
import { refuse } from "../../platform/refusal";
import type { Scope, Work } from "../../platform/scope";
import { logChange, type Actor } from "../accounts/adminLog";
import { appendMessage } from "./delivery";
import { pageOfMessages } from "./reading";

const IS_WAITING = sql<boolean>`threads.last_writer_id is not distinct from threads.owner_id`;

const selectSupportThreads = ({ db }: Scope) =>
  db
    .selectFrom("threads")
    .innerJoin("users", "users.id", "threads.ownerId")
    .innerJoin("messages", (join) =>
      join.onRef("messages.threadId", "=", "threads.id").onRef("messages.seq", "=", "threads.lastSeq"),
    )
    .select(["threads.id", "threads.lastAt", "users.id as userId", "users.nickname", "users.phone"])
    .select(["messages.text as preview", IS_WAITING.as("waiting")])
    .where("threads.kind", "=", sql.lit("support"));

/** Those waiting for an answer come first, the longest wait on top; then the answered ones, latest first. */
export async function listSupportThreads(scope: Scope, query: PageQuery) {
  const offset = numberCursor(query) ?? 0;
  const rows = await selectSupportThreads(scope)
    .orderBy(sql`case when ${IS_WAITING} then threads.last_at end`, "asc")
    .orderBy("threads.lastAt", "desc")
    .orderBy("threads.id")
    .offset(offset)
    .limit(query.limit + 1)
    .execute();
  return toPage(rows, query, () => offset + query.limit);
}

async function requireSupportThread(scope: Scope, threadId: string) {
  const thread = await selectSupportThreads(scope).where("threads.id", "=", threadId).executeTakeFirst();
  return thread ?? refuse("not_found");
}

/** The thread with its latest messages, oldest first. `nextCursor` leads to older ones. */
export async function readSupportThread(scope: Scope, threadId: string, cursor?: string) {
  const thread = await requireSupportThread(scope, threadId);
  const reading = { threadId, afterSeq: 0, readerId: null };
  const { items, nextCursor } = await pageOfMessages(scope, reading, { cursor, limit: MESSAGES_PER_PAGE });
  return { ...thread, messages: items, nextCursor };
}

/** `text` has passed the contract's `text(limits.message, 1)`. */
export async function replyAsSupport(work: Work, admin: Actor, threadId: string, text: string) {
  const { userId } = await requireSupportThread(work, threadId);
  await logChange(work, admin, "support.reply", { subjectId: userId });
  return appendMessage(work, { threadId, senderId: admin.id, text });
}
