import { api } from "@nightlife/contract";
import Sparkles from "lucide-react-native/icons/sparkles";
import { useTranslation } from "react-i18next";
import { PageFrame, Text } from "../../../components/ui";
import { usePagedRead } from "../../../hooks";
import { go } from "../../../navigation";
import { EventListing } from "../components/EventListing";

export function RecommendedPage() {
  const { t } = useTranslation("events");
  const list = usePagedRead(api.listRecommended);
  const action = { label: t("list.browse"), onPress: () => go.to("Events") };
  const why = !!list.data?.length && (
    <Text variant="caption" color="inkSoft">
      {t("recommended.why")}
    </Text>
  );
  return (
    <PageFrame scroll={false}>
      <EventListing
        list={list}
        header={why}
        empty={{ icon: Sparkles, title: t("recommended.emptyTitle"), message: t("recommended.emptyMessage"), action }}
      />
    </PageFrame>
  );
}
