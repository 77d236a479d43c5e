import type { PaymentRequest } from "@nightlife/contract";
import Check from "lucide-react-native/icons/check";
import Clock from "lucide-react-native/icons/clock";
import { useTranslation } from "react-i18next";
import { Badge } from "../../../components/ui";
import { useServerNow } from "../../../hooks";

export function RequestBadge({ request: { state, resolution, dueAt } }: { request: PaymentRequest }) {
  const { t } = useTranslation("bills");
  const overdue = useServerNow() >= Date.parse(dueAt);
  if (state === "cancelled") return <Badge label={t("state.cancelled")} />;
  if (resolution === "writeOff") return <Badge label={t("state.writtenOff")} />;
  if (state === "paid") return <Badge tone="success" icon={Check} label={t("state.paid")} />;
  return (
    <Badge tone={overdue ? "danger" : "warning"} icon={Clock} label={t(overdue ? "state.overdue" : "state.open")} />
  );
}
