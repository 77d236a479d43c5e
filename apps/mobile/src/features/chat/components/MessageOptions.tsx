import type { Message, ThreadKind } from "@nightlife/contract";
import { setStringAsync } from "expo-clipboard";
import Copy from "lucide-react-native/icons/copy";
import Flag from "lucide-react-native/icons/flag";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { toast } from "../../../components/feedback";
import { Button, Sheet, Text } from "../../../components/ui";
import { useMe } from "../../../hooks";
import { ReportSheet } from "../../moderation/components/ReportSheet";
import { useChatWords } from "../hooks/useChatWords";

type MessageOptionsProps = { message: Message; kind: ThreadKind; onClose: () => void };

export function MessageOptions({ message, kind, onClose }: MessageOptionsProps) {
  const { t } = useTranslation(["chat", "common"]);
  const { lineOf } = useChatWords();
  const me = useMe();
  const [reporting, setReporting] = useState(false);
  const { id, senderId } = message;

  async function copy() {
    await setStringAsync(lineOf(message));
    onClose();
    toast.show(t("common:copied"));
  }

  if (reporting && senderId) return <ReportSheet kind="message" id={id} userId={senderId} onClose={onClose} />;
  return (
    <Sheet visible title={t("options")} onClose={onClose}>
      <Text color="inkSoft" numberOfLines={4}>
        {lineOf(message)}
      </Text>
      {!!message.text && <Button variant="outlined" icon={Copy} label={t("copy")} onPress={copy} />}
      {senderId !== me.id && kind !== "support" && (
        <Button variant="outlined" icon={Flag} label={t("report")} onPress={() => setReporting(true)} />
      )}
    </Sheet>
  );
}
