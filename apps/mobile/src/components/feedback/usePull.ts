import { useState } from "react";

/** Busy for a pull only, so that background refetches show no spinner. */
export function usePull(onPull: () => unknown) {
  const [refreshing, setRefreshing] = useState(false);
  const onRefresh = async () => {
    setRefreshing(true);
    await Promise.allSettled([onPull()]);
    setRefreshing(false);
  };
  return { refreshing, onRefresh };
}
