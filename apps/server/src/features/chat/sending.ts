import { tableRequestWording, type newMessage, type ThreadKind } from "@nightlife/contract";
import { subSeconds } from "date-fns/subSeconds";
import type { z } from "zod";
import { emitNow } from "../../platform/realtime";
import { refuse } from "../../platform/refusal";
import type { Scope, Work } from "../../platform/scope";
import { send, signal } from "../../platform/slots";
import type { Viewer } from "../../platform/viewer";
import { requireOwnImages } from "../media/store";
import { appendMessage, listenersOf, roomsOf } from "./delivery";
import { lockThread } from "./threads";
import { senderOf, toMessage } from "./views";

export const SEND_LIMIT = { messages: 120, seconds: 30 };

/** Someone is sending a one-tap request. Whoever knows about tables can refuse it. */
export const tableRequested = signal<{ kind: ThreadKind; outingId: string | null; userId: string }>("table requested");

async function requireAllowance({ db, now }: Work, senderId: string) {
  const overLimit = await db
    .selectFrom("messages")
    .select("seq")
    .where("senderId", "=", senderId)
    .where("sentAt", ">", subSeconds(now, SEND_LIMIT.seconds))
    .offset(SEND_LIMIT.messages - 1)
    .limit(1)
    .executeTakeFirst();
  if (overLimit) refuse("rate_limited");
}

export async function sendMessage(work: Work, senderId: string, draft: z.output<typeof newMessage>) {
  const { threadId, clientId, request } = draft;
  const thread = await lockThread(work, senderId, threadId);
  if (thread.kind === "system") refuse("thread_read_only");

  const earlier = await work.db
    .selectFrom("messages")
    .selectAll()
    .where((eb) => eb.and({ senderId, threadId, clientId }))
    .executeTakeFirst();
  if (earlier) return toMessage(earlier, await senderOf(work, earlier));

  await requireAllowance(work, senderId);
  if (request) await send(work, tableRequested, { kind: thread.kind, outingId: thread.outingId, userId: senderId });
  else if (draft.imageUrl) await requireOwnImages(work, senderId, [draft.imageUrl], "imageUrl");

  const content = request
    ? { request, text: tableRequestWording[request].en }
    : { text: draft.text, imageUrl: draft.imageUrl };
  return appendMessage(work, { threadId, senderId, clientId, ...content });
}

export async function announceTyping(scope: Scope, { id: userId, nickname }: Viewer, threadId: string) {
  const listeners = await listenersOf(scope, threadId, userId);
  if (!listeners.some(({ id }) => id === userId)) refuse("not_found");
  const others = listeners.filter(({ id, blocked }) => id !== userId && !blocked);
  emitNow(scope.platform, roomsOf(others), "thread:typing", { threadId, userId, nickname });
}
