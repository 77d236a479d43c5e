import type { Message, ThreadKind } from "@nightlife/contract";
import { setStringAsync } from "expo-clipboard";
import Copy from "lucide-react-native/icons/copy";
import UserRound from "lucide-react-native/icons/user-round";
import { useTranslation } from "react-i18next";
import { toast } from "../../../components/feedback";
import { Card, Column, LinkRow, Sheet, Text } from "../../../components/ui";
import { space } from "../../../constants/tokens";
import { useMe } from "../../../hooks";
import { go } from "../../../navigation";
import { ReportSheet } from "../../moderation/components/ReportSheet";
import { useChatWords } from "../hooks/useChatWords";

type MessageOptionsProps = { message: Message; kind: ThreadKind; onClose: () => void };

export function MessageOptions({ message, kind, onClose }: MessageOptionsProps) {
  const { t } = useTranslation(["chat", "common"]);
  const { lineOf } = useChatWords();
  const me = useMe();
  const userId = kind !== "support" && message.senderId !== me.id && message.senderId;

  async function copy() {
    await setStringAsync(lineOf(message));
    onClose();
    toast.show(t("common:copied"));
  }

  const options = (
    <Column gap="none">
      <Card style={{ marginBottom: space.sm }}>
        <Text color="inkSoft" numberOfLines={3}>
          {lineOf(message)}
        </Text>
      </Card>
      {!!message.text && <LinkRow icon={Copy} label={t("copy")} onPress={copy} />}
      {!!userId && (
        <LinkRow
          icon={UserRound}
          label={t("viewProfile")}
          onPress={() => {
            onClose();
            go.to("Profile", { userId });
          }}
        />
      )}
    </Column>
  );

  return userId ? (
    <ReportSheet kind="message" id={message.id} userId={userId} title={t("options")} onClose={onClose}>
      {options}
    </ReportSheet>
  ) : (
    <Sheet visible title={t("options")} onClose={onClose}>
      {options}
    </Sheet>
  );
}
