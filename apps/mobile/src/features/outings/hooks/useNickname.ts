import type { Person } from "@nightlife/contract";
import { useTranslation } from "react-i18next";

export function useNickname() {
  const { t } = useTranslation("common");
  return ({ nickname }: Person) => nickname || t("deletedUser");
}
