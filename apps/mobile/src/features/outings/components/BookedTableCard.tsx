import type { Booking, Outing } from "@nightlife/contract";
import { useTranslation } from "react-i18next";
import { Badge, Card, Column, Divider, FactRow, Portrait, Row, Text } from "../../../components/ui";
import { useDates } from "../../../hooks";
import { useNickname } from "../hooks/useNickname";
import { isFinished } from "../services/standing";

const TONES = { held: "warning", locked: "success", seated: "accent", closed: "neutral", cancelled: "danger" } as const;

type BookedTableCardProps = { outing: Outing; booking: Booking };

export function BookedTableCard({ outing, booking }: BookedTableCardProps) {
  const { t } = useTranslation("outings");
  const dates = useDates();
  const nameOf = useNickname();
  const { table, state, managerExpectedAt } = booking;
  const manager = state === "cancelled" ? null : booking.manager;
  return (
    <Card>
      <Row align="flex-start">
        <Column gap="none" grow>
          <Text variant="heading" role="heading">
            {t("table", { label: table.label })}
          </Text>
          <Text variant="caption" color="inkSoft">
            {t("booking.seats", { capacity: table.capacity })}
          </Text>
        </Column>
        <Badge label={t(`booking.states.${state}`)} tone={TONES[state]} />
      </Row>
      <FactRow label={t("booking.minSpend")} fen={table.minSpendFen} />
      <FactRow label={t("booking.deposit")} fen={table.depositFen} />
      {outing.shareFen > 0 && !isFinished(outing) && <FactRow label={t("booking.share")} fen={outing.shareFen} />}
      {(manager || state === "locked") && <Divider />}
      {manager ? (
        <Row gap="md">
          <Portrait person={manager} />
          <Column gap="none" grow>
            <Text bold>{nameOf(manager)}</Text>
            <Text variant="caption" color="inkSoft">
              {t(outing.joined ? "booking.manager" : "booking.tableManager")}
            </Text>
          </Column>
        </Row>
      ) : (
        state === "locked" && (
          <Text variant="caption" color="inkSoft">
            {managerExpectedAt
              ? t("booking.managerAt", { time: dates.dayAndTime(managerExpectedAt, outing.event.venue.timeZone) })
              : t("booking.managerSoon")}
          </Text>
        )
      )}
    </Card>
  );
}
