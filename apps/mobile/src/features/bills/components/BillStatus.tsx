import type { Bill } from "@nightlife/contract";
import { useTranslation } from "react-i18next";
import { Banner } from "../../../components/feedback";
import { useDates, useServerNow } from "../../../hooks";

/** Where the bill stands, when that is not simply "running". */
export function BillStatus({ bill: { state, event, tableLabel, autoRequestAt } }: { bill: Bill }) {
  const { t } = useTranslation("bills");
  const dates = useDates();
  const now = useServerNow();
  const at = (moment: string) => ({ time: dates.dayAndTime(moment, event.venue.timeZone) });

  if (state === "cancelled") return <Banner tone="warning" message={t("status.cancelled")} />;
  if (!tableLabel) return <Banner message={t("status.noTable")} />;
  if (state === "settled") return <Banner tone="success" message={t("status.settled")} />;
  if (state === "open" || state === "full") return <Banner message={t("status.opens", at(event.startsAt))} />;
  if (state === "live" && now >= Date.parse(event.endsAt))
    return <Banner tone="accent" message={t("status.over", at(autoRequestAt))} />;
  return null;
}
