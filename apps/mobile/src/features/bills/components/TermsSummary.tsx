import { formatYuan, type Bill } from "@nightlife/contract";
import Scale from "lucide-react-native/icons/scale";
import { useTranslation } from "react-i18next";
import { LinkRow } from "../../../components/ui";
import { go } from "../../../navigation";

export function TermsSummary({ bill }: { bill: Bill }) {
  const { t } = useTranslation(["bills", "outings"]);
  const terms = [
    t(bill.shareDeposit ? "outings:terms.depositShared" : "outings:terms.depositOnInitiator"),
    bill.items.some(({ forUserIds }) => forUserIds.length > 0) && t("terms.byItem"),
    bill.capFen !== null && t("outings:terms.cap", { amount: formatYuan(bill.capFen) }),
  ];
  return (
    <LinkRow
      icon={Scale}
      label={t(bill.viewer.canChangeSplit ? "terms.change" : "terms.view")}
      detail={terms.filter(Boolean).join(" · ")}
      onPress={() => go.to("Split", { outingId: bill.outingId })}
    />
  );
}
