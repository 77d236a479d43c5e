import type { Message, Thread } from "@nightlife/contract";
import type { Outgoing } from "./outbox.service";
import type { Transcript } from "./transcript.service";

export type ChatRow = { key: string } & (
  | { type: "day"; at: string }
  | { type: "notice"; message: Message }
  | { type: "bubble"; message: Message; mine: boolean; opensRun: boolean; stamped: boolean; status?: "sent" | "read" }
  | { type: "outgoing"; outgoing: Outgoing }
);

/** The greeting is the manager's own words. Other notices are the product's, whoever caused them. */
const isNotice = ({ senderId, notice, hidden }: Message) =>
  !senderId || !!hidden || (!!notice && !notice.key.startsWith("manager_greeting"));

const dayOf = ({ sentAt }: Message) => new Date(sentAt).toDateString();

/** A run's messages share the time under its last one, until there is a pause this long. */
const PAUSE_MS = 5 * 60_000;

/** Lays a thread out: day separators, notices, bubbles, and then what is still to be sent. */
export function rowsOf(thread: Thread, transcript: Transcript | undefined, unsent: Outgoing[], myId: string) {
  const { messages = [], hasOlder = false } = transcript ?? {};
  // Support is no member and has no read marker, but has read whatever it answered.
  const answeredSeq = thread.kind === "support" ? messages.findLast(({ senderId }) => senderId !== myId)?.seq : 0;
  const readSeq = Math.max(thread.othersReadSeq, answeredSeq ?? 0);
  const statusOf = ({ senderId, seq }: Message) => (senderId !== myId ? undefined : seq <= readSeq ? "read" : "sent");
  const continues = (earlier?: Message, later?: Message) =>
    !!earlier &&
    !!later &&
    !isNotice(earlier) &&
    !isNotice(later) &&
    earlier.senderId === later.senderId &&
    dayOf(earlier) === dayOf(later);
  const sharesStamp = (message: Message, next?: Message) =>
    !!next &&
    continues(message, next) &&
    !message.request &&
    statusOf(message) === statusOf(next) &&
    Date.parse(next.sentAt) - Date.parse(message.sentAt) < PAUSE_MS;

  const rows: ChatRow[] = [];

  messages.forEach((message, index) => {
    const previous = messages[index - 1];
    // The list keeps its place by its top row, so that can't be a day line which an earlier page would take away.
    const newDay = previous ? dayOf(previous) !== dayOf(message) : !hasOlder;
    if (newDay) rows.push({ type: "day", key: `day ${message.seq}`, at: message.sentAt });
    if (isNotice(message)) return rows.push({ type: "notice", key: message.id, message });

    const mine = message.senderId === myId;
    rows.push({
      type: "bubble",
      key: (mine && message.clientId) || message.id,
      message,
      mine,
      opensRun: !continues(previous, message),
      stamped: !sharesStamp(message, messages[index + 1]),
      status: statusOf(message),
    });
  });

  const stored = new Set(rows.map(({ key }) => key));
  for (const outgoing of unsent)
    if (!stored.has(outgoing.clientId)) rows.push({ type: "outgoing", key: outgoing.clientId, outgoing });
  return rows;
}
