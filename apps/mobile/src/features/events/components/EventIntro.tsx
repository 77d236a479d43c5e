import type { EventDetail } from "@nightlife/contract";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import MapPin from "lucide-react-native/icons/map-pin";
import { Column, Icon, Row, Text } from "../../../components/ui";
import { space } from "../../../constants/tokens";
import { useDates } from "../../../hooks";
import { EventPoster } from "./EventPoster";
import { WantToGoHeart } from "./WantToGoHeart";

const BANNER = 3 / 2;

type EventIntroProps = { event: EventDetail };

export function EventIntro({ event }: EventIntroProps) {
  const dates = useDates();
  const { title, startsAt, endsAt, venue, posterUrl, description } = event;
  return (
    <Column gap="md">
      {!!posterUrl && <EventPoster event={event} width="100%" aspectRatio={BANNER} corner="card" />}
      <Row align="flex-start">
        <Text variant="title" role="heading" grow style={{ paddingTop: space.sm }}>
          {title}
        </Text>
        <WantToGoHeart event={event} />
      </Row>
      <Row gap="md">
        <Icon icon={CalendarDays} />
        <Text bold grow>
          {dates.span(startsAt, endsAt, venue.timeZone)}
        </Text>
      </Row>
      <Row gap="md">
        <Icon icon={MapPin} />
        <Column gap="none" grow>
          <Text bold>{venue.name}</Text>
          <Text selectable variant="caption" color="inkSoft">
            {[venue.address, venue.city].filter(Boolean).join(" · ")}
          </Text>
        </Column>
      </Row>
      {!!description && <Text color="inkSoft">{description}</Text>}
    </Column>
  );
}
