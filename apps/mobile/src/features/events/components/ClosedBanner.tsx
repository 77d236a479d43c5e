import { useTranslation } from "react-i18next";
import { Banner } from "../../../components/feedback";
import type { EventStage } from "../services/events.service";

const TONES = { started: "accent", ended: "neutral", cancelled: "danger", draft: "warning" } as const;

type ClosedBannerProps = { stage: EventStage };

/** Says what can no longer be done at an event, and why. */
export function ClosedBanner({ stage }: ClosedBannerProps) {
  const { t } = useTranslation("events");
  return stage === "upcoming" ? null : <Banner tone={TONES[stage]} message={t(`closed.${stage}`)} />;
}
