import { sql, type Insertable } from "kysely";
import type { Tables } from "../../platform/database/tables";
import { newId } from "../../platform/ids";
import { emit, userRoom } from "../../platform/realtime";
import type { Scope, Work } from "../../platform/scope";
import { hasDevice } from "../push/devices";
import { pushMessage } from "./pushing";
import { hasBlocked, senderOf, toMessage, type MessageRow } from "./views";

type Listener = { id: string; blocked: boolean; reachable: boolean };

/** The members at this moment. Nobody else hears anything, so leaving takes effect at once. */
const audience = (threadId: string, senderId: string | null, seq?: number) =>
  sql<Listener[]>`(
    select coalesce(json_agg(json_build_object(
      'id', member.user_id,
      'blocked', ${senderId ? hasBlocked(sql`member.user_id`, senderId) : sql`false`},
      'reachable', ${hasDevice(sql`member.user_id`)}
    )), '[]')
    from thread_members member
    where member.thread_id = ${threadId} ${seq === undefined ? sql`` : sql`and member.after_seq < ${seq}`}
  )`.as("listeners");

export async function listenersOf({ db }: Scope, threadId: string, senderId: string | null, seq?: number) {
  return (await db.selectNoFrom(audience(threadId, senderId, seq)).executeTakeFirstOrThrow()).listeners;
}

export const roomsOf = (listeners: Listener[]) => listeners.map(({ id }) => userRoom(id));

async function deliver(work: Work, name: "message:new" | "message:changed", row: MessageRow, listeners: Listener[]) {
  const sender = await senderOf(work, row);
  for (const blocked of [false, true]) {
    const rooms = roomsOf(listeners.filter((listener) => listener.blocked === blocked));
    emit(work, rooms, name, toMessage({ ...row, blocked }, sender));
  }
  return toMessage(row, sender);
}

type Content = Omit<Insertable<Tables["messages"]>, "id" | "seq" | "sentAt">;

/** Gives a message its thread's next number and finds who hears it, in one statement. */
export async function appendMessage(work: Work, content: Content, { push }: { push: boolean }) {
  const { threadId, senderId = null } = content;
  const typed = !content.notice && !content.request;
  const { listeners, ...row } = await work.db
    .with("thread", (db) =>
      db
        .updateTable("threads")
        .set((eb) => ({ lastSeq: eb("lastSeq", "+", 1), lastAt: work.now, ...(typed && { lastWriterId: senderId }) }))
        .where("id", "=", threadId)
        .returning("lastSeq"),
    )
    .insertInto("messages")
    .values((eb) => ({ ...content, id: newId(), sentAt: work.now, seq: eb.selectFrom("thread").select("lastSeq") }))
    .returningAll()
    .returning(audience(threadId, senderId))
    .executeTakeFirstOrThrow();

  const toPush = listeners.some(({ id, blocked, reachable }) => reachable && !blocked && id !== senderId);
  if (push && toPush) await pushMessage.enqueue(work, { threadId, seq: row.seq });
  return deliver(work, "message:new", row, listeners);
}

export async function announceChange(work: Work, row: MessageRow) {
  return deliver(work, "message:changed", row, await listenersOf(work, row.threadId, row.senderId, row.seq));
}
