import type { Thread } from "@nightlife/contract";
import { useTranslation } from "react-i18next";
import { Badge, Card, Column, CountPill, Row, Text } from "../../../components/ui";
import { useDates, useMe } from "../../../hooks";
import { useChatWords } from "../hooks/useChatWords";
import { useMessageDraft } from "../hooks/useMessageDraft";
import { useOutbox } from "../services/outbox.service";
import { ThreadEmblem } from "./ThreadEmblem";

type ThreadRowProps = { thread: Thread; onPress: () => void };

export function ThreadRow({ thread, onPress }: ThreadRowProps) {
  const { t } = useTranslation("chat");
  const { titleOf, lineOf, nameOf } = useChatWords();
  const dates = useDates();
  const me = useMe();
  const [draft] = useMessageDraft(thread.id);
  const unsent = useOutbox(({ queue }) => queue.some((one) => one.threadId === thread.id && one.state !== "sending"));
  const { kind, preview, unread, outing, table } = thread;

  function summary() {
    if (draft.trim()) return t("draft", { text: draft });
    if (!preview) return t("quiet.other");
    const text = lineOf(preview);
    if (!preview.sender || preview.notice) return text;
    if (preview.senderId === me.id) return t("said", { name: t("you"), text });
    return kind === "outing" ? t("said", { name: nameOf(preview.sender), text }) : text;
  }

  return (
    <Card onPress={onPress}>
      <Row gap="md">
        <ThreadEmblem thread={thread} />
        <Column gap="xs" grow>
          <Row>
            <Text bold grow numberOfLines={1}>
              {titleOf(thread)}
            </Text>
            <Text variant="caption" color="inkSoft" numberOfLines={1}>
              {dates.ago(thread.lastAt)}
            </Text>
          </Row>
          <Row>
            <Text variant="caption" color={unread > 0 ? "ink" : "inkSoft"} grow numberOfLines={1}>
              {summary()}
            </Text>
            {unsent && <Badge label={t("status.failed")} tone="warning" />}
            <CountPill count={unread} />
          </Row>
        </Column>
      </Row>
      {outing && (
        <Row>
          <Text variant="caption" color="inkSoft" grow numberOfLines={1}>
            {[dates.night(outing.night), outing.venueName, t("party", { count: outing.partySize })].join(" · ")}
          </Text>
          {table?.state === "cancelled" && <Badge label={t("ended.cancelled")} />}
          {table?.waiting && table.initiator.id !== me.id && <Badge label={t("waiting")} tone="warning" />}
        </Row>
      )}
    </Card>
  );
}
