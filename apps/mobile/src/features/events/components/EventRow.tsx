import type { EventSummary } from "@nightlife/contract";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Badge, Card, Column, Row, Text } from "../../../components/ui";
import { space } from "../../../constants/tokens";
import { useDates, useServerNow } from "../../../hooks";
import { sellsTickets, STAGE_TONES, stageOfEvent } from "../services/events.service";
import { EventPoster } from "./EventPoster";
import { LowestPrice } from "./LowestPrice";

type EventRowProps = {
  event: EventSummary & { lowestPriceFen?: number | null };
  onPress?: () => unknown;
  trailing?: ReactNode;
  /** A small button on the last line, where it takes no room from the title. */
  corner?: ReactNode;
};

export function EventRow({ event, onPress, trailing, corner }: EventRowProps) {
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
          <Row>
            <Row wrap grow>
              {sellsTickets(stage) && typeof lowestPriceFen === "number" && (
                <LowestPrice fen={lowestPriceFen} color="accentInk" />
              )}
              {stage !== "upcoming" && <Badge label={t(`status.${stage}`)} tone={STAGE_TONES[stage]} />}
            </Row>
            {!!corner && <View style={styles.corner}>{corner}</View>}
          </Row>
        </Column>
        {trailing}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ corner: { marginRight: -space.sm, marginVertical: -space.sm } });
