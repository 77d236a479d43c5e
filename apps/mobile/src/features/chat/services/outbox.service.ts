import type { TableRequestKind } from "@nightlife/contract";
import { v4 as uuid } from "uuid";
import { CallError, createUserStore, emit, i18n, socket } from "../../../services";
import type { LocalPhoto } from "../../media/services/photos.service";
import { receiveMessage } from "./transcript.service";

export type Outgoing = {
  clientId: string;
  threadId: string;
  queuedAt: number;
  text?: string;
  request?: TableRequestKind;
  photo?: LocalPhoto;
  /** Set once the photo is uploaded, so that a retry doesn't upload it again. */
  imageUrl?: string;
  /** A `waiting` one is tried again by itself. A `refused` one has a `reason`, and waits for its writer. */
  state: "sending" | "waiting" | "refused";
  reason?: string;
};

const RETRY_MS = 5_000;
/** Nobody wants the round that they asked for before the phone lost its signal an hour ago. */
const REQUEST_LIFE_MS = 15 * 60_000;

export const useOutbox = createUserStore<{ queue: Outgoing[] }>("outbox", { queue: [] });

function update(matches: (outgoing: Outgoing) => boolean, changes: Partial<Outgoing>) {
  useOutbox.setState(({ queue }) => ({ queue: queue.map((one) => (matches(one) ? { ...one, ...changes } : one)) }));
}
const withId = (clientId: string) => (outgoing: Outgoing) => outgoing.clientId === clientId;

export function dropOutgoing(clientId: string | null) {
  const { queue } = useOutbox.getState();
  if (queue.some((one) => one.clientId === clientId))
    useOutbox.setState({ queue: queue.filter((one) => one.clientId !== clientId) });
}

async function upload({ clientId, photo, imageUrl }: Outgoing) {
  if (!photo || imageUrl) return imageUrl;
  const { shrinkAndUpload } = await import("../../media/services/photos.service");
  const url = await shrinkAndUpload(photo);
  update(withId(clientId), { imageUrl: url });
  return url;
}

async function deliver(outgoing: Outgoing) {
  const { clientId, threadId, text, request, queuedAt } = outgoing;
  const giveUp = (reason: string) => update(withId(clientId), { state: "refused", reason });
  if (request && Date.now() - queuedAt > REQUEST_LIFE_MS) return giveUp(i18n.t("chat:tooOld"));
  try {
    if (!socket.connected) throw CallError.local("unreachable");
    const imageUrl = await upload(outgoing);
    receiveMessage(await emit("message:send", { threadId, clientId, text, request, imageUrl }));
    dropOutgoing(clientId);
  } catch (error) {
    const failure = CallError.from(error);
    const uploadFailed = outgoing.photo && !outgoing.imageUrl && socket.connected;
    // A photo that won't upload must not hold up the words behind it.
    if (failure.isRefusal || uploadFailed) return giveUp(failure.message);
    update(({ state }) => state === "sending", { state: "waiting" });
    if (socket.connected) retryTimer = setTimeout(flushOutbox, RETRY_MS);
  }
}

let flushing = false;
let retryTimer: ReturnType<typeof setTimeout> | undefined;
const nextToSend = () => useOutbox.getState().queue.find(({ state }) => state === "sending");

/** Sends in the order written. The server stores each `clientId` once, so repeating one is safe. */
export async function flushOutbox() {
  clearTimeout(retryTimer);
  if (useOutbox.getState().queue.length === 0) return;
  update(({ state }) => state === "waiting", { state: "sending" });
  if (flushing) return;
  flushing = true;
  for (let next = nextToSend(); next; next = nextToSend()) await deliver(next);
  flushing = false;
}

export function queueMessage(threadId: string, content: Pick<Outgoing, "text" | "request" | "photo">) {
  const outgoing: Outgoing = { ...content, threadId, clientId: uuid(), queuedAt: Date.now(), state: "sending" };
  useOutbox.setState(({ queue }) => ({ queue: [...queue, outgoing] }));
  void flushOutbox();
}

export function retryOutgoing(clientId: string) {
  update(withId(clientId), { state: "sending", reason: undefined, queuedAt: Date.now() });
  void flushOutbox();
}
