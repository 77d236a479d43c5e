import { api, formatYuan, type Purchase, type Quote } from "@nightlife/contract";
import { useTranslation } from "react-i18next";
import { Banner, QueryFrame } from "../../../components/feedback";
import { Button, Card, PageFrame, SectionHeading, Text } from "../../../components/ui";
import { useOnline, useOnTop, useRead, useSocketEvent } from "../../../hooks";
import { go } from "../../../navigation";
import { usePay } from "../hooks/usePay";
import type { Pricing } from "../hooks/usePricing";
import { CouponPicker } from "./CouponPicker";
import { CutOffNote } from "./CutOffNote";
import { HoldCard } from "./HoldCard";
import { PricedLines } from "./PricedLines";
import { SplitTerms } from "./SplitTerms";

type CheckoutFormProps = { purchase: Purchase; quote: Quote; pricing: Pricing; heldUntil: string | null };

export function CheckoutForm({ purchase, quote, pricing, heldUntil }: CheckoutFormProps) {
  const { t } = useTranslation("checkout");
  const online = useOnline();
  const onTop = useOnTop();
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
    if (state === "paid" && onTop) go.replace("Result", { orderId });
    else void pricing.plain.refetch();
  });

  const actions = (
    <>
      <Banner tone="danger" message={online ? pay.error?.message : undefined} />
      <Banner tone="warning" message={online ? undefined : t("offline")} />
      <Button
        needsNetwork
        busy={pay.isPending}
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
        <CouponPicker purchase={purchase} pricing={pricing} faceFen={quote.faceFen} />
      </PricedLines>
      {cutOffAt && (kind === "deposit" || kind === "share") && (
        <CutOffNote kind={kind} cutOffAt={cutOffAt} timeZone={quote.event.venue.timeZone} />
      )}
      {share && (
        <QueryFrame inline query={outing}>
          {(terms) => (
            <Card gap="md">
              <SectionHeading title={t("terms.title")} />
              <Text variant="caption" color="inkSoft">
                {t("terms.prepayment")}
              </Text>
              <SplitTerms outing={terms} />
            </Card>
          )}
        </QueryFrame>
      )}
      {kind === "deposit" && <Banner message={t("depositNext")} />}
      {kind === "ticket" && <Banner message={t("ticketRule")} />}
    </PageFrame>
  );
}
