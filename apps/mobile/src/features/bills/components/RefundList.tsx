import { formatYuan, type Bill } from "@nightlife/contract";
import { useTranslation } from "react-i18next";
import { Badge, Column, Row, SectionHeading } from "../../../components/ui";
import { RowLabel } from "../../../components/ui/RowLabel";
import { useNames } from "../hooks/useNames";

const TONES = { pending: "accent", delayed: "warning", done: "success" } as const;

export function RefundList({ bill }: { bill: Bill }) {
  const { t } = useTranslation("bills");
  const { namesOf } = useNames();
  if (bill.refunds.length === 0) return null;
  return (
    <Column>
      <SectionHeading title={t("refund.heading")} />
      {bill.refunds.map(({ id, userId, amountFen, state }) => (
        <Row key={id} accessible testID="refund" gap="md">
          <RowLabel
            label={t("refund.to", {
              amount: formatYuan(amountFen),
              name: namesOf(bill, [userId]) || t("formerMember"),
            })}
            detail={state === "delayed" ? t("refund.delayedDetail") : undefined}
          />
          <Badge tone={TONES[state]} label={t(`refund.${state}`)} />
        </Row>
      ))}
    </Column>
  );
}
