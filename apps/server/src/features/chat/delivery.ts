import type { Person } from "@nightlife/contract";
import { sql, type Insertable } from "kysely";
import { prepared } from "../../platform/database/prepared";
import type { Tables } from "../../platform/database/tables";
import { newId } from "../../platform/ids";
import { emitNow, userRoom } from "../../platform/realtime";
import { refuse } from "../../platform/refusal";
import { afterCommitWith, type Platform, type Scope, type Work } from "../../platform/scope";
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

type Heard = MessageRow & { listeners: Listener[] };

function deliver(platform: Platform, name: "message:new" | "message:changed", row: Heard, sender: Person | null) {
  for (const blocked of [false, true]) {
    const rooms = roomsOf(row.listeners.filter((listener) => listener.blocked === blocked));
    if (rooms.length > 0) emitNow(platform, rooms, name, toMessage({ ...row, blocked }, sender));
  }
}

type Content = Omit<Insertable<Tables["messages"]>, "id" | "seq" | "sentAt">;

/** Gives a message its thread's next number and finds who hears it, in one statement. */
const insertMessage = prepared(({ db, now }, message: Content & { id: string }) => {
  const { threadId, senderId = null } = message;
  const typed = !message.notice && !message.request;
  return db
    .with("thread", (db) =>
      db
        .updateTable("threads")
        .set((eb) => ({ lastSeq: eb("lastSeq", "+", 1), lastAt: now, ...(typed && { lastWriterId: senderId }) }))
        .where("id", "=", threadId)
        .returning("lastSeq"),
    )
    .insertInto("messages")
    .values((eb) => ({ ...message, sentAt: now, seq: eb.selectFrom("thread").select("lastSeq") }))
    .returningAll()
    .returning(audience(threadId, senderId));
});

async function store(work: Work, content: Content): Promise<Heard> {
  const [row] = await insertMessage(work, { ...content, id: newId() });
  return row ?? refuse("not_found");
}

/** Adds a message, for the thread's sockets and for the phones that would miss it. */
export async function appendMessage(work: Work, content: Content) {
  const { threadId, senderId = null } = content;
  const [row, sender] = await Promise.all([store(work, content), senderOf(work, { senderId })]);
  const toPush = row.listeners.some(({ id, blocked, reachable }) => reachable && !blocked && id !== senderId);
  if (toPush) await pushMessage.enqueue(work, { threadId, seq: row.seq });
  work.afterCommit(() => deliver(work.platform, "message:new", row, sender));
  return toMessage(row, sender);
}

/** Adds a message from nobody, for the thread's sockets alone. */
export function appendQuietly(work: Work, content: Pick<Content, "threadId" | "text" | "notice">): void {
  afterCommitWith(work, store(work, content), (row) => deliver(work.platform, "message:new", row, null));
}

export async function announceChange(work: Work, row: MessageRow) {
  const listeners = await listenersOf(work, row.threadId, row.senderId, row.seq);
  const sender = await senderOf(work, row);
  work.afterCommit(() => deliver(work.platform, "message:changed", { ...row, listeners }, sender));
  return toMessage(row, sender);
}
