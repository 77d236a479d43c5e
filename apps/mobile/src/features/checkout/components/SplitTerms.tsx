import type { Outing } from "@nightlife/contract";
import { useTranslation } from "react-i18next";
import { Divider, FactRow, Text } from "../../../components/ui";

type SplitTermsProps = { outing: Outing };

/** The terms that bind a joiner, and what their night is likely to cost on them. Rows for a card. */
export function SplitTerms({ outing }: SplitTermsProps) {
  const { t } = useTranslation("checkout");
  const { capFen, shareDeposit, booking, leftOut } = outing;
  const { likelyTotal } = outing.viewer;
  return (
    <>
      {booking && <FactRow label={t("terms.minSpend")} fen={booking.table.minSpendFen} />}
      <FactRow label={t("terms.deposit")} value={t(shareDeposit ? "terms.shared" : "terms.carried")} />
      {leftOut.length > 0 && (
        <FactRow label={t("terms.leftOut")} value={t("terms.people", { count: leftOut.length })} />
      )}
      <FactRow label={t("terms.cap")} fen={capFen ?? undefined} value={t("terms.noCap")} />
      {likelyTotal && (
        <>
          <Divider />
          <FactRow strong label={t("terms.likely")} detail={t("terms.likelyDetail")} fen={likelyTotal.nowFen} />
          {likelyTotal.whenFullFen !== likelyTotal.nowFen && (
            <FactRow label={t("terms.whenFull")} fen={likelyTotal.whenFullFen} />
          )}
        </>
      )}
      <Text variant="caption" color="inkSoft">
        {t("terms.promise")}
      </Text>
    </>
  );
}
