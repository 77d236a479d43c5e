import type { BookingState } from "@nightlife/contract";
import { useTranslation } from "react-i18next";
import { Badge } from "../../../components/ui";

const TONES = { held: "warning", locked: "success", seated: "accent", closed: "neutral", cancelled: "danger" } as const;

type BookingBadgeProps = { state: BookingState };

export function BookingBadge({ state }: BookingBadgeProps) {
  const { t } = useTranslation("booking");
  return <Badge label={t(`states.${state}`)} tone={TONES[state]} />;
}
