import { formatYuan, type Bill } from "@nightlife/contract";
import { useTranslation } from "react-i18next";
import { Banner } from "../../../components/feedback";
import { useDates, useServerNow } from "../../../hooks";
import { isCalledOff } from "../services/figures";

/** Where the bill stands, when that is not simply "running". */
export function BillStatus({ bill }: { bill: Bill }) {
  const { state, event, autoRequestAt, items, totalFen } = bill;
  const { t } = useTranslation("bills");
  const dates = useDates();
  const now = useServerNow();
  const at = (moment: string) => ({ time: dates.dayAndTime(moment, event.venue.timeZone) });

  if (isCalledOff(bill))
    return (
      <Banner
        tone="warning"
        title={t(state === "cancelled" ? "status.cancelled" : "status.noShow")}
        message={totalFen > 0 ? t("status.kept", { amount: formatYuan(totalFen) }) : t("status.nothingKept")}
      />
    );
  if (state === "settled") return <Banner tone="success" message={t("status.settled")} />;
  if (state === "open" || state === "full") return <Banner message={t("status.opens", at(event.startsAt))} />;
  if (state === "live" && now >= Date.parse(event.endsAt))
    return (
      <Banner tone="accent" message={t(items.length > 0 ? "status.over" : "status.overEmpty", at(autoRequestAt))} />
    );
  return null;
}
