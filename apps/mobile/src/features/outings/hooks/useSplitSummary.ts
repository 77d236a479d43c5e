import type { Outing } from "@nightlife/contract";
import { useTranslation } from "react-i18next";
import { useNickname } from "./useNickname";

export function useSplitSummary({ shareDeposit, initiator }: Outing): string {
  const { t } = useTranslation("outings");
  const nameOf = useNickname();
  return shareDeposit ? t("terms.depositShared") : t("terms.depositOnInitiator", { name: nameOf(initiator) });
}
