import { countCharacters, limits } from "@nightlife/contract";
import ImagePlus from "lucide-react-native/icons/image-plus";
import MessageSquareText from "lucide-react-native/icons/message-square-text";
import SendHorizontal from "lucide-react-native/icons/send-horizontal";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Column, GrowingField, IconButton, Row } from "../../../components/ui";
import { sizes, space } from "../../../constants/tokens";
import { pickPhotos } from "../../media/services/photos.service";
import { useMessageDraft } from "../hooks/useMessageDraft";
import { useTypingAnnouncer } from "../hooks/useTyping";
import { queueMessage } from "../services/outbox.service";
import { SavedRepliesSheet } from "./SavedRepliesSheet";

type ComposerProps = { threadId: string; hasSavedReplies: boolean };

const SHOW_COUNT_FROM = limits.message - 200;
const MAX_HEIGHT = sizes.touch * 3;

export function Composer({ threadId, hasSavedReplies }: ComposerProps) {
  const { t } = useTranslation("chat");
  const [draft, setDraft, discardDraft] = useMessageDraft(threadId);
  const [showsReplies, setShowsReplies] = useState(false);

  const announceTyping = useTypingAnnouncer(threadId);
  const text = draft.trim();
  const length = countCharacters(text);

  function send() {
    queueMessage(threadId, { text });
    discardDraft();
  }

  async function sendPhotos() {
    for (const photo of await pickPhotos(limits.postImages)) queueMessage(threadId, { photo });
  }

  return (
    <Row gap="xs" align="flex-end">
      <IconButton icon={ImagePlus} label={t("addPhoto")} onPress={sendPhotos} />
      {hasSavedReplies && (
        <IconButton icon={MessageSquareText} label={t("replies.title")} onPress={() => setShowsReplies(true)} />
      )}
      <Column grow style={styles.field}>
        <GrowingField
          label={t("compose")}
          hideLabel
          placeholder={t("compose")}

          value={draft}
          limit={length > SHOW_COUNT_FROM ? limits.message : undefined}
          onChangeText={(typed) => {
            setDraft(typed);
            if (typed) announceTyping();
          }}
          style={styles.input}
        />
      </Column>
      <IconButton
        icon={SendHorizontal}
        variant="filled"
        label={t("send")}
        disabled={length === 0 || length > limits.message}
        onPress={send}
      />
      {showsReplies && (
        <SavedRepliesSheet
          onClose={() => setShowsReplies(false)}
          onPick={(reply) => {
            queueMessage(threadId, { text: reply });
            setShowsReplies(false);
          }}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  field: { paddingRight: space.xs },
  input: { maxHeight: MAX_HEIGHT, minHeight: sizes.touch },
});
