import { api } from "@nightlife/contract";
import { useEffect } from "react";
import { useOnline, useRead } from "../../../hooks";
import { storeBilling } from "../services/storeBilling";

/** Gets a paid purchase to the server even if the app was closed or offline when the store answered. */
export function PurchaseWatcher() {
  const online = useOnline();
  const sellsInStore = useRead(api.getServerInfo).data?.demo === null;
  useEffect(() => (online && sellsInStore ? storeBilling?.watch() : undefined), [online, sellsInStore]);
  return null;
}
