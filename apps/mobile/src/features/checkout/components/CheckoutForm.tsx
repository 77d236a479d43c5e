import { api, formatYuan, type Purchase, type Quote } from "@nightlife/contract";
import { NavigationContext } from "@react-navigation/native";
import { useContext } from "react";
import { useTranslation } from "react-i18next";
import { Banner, QueryFrame } from "../../../components/feedback";
import { Button, PageFrame } from "../../../components/ui";
import { useOnline, useRead, useSocketEvent } from "../../../hooks";
import { go } from "../../../navigation";
import { usePay } from "../hooks/usePay";
import type { Pricing } from "../hooks/usePricing";
import { CouponPicker } from "./CouponPicker";
import { CutOffNote } from "./CutOffNote";
import { HoldCard } from "./HoldCard";
import { PricedLines } from "./PricedLines";
import { ShareTerms } from "./ShareTerms";

type CheckoutFormProps = { purchase: Purchase; quote: Quote; pricing: Pricing; heldUntil: string | null };

export function CheckoutForm({ purchase, quote, pricing, heldUntil }: CheckoutFormProps) {
  const { t } = useTranslation("checkout");
  const online = useOnline();
  const navigation = useContext(NavigationContext);
  const pay = usePay(purchase);
  const { kind, amountFen, cutOffAt, pendingOrderId } = quote;

  const share = purchase.kind === "share" ? purchase : undefined;
  const outing = useRead(
    api.getOuting,
    { params: { id: share?.outingId ?? "" }, query: { invite: share?.inviteCode } },
    { enabled: !!share },
  );
  // A joiner is bound by the split terms, so an old copy of them won't do.
  const termsSeen = !share || (outing.isFetchedAfterMount && outing.isSuccess);

  useSocketEvent("order:changed", ({ orderId, state }) => {
    if (orderId !== pendingOrderId || pay.isPending) return;
    if (state === "paid" && navigation?.isFocused()) go.replace("Result", { orderId });
    else void pricing.plain.refetch();
  });

  const actions = (
    <>
      <Banner tone="danger" message={online ? pay.error?.message : undefined} />
      <Banner tone="warning" message={online ? undefined : t("offline")} />
      <Button
        needsNetwork
        busy={pay.isPending || pay.isSuccess}
        disabled={!pricing.priced || !termsSeen}
        label={amountFen === 0 ? t("confirmFree") : t("pay", { amount: formatYuan(amountFen) })}
        onPress={() => pay.mutate({ quote, couponId: pricing.couponId })}
      />
    </>
  );

  return (
    <PageFrame gap="md" actions={actions} onRefresh={pricing.plain.refetch}>
      {heldUntil && <HoldCard kind={kind} until={heldUntil} />}
      {pendingOrderId && (
        <Banner
          tone="accent"
          message={t("resuming")}
          action={{ label: t("checkPayment"), onPress: () => go.replace("Result", { orderId: pendingOrderId }) }}
        />
      )}
      <PricedLines priced={quote}>
        <CouponPicker purchase={purchase} pricing={pricing} />
      </PricedLines>
      {share && (
        <QueryFrame inline query={outing}>
          {(terms) => <ShareTerms outing={terms} />}
        </QueryFrame>
      )}
      {cutOffAt && (kind === "deposit" || kind === "share") && (
        <CutOffNote kind={kind} cutOffAt={cutOffAt} timeZone={quote.event.venue.timeZone} />
      )}
      {kind === "deposit" && <Banner message={t("depositNext")} />}
      {kind === "ticket" && <Banner message={t("ticketRule")} />}
    </PageFrame>
  );
}
