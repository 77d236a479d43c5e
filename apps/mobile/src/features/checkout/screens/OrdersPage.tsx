import { api } from "@nightlife/contract";
import Receipt from "lucide-react-native/icons/receipt-text";
import { useTranslation } from "react-i18next";
import { ListFrame } from "../../../components/feedback";
import { PageFrame } from "../../../components/ui";
import { usePagedRead, useSocketEvent } from "../../../hooks";
import { go } from "../../../navigation";
import { OrderCard } from "../components/OrderCard";

export function OrdersPage() {
  const { t } = useTranslation("checkout");
  const list = usePagedRead(api.listMyOrders);
  useSocketEvent("order:changed", () => void list.refetch());
  const action = { label: t("browse"), onPress: () => go.to("Events") };
  return (
    <PageFrame scroll={false}>
      <ListFrame
        list={list}
        renderItem={(order) => <OrderCard order={order} />}
        empty={{ icon: Receipt, title: t("orders.empty"), message: t("orders.emptyDetail"), action }}
      />
    </PageFrame>
  );
}
