import ReceiptText from "lucide-react-native/icons/receipt-text";
import { useTranslation } from "react-i18next";
import { Placard, QueryFrame } from "../../../components/feedback";
import { PageFrame } from "../../../components/ui";
import { go, type PageProps } from "../../../navigation";
import { BillStatus } from "../components/BillStatus";
import { BillView } from "../components/BillView";
import { RefundList } from "../components/RefundList";
import { TermsSummary } from "../components/TermsSummary";
import { useBill } from "../hooks/useBill";
import { isCalledOff } from "../services/figures";

export function BillPage({ outingId }: PageProps<"Bill">) {
  const { t } = useTranslation("bills");
  const query = useBill(outingId);
  const toOuting = { label: t("noTable.toOuting"), onPress: () => go.backTo("Outing", { outingId }) };

  return (
    <QueryFrame query={query}>
      {(bill) =>
        !bill.tableLabel ? (
          <PageFrame onRefresh={query.refetch}>
            {!isCalledOff(bill) && <TermsSummary bill={bill} />}
            <Placard icon={ReceiptText} title={t("noTable.title")} message={t("noTable.detail")} action={toOuting} />
          </PageFrame>
        ) : isCalledOff(bill) ? (
          <PageFrame onRefresh={query.refetch}>
            <BillStatus bill={bill} />
            <RefundList bill={bill} />
          </PageFrame>
        ) : (
          <BillView bill={bill} onRefresh={query.refetch} />
        )
      }
    </QueryFrame>
  );
}
