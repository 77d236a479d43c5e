import { useMe } from "../../../hooks";
import { useUnsentStore } from "../services/unsentItems.service";

/** My unsent items, oldest first: at one table, or at all of them. */
export function useUnsentItems(outingId?: string) {
  const me = useMe();
  return useUnsentStore(({ items }) => items).filter(
    (item) => item.userId === me.id && item.outingId === (outingId ?? item.outingId),
  );
}
