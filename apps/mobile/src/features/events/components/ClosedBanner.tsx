import { useTranslation } from "react-i18next";
import { Banner } from "../../../components/feedback";
import { STAGE_TONES, type EventStage } from "../services/events.service";

type ClosedBannerProps = { stage: EventStage };

/** Says what can no longer be done at an event, and why. */
export function ClosedBanner({ stage }: ClosedBannerProps) {
  const { t } = useTranslation("events");
  return stage === "upcoming" ? null : <Banner tone={STAGE_TONES[stage]} message={t(`closed.${stage}`)} />;
}
