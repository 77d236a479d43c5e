import { messageLine, noticeText, type Message, type Person, type Thread } from "@nightlife/contract";
import { useTranslation } from "react-i18next";
import { useLanguage, useMe } from "../../../hooks";

/** How people, messages and threads are named, for the viewer. */
export function useChatWords() {
  const { t } = useTranslation(["chat", "common"]);
  const language = useLanguage();
  const me = useMe();
  const nameOf = (person: Person | null) => person?.nickname || t("common:deletedUser");

  return {
    nameOf,
    lineOf: (message: Message) =>
      (message.notice && noticeText(message.notice, language)) ?? messageLine(message, language),
    titleOf({ kind, outing, table }: Thread) {
      if (kind === "system") return t("notices");
      if (kind === "support") return t("support");
      if (!table) return outing?.title ?? t("chat");
      const { label, initiator, manager } = table;
      if (initiator.id !== me.id) return t("tableWith", { label, name: nameOf(initiator) });
      return t("withTable", { label, name: manager ? nameOf(manager) : t("yourManager") });
    },
  };
}
