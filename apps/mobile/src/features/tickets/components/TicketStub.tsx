import type { Ticket } from "@nightlife/contract";
import { useTranslation } from "react-i18next";
import { Badge, Card, Column, Divider, QrCode, Row, Tappable, Text } from "../../../components/ui";
import { sizes } from "../../../constants/tokens";
import { useDates } from "../../../hooks";
import { EventPoster } from "../../events/components/EventPoster";
import { usePlaceName } from "../hooks/usePlaceName";

const inFours = (code: string) => code.replace(/(.{4})(?=.)/g, "$1 ");

type TicketStubProps = { ticket: Ticket; now: number; onOpenEvent: () => void };

export function TicketStub({ ticket, now, onOpenEvent }: TicketStubProps) {
  const { t } = useTranslation("tickets");
  const dates = useDates();
  const placeOf = usePlaceName();
  const { event, code, usedAt } = ticket;
  const zone = event.venue.timeZone;
  const unused = now < Date.parse(event.endsAt) ? "valid" : "ended";
  const state = ticket.state === "valid" ? unused : ticket.state;
  const label =
    state === "used" ? t("mine.usedAt", { time: dates.dayAndTime(usedAt ?? now, zone) }) : t(`state.${state}`);

  return (
    <Card gap="md">
      <Tappable role="link" onPress={onOpenEvent}>
        <Row gap="md">
          <EventPoster event={event} width={sizes.control} />
          <Column gap="none" grow>
            <Text variant="heading" numberOfLines={2}>
              {event.title}
            </Text>
            <Text variant="caption">{dates.start(event.startsAt, zone)}</Text>
            <Text variant="caption" color="inkSoft">
              {event.venue.name}
            </Text>
          </Column>
        </Row>
      </Tappable>
      <Divider />
      <Row wrap justify="space-between">
        <Text bold>{placeOf(ticket)}</Text>
        <Badge label={label} tone={state === "valid" ? "success" : "neutral"} />
      </Row>
      {state === "valid" && (
        <Column gap="xs">
          <QrCode value={code} label={t("mine.qr", { title: event.title })} />
          <Text selectable center bold tabular>
            {inFours(code)}
          </Text>
        </Column>
      )}
    </Card>
  );
}
