import { formatYuan, type Bill } from "@nightlife/contract";
import { useTranslation } from "react-i18next";
import { Column, Row, SectionHeading } from "../../../components/ui";
import { RowLabel } from "../../../components/ui/RowLabel";
import { RefundBadge } from "../../checkout/components/RefundBadge";
import { useNames } from "../hooks/useNames";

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
          <RefundBadge state={state} />
        </Row>
      ))}
    </Column>
  );
}
