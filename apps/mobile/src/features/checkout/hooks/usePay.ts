import { api, type Purchase, type Quote } from "@nightlife/contract";
import { useMutation } from "@tanstack/react-query";
import { useIfOnTop, useWrite } from "../../../hooks";
import { go } from "../../../navigation";
import { call, haptics, refresh, setCached } from "../../../services";
import { payOnProviderPage, resumeOrAbandon } from "../services/checkout.service";
import { RETURN_TO } from "../services/payPage";

export function usePay(purchase: Purchase) {
  const place = useWrite(api.placeOrder);
  const ifOnTop = useIfOnTop();
  return useMutation({
    mutationFn: async ({ quote, couponId }: { quote: Quote; couponId: string | null }) => {
      const { amountFen } = quote;
      // An earlier try may have left an order that the quote on screen doesn't know of.
      const { pendingOrderId } = place.isIdle ? quote : await call(api.quoteOrder, { body: purchase });
      const earlier = pendingOrderId ? await resumeOrAbandon(pendingOrderId, { couponId, amountFen }) : undefined;
      const body = { ...purchase, couponId, returnTo: RETURN_TO, expectedAmountFen: amountFen };
      return earlier ?? place.mutateAsync({ body });
    },
    onSuccess: (order) => {
      setCached(api.getOrder, { params: { id: order.id } }, order);
      ifOnTop(() => {
        // Result takes Checkout's place first, so that no way back leads to a spent one.
        go.replace("Result", { orderId: order.id });
        void payOnProviderPage(order);
      });
    },
    onError: (error) => {
      haptics.refusal();
      if (error.isRefusal) void refresh(api.quoteOrder);
    },
  });
}
