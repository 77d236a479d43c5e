import { addNights, DEFAULT_TIME_ZONE, nightOf } from "@nightlife/contract";
import { useTranslation } from "react-i18next";
import { useDates, useServerNow } from "../../../hooks";

/** "Tonight", "Tomorrow" or "Sat 9 Jan", from a night's YYYY-MM-DD. */
export function useNightName() {
  const { t } = useTranslation("events");
  const dates = useDates();
  const tonight = nightOf(new Date(useServerNow(60_000)), DEFAULT_TIME_ZONE);
  const near = { [tonight]: t("list.tonight"), [addNights(tonight, 1)]: t("list.tomorrow") };
  return (night: string) => near[night] ?? dates.night(night);
}
