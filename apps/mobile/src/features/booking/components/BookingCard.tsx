import { formatYuan, type ListedBooking } from "@nightlife/contract";
import QrIcon from "lucide-react-native/icons/qr-code";
import { useTranslation } from "react-i18next";
import { Button, Card, Column, Divider, Row, Text } from "../../../components/ui";
import { sizes } from "../../../constants/tokens";
import { useDates } from "../../../hooks";
import { go } from "../../../navigation";
import { EventPoster } from "../../events/components/EventPoster";
import { hasPass } from "../services/passes";
import { BookingBadge } from "./BookingBadge";

type BookingCardProps = { booking: ListedBooking };

export function BookingCard({ booking }: BookingCardProps) {
  const { t } = useTranslation("booking");
  const dates = useDates();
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
        <BookingBadge state={booking.state} />
      </Row>
      <Divider />
      <Row>
        <Column gap="none" grow>
          <Text bold>{t("table.name", { label: table.label })}</Text>
          <Text variant="caption" color="inkSoft">
            {t("table.minimum", { amount: formatYuan(table.minSpendFen) })}
          </Text>
        </Column>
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
