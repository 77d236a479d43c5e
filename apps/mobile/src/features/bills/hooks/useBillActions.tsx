import { formatYuan, type Bill } from "@nightlife/contract";
import { useTranslation } from "react-i18next";
import { Button, Text } from "../../../components/ui";
import { useDates, useMe } from "../../../hooks";
import { go } from "../../../navigation";

/** The bar under a bill, or null when the viewer has nothing to do. */
export function useBillActions({ outingId, viewer, requests, state, event, items }: Bill, onRequest: () => void) {
  const { t } = useTranslation("bills");
  const me = useMe();
  const dates = useDates();
  const owed = requests.find((request) => request.payerId === me.id && request.state === "open");
  if (owed) {
    const label = t("request.pay", { amount: formatYuan(owed.amountFen) });
    return <Button label={label} onPress={() => go.to("PayRequest", { requestId: owed.id })} />;
  }
  if (viewer.canRequestPayment) return <Button needsNetwork label={t("preview.title")} onPress={onRequest} />;
  if (viewer.role === "manager" || viewer.canAddItems)
    return <Button label={t("staffMode")} onPress={() => go.to("FloorTable", { outingId })} />;
  if (viewer.role === "initiator" && state === "live" && items.length > 0)
    return (
      <Text variant="caption" color="inkSoft" center>
        {t("preview.later", { time: dates.time(event.endsAt, event.venue.timeZone) })}
      </Text>
    );
  return null;
}
