import { useTranslation } from "react-i18next";
import { Banner } from "../../../components/feedback";
import { Button, Column, Portrait, ProgressBar, Row } from "../../../components/ui";
import type { useAvatarUpload } from "../hooks/useAvatarUpload";

type AvatarEditorProps = {
  person: { nickname: string; avatarUrl: string | null };
  upload: ReturnType<typeof useAvatarUpload>;
  onRemove: () => void;
};

export function AvatarEditor({ person, upload, onRemove }: AvatarEditorProps) {
  const { t } = useTranslation(["profile", "common"]);
  const avatarUrl = upload.previewUri ?? person.avatarUrl;
  return (
    <Column>
      <Row gap="lg">
        <Portrait person={{ ...person, avatarUrl }} size="large" />
        <Column gap="none" grow>
          <Button variant="outlined" compact label={t("edit.changeAvatar")} busy={upload.busy} onPress={upload.pick} />
          {!!avatarUrl && (
            <Button variant="quiet" compact label={t("edit.removeAvatar")} disabled={upload.busy} onPress={onRemove} />
          )}
        </Column>
      </Row>
      {upload.busy && <ProgressBar label={t("edit.uploading")} value={upload.progress} />}
      <Banner tone="danger" message={upload.failure} action={{ label: t("common:retry"), onPress: upload.retry }} />
    </Column>
  );
}
