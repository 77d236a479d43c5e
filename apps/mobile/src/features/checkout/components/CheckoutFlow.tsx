import type { Purchase } from "@nightlife/contract";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import TimerOff from "lucide-react-native/icons/timer-off";
import { useTranslation } from "react-i18next";
import { Placard, QueryFrame } from "../../../components/feedback";
import { Button, PageFrame } from "../../../components/ui";
import { useSocketEvent } from "../../../hooks";
import { go } from "../../../navigation";
import { useBackToMap } from "../hooks/useBackToMap";
import { useHasPassed } from "../hooks/useHasPassed";
import { usePricing } from "../hooks/usePricing";
import { isPickedOnMap } from "../services/purchases";
import { CheckoutForm } from "./CheckoutForm";

// An outing that was made for a hold is over when the hold is.
const LOST_HOLD = ["hold_expired", "outing_over", "just_taken"];

type CheckoutFlowProps = { purchase: Purchase; couponId?: string };

export function CheckoutFlow({ purchase, couponId }: CheckoutFlowProps) {
  const { t } = useTranslation(["checkout", "common"]);
  const pricing = usePricing(purchase, couponId);
  const backToMap = useBackToMap(purchase);
  const { quote, plain } = pricing;
  const lapsed = useHasPassed(quote?.heldUntil);
  const refusal = plain.error?.isRefusal ? plain.error : null;
  useSocketEvent("outing:changed", ({ outingId }) => void (outingId === quote?.outingId && plain.refetch()));

  if (isPickedOnMap(purchase) && (refusal ? LOST_HOLD.includes(refusal.code) : lapsed)) {
    const onward = quote ? (
      <Button label={t("expired.toMap")} onPress={() => backToMap(quote)} />
    ) : (
      <Button label={t("common:back")} onPress={go.back} />
    );
    return (
      <PageFrame actions={onward}>
        <Placard icon={TimerOff} tone="warning" title={t("expired.title")} message={t("expired.detail")} />
      </PageFrame>
    );
  }
  if (refusal) {
    const toOrders = { label: t("orders.see"), onPress: () => go.replace("Orders") };
    return (
      <PageFrame actions={<Button label={t("common:back")} onPress={go.back} />}>
        <Placard icon={CircleAlert} title={t("refused")} message={refusal.message} action={toOrders} />
      </PageFrame>
    );
  }
  return (
    <QueryFrame query={{ data: quote, error: plain.error, refetch: plain.refetch }}>
      {(priced) => (
        <CheckoutForm
          purchase={purchase}
          quote={priced}
          pricing={pricing}
          heldUntil={lapsed ? null : priced.heldUntil}
        />
      )}
    </QueryFrame>
  );
}
