import { formatYuan, type ListedEvent } from "@nightlife/contract";
import { LinearGradient } from "expo-linear-gradient";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { Badge, Column, SectionHeading, Tappable, Text } from "../../../components/ui";
import { radius, space } from "../../../constants/tokens";
import { useColors, useDates } from "../../../hooks";
import { go } from "../../../navigation";
import { EventPoster } from "../../events/components/EventPoster";

const CARD_WIDTH = 232;
export const HOT_CARD_HEIGHT = 290;

type HotEventsProps = { events: ListedEvent[] };

export function HotEvents({ events }: HotEventsProps) {
  const { t } = useTranslation("feed");
  return (
    <Column gap="xs">
      <SectionHeading title={t("hot")} action={{ label: t("seeAll"), onPress: () => go.to("Events") }} />
      <ScrollView
        horizontal
        testID="hot-events"
        showsHorizontalScrollIndicator={false}
        snapToInterval={CARD_WIDTH + space.md}
        decelerationRate="fast"
        style={styles.bleed}
        contentContainerStyle={styles.row}
      >
        {events.map((event) => (
          <HotEvent key={event.id} event={event} alone={events.length === 1} />
        ))}
      </ScrollView>
    </Column>
  );
}

function HotEvent({ event, alone }: { event: ListedEvent; alone: boolean }) {
  const { t } = useTranslation("events");
  const { black } = useColors();
  const dates = useDates();
  const { title, startsAt, venue, lowestPriceFen } = event;
  return (
    <Tappable
      role="link"
      style={[styles.card, alone && styles.alone]}
      onPress={() => go.to("Event", { eventId: event.id })}
    >
      <View style={styles.poster}>
        <EventPoster event={event} width="100%" corner="none" />
      </View>
      {lowestPriceFen !== null && (
        <View style={styles.price}>
          <Badge
            tone="accent"
            label={lowestPriceFen === 0 ? t("freeEntry") : t("from", { price: formatYuan(lowestPriceFen) })}
          />
        </View>
      )}
      {/* Dark enough behind the words for white to read on any poster. */}
      <LinearGradient colors={[`${black}00`, `${black}B3`, `${black}E6`]} locations={[0, 0.4, 1]} style={styles.words}>
        <Text variant="caption" bold color="white">
          {dates.start(startsAt, venue.timeZone)}
        </Text>
        <Text variant="title" color="white" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption" color="white" numberOfLines={1}>
          {venue.name} · {venue.city}
        </Text>
      </LinearGradient>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  alone: { flexGrow: 1 },
  bleed: { marginHorizontal: -space.lg },
  card: {
    borderRadius: radius.card,
    justifyContent: "flex-end",
    minHeight: HOT_CARD_HEIGHT,
    overflow: "hidden",
    width: CARD_WIDTH,
  },
  poster: { inset: 0, justifyContent: "center", position: "absolute" },
  price: { left: space.md, position: "absolute", top: space.md },
  row: { flexGrow: 1, gap: space.md, paddingHorizontal: space.lg },
  words: { padding: space.md, paddingTop: space.xl * 2 },
});
