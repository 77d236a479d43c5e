import { formatYuan, type EventSummary } from "@nightlife/contract";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Badge, Card, Column, Row, Text } from "../../../components/ui";
import { useDates, useServerNow } from "../../../hooks";
import { sellsTickets, STAGE_TONES, stageOfEvent } from "../services/events.service";
import { EventPoster } from "./EventPoster";

type EventRowProps = {
  event: EventSummary & { lowestPriceFen?: number | null };
  onPress?: () => unknown;
  trailing?: ReactNode;
};

export function EventRow({ event, onPress, trailing }: EventRowProps) {
  const { t } = useTranslation("events");
  const dates = useDates();
  const { title, startsAt, venue, lowestPriceFen } = event;
  const stage = stageOfEvent(event, useServerNow(60_000));
  return (
    <Card onPress={onPress}>
      <Row gap="md">
        <EventPoster event={event} />
        <Column gap="xs" grow>
          <Text variant="heading" numberOfLines={2}>
            {title}
          </Text>
          <Column gap="none">
            <Text variant="caption">{dates.start(startsAt, venue.timeZone)}</Text>
            <Text variant="caption" color="inkSoft" numberOfLines={1}>
              {venue.name} · {venue.city}
            </Text>
          </Column>
          <Row wrap>
            {sellsTickets(stage) && typeof lowestPriceFen === "number" && (
              <Text variant="caption" bold tabular color="accentInk">
                {lowestPriceFen === 0 ? t("freeEntry") : t("from", { price: formatYuan(lowestPriceFen) })}
              </Text>
            )}
            {stage !== "upcoming" && <Badge label={t(`status.${stage}`)} tone={STAGE_TONES[stage]} />}
          </Row>
        </Column>
        {trailing}
      </Row>
    </Card>
  );
}
