import { api } from "@nightlife/contract";
import { useThrottledCallback } from "use-debounce";
import { useMe, useOnConnected, useSocketEvent } from "../../../hooks";
import { refresh, updateCached } from "../../../services";
import { dropOutgoing, flushOutbox } from "../services/outbox.service";
import { forgetTranscript, receiveMessage, replaceMessage } from "../services/transcript.service";

const REFRESH_EVERY_MS = 700;

/** Keeps threads, the inbox and its badge current, and the outbox moving, whichever page is showing. */
export function ChatSync() {
  const me = useMe();
  const refreshInbox = useThrottledCallback(() => {
    for (const route of [api.countUnread, api.listThreads, api.listHostedThreads, api.getThread]) void refresh(route);
  }, REFRESH_EVERY_MS);

  useOnConnected(() => {
    void flushOutbox();
    refreshInbox();
  });
  useSocketEvent("message:new", (message) => {
    receiveMessage(message);
    if (message.senderId === me.id) dropOutgoing(message.clientId);
    refreshInbox();
  });
  useSocketEvent("message:changed", (message) => {
    replaceMessage(message);
    refreshInbox();
  });
  useSocketEvent("thread:read", ({ threadId, userId, seq }) => {
    const marker = userId === me.id ? "readSeq" : "othersReadSeq";
    updateCached(api.getThread, { params: { id: threadId } }, (thread) => ({
      ...thread,
      [marker]: Math.max(thread[marker], seq),
    }));
    if (userId === me.id) refreshInbox();
  });
  useSocketEvent("thread:left", ({ threadId }) => {
    void forgetTranscript(threadId);
    refreshInbox();
  });
  return null;
}
