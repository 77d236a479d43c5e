import { formatYuan, type EventSummary } from "@nightlife/contract";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Badge, Card, Column, Row, Text } from "../../../components/ui";
import { useDates } from "../../../hooks";
import { EventPoster } from "./EventPoster";

type EventRowProps = {
  event: EventSummary & { lowestPriceFen?: number | null };
  onPress?: () => unknown;
  trailing?: ReactNode;
};

export function EventRow({ event, onPress, trailing }: EventRowProps) {
  const { t } = useTranslation("events");
  const dates = useDates();
  const { title, startsAt, venue, status, lowestPriceFen } = event;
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
          {status !== "onSale" ? (
            <Badge label={t(`status.${status}`)} tone={status === "cancelled" ? "danger" : "neutral"} />
          ) : (
            typeof lowestPriceFen === "number" && (
              <Text variant="caption" bold tabular color="accentInk">
                {lowestPriceFen === 0 ? t("freeEntry") : t("from", { price: formatYuan(lowestPriceFen) })}
              </Text>
            )
          )}
        </Column>
        {trailing}
      </Row>
    </Card>
  );
}
