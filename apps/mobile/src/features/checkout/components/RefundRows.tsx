import { formatYuan, type Refund } from "@nightlife/contract";
import { useTranslation } from "react-i18next";
import { Column, Row, Text } from "../../../components/ui";
import { RefundBadge } from "./RefundBadge";

type RefundRowsProps = { refunds: Refund[] };

export function RefundRows({ refunds }: RefundRowsProps) {
  const { t } = useTranslation("checkout");
  return refunds.map(({ id, amountFen, reason, state }) => (
    <Row key={id}>
      <Column gap="none" grow>
        <Text tabular>{t("refund.of", { amount: formatYuan(amountFen) })}</Text>
        <Text variant="caption" color="inkSoft">
          {t(`refund.reasons.${reason}`)}
        </Text>
      </Column>
      <RefundBadge state={state} />
    </Row>
  ));
}
