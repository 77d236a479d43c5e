import type { Refund } from "@nightlife/contract";
import { useTranslation } from "react-i18next";
import { Badge } from "../../../components/ui";

const TONES = { pending: "accent", delayed: "warning", done: "success" } as const;

export function RefundBadge({ state }: Pick<Refund, "state">) {
  const { t } = useTranslation("checkout");
  return <Badge label={t(`refund.states.${state}`)} tone={TONES[state]} />;
}
