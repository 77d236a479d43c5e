import type { Message, Thread } from "@nightlife/contract";
import type { Outgoing } from "./outbox.service";

export type ChatRow = { key: string } & (
  | { type: "day"; at: string }
  | { type: "notice"; message: Message }
  | { type: "bubble"; message: Message; mine: boolean; opensRun: boolean; status?: "sent" | "read" }
  | { type: "outgoing"; outgoing: Outgoing }
);

/** The greeting is the manager's own words. Other notices are the product's, whoever caused them. */
const isNotice = ({ senderId, notice, hidden }: Message) =>
  !senderId || !!hidden || (!!notice && !notice.key.startsWith("manager_greeting"));

const dayOf = ({ sentAt }: Message) => new Date(sentAt).toDateString();

/** Lays a thread out: day separators, notices, bubbles, and then what is still to be sent. */
export function rowsOf(thread: Thread, messages: Message[], unsent: Outgoing[], myId: string): ChatRow[] {
  // Support is no member and has no read marker, but has read whatever it answered.
  const answeredSeq = thread.kind === "support" ? messages.findLast(({ senderId }) => senderId !== myId)?.seq : 0;
  const readSeq = Math.max(thread.othersReadSeq, answeredSeq ?? 0);
  const rows: ChatRow[] = [];

  messages.forEach((message, index) => {
    const previous = messages[index - 1];
    const newDay = !previous || dayOf(previous) !== dayOf(message);
    if (newDay) rows.push({ type: "day", key: `day ${message.seq}`, at: message.sentAt });
    if (isNotice(message)) return rows.push({ type: "notice", key: message.id, message });

    const mine = message.senderId === myId;
    rows.push({
      type: "bubble",
      key: (mine && message.clientId) || message.id,
      message,
      mine,
      opensRun: newDay || isNotice(previous) || previous.senderId !== message.senderId,
      status: mine ? (message.seq <= readSeq ? "read" : "sent") : undefined,
    });
  });

  const stored = new Set(rows.map(({ key }) => key));
  for (const outgoing of unsent)
    if (!stored.has(outgoing.clientId)) rows.push({ type: "outgoing", key: outgoing.clientId, outgoing });
  return rows;
}
