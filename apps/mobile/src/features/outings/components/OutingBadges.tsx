import type { OutingSummary } from "@nightlife/contract";
import Globe from "lucide-react-native/icons/globe";
import Lock from "lucide-react-native/icons/lock";
import { useTranslation } from "react-i18next";
import { Badge } from "../../../components/ui";
import { useHasPassed } from "../../checkout/hooks/useHasPassed";

const STATE_TONES = {
  full: "neutral",
  live: "accent",
  settling: "warning",
  settled: "neutral",
  cancelled: "danger",
} as const;
const LAST_SEATS = 2;

type OutingBadgesProps = { outing: OutingSummary };

/** State, seats left and visibility, for a row that wraps. */
export function OutingBadges({ outing: { state, seatsLeft, visibility, event } }: OutingBadgesProps) {
  const { t } = useTranslation("outings");
  // An outing stays live until payment is requested, which may be a day after its event.
  const over = useHasPassed(event.endsAt) && state === "live";
  const full = state === "open" && seatsLeft === 0;
  const shown = over ? "settling" : full ? "full" : state;
  return (
    <>
      {shown === "open" ? (
        <Badge label={t("seatsLeft", { count: seatsLeft })} tone={seatsLeft <= LAST_SEATS ? "warning" : "success"} />
      ) : (
        <Badge label={t(`state.${shown}`)} tone={STATE_TONES[shown]} />
      )}
      <Badge label={t(visibility)} icon={visibility === "public" ? Globe : Lock} />
    </>
  );
}
