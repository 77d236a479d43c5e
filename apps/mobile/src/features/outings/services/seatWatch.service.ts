import { limits } from "@nightlife/contract";
import { emit } from "../../../services";

const wanted = new Set<{ ids: string[] }>();

/** The server keeps one list for a socket, so every mounted list's wishes go together. The newest win a place. */
export function sendSeatWatch() {
  const outingIds = [...new Set([...wanted].flatMap(({ ids }) => ids).reverse())].slice(0, limits.maxPageSize);
  // Without a connection this fails, and it is sent again on reconnecting.
  emit("outings:watch", { outingIds }).catch(() => undefined);
}

/** Asks for these outings' seats until the returned function is called. */
export function wantSeatsOf(ids: string[]) {
  const wish = { ids };
  wanted.add(wish);
  sendSeatWatch();
  return () => void wanted.delete(wish);
}
