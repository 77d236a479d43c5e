import { api, type Order } from "@nightlife/contract";
import { toast } from "../../../components/feedback";
import { call, refresh } from "../../../services";
import { useAwaitedOrder } from "./awaitedOrder";
import { openPayPage } from "./payPage";

type Terms = { couponId: string | null; amountFen: number };

/**
 * The earlier order for this purchase if it can stand: it is paid, or it is on these terms, and paying it again
 * can't charge twice. Otherwise it is given up, which frees its coupon for a new one.
 */
export async function resumeOrAbandon(orderId: string, { couponId, amountFen }: Terms): Promise<Order | undefined> {
  const params = { id: orderId };
  let order = await call(api.getOrder, { params });
  if (order.state === "pending" && (order.couponId !== couponId || order.amountFen !== amountFen))
    order = await call(api.abandonOrder, { params });
  return order.state === "failed" ? undefined : order;
}

export async function payOnProviderPage({ id, payUrl }: Order): Promise<void> {
  useAwaitedOrder.setState({ orderId: id });
  if (!payUrl) return;
  await openPayPage(payUrl).catch((error: unknown) => toast.failure(error));
  await refresh(api.getOrder, { params: { id } });
}
