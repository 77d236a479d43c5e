import { formatYuan, type Outing } from "@nightlife/contract";
import { useTranslation } from "react-i18next";
import { useDates } from "../../../hooks";
import type { Standing } from "../services/standing";
import { useNickname } from "./useNickname";

export function useStandingWords(outing: Outing, { situation, action }: Standing, now: number) {
  const { t } = useTranslation("outings");
  const dates = useDates();
  const nameOf = useNickname();
  const { booking, event, viewer } = outing;
  const values = {
    name: nameOf(outing.initiator),
    table: booking?.table.label ?? "",
    start: dates.start(event.startsAt, event.venue.timeZone),
    countdown: booking?.heldUntil ? dates.countdown(Date.parse(booking.heldUntil) - now) : "",
    deposit: formatYuan(booking?.table.depositFen ?? 0),
    share: formatYuan(outing.shareFen),
    owed: formatYuan(viewer.openRequest?.amountFen ?? 0),
    refusal: viewer.joinRefusal?.message ?? "",
  };
  return {
    title: t(`now.${situation}.title`, values),
    detail: t(`now.${situation}.detail`, values),
    action: t(`action.${action}`, values),
  };
}
