import { formatYuan, type Order } from "@nightlife/contract";
import { useTranslation } from "react-i18next";
import { Badge, Card, Column, Divider, Row, Text } from "../../../components/ui";
import { useDates } from "../../../hooks";
import { go } from "../../../navigation";
import { OUTCOME_TONES, outcomeOf } from "../services/outcome";
import { RefundRows } from "./RefundRows";

type OrderCardProps = { order: Order };

export function OrderCard({ order }: OrderCardProps) {
  const { t } = useTranslation("checkout");
  const dates = useDates();
  const { id, kind, lines, event, amountFen, createdAt, refunds } = order;
  const outcome = outcomeOf(order);
  const bought = lines.map(({ label, qty }) => t(`line.${kind}`, { label }) + (qty > 1 ? ` × ${qty}` : ""));
  return (
    <Card onPress={() => go.to("Result", { orderId: id })}>
      <Row gap="md" align="flex-start">
        <Column gap="none" grow>
          <Text bold numberOfLines={2}>
            {bought.join(", ")}
          </Text>
          <Text variant="caption" color="inkSoft" numberOfLines={1}>
            {event.title}
          </Text>
          <Text variant="caption" color="inkSoft">
            {dates.dayAndTime(createdAt)}
          </Text>
        </Column>
        <Column gap="xs" align="flex-end">
          <Text variant="heading" tabular>
            {formatYuan(amountFen)}
          </Text>
          <Badge label={t(`orders.states.${outcome}`)} tone={OUTCOME_TONES[outcome]} />
        </Column>
      </Row>
      {refunds.length > 0 && <Divider />}
      <RefundRows refunds={refunds} />
    </Card>
  );
}
