import { api, type Thread } from "@nightlife/contract";
import { useIsFocused } from "@react-navigation/native";
import { focusManager } from "@tanstack/react-query";
import { useEffect, useSyncExternalStore } from "react";
import { useOnline } from "../../../hooks";
import { call } from "../../../services";

const watchForeground = (onChange: () => void) => focusManager.subscribe(onChange);

/** Marks a thread read while it is on screen. */
export function useReadMarker({ id, readSeq }: Thread, seq: number) {
  const focused = useIsFocused();
  const foreground = useSyncExternalStore(watchForeground, () => focusManager.isFocused());
  const online = useOnline();
  const due = focused && foreground && online && seq > readSeq;

  useEffect(() => {
    // A marker that is lost goes again with the next message, or on coming back online.
    if (due) call(api.markThreadRead, { params: { id }, body: { seq } }).catch(() => {});
  }, [due, id, seq]);
}
