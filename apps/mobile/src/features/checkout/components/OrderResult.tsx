import type { Order } from "@nightlife/contract";
import { useTranslation } from "react-i18next";
import { Banner } from "../../../components/feedback";
import { Card, PageFrame, Text } from "../../../components/ui";
import { useDates } from "../../../hooks";
import { useHasPassed } from "../hooks/useHasPassed";
import { outcomeOf } from "../services/outcome";
import { isPickedOnMap } from "../services/purchases";
import { HoldCard } from "./HoldCard";
import { ManagerIntro } from "./ManagerIntro";
import { PricedLines } from "./PricedLines";
import { RefundRows } from "./RefundRows";
import { ResultActions } from "./ResultActions";
import { ResultHeading } from "./ResultHeading";

type OrderResultProps = { order: Order; onRefresh: () => unknown };

export function OrderResult({ order, onRefresh }: OrderResultProps) {
  const { t } = useTranslation("checkout");
  const dates = useDates();
  const { kind, state, outingId, expiresAt, refunds } = order;
  const outcome = outcomeOf(order);
  // An order for a table or seats expires with their hold, which a failed payment leaves running.
  const holdOver = useHasPassed(expiresAt);
  const onHold = isPickedOnMap(order.purchase) && (state === "pending" || state === "failed");

  return (
    <PageFrame
      gap="md"
      onRefresh={onRefresh}
      actions={<ResultActions order={order} outcome={outcome} holdOver={holdOver} />}
    >
      <ResultHeading order={order} outcome={outcome} />
      {onHold && !holdOver && <HoldCard kind={kind} until={expiresAt} />}
      {onHold && holdOver && <Banner tone="warning" message={t("expired.title")} />}
      {outcome === "paid" && kind === "deposit" && outingId && <ManagerIntro outingId={outingId} />}
      {refunds.length > 0 && (
        <Card gap="md">
          <RefundRows refunds={refunds} />
        </Card>
      )}
      <PricedLines priced={order} />
      <Text variant="caption" color="inkSoft" center selectable>
        {dates.dayAndTime(order.createdAt)} · {t("result.reference", { reference: order.providerRef })}
      </Text>
    </PageFrame>
  );
}
