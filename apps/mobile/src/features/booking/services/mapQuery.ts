import { api, type VenueMap } from "@nightlife/contract";
import { call, queryClient, socket, updateCached } from "../../../services";
import { keyOf } from "../../../services/api/cache";
import { withChange, type PlaceChange } from "./placeChanges";

const inputOf = (eventId: string) => ({ params: { id: eventId } });

export const mapQuery = (eventId: string) => ({
  queryKey: keyOf(api.getMap, inputOf(eventId), "one"),
  // It is large, changes by the second, and is of no use offline.
  meta: { inMemoryOnly: true },
  // What is announced while the answer is on its way may be newer than the answer.
  queryFn: async ({ signal }: { signal: AbortSignal }) => {
    const heard: PlaceChange[] = [];
    const note = (change: PlaceChange) => void heard.push(change);
    socket.on("seat:state", note);
    try {
      const map = await call(api.getMap, inputOf(eventId), { signal });
      return heard.reduce(withChange, map);
    } finally {
      socket.off("seat:state", note);
    }
  },
});

export function changeMap(eventId: string, change: (map: VenueMap) => VenueMap) {
  updateCached(api.getMap, inputOf(eventId), change);
}

/** For a change of my own, which an answer that is already on its way would undo. */
export function changeMyPlaces(eventId: string, change: (map: VenueMap) => VenueMap) {
  const { queryKey } = mapQuery(eventId);
  changeMap(eventId, change);
  if (queryClient.isFetching({ queryKey })) void queryClient.invalidateQueries({ queryKey });
}
