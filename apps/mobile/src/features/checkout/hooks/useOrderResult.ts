import { api } from "@nightlife/contract";
import { NavigationContext } from "@react-navigation/native";
import { useContext, useEffect } from "react";
import { useRead, useSocketEvent } from "../../../hooks";
import { haptics, refreshEverything } from "../../../services";
import { stopAwaiting } from "../services/awaitedOrder";
import { closePayPage } from "../services/payPage";

const POLL_MS = 2_000;

/** An order, followed until the server has its outcome. It keeps listening then, since "paid" may follow "failed". */
export function useOrderResult(orderId: string) {
  const query = useRead(
    api.getOrder,
    { params: { id: orderId } },
    {
      refetchInterval: ({ state }) =>
        (state.data?.state ?? "pending") === "pending" && !state.error?.isRefusal && POLL_MS,
    },
  );
  useSocketEvent("order:changed", (change) => void (change.orderId === orderId && query.refetch()));

  const state = query.data?.state;
  useEffect(() => {
    if (!state || state === "pending" || !stopAwaiting(orderId)) return;
    if (state === "paid") closePayPage();
    haptics[state === "paid" ? "success" : "refusal"]();
    void refreshEverything();
  }, [orderId, state]);

  // Not on unmounting: Android does that to an app behind the provider's page when memory is short.
  const navigation = useContext(NavigationContext);
  useEffect(() => navigation?.addListener("beforeRemove", () => stopAwaiting(orderId)), [navigation, orderId]);

  return query;
}
