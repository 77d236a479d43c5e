import type { PaymentRequest } from "@nightlife/contract";
import { useTranslation } from "react-i18next";
import { useDates } from "../../../hooks";
import { useNames } from "./useNames";

/** When a request is due, or how and when it was paid. */
export function usePaidNote() {
  const { t } = useTranslation("bills");
  const dates = useDates();
  const { nickname } = useNames();
  return ({ state, resolution, paidBy, payerId, paidAt, dueAt, event }: PaymentRequest) => {
    const time = dates.dayAndTime(paidAt ?? dueAt, event.venue.timeZone);
    if (state === "cancelled") return t("request.withdrawn");
    if (!resolution) return t("request.dueBy", { time });
    if (paidBy && paidBy.id !== payerId) return t("request.coveredBy", { name: nickname(paidBy), time });
    return t(`request.how.${resolution}`, { time });
  };
}
