import type { Order } from "@nightlife/contract";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/ui";
import { go } from "../../../navigation";
import { useBackToMap } from "../hooks/useBackToMap";
import { payOnProviderPage } from "../services/checkout.service";
import type { Outcome } from "../services/outcome";
import { isPickedOnMap, paramsOf } from "../services/purchases";

type ResultActionsProps = { order: Order; outcome: Outcome; holdOver: boolean };

export function ResultActions({ order, outcome, holdOver }: ResultActionsProps) {
  const { t } = useTranslation(["checkout", "common"]);
  const { purchase, outingId, couponId } = order;
  const backToMap = useBackToMap(purchase);
  const checkOutAgain = () => go.replace("Checkout", paramsOf(purchase, couponId));

  if (outcome === "pending") {
    return (
      <>
        <Button needsNetwork label={t("result.reopen")} onPress={() => payOnProviderPage(order)} />
        <Button variant="quiet" label={t("result.toCheckout")} onPress={checkOutAgain} />
      </>
    );
  }
  if (outcome === "paid") {
    if (purchase.kind === "billPayment") {
      const { requestId } = purchase;
      return <Button label={t("result.toReceipt")} onPress={() => go.backTo("PayRequest", { requestId })} />;
    }
    if (outingId) return <Button label={t("result.toOuting")} onPress={() => go.resetTo("Outing", { outingId })} />;
    return <Button label={t("result.toTickets")} onPress={() => go.resetTo("MyTickets")} />;
  }
  if (isPickedOnMap(purchase) && outcome !== "refunded" && (holdOver || outcome === "late"))
    return <Button label={t("expired.toMap")} onPress={() => backToMap(order)} />;
  if (outcome === "late" || outcome === "refunded") return <Button label={t("common:done")} onPress={go.back} />;
  return <Button needsNetwork label={t("common:retry")} onPress={checkOutAgain} />;
}
