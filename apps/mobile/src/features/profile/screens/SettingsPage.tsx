import { api } from "@nightlife/contract";
import Ban from "lucide-react-native/icons/ban";
import FileText from "lucide-react-native/icons/file-text";
import LogOut from "lucide-react-native/icons/log-out";
import Trash from "lucide-react-native/icons/trash";
import { useTranslation } from "react-i18next";
import { Banner, confirm } from "../../../components/feedback";
import { Button, CheckRow, Column, LinkRow, PageFrame, SectionHeading } from "../../../components/ui";
import { useMe, useWrite } from "../../../hooks";
import { go } from "../../../navigation";
import { chooseLanguage, signOut, useLanguageChoice } from "../../../services";
import { LEGAL_PAGES, openLegalPage } from "../../account/services/legal.service";
import { useUnsentItems } from "../../floor/hooks/useUnsentItems";
import { LinkGroup } from "../components/LinkGroup";

// Each in its own script, so that it can be found from the other.
const LANGUAGE_NAMES = { en: "English", zh: "简体中文" };

export function SettingsPage() {
  const { t } = useTranslation(["profile", "account", "floor"]);
  const { phone } = useMe();
  const { choice } = useLanguageChoice();
  const unsent = useUnsentItems().length;
  const deletion = useWrite(api.deleteMe, { onSuccess: signOut });

  async function askToSignOut() {
    const warnings = [unsent > 0 && t("floor:unsent.signOut", { count: unsent }), t("settings.signOutMessage")];
    const message = warnings.filter(Boolean).join("\n\n");
    const question = { title: t("settings.signOutTitle"), message, danger: unsent > 0 };
    if (await confirm({ ...question, confirmLabel: t("settings.signOut") })) await signOut();
  }
  async function askToDelete() {
    const question = { title: t("settings.deleteTitle"), message: t("settings.deleteMessage") };
    if (await confirm({ ...question, confirmLabel: t("settings.deleteForGood"), danger: true })) deletion.mutate({});
  }

  return (
    <PageFrame gap="md">
      <Column>
        <SectionHeading title={t("settings.language")} />
        <LinkGroup>
          {([null, "en", "zh"] as const).map((language) => (
            <CheckRow
              key={language ?? "phone"}
              radio
              label={language ? LANGUAGE_NAMES[language] : t("settings.followPhone")}
              checked={choice === language}
              onChange={() => chooseLanguage(language)}
            />
          ))}
        </LinkGroup>
      </Column>
      <LinkGroup>
        <LinkRow icon={Ban} label={t("blocked.title")} onPress={() => go.to("Blocked")} />
        {LEGAL_PAGES.map((page) => (
          <LinkRow key={page} icon={FileText} label={t(`account:${page}`)} onPress={() => openLegalPage(page)} />
        ))}
      </LinkGroup>
      <Banner tone="danger" title={t("settings.notDeleted")} message={deletion.error?.message} />
      {deletion.error?.code === "account_has_outing" && (
        <Button variant="outlined" label={t("links.MyOutings")} onPress={() => go.to("MyOutings")} />
      )}
      <LinkGroup>
        <LinkRow icon={LogOut} label={t("settings.signOut")} detail={phone} onPress={askToSignOut} />
        <LinkRow icon={Trash} danger label={t("settings.delete")} disabled={deletion.isPending} onPress={askToDelete} />
      </LinkGroup>
    </PageFrame>
  );
}
