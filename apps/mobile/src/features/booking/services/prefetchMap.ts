import { queryClient } from "../../../services";
import { loadSkia } from "./loadSkia";
import { mapQuery } from "./mapQuery";

const FRESH_MS = 30_000;

/** Fetches an event's plan, and what draws it, before the map is opened. The map itself reports a failure. */
export function prefetchMap(eventId: string): void {
  void queryClient.prefetchQuery({ ...mapQuery(eventId), staleTime: FRESH_MS });
  loadSkia().catch(() => undefined);
}
