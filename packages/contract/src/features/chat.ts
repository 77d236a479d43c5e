import { z } from "zod";
import {
  byId,
  complain,
  done,
  id,
  instant,
  mediaUrl,
  pageOf,
  pageQuery,
  text,
  token,
  wholeNumber,
} from "../core/fields";
import type { Language, Wording } from "../core/language";
import { limits } from "../core/limits";
import { notice } from "../core/notice";
import { refusal } from "../core/refusal";
import { route } from "../core/route";
import { person } from "./accounts";

/** A system thread holds one person's notices. */
export const threadKind = z.enum(["outing", "manager", "support", "system"]);
export type ThreadKind = z.infer<typeof threadKind>;

export const tableRequestKind = z.enum(["onOurWay", "runningLate", "ice", "anotherRound", "birthday"]);
export type TableRequestKind = z.infer<typeof tableRequestKind>;

export const tableRequestWording: Record<TableRequestKind, Wording> = {
  onOurWay: { en: "On our way", zh: "在路上了" },
  runningLate: { en: "Running late", zh: "会晚点到" },
  ice: { en: "More ice", zh: "加冰" },
  anotherRound: { en: "Another round", zh: "再来一轮" },
  birthday: { en: "Birthday set-up", zh: "生日布置" },
};

export const message = z.object({
  id,
  threadId: id,
  /** Counts from 1 in each thread, with no gaps. */
  seq: z.int(),
  /** Null where the product itself speaks. */
  senderId: id.nullable(),
  sender: person.nullable(),
  /** For a notice or a request, its English wording. */
  text: z.string(),
  imageUrl: z.string().nullable(),
  notice: notice.nullable(),
  request: z.object({ kind: tableRequestKind, doneAt: instant.nullable() }).nullable(),
  /** A hidden message keeps its place in the sequence, with no content. */
  hidden: z.enum(["blocked", "removed"]).nullable(),
  clientId: z.string().nullable(),
  sentAt: instant,
});
export type Message = z.input<typeof message>;

const STAND_INS = {
  photo: { en: "[Photo]", zh: "[图片]" },
  removed: { en: "Message removed", zh: "消息已移除" },
  blocked: { en: "Message from someone you blocked", zh: "来自已拉黑用户的消息" },
} satisfies Record<string, Wording>;

type Said = Pick<Message, "text" | "hidden"> & { request: { kind: TableRequestKind } | null };

/** What a message says, in the reader's language. For a notice, try `noticeText` first. */
export function messageLine({ text, request, hidden }: Said, language: Language): string {
  if (hidden) return STAND_INS[hidden][language];
  if (request) return tableRequestWording[request.kind][language];
  return text || STAND_INS.photo[language];
}

const messageText = text(limits.message);

export const newMessage = z
  .object({
    threadId: id,
    text: messageText.default(""),
    imageUrl: mediaUrl.optional(),
    request: tableRequestKind.optional(),
    /** Sending again with the same one stores nothing new, and answers the first message. */
    clientId: token(100).min(1),
  })
  .superRefine(({ text, imageUrl, request }, context) => {
    if (!text && !imageUrl && !request)
      complain(context, { en: "Write a message first.", zh: "请先输入消息内容。" }, {}, ["text"]);
  });

const MAX_SEQ = 999_999_999;
export const MESSAGES_PER_PAGE = 50;

export const messagesQuery = z.object({
  after: wholeNumber(0, MAX_SEQ).optional(),
  before: wholeNumber(1, MAX_SEQ).optional(),
  cursor: pageQuery.shape.cursor,
  limit: wholeNumber(1, limits.maxPageSize).default(MESSAGES_PER_PAGE),
});

export const chatRoutes = {
  listMessages: route({
    method: "GET",
    path: "/threads/:id/messages",
    summary:
      "Messages, oldest first. With `after`, pages run forwards from it; otherwise back from `before` or the end",
    access: "user",
    params: byId,
    query: messagesQuery,
    response: pageOf(message),
  }),
  markThreadRead: route({
    method: "POST",
    path: "/threads/:id/read",
    summary: "Say how far I have read",
    access: "user",
    params: byId,
    body: z.object({ seq: z.int().min(0).max(MAX_SEQ) }),
    response: done,
  }),
  countUnread: route({
    method: "GET",
    path: "/me/unread",
    summary: "How many messages I have not read, counting up to 100 a thread",
    access: "user",
    response: z.object({ total: z.int() }),
  }),
  openSupportThread: route({
    method: "GET",
    path: "/me/support-thread",
    summary: "My one thread with support",
    access: "user",
    response: z.object({ threadId: id }),
  }),
};

export const chatRefusals = {
  thread_read_only: refusal(422, "Notices can't be answered. Contact support instead.", "通知无法回复，请联系客服。"),
  request_not_here: refusal(
    422,
    "Requests go from whoever booked the table to its manager.",
    "只有订桌人可以向专属经理发送请求。",
  ),
};

const inThread = z.object({ threadId: id });

export const chatClientEvents = {
  /** Messages reach a thread's members whether or not they have joined. The answer says how far to catch up. */
  "thread:join": { payload: inThread, answer: done.extend({ lastSeq: z.int() }) },
  "message:send": { payload: newMessage, answer: message },
  "thread:typing": { payload: inThread, answer: done },
};

export const chatServerEvents = {
  "message:new": message,
  "message:changed": message,
  "thread:read": inThread.extend({ userId: id, seq: z.int() }),
  "thread:typing": inThread.extend({ userId: id, nickname: z.string() }),
  /** To someone who is no longer a member. */
  "thread:left": inThread,
};
