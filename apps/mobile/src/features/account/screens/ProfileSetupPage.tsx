import { api, complain, limits, profileFields } from "@nightlife/contract";
import { Controller, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Banner } from "../../../components/feedback";
import { Button, CheckRow, Column, FormField, PageFrame, Text } from "../../../components/ui";
import { space } from "../../../constants/tokens";
import { useMe, useSchemaForm, useWrite } from "../../../hooks";
import { setMe, signOut } from "../../../services";
import { CitySuggestions } from "../components/CitySuggestions";
import { LegalLinks } from "../components/LegalLinks";
import { accountWords } from "../words";

const setupForm = profileFields.pick({ nickname: true, city: true }).extend({
  acceptsTerms: profileFields.shape.acceptsTerms.superRefine((accepted, context) => {
    if (!accepted) complain(context, { en: accountWords.en.mustAccept, zh: accountWords.zh.mustAccept });
  }),
});

export function ProfileSetupPage() {
  const { t } = useTranslation(["account", "common"]);
  const { nickname, city } = useMe();
  const update = useWrite(api.updateMe, { onSuccess: setMe });
  const form = useSchemaForm(setupForm, { nickname, city, acceptsTerms: false });
  const typedCity = useWatch({ control: form.control, name: "city" });
  const submit = form.submit((body) => update.mutateAsync({ body }));

  return (
    <PageFrame actions={<Button label={t("common:continue")} needsNetwork busy={form.busy} onPress={submit} />}>
      <Column style={{ paddingTop: space.xl }}>
        <Text variant="title" role="heading">
          {t("setupTitle")}
        </Text>
        <Text color="inkSoft">{t("setupLead")}</Text>
      </Column>
      <FormField
        form={form}
        name="nickname"
        label={t("nickname")}
        limit={limits.nickname.max}
        autoComplete="nickname"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus("city")}
      />
      <Column gap="none">
        <FormField form={form} name="city" label={t("city")} hint={t("cityHint")} />
        <CitySuggestions typed={typedCity ?? ""} onPick={(picked) => form.setValue("city", picked)} />
      </Column>
      <Controller
        control={form.control}
        name="acceptsTerms"
        render={({ field, fieldState: { error } }) => (
          <Column gap="none">
            <CheckRow label={t("accept")} checked={field.value} onChange={field.onChange} />
            {error && (
              <Text variant="caption" color="danger" role="alert">
                {error.message}
              </Text>
            )}
            <LegalLinks />
          </Column>
        )}
      />
      <Banner tone="danger" message={form.failure} />
      <Button variant="outlined" label={t("changeNumber")} onPress={signOut} />
    </PageFrame>
  );
}
