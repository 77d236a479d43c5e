import AsyncStorage from "@react-native-async-storage/async-storage";
import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import type { PersistedClient, Persister } from "@tanstack/react-query-persist-client";

// Android can't read back a stored value over 2 MB, and a Chinese character takes three bytes.
const MAX_CHARACTERS = 650_000;

/** The newest answers that fit. One whose refetch failed is stored as the good answer that it still is. */
function serialize({ clientState, ...stamp }: PersistedClient): string {
  let characters = 0;
  const queries = clientState.queries
    .map((query) => ({ ...query, state: { ...query.state, status: "success", error: null, fetchFailureReason: null } }))
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .map((query) => JSON.stringify(query))
    .filter((text) => {
      const total = characters + text.length;
      if (total <= MAX_CHARACTERS) characters = total;
      return total <= MAX_CHARACTERS;
    });
  // Joining the measured texts saves serialising every answer a second time.
  return `${JSON.stringify(stamp).slice(0, -1)},"clientState":{"mutations":[],"queries":[${queries.join(",")}]}}`;
}

const storage = createAsyncStoragePersister({ storage: AsyncStorage, key: "answers", throttleTime: 500, serialize });
let stored: string | undefined;

/** Writes only when a stored answer has changed, and not for each seat of a map, which is never stored. */
export const cachePersister: Persister = {
  ...storage,
  persistClient(client) {
    const versions = client.clientState.queries
      .map(({ queryHash, state }) => `${queryHash} ${state.dataUpdateCount} ${state.isInvalidated}`)
      .join();
    if (versions === stored) return;
    stored = versions;
    return storage.persistClient(client);
  },
};
