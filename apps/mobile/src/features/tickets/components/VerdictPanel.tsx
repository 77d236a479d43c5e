import type { DoorVerdict } from "@nightlife/contract";
import CircleCheck from "lucide-react-native/icons/circle-check";
import CircleX from "lucide-react-native/icons/circle-x";
import { useTranslation } from "react-i18next";
import { Card, Icon, Row, Text } from "../../../components/ui";
import { sizes, tones } from "../../../constants/tokens";
import { useColors, useDates } from "../../../hooks";
import { usePlaceName } from "../hooks/usePlaceName";

const TONES = {
  admitted: tones.success,
  alreadyUsed: tones.danger,
  refunded: tones.danger,
  otherNight: tones.warning,
  unknown: tones.danger,
};

type VerdictPanelProps = { verdict: DoorVerdict };

export function VerdictPanel({ verdict: { outcome, ticket } }: VerdictPanelProps) {
  const { t } = useTranslation(["tickets", "common"]);
  const dates = useDates();
  const colors = useColors();
  const placeOf = usePlaceName();
  const { ink, tint } = TONES[outcome];
  const time = ticket && dates.dayAndTime(ticket.usedAt ?? ticket.event.startsAt, ticket.event.venue.timeZone);

  return (
    <Card role="alert" gap="xs" style={{ backgroundColor: colors[tint], borderColor: colors[tint] }}>
      <Row>
        <Icon icon={outcome === "admitted" ? CircleCheck : CircleX} color={ink} size={sizes.portraitSmall} />
        <Text variant="title" color={ink}>
          {t(`door.outcome.${outcome}`)}
        </Text>
      </Row>
      {outcome !== "admitted" && <Text color={ink}>{t(`door.why.${outcome}`, { time })}</Text>}
      {ticket && (
        <>
          <Text bold>
            {ticket.nickname || t("common:deletedUser")} · {placeOf(ticket)}
          </Text>
          <Text variant="caption">{ticket.event.title}</Text>
        </>
      )}
    </Card>
  );
}
