import { thumbUrlOf, type ThreadKind } from "@nightlife/contract";
import Check from "lucide-react-native/icons/check";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Badge, Portrait, Row, Tappable, Text } from "../../../components/ui";
import { useDates } from "../../../hooks";
import { go } from "../../../navigation";
import { useChatWords } from "../hooks/useChatWords";
import type { ChatRow } from "../services/rows";
import { Bubble } from "./Bubble";
import { bubbleLayout } from "./bubbleLayout";

type SentBubbleProps = { row: Extract<ChatRow, { type: "bubble" }>; kind: ThreadKind; onChoose: () => void };

export function SentBubble({ row: { message, mine, opensRun, stamped, status }, kind, onChoose }: SentBubbleProps) {
  const { t } = useTranslation("chat");
  const { lineOf, nameOf } = useChatWords();
  const dates = useDates();
  const { imageUrl, request, sender } = message;
  const time = dates.time(message.sentAt);
  // A photo has no words to copy, which leaves only reporting.
  const choose = message.text || (!mine && kind !== "support") ? onChoose : undefined;

  const body = (
    <View style={mine ? bubbleLayout.mine : bubbleLayout.theirs}>
      {!mine && opensRun && (
        <Text variant="caption" color="inkSoft" bold numberOfLines={1}>
          {kind === "support" ? t("support") : nameOf(sender)}
        </Text>
      )}
      <Tappable
        accessibilityHint={imageUrl ? undefined : t("options")}
        onPress={imageUrl ? () => go.to("Photos", { urls: [imageUrl], index: 0 }) : onChoose}
        onLongPress={choose}
        accessibilityActions={choose && [{ name: "longpress", label: t("options") }]}
        onAccessibilityAction={choose}
        style={bubbleLayout.target}
      >
        <Bubble
          mine={mine}
          text={message.text && lineOf(message)}
          photoUrl={imageUrl && thumbUrlOf(imageUrl)}
          request={request?.kind}
        />
      </Tappable>
      {stamped && (
        <Row style={bubbleLayout.stamp}>
          {request?.doneAt && <Badge label={t("request.done")} tone="success" icon={Check} />}
          {request && !request.doneAt && <Badge label={t("request.open")} tone="warning" />}
          <Text variant="caption" color="inkSoft" tabular>
            {status ? `${time} · ${t(`status.${status}`)}` : time}
          </Text>
        </Row>
      )}
    </View>
  );

  if (mine || kind === "support") return body;
  return (
    <Row align="flex-start">
      <View style={bubbleLayout.portrait}>{opensRun && sender && <Portrait person={sender} size="small" />}</View>
      {body}
    </Row>
  );
}
