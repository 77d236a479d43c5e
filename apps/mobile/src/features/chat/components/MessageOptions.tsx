import type { Message, ThreadKind } from "@nightlife/contract";
import { setStringAsync } from "expo-clipboard";
import Copy from "lucide-react-native/icons/copy";
import { useTranslation } from "react-i18next";
import { toast } from "../../../components/feedback";
import { Button, Row, Sheet, Text } from "../../../components/ui";
import { useMe } from "../../../hooks";
import { ReportButton } from "../../moderation/components/ReportButton";
import { useChatWords } from "../hooks/useChatWords";

type MessageOptionsProps = { message: Message; kind: ThreadKind; onClose: () => void };

export function MessageOptions({ message, kind, onClose }: MessageOptionsProps) {
  const { t } = useTranslation(["chat", "common"]);
  const { lineOf } = useChatWords();
  const me = useMe();
  const { id, senderId } = message;

  async function copy() {
    await setStringAsync(lineOf(message));
    onClose();
    toast.show(t("common:copied"));
  }

  return (
    <Sheet visible title={t("options")} onClose={onClose}>
      <Row>
        <Text color="inkSoft" grow numberOfLines={4}>
          {lineOf(message)}
        </Text>
        {senderId && senderId !== me.id && kind !== "support" && (
          <ReportButton kind="message" id={id} userId={senderId} />
        )}
      </Row>
      {!!message.text && <Button variant="outlined" icon={Copy} label={t("copy")} onPress={copy} />}
    </Sheet>
  );
}
