import { api } from "@nightlife/contract";
import Heart from "lucide-react-native/icons/heart";
import { useTranslation } from "react-i18next";
import { PageFrame } from "../../../components/ui";
import { usePagedRead } from "../../../hooks";
import { go } from "../../../navigation";
import { EventListing } from "../components/EventListing";

export function WantToGoPage() {
  const { t } = useTranslation("events");
  const list = usePagedRead(api.listWantToGo);
  const action = { label: t("list.browse"), onPress: () => go.to("Events") };
  return (
    <PageFrame scroll={false}>
      <EventListing
        list={list}
        empty={{ icon: Heart, title: t("wantToGo.emptyTitle"), message: t("wantToGo.emptyMessage"), action }}
      />
    </PageFrame>
  );
}
