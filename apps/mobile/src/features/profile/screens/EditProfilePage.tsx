import { api, gender, limits, profileFields } from "@nightlife/contract";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import type { z } from "zod";
import { Banner, toast } from "../../../components/feedback";
import { Button, Chip, ChipRow, Column, FormField, PageFrame, Text } from "../../../components/ui";
import { useDraft, useMe, useSchemaForm, useWrite } from "../../../hooks";
import { go } from "../../../navigation";
import { refreshEverything, setMe } from "../../../services";
import { CitySuggestions } from "../../account/components/CitySuggestions";
import { AvatarEditor } from "../components/AvatarEditor";
import { useAvatarUpload } from "../hooks/useAvatarUpload";

const profileForm = profileFields.omit({ acceptsTerms: true });
type ProfileValues = z.input<typeof profileForm>;

export function EditProfilePage() {
  const { t } = useTranslation(["profile", "account", "common"]);
  const me = useMe();
  const saved = { nickname: me.nickname, city: me.city, bio: me.bio, gender: me.gender, avatarUrl: me.avatarUrl };
  const [edits, setEdits, discardEdits] = useDraft<Partial<ProfileValues>>("profile", {});
  const [resumed, setResumed] = useState(Object.keys(edits).length > 0);
  const shown = { ...saved, ...edits };
  const form = useSchemaForm(profileForm, shown);

  const keep = (change: Partial<ProfileValues>) => setEdits((earlier) => ({ ...earlier, ...change }));
  const upload = useAvatarUpload((avatarUrl) => keep({ avatarUrl }));
  const update = useWrite(api.updateMe, { onSuccess: setMe });

  const submit = form.submit(async (typed) => {
    await update.mutateAsync(
      { body: { ...typed, gender: shown.gender, avatarUrl: shown.avatarUrl } },
      { onSuccess: go.back },
    );
    discardEdits();
    void refreshEverything();
    toast.show(t("edit.saved"));
  });
  function discard() {
    discardEdits();
    upload.forget();
    form.reset(saved);
    setResumed(false);
  }
  function removeAvatar() {
    upload.forget();
    keep({ avatarUrl: null });
  }

  return (
    <PageFrame
      actions={
        <Button
          label={t("common:save")}
          needsNetwork
          busy={form.busy}
          disabled={upload.busy || !!upload.failure}
          onPress={submit}
        />
      }
    >
      {resumed && <Banner message={t("edit.unsaved")} action={{ label: t("edit.discard"), onPress: discard }} />}
      <Banner tone="danger" message={form.failure ?? form.formState.errors.avatarUrl?.message} />
      <AvatarEditor person={shown} upload={upload} onRemove={removeAvatar} />
      <FormField
        form={form}
        name="nickname"
        label={t("account:nickname")}
        limit={limits.nickname.max}
        autoComplete="nickname"
        onChangeText={(nickname) => keep({ nickname })}
      />
      <FormField
        form={form}
        name="bio"
        label={t("edit.bio")}
        limit={limits.bio}
        multiline
        onChangeText={(bio) => keep({ bio })}
      />
      <Column gap="none">
        <FormField
          form={form}
          name="city"
          label={t("account:city")}
          hint={t("account:cityHint")}
          onChangeText={(city) => keep({ city })}
        />
        <CitySuggestions
          typed={shown.city ?? ""}
          onPick={(city) => {
            form.setValue("city", city);
            keep({ city });
          }}
        />
      </Column>
      <Column gap="none">
        <Text variant="caption" bold>
          {t("edit.gender")}
        </Text>
        <ChipRow wrap>
          {[...gender.options, null].map((option) => (
            <Chip
              key={option ?? "none"}
              label={t(`edit.genders.${option ?? "none"}`)}
              selected={shown.gender === option}
              onPress={() => keep({ gender: option })}
            />
          ))}
        </ChipRow>
      </Column>
    </PageFrame>
  );
}
