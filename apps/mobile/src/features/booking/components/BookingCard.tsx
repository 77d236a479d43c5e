import { formatYuan, type ListedBooking } from "@nightlife/contract";
import QrIcon from "lucide-react-native/icons/qr-code";
import { useTranslation } from "react-i18next";
import { Button, Card, Column, Divider, Row, Text } from "../../../components/ui";
import { sizes, space } from "../../../constants/tokens";
import { useDates, useMe } from "../../../hooks";
import { go } from "../../../navigation";
import { EventPoster } from "../../events/components/EventPoster";
import { hasPass } from "../services/passes";
import { BookingBadge } from "./BookingBadge";

type BookingCardProps = { booking: ListedBooking };

export function BookingCard({ booking }: BookingCardProps) {
  const { t } = useTranslation("booking");
  const dates = useDates();
  const me = useMe();
  const { event, outingId, table } = booking;
  return (
    <Card onPress={() => go.to("Outing", { outingId })}>
      <Row gap="md" align="flex-start">
        <EventPoster event={event} width={sizes.control} />
        <Column gap="none" grow>
          <Text variant="heading" numberOfLines={2}>
            {booking.outingTitle}
          </Text>
          <Text variant="caption">{dates.start(event.startsAt, event.venue.timeZone)}</Text>
          <Text variant="caption" color="inkSoft" numberOfLines={1}>
            {event.venue.name}
          </Text>
        </Column>
      </Row>
      <Divider />
      <Row>
        <Column gap="none" grow>
          <Row wrap gap="none" style={{ columnGap: space.sm }}>
            <Text bold>{t("table.name", { label: table.label })}</Text>
            <BookingBadge state={booking.state} />
          </Row>
          <Text variant="caption" color="inkSoft">
            {t("table.minimum", { amount: formatYuan(table.minSpendFen) })}
          </Text>
        </Column>
        {booking.state === "held" && booking.initiatorId === me.id && (
          <Button
            compact
            needsNetwork
            variant="outlined"
            label={t("hold.pay")}
            onPress={() => go.to("Checkout", { kind: "deposit", bookingId: booking.id })}
          />
        )}
        {hasPass(booking) && (
          <Button
            compact
            variant="outlined"
            icon={QrIcon}
            label={t("pass.title")}
            onPress={() => go.to("Pass", { outingId })}
          />
        )}
      </Row>
    </Card>
  );
}
