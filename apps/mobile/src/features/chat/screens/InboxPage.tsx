import { api, type Thread } from "@nightlife/contract";
import ConciergeBell from "lucide-react-native/icons/concierge-bell";
import Headset from "lucide-react-native/icons/headset";
import LayoutGrid from "lucide-react-native/icons/layout-grid";
import MessageCircle from "lucide-react-native/icons/message-circle";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ListFrame } from "../../../components/feedback";
import { Column, LinkRow, PageFrame, Segments } from "../../../components/ui";
import { useMe, usePagedRead } from "../../../hooks";
import { go } from "../../../navigation";
import { readCached, setCached } from "../../../services";
import { ThreadRow } from "../components/ThreadRow";

const VIEWS = ["tables", "all"] as const;

function openThread(thread: Thread) {
  const input = { params: { id: thread.id } };
  // The row already holds everything that the page needs to draw at once.
  if (!readCached(api.getThread, input)) setCached(api.getThread, input, thread);
  go.to("Thread", { threadId: thread.id });
}

export function InboxPage() {
  const { t } = useTranslation("chat");
  const { role } = useMe();
  const isStaff = role !== "user";
  const [view, setView] = useState<(typeof VIEWS)[number]>(role === "manager" ? "tables" : "all");
  const showsTables = isStaff && view === "tables";
  const list = usePagedRead(showsTables ? api.listHostedThreads : api.listThreads);

  const views = VIEWS.map((value) => ({ value, label: t(`views.${value}`) }));
  const noTables = { icon: ConciergeBell, title: t("noTables.title"), message: t("noTables.message") };
  const noMessages = {
    icon: MessageCircle,
    title: t("empty.title"),
    message: t("empty.message"),
    action: { label: t("findEvent"), onPress: () => go.to("Events") },
  };

  return (
    <PageFrame scroll={false} header={isStaff && <Segments options={views} value={view} onChange={setView} />}>
      <ListFrame
        list={list}
        gap="sm"
        header={
          <Column gap="none">
            {isStaff && (
              <LinkRow icon={LayoutGrid} label={t("floor")} detail={t("floorDetail")} onPress={() => go.to("Floor")} />
            )}
            {!showsTables && <LinkRow icon={Headset} label={t("contactSupport")} onPress={() => go.to("Support")} />}
          </Column>
        }
        renderItem={(thread) => <ThreadRow thread={thread} onPress={() => openThread(thread)} />}
        empty={showsTables ? noTables : noMessages}
      />
    </PageFrame>
  );
}
