import { api } from "@nightlife/contract";
import { useEffect } from "react";
import { useRead } from "../../../hooks";
import { setMe } from "../../../services";

/** Keeps `useMe` current: refreshing `api.getMe` is enough to change it. */
export function AccountSync() {
  const { data, dataUpdatedAt, isFetchedAfterMount, isSuccess } = useRead(api.getMe);
  useEffect(() => {
    if (isSuccess && isFetchedAfterMount) setMe(data);
  }, [data, dataUpdatedAt, isFetchedAfterMount, isSuccess]);
  return null;
}
