import { useState } from "react";
import { useDebouncedCallback, useThrottledCallback } from "use-debounce";
import { useSocketEvent } from "../../../hooks";
import { emit } from "../../../services";

const ANNOUNCE_EVERY_MS = 2_500;
const SHOW_FOR_MS = 4_000;

export function useTypingAnnouncer(threadId: string) {
  const announce = () => void emit("thread:typing", { threadId }).catch(() => {});
  return useThrottledCallback(announce, ANNOUNCE_EVERY_MS, { trailing: false });
}

/** The nickname of whoever is typing in this thread. */
export function useTypist(threadId: string) {
  const [typist, setTypist] = useState<{ userId: string; nickname: string }>();
  const clearSoon = useDebouncedCallback(() => setTypist(undefined), SHOW_FOR_MS);

  useSocketEvent("thread:typing", (typing) => {
    if (typing.threadId !== threadId) return;
    setTypist(typing);
    clearSoon();
  });
  useSocketEvent("message:new", (message) => {
    if (message.threadId === threadId && message.senderId === typist?.userId) setTypist(undefined);
  });
  return typist?.nickname;
}
