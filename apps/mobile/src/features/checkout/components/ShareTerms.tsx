import { formatYuan, type Outing } from "@nightlife/contract";
import { useTranslation } from "react-i18next";
import { Card, Divider, FactRow, Text } from "../../../components/ui";

type ShareTermsProps = { outing: Outing };

export function ShareTerms({ outing }: ShareTermsProps) {
  const { t } = useTranslation("checkout");
  const { capFen, shareDeposit, booking, initiator, leftOut } = outing;
  const { likelyTotal } = outing.viewer;
  const name = initiator.nickname;
  return (
    <Card gap="md">
      <Text variant="heading" role="heading">
        {t("terms.title")}
      </Text>
      <Text variant="caption" color="inkSoft">
        {t("terms.prepayment")}
      </Text>
      {booking && <FactRow label={t("terms.minSpend")} fen={booking.table.minSpendFen} />}
      <FactRow label={t("terms.deposit")} value={shareDeposit ? t("terms.shared") : t("terms.carried", { name })} />
      {leftOut.length > 0 && <FactRow label={t("terms.leftOut")} value={String(leftOut.length)} />}
      <FactRow label={t("terms.cap")} value={capFen === null ? t("terms.noCap") : formatYuan(capFen)} />
      {likelyTotal && (
        <>
          <Divider />
          <FactRow strong label={t("terms.likely")} detail={t("terms.likelyDetail")} fen={likelyTotal.nowFen} />
          {likelyTotal.whenFullFen !== likelyTotal.nowFen && (
            <FactRow label={t("terms.whenFull")} fen={likelyTotal.whenFullFen} />
          )}
        </>
      )}
    </Card>
  );
}
