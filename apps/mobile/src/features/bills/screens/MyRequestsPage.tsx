import { api } from "@nightlife/contract";
import ReceiptText from "lucide-react-native/icons/receipt-text";
import { useTranslation } from "react-i18next";
import { ListFrame } from "../../../components/feedback";
import { PageFrame } from "../../../components/ui";
import { usePagedRead } from "../../../hooks";
import { RequestCard } from "../components/RequestCard";

export function MyRequestsPage() {
  const { t } = useTranslation("bills");
  return (
    <PageFrame scroll={false}>
      <ListFrame
        list={usePagedRead(api.listMyRequests)}
        renderItem={(request) => <RequestCard request={request} title={request.outingTitle} />}
        empty={{ icon: ReceiptText, title: t("mine.empty"), message: t("mine.emptyDetail") }}
      />
    </PageFrame>
  );
}
