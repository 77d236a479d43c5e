import { api, limits } from "@nightlife/contract";
import Paperclip from "lucide-react-native/icons/paperclip";
import Star from "lucide-react-native/icons/star";
import Trash from "lucide-react-native/icons/trash";
import X from "lucide-react-native/icons/x";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Banner, confirm, Placard, toast } from "../../../components/feedback";
import { Button, GrowingField, IconButton, LinkRow, PageFrame } from "../../../components/ui";
import { sizes } from "../../../constants/tokens";
import { useMe, useOnline, useWrite } from "../../../hooks";
import { go, PageHeader } from "../../../navigation";
import { haptics } from "../../../services";
import { EventRow } from "../../events/components/EventRow";
import { AttachSheet } from "../components/AttachSheet";
import { DraftPhotos } from "../components/DraftPhotos";
import {
  discardPostDraft,
  uploadRemaining,
  usePostDraft,
  useUploads,
  type Attachment,
} from "../services/postDraft.service";

export function NewPostPage() {
  const { t } = useTranslation("feed");
  if (useMe().isFeaturedHost) return <Composer />;
  const action = { label: t("startOuting"), onPress: () => go.replace("StartOuting") };
  return (
    <PageFrame>
      <Placard icon={Star} title={t("compose.hostsOnly")} message={t("compose.hostsOnlyDetail")} action={action} />
    </PageFrame>
  );
}

function Composer() {
  const { t } = useTranslation(["feed", "common"]);
  const { text, photos, attachment } = usePostDraft();
  const uploads = useUploads();
  const [attaching, setAttaching] = useState(false);
  const online = useOnline();
  useEffect(uploadRemaining, [online]);

  const publish = useWrite(api.createPost, {
    refreshes: [api.listPosts],
    onError: () => haptics.refusal(),
    onSuccess: () => {
      discardPostDraft();
      haptics.success();
      toast.show(t("compose.published"));
    },
  });
  const attach = (picked: Attachment | null) => {
    usePostDraft.setState({ attachment: picked });
    setAttaching(false);
    publish.reset();
  };

  async function askToDiscard() {
    if (await confirm({ title: t("compose.discardTitle"), confirmLabel: t("compose.discard"), danger: true })) {
      discardPostDraft();
      publish.reset();
    }
  }

  const isBlank = text.trim() === "" && photos.length === 0;
  const imageUrls = photos.flatMap(({ url }) => url ?? []);
  const failures = photos.flatMap(({ key }) => uploads[key]?.failure ?? []);
  const uploading = imageUrls.length + failures.length < photos.length;
  const carried = attachment?.outingId ? { outingId: attachment.outingId } : { eventId: attachment?.event.id };
  const textError =
    publish.error?.field === "text" && publish.variables?.body?.text === text ? publish.error.message : undefined;

  const actions = (
    <>
      <Banner tone="danger" message={publish.error?.field === "text" ? undefined : publish.error?.message} />
      <Button
        label={
          uploading ? t("compose.waiting", { done: imageUrls.length + 1, total: photos.length }) : t("compose.publish")
        }
        needsNetwork
        busy={uploading || publish.isPending}
        disabled={failures.length > 0 || isBlank}
        onPress={() => publish.mutate({ body: { text, imageUrls, ...carried } }, { onSuccess: go.back })}
      />
    </>
  );

  return (
    <PageFrame actions={actions}>
      <PageHeader>
        {!isBlank && <IconButton icon={Trash} label={t("compose.discard")} onPress={askToDiscard} />}
      </PageHeader>
      <GrowingField
        label={t("compose.text")}
        style={styles.text}
        limit={limits.postText}
        value={text}
        error={textError}
        onChangeText={(typed) => usePostDraft.setState({ text: typed })}
      />
      <Banner
        tone="danger"
        title={t("compose.failures", { count: failures.length })}
        message={failures[0]}
        action={{ label: t("common:retry"), onPress: uploadRemaining }}
      />
      <DraftPhotos photos={photos} />
      {attachment ? (
        <EventRow
          event={{ ...attachment.event, title: attachment.title }}
          trailing={<IconButton icon={X} label={t("compose.detach")} onPress={() => attach(null)} />}
        />
      ) : (
        <LinkRow
          icon={Paperclip}
          label={t("compose.attach")}
          detail={t("compose.attachDetail")}
          onPress={() => setAttaching(true)}
        />
      )}
      {attaching && <AttachSheet onPick={attach} onClose={() => setAttaching(false)} />}
    </PageFrame>
  );
}

// Short enough to stay whole above the keyboard.
const styles = StyleSheet.create({ text: { maxHeight: sizes.control * 4 } });
