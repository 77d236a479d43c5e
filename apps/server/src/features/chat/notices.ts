import { noticeText, type Destination, type Notice, type NoticeKey, type WordingValues } from "@nightlife/contract";
import type { Work } from "../../platform/scope";
import { appendMessage, appendQuietly } from "./delivery";
import { ownThread } from "./threads";

export const noticeContent = (notice: Notice & { key: NoticeKey }) => ({
  text: noticeText(notice, "en") ?? notice.key,
  notice: JSON.stringify(notice),
});

/** Says something in a thread, as the product. It sends no push notification. */
export function postNotice(
  work: Work,
  threadId: string,
  key: NoticeKey,
  values: WordingValues = {},
  opens?: Destination,
) {
  appendQuietly(work, { threadId, ...noticeContent({ key, values, opens }) });
}

/** Tells one person something, among their own notices and on their phone. */
export async function notify(work: Work, userId: string, key: NoticeKey, values: WordingValues, opens: Destination) {
  const threadId = await ownThread(work, "system", userId);
  await appendMessage(work, { threadId, ...noticeContent({ key, values, opens }) });
}
