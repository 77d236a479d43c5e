import { api } from "@nightlife/contract";
import Armchair from "lucide-react-native/icons/armchair";
import { useTranslation } from "react-i18next";
import { ListFrame } from "../../../components/feedback";
import { PageFrame } from "../../../components/ui";
import { usePagedRead } from "../../../hooks";
import { go } from "../../../navigation";
import { BookingCard } from "../components/BookingCard";

export function MyBookingsPage() {
  const { t } = useTranslation("booking");
  const list = usePagedRead(api.listMyBookings);
  const action = { label: t("mine.browse"), onPress: () => go.to("Events") };
  return (
    <PageFrame scroll={false}>
      <ListFrame
        list={list}
        renderItem={(booking) => <BookingCard booking={booking} />}
        empty={{ icon: Armchair, title: t("mine.empty"), message: t("mine.emptyDetail"), action }}
      />
    </PageFrame>
  );
}
