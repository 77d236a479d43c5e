import type { Outing } from "@nightlife/contract";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { Column, Icon, Row, Tappable, Text } from "../../../components/ui";
import { sizes } from "../../../constants/tokens";
import { useDates } from "../../../hooks";
import { go } from "../../../navigation";
import { EventPoster } from "../../events/components/EventPoster";
import { OutingBadges } from "./OutingBadges";

type OutingHeroProps = { outing: Outing };

export function OutingHero({ outing }: OutingHeroProps) {
  const dates = useDates();
  const { event, title, note } = outing;
  return (
    <Column gap="md">
      <Column>
        <Text variant="title" role="heading">
          {title}
        </Text>
        <Row wrap gap="xs">
          <OutingBadges outing={outing} />
        </Row>
      </Column>
      <Tappable role="link" onPress={() => go.to("Event", { eventId: event.id })}>
        <Row gap="md">
          <EventPoster event={event} width={sizes.control} />
          <Column gap="none" grow>
            <Text bold numberOfLines={2}>
              {event.title}
            </Text>
            <Text variant="caption">{dates.span(event.startsAt, event.endsAt, event.venue.timeZone)}</Text>
            <Text variant="caption" color="inkSoft" numberOfLines={2}>
              {[event.venue.name, event.venue.address].filter(Boolean).join(" · ")}
            </Text>
          </Column>
          <Icon icon={ChevronRight} />
        </Row>
      </Tappable>
      {!!note && <Text color="inkSoft">{note}</Text>}
    </Column>
  );
}
