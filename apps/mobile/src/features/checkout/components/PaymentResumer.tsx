import { useEffect } from "react";
import { go, navigationRoot } from "../../../navigation/go";
import { useAwaitedOrder } from "../services/awaitedOrder";

function resume() {
  const { orderId } = useAwaitedOrder.getState();
  if (orderId && navigationRoot.getCurrentRoute()?.name !== "Result") go.to("Result", { orderId });
}

/** An app that was killed while the provider's page was open starts on that payment's result. */
export function PaymentResumer() {
  useEffect(() => {
    const { persist } = useAwaitedOrder;
    return persist.hasHydrated() ? resume() : persist.onFinishHydration(resume);
  }, []);
  return null;
}
