import { api, limits, MESSAGES_PER_PAGE, type Message } from "@nightlife/contract";
import { queryOptions } from "@tanstack/react-query";
import { call, onSignOut, queryClient } from "../../../services";
import { keyOf } from "../../../services/api/cache";

/** An unbroken run of a thread's messages, oldest first. */
export type Transcript = { messages: Message[]; hasOlder: boolean };

/** After a longer absence the thread reopens at its end, and the rest comes by scrolling. */
const MAX_PAGES_TO_CATCH_UP = 5;

const keyFor = (threadId: string) => keyOf(api.listMessages, { params: { id: threadId } }, "one");
const heldOf = (threadId: string) => queryClient.getQueryData<Transcript>(keyFor(threadId));
export const lastSeqOf = (transcript?: Transcript) => transcript?.messages.at(-1)?.seq ?? 0;

/** The highest number that the socket has announced for each thread, whether or not it could be shown. */
const announced = new Map<string, number>();
onSignOut(() => announced.clear());

function merge(held: Message[], newer: Message[]) {
  const bySeq = new Map([...held, ...newer].map((message) => [message.seq, message]));
  return [...bySeq.values()].sort((a, b) => a.seq - b.seq);
}

function change(threadId: string, update: (held: Transcript) => Transcript) {
  queryClient.setQueryData<Transcript>(keyFor(threadId), (held) => held && update(held));
}

async function readTranscript(threadId: string, signal: AbortSignal): Promise<Transcript> {
  const read = (query: { after?: number; limit?: number }) =>
    call(api.listMessages, { params: { id: threadId }, query }, { signal });

  // The latest held ones are read again, since a request can be done or a message removed after it was sent.
  const [from] = heldOf(threadId)?.messages.slice(-MESSAGES_PER_PAGE) ?? [];
  let fresh: Transcript | undefined;
  let missed: Message[] = [];
  let after = from && from.seq - 1;

  for (let pages = 0; ; pages++) {
    const wanted = announced.get(threadId) ?? 0;
    let more = false;
    if (after === undefined || pages === MAX_PAGES_TO_CATCH_UP) {
      const { items, nextCursor } = await read({});
      fresh = { messages: [], hasOlder: nextCursor !== null };
      missed = items;
    } else {
      const { items, nextCursor } = await read({ after, limit: limits.maxPageSize });
      missed = [...missed, ...items];
      more = nextCursor !== null;
    }
    after = missed.at(-1)?.seq ?? after ?? 0;
    // Something announced while the request was out may be in neither its answer nor the transcript.
    if (!more && (announced.get(threadId) ?? 0) <= Math.max(wanted, after)) break;
  }

  const base = fresh ?? heldOf(threadId) ?? { messages: [], hasOlder: true };
  return { ...base, messages: merge(base.messages, missed) };
}

/** Reading it again is catching up, so a reconnect, a return to the page and a gap all take one path. */
export const transcriptQuery = (threadId: string) =>
  queryOptions({ queryKey: keyFor(threadId), queryFn: ({ signal }) => readTranscript(threadId, signal) });

/** Catches up, now or when the thread is next opened, if it is known to run past what is held. */
export function expectUpTo(threadId: string, seq: number) {
  announced.set(threadId, Math.max(seq, announced.get(threadId) ?? 0));
  if (lastSeqOf(heldOf(threadId)) < seq)
    void queryClient.invalidateQueries({ queryKey: keyFor(threadId) }, { cancelRefetch: false });
}

/** A live message is shown only if it follows the last one held. Otherwise the gap is fetched first. */
export function receiveMessage(message: Message) {
  const { threadId, seq } = message;
  if (seq === lastSeqOf(heldOf(threadId)) + 1)
    change(threadId, (held) => ({ ...held, messages: [...held.messages, message] }));
  expectUpTo(threadId, seq);
}

export function replaceMessage(changed: Message) {
  change(changed.threadId, (held) => ({
    ...held,
    messages: held.messages.map((message) => (message.seq === changed.seq ? changed : message)),
  }));
}

export async function loadOlderMessages(threadId: string) {
  const before = heldOf(threadId)?.messages[0]?.seq;
  if (before === undefined) return;
  const { items, nextCursor } = await call(api.listMessages, { params: { id: threadId }, query: { before } });
  change(threadId, (held) =>
    held.messages[0]?.seq === before ? { messages: [...items, ...held.messages], hasOlder: nextCursor !== null } : held,
  );
}

/** Keeps one page of a closed thread, for opening it at once and offline. */
export function trimTranscript(threadId: string) {
  if ((heldOf(threadId)?.messages.length ?? 0) > MESSAGES_PER_PAGE)
    change(threadId, ({ messages }) => ({ messages: messages.slice(-MESSAGES_PER_PAGE), hasOlder: true }));
}

/** Whoever rejoins reads from then on, so what they held can't be continued. */
export function forgetTranscript(threadId: string) {
  return queryClient.resetQueries({ queryKey: keyFor(threadId) });
}
