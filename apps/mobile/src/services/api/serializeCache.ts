import type { PersistedClient } from "@tanstack/react-query-persist-client";

// Android can't read back a stored value over 2 MB, and a Chinese character takes three bytes.
const MAX_CHARACTERS = 650_000;

/** The newest answers that fit. One whose refetch failed is stored as the good answer that it still is. */
export function serializeCache(stored: PersistedClient): string {
  let characters = 0;
  const queries = stored.clientState.queries
    .map((query) => ({ ...query, state: { ...query.state, status: "success", error: null, fetchFailureReason: null } }))
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .filter((query) => {
      const total = characters + JSON.stringify(query).length;
      if (total <= MAX_CHARACTERS) characters = total;
      return total <= MAX_CHARACTERS;
    });
  return JSON.stringify({ ...stored, clientState: { mutations: [], queries } });
}
