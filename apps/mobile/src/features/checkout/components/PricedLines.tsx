import { formatYuan, type Quote } from "@nightlife/contract";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Card, Column, Divider, FactRow, Row, Text } from "../../../components/ui";
import { sizes } from "../../../constants/tokens";
import { useDates } from "../../../hooks";
import { EventPoster } from "../../events/components/EventPoster";

type PricedLinesProps = {
  priced: Pick<Quote, "kind" | "lines" | "discountFen" | "amountFen" | "event">;
  /** Goes between the lines and the total. */
  children?: ReactNode;
};

/** What a quote or an order is for, and what it comes to. */
export function PricedLines({ priced: { kind, lines, discountFen, amountFen, event }, children }: PricedLinesProps) {
  const { t } = useTranslation("checkout");
  const dates = useDates();
  return (
    <Card gap="md">
      <Row gap="md">
        <EventPoster event={event} width={sizes.touch} />
        <Column gap="none" grow>
          <Text variant="heading" numberOfLines={2}>
            {event.title}
          </Text>
          <Text variant="caption" color="inkSoft" numberOfLines={2}>
            {dates.start(event.startsAt, event.venue.timeZone)} · {event.venue.name}
          </Text>
        </Column>
      </Row>
      <Divider />
      {lines.map(({ label, qty, unitFen }, index) => (
        <FactRow
          key={index}
          label={t(`line.${kind}`, { label })}
          detail={qty > 1 ? `${qty} × ${formatYuan(unitFen)}` : undefined}
          fen={qty * unitFen}
        />
      ))}
      {discountFen > 0 && <FactRow label={t("coupon.discount")} fen={-discountFen} color="success" />}
      {children}
      <Divider />
      <FactRow strong testID="total" label={t("total")} fen={amountFen} />
    </Card>
  );
}
