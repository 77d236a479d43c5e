import { noticeText, type Destination, type Notice, type NoticeKey, type WordingValues } from "@nightlife/contract";
import { sql } from "kysely";
import { newId } from "../../platform/ids";
import { emit, userRoom } from "../../platform/realtime";
import type { Work } from "../../platform/scope";
import { ownThread } from "./threads";

/** Says something in a thread, as the product. */
export async function postNotice(
  work: Work,
  threadId: string,
  key: NoticeKey,
  values: WordingValues = {},
  opens?: Destination,
) {
  const notice: Notice = { key, values, opens };
  const message = {
    id: newId(),
    threadId,
    senderId: null,
    text: noticeText(notice, "en") ?? key,
    clientId: null,
    sentAt: work.now,
  };
  const { seq, memberIds } = await work.db
    .with("thread", (db) =>
      db
        .updateTable("threads")
        .set((eb) => ({ lastSeq: eb("lastSeq", "+", 1), lastAt: work.now }))
        .where("id", "=", threadId)
        .returning("lastSeq"),
    )
    .insertInto("messages")
    .values((eb) => ({ ...message, notice: JSON.stringify(notice), seq: eb.selectFrom("thread").select("lastSeq") }))
    .returning([
      "seq",
      sql<string[]>`array(select user_id from thread_members where thread_id = ${threadId})`.as("memberIds"),
    ])
    .executeTakeFirstOrThrow();
  emit(work, memberIds.map(userRoom), "message:new", { ...message, seq, notice, sender: null });
}

/** Tells one person something, among their own notices. */
export async function notify(work: Work, userId: string, key: NoticeKey, values: WordingValues, opens: Destination) {
  await postNotice(work, await ownThread(work, "system", userId), key, values, opens);
}
