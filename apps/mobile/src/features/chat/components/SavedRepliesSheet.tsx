import { api, newSavedReply, savedReplyLimits } from "@nightlife/contract";
import Trash from "lucide-react-native/icons/trash";
import { useTranslation } from "react-i18next";
import { Banner, QueryFrame, toast } from "../../../components/feedback";
import { Button, Card, Column, FormField, IconButton, Row, Sheet, Text } from "../../../components/ui";
import { useDraft, useRead, useSchemaForm, useWrite } from "../../../hooks";

type SavedRepliesSheetProps = { onPick: (text: string) => void; onClose: () => void };

export function SavedRepliesSheet({ onPick, onClose }: SavedRepliesSheetProps) {
  const { t } = useTranslation(["chat", "common"]);
  const query = useRead(api.listSavedReplies);
  const add = useWrite(api.saveReply, { refreshes: [api.listSavedReplies] });
  const remove = useWrite(api.deleteSavedReply, { refreshes: [api.listSavedReplies] });
  const [draft, setDraft, discardDraft] = useDraft("savedReply", "");
  const form = useSchemaForm(newSavedReply, { text: draft });
  const save = form.submit(async (body) => {
    await add.mutateAsync({ body });
    discardDraft();
    form.reset({ text: "" });
    toast.show(t("replies.added"));
  });

  return (
    <Sheet visible title={t("replies.title")} onClose={onClose}>
      <Text variant="caption" color="inkSoft">
        {t("replies.hint")}
      </Text>
      <QueryFrame inline query={query}>
        {({ items }) => (
          <Column gap="sm">
            {items.map(({ id, text }) => (
              <Row key={id ?? text} gap="xs">
                <Column grow>
                  <Card role="button" onPress={() => onPick(text)}>
                    <Text>{text}</Text>
                  </Card>
                </Column>
                {id && (
                  <IconButton
                    icon={Trash}
                    label={t("replies.remove", { text })}
                    onPress={() => remove.send({ params: { id } })}
                  />
                )}
              </Row>
            ))}
          </Column>
        )}
      </QueryFrame>
      <FormField
        form={form}
        name="text"
        label={t("replies.add")}
        limit={savedReplyLimits.length}
        enterKeyHint="done"
        onChangeText={setDraft}
        onSubmitEditing={save}
      />
      <Banner tone="danger" message={form.failure} />
      <Button variant="outlined" label={t("common:save")} busy={form.busy} needsNetwork onPress={save} />
    </Sheet>
  );
}
