import { api, type Message, type Thread } from "@nightlife/contract";
import PartyPopper from "lucide-react-native/icons/party-popper";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { QueryFrame } from "../../../components/feedback";
import { IconButton, PageFrame } from "../../../components/ui";
import { useMe, useRead } from "../../../hooks";
import { go, PageHeader, type PageProps } from "../../../navigation";
import { TestNotificationButton } from "../../push/components/TestNotificationButton";
import { Composer } from "../components/Composer";
import { MessageOptions } from "../components/MessageOptions";
import { OpenRequests } from "../components/OpenRequests";
import { RequestChips } from "../components/RequestChips";
import { TableCard } from "../components/TableCard";
import { TranscriptList } from "../components/TranscriptList";
import { useChatWords } from "../hooks/useChatWords";
import { useReadMarker } from "../hooks/useReadMarker";
import { useTranscript } from "../hooks/useTranscript";
import { useOutbox } from "../services/outbox.service";
import { rowsOf } from "../services/rows";
import { lastSeqOf } from "../services/transcript.service";

export function ThreadPage({ threadId }: PageProps<"Thread">) {
  const query = useRead(api.getThread, { params: { id: threadId } });
  const transcript = useTranscript(threadId);
  return (
    <QueryFrame query={query}>
      {(thread) => <OpenThread key={thread.id} thread={thread} transcript={transcript} />}
    </QueryFrame>
  );
}

function OpenThread({ thread, transcript }: { thread: Thread; transcript: ReturnType<typeof useTranscript> }) {
  const { t } = useTranslation("chat");
  const { titleOf } = useChatWords();
  const me = useMe();
  const queue = useOutbox((outbox) => outbox.queue);
  const [chosen, setChosen] = useState<Message>();
  const { kind, outingId, outing, table } = thread;
  const { data } = transcript.query;
  useReadMarker(thread, lastSeqOf(data));

  const rows = useMemo(() => {
    const unsent = queue.filter(({ threadId }) => threadId === thread.id);
    return rowsOf(thread, data, unsent, me.id);
  }, [thread, data, queue, me.id]);
  const isHost = table?.manager?.id === me.id;
  const takesRequests = table?.initiator.id === me.id && (table.state === "locked" || table.state === "seated");

  return (
    <PageFrame
      scroll={false}

      actions={
        kind !== "system" && (
          <>
            {isHost && <OpenRequests threadId={thread.id} requests={table.openRequests} />}
            {takesRequests && <RequestChips threadId={thread.id} open={table.openRequests} />}
            <Composer threadId={thread.id} hasSavedReplies={isHost} />
          </>
        )
      }
    >
      <PageHeader title={outing?.title ?? titleOf(thread)}>
        {kind === "system" && <TestNotificationButton />}
        {outingId && (
          <IconButton icon={PartyPopper} label={t("openOuting")} onPress={() => go.to("Outing", { outingId })} />
        )}
      </PageHeader>
      {table && <TableCard thread={thread} table={table} />}
      <TranscriptList thread={thread} rows={rows} transcript={transcript} onChoose={setChosen} />
      {chosen && <MessageOptions message={chosen} kind={kind} onClose={() => setChosen(undefined)} />}
    </PageFrame>
  );
}
