import { api } from "@nightlife/contract";
import QrIcon from "lucide-react-native/icons/qr-code";
import { useTranslation } from "react-i18next";
import { Banner, Placard, QueryFrame } from "../../../components/feedback";
import { Card, Column, Divider, FactRow, PageFrame, QrCode, Text } from "../../../components/ui";
import { useDates, usePagedRead, useRead, useSocketEvent } from "../../../hooks";
import { go, type PageProps } from "../../../navigation";
import { hasPass } from "../services/passes";

const SHORT_LABEL = 5;

export function PassPage({ outingId }: PageProps<"Pass">) {
  const { t } = useTranslation("booking");
  const dates = useDates();
  const { data: outing, dataUpdatedAt, error, refetch } = useRead(api.getOuting, { params: { id: outingId } });
  useSocketEvent("outing:changed", (change) => void (change.outingId === outingId && refetch()));

  // Offline, whichever of the two was read last knows best.
  const kept = usePagedRead(api.listMyBookings);
  const listed = kept.data?.find((booking) => booking.outingId === outingId && hasPass(booking));
  const data = listed && kept.dataUpdatedAt > dataUpdatedAt ? { booking: listed, event: listed.event } : outing;
  const toOuting = { label: t("openOuting"), onPress: () => go.backTo("Outing", { outingId }) };

  return (
    <QueryFrame query={{ data, error, refetch }}>
      {({ booking, event: { title, startsAt, venue } }) => (
        <PageFrame onRefresh={refetch}>
          {booking && hasPass(booking) ? (
            <Card gap="lg">
              <Column gap="none">
                <Text variant={booking.table.label.length > SHORT_LABEL ? "title" : "amount"} center role="heading">
                  {t("table.name", { label: booking.table.label })}
                </Text>
                <Text color="inkSoft" center numberOfLines={2}>
                  {title}
                </Text>
              </Column>
              <QrCode value={booking.passCode} label={t("pass.code", { label: booking.table.label })} />
              {booking.checkedInAt ? (
                <Banner
                  tone="success"
                  message={t("pass.checkedIn", { time: dates.time(booking.checkedInAt, venue.timeZone) })}
                />
              ) : (
                <Text variant="caption" color="inkSoft" center>
                  {t("pass.show")}
                </Text>
              )}
              <Divider />
              <Column gap="md">
                <Column gap="none">
                  <Text bold>{venue.name}</Text>
                  <Text variant="caption" color="inkSoft" selectable>
                    {venue.address}
                  </Text>
                </Column>
                <FactRow label={t("pass.when")} value={dates.start(startsAt, venue.timeZone)} />
                <FactRow label={t("table.capacity")} value={t("table.people", { count: booking.table.capacity })} />
                {booking.manager && <FactRow label={t("pass.manager")} value={booking.manager.nickname} />}
              </Column>
            </Card>
          ) : (
            <Placard icon={QrIcon} title={t("pass.none")} message={t("pass.noneDetail")} action={toOuting} />
          )}
        </PageFrame>
      )}
    </QueryFrame>
  );
}
