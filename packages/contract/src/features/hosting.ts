import { z } from "zod";
import { byId, done, id, instant, pageOf, pageQuery, text, wholeNumber } from "../core/fields";
import { refusal } from "../core/refusal";
import { route } from "../core/route";
import { person } from "./accounts";
import { bookingState } from "./bookings";
import { message, tableRequestKind, threadKind } from "./chat";

/** What a manager thread pins above its messages. */
export const hostedTable = z.object({
  label: z.string(),
  state: bookingState,
  minSpendFen: z.int(),
  initiator: person,
  manager: person.nullable(),
  managerExpectedAt: instant.nullable(),
  openRequests: z.array(z.object({ seq: z.int(), kind: tableRequestKind })),
  /** The guest wrote last, or has a request open. */
  waiting: z.boolean(),
});
export type HostedTable = z.input<typeof hostedTable>;

export const thread = z.object({
  id,
  kind: threadKind,
  outingId: id.nullable(),
  memberIds: z.array(id),
  outing: z
    .object({
      title: z.string(),
      partySize: z.int(),
      posterUrl: z.string(),
      venueName: z.string(),
      startsAt: instant,
      night: z.string(),
      timeZone: z.string(),
    })
    .nullable(),
  table: hostedTable.nullable(),
  /** The latest message that the viewer can read. */
  preview: message.nullable(),
  lastAt: instant,
  lastSeq: z.int(),
  /** How far the viewer has read, and the furthest that anyone else has. */
  readSeq: z.int(),
  othersReadSeq: z.int(),
  /** Counts up to 100. */
  unread: z.int(),
});
export type Thread = z.input<typeof thread>;

export const savedReplyLimits = { length: 300, count: 30 } as const;
export const newSavedReply = z.object({ text: text(savedReplyLimits.length, 1) });

/** A standard reply has no id, and comes in the reader's language. */
const savedReply = z.object({ id: id.nullable(), text: z.string() });

export const hostingRoutes = {
  listThreads: route({
    method: "GET",
    path: "/threads",
    summary: "My threads, the latest first",
    access: "user",
    query: pageQuery,
    response: pageOf(thread),
  }),
  getThread: route({
    method: "GET",
    path: "/threads/:id",
    summary: "One of my threads",
    access: "user",
    params: byId,
    response: thread,
  }),
  listHostedThreads: route({
    method: "GET",
    path: "/hosting/threads",
    summary: "The threads of the tables that I host: waiting ones first, then by night and table",
    access: "staff",
    query: pageQuery,
    response: pageOf(thread),
  }),
  finishTableRequest: route({
    method: "POST",
    path: "/threads/:id/requests/:seq/done",
    summary: "Mark a guest's request done",
    access: "staff",
    params: byId.extend({ seq: wholeNumber(1, 999_999_999) }),
    response: message,
  }),
  listSavedReplies: route({
    method: "GET",
    path: "/hosting/replies",
    summary: "My saved replies, then the standard ones",
    access: "staff",
    response: pageOf(savedReply),
  }),
  saveReply: route({
    method: "POST",
    path: "/hosting/replies",
    summary: "Keep a reply for later",
    access: "staff",
    body: newSavedReply,
    response: savedReply,
  }),
  deleteSavedReply: route({
    method: "DELETE",
    path: "/hosting/replies/:id",
    summary: "Delete one of my saved replies",
    access: "staff",
    params: byId,
    response: done,
  }),
};

export const hostingRefusals = {
  too_many_replies: refusal(
    422,
    "You can keep {max} replies. Delete one first.",
    "最多可保存 {max} 条快捷回复，请先删除一条。",
  ),
};

export const hostingNotices = {
  manager_greeting: {
    en: "Hi {guest}, I'm {name}, and I'll look after table {table} at {venue}. Tell me if you're celebrating something, or if there's anything to have ready.",
    zh: "{guest}你好，我是{name}，负责 {venue} 的 {table} 号桌。有想庆祝的事或需要提前准备的，随时告诉我。",
  },
  manager_greeting_handover: {
    en: "Hi {guest}, I'm {name}. I'm looking after table {table} from here, and I can see everything you've written.",
    zh: "{guest}你好，我是{name}，接下来由我负责 {table} 号桌，之前的留言我都能看到。",
  },
  request_done_onOurWay: { en: "{name} is expecting you.", zh: "{name} 已在等候你们。" },
  request_done_runningLate: { en: "{name} knows that you're running late.", zh: "{name} 已知道你们会晚到。" },
  request_done_ice: { en: "{name} has taken care of the ice.", zh: "{name} 已安排加冰。" },
  request_done_anotherRound: { en: "{name} has taken care of another round.", zh: "{name} 已安排再来一轮。" },
  request_done_birthday: { en: "{name} has arranged the birthday set-up.", zh: "{name} 已安排好生日布置。" },
};
