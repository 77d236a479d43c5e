import { z } from "zod";
import { id, instant } from "../core/fields";
import { notice } from "../core/notice";
import { person } from "./accounts";

/** A system thread holds one person's notices. */
export const threadKind = z.enum(["outing", "manager", "support", "system"]);
export type ThreadKind = z.infer<typeof threadKind>;

export const message = z.object({
  id,
  threadId: id,
  /** Counts from 1 in each thread, with no gaps. */
  seq: z.int(),
  /** Null on a notice, whose `text` is its English wording. */
  senderId: id.nullable(),
  sender: person.nullable(),
  text: z.string(),
  notice: notice.nullable(),
  clientId: z.string().nullable(),
  sentAt: instant,
});
export type Message = z.input<typeof message>;

export const chatRoutes = {};
export const chatRefusals = {};
export const chatNotices = {};
export const chatClientEvents = {};
export const chatServerEvents = { "message:new": message };
