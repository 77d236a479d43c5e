import { useCallback, useState } from "react";
import { useDrafts } from "../services/storage/drafts";

/** Like `useState`, but kept on the phone under `key` until it is discarded or the user signs out. */
export function useDraft<Value>(key: string, empty: Value) {
  const [initial] = useState(empty);
  const stored = useDrafts((drafts) => drafts[key]) as Value | undefined;

  const save = useCallback(
    (next: Value | ((current: Value) => Value)) =>
      useDrafts.setState((drafts) => ({
        [key]: next instanceof Function ? next((drafts[key] as Value | undefined) ?? initial) : next,
      })),
    [key, initial],
  );
  const discard = useCallback(() => useDrafts.setState(({ [key]: _, ...others }) => others, true), [key]);

  return [stored ?? initial, save, discard] as const;
}
