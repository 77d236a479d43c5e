import { api } from "@nightlife/contract";
import Users from "lucide-react-native/icons/users";
import { useTranslation } from "react-i18next";
import { ListFrame } from "../../../components/feedback";
import { PageFrame } from "../../../components/ui";
import { usePagedRead } from "../../../hooks";
import { OutingCard } from "../components/OutingCard";
import { StartOutingButton } from "../components/StartOutingButton";

export function MyOutingsPage() {
  const { t } = useTranslation("outings");
  const list = usePagedRead(api.listMyOutings);
  return (
    <PageFrame scroll={false} actions={<StartOutingButton />}>
      <ListFrame
        list={list}
        renderItem={(outing) => <OutingCard outing={outing} />}
        empty={{ icon: Users, title: t("empty.title"), message: t("empty.hint") }}
      />
    </PageFrame>
  );
}
