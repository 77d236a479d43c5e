import type { ListedEvent } from "@nightlife/contract";
import { LinearGradient } from "expo-linear-gradient";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { Column, SectionHeading, Tappable, Text } from "../../../components/ui";
import { radius, space } from "../../../constants/tokens";
import { useColors, useDates } from "../../../hooks";
import { go } from "../../../navigation";
import { EventPoster } from "../../events/components/EventPoster";
import { EventRow } from "../../events/components/EventRow";
import { LowestPrice } from "../../events/components/LowestPrice";

const CARD_WIDTH = 208;
export const HOT_CARD_HEIGHT = 344;

const open = ({ id }: ListedEvent) => go.to("Event", { eventId: id });

type HotEventsProps = { events: ListedEvent[] };

export function HotEvents({ events }: HotEventsProps) {
  const { t } = useTranslation("feed");
  const only = events.length === 1 && events[0];
  return (
    <Column gap="xs" testID="hot-events">
      <SectionHeading title={t("hot")} action={{ label: t("seeAll"), onPress: () => go.to("Events") }} />
      {only ? (
        <EventRow event={only} onPress={() => open(only)} />
      ) : (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          snapToInterval={CARD_WIDTH + space.md}
          decelerationRate="fast"
          style={styles.bleed}
          contentContainerStyle={styles.row}
        >
          {events.map((event) => (
            <HotEvent key={event.id} event={event} />
          ))}
        </ScrollView>
      )}
    </Column>
  );
}

/** The words go under the poster, which has lettering of its own. */
function HotEvent({ event }: { event: ListedEvent }) {
  const { accentTint, black } = useColors();
  const dates = useDates();
  const { title, startsAt, venue, posterUrl, lowestPriceFen } = event;
  return (
    <Tappable role="link" style={styles.card} onPress={() => open(event)}>
      <EventPoster event={event} width={CARD_WIDTH} corner="card" />
      <Column gap="none">
        <Text variant="heading" numberOfLines={1}>
          {title}
        </Text>
        <Text variant="caption">{dates.start(startsAt, venue.timeZone)}</Text>
        <Text variant="caption" color="inkSoft" numberOfLines={1}>
          {venue.name} · {venue.city}
        </Text>
      </Column>
      {lowestPriceFen !== null && (
        <LinearGradient
          colors={posterUrl ? [`${black}CC`, `${black}99`, `${black}00`] : [accentTint, accentTint]}
          style={styles.price}
        >
          <LowestPrice fen={lowestPriceFen} color={posterUrl ? "white" : "accentInk"} />
        </LinearGradient>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  bleed: { marginHorizontal: -space.lg },
  card: { gap: space.sm, width: CARD_WIDTH },
  price: {
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    padding: space.md,
    paddingBottom: space.xl,
    position: "absolute",
    top: 0,
    width: CARD_WIDTH,
  },
  row: { gap: space.md, paddingHorizontal: space.lg },
});
