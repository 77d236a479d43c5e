import { createUserStore } from "../../../services/storage/createUserStore";

/** The order whose pay page was opened, kept on the phone in case the app is killed before its result is seen. */
export const useAwaitedOrder = createUserStore<{ orderId: string | null }>("awaitedOrder", { orderId: null });

/** Answers whether it was being awaited. */
export function stopAwaiting(orderId: string): boolean {
  const awaited = useAwaitedOrder.getState().orderId === orderId;
  if (awaited) useAwaitedOrder.setState({ orderId: null });
  return awaited;
}
