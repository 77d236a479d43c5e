import { api, doorCode } from "@nightlife/contract";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { Banner } from "../../../components/feedback";
import { QrScanner } from "../../../components/scanner/QrScanner";
import { Button, FormField, PageFrame } from "../../../components/ui";
import { useSchemaForm, useWrite } from "../../../hooks";
import { haptics } from "../../../services";
import { VerdictPanel } from "../components/VerdictPanel";

export function DoorPage() {
  const { t } = useTranslation("tickets");
  const form = useSchemaForm(doorCode, { code: "" });
  const admit = useWrite(api.admitTicket, {
    onSuccess: ({ outcome }) => (outcome === "admitted" ? haptics.success() : haptics.refusal()),
  });

  const checkTyped = form.submit(async (body) => {
    // The keyboard would cover the verdict.
    Keyboard.dismiss();
    const { outcome } = await admit.mutateAsync({ body });
    // An unknown code is most likely mistyped, so it stays to be corrected.
    if (outcome !== "unknown") form.reset();
  });

  return (
    <PageFrame actions={<Button needsNetwork label={t("door.check")} busy={admit.isPending} onPress={checkTyped} />}>
      <QrScanner hideTyping paused={admit.isPending} onCode={(code) => admit.mutate({ body: { code } })} />
      {admit.data && <VerdictPanel verdict={admit.data} />}
      <Banner tone="danger" title={t("door.notChecked")} message={admit.error?.message} />
      <FormField
        form={form}
        name="code"
        label={t("door.code")}
        hint={t("door.ready")}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={checkTyped}
      />
    </PageFrame>
  );
}
