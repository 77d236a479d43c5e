import { api, formatYuan, limits, type EventDetail } from "@nightlife/contract";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Banner, QueryFrame } from "../../../components/feedback";
import { Button, CheckRow, Column, PageFrame, SectionHeading, Stepper, Text } from "../../../components/ui";
import { useRead, useServerNow } from "../../../hooks";
import { go, type PageProps } from "../../../navigation";
import { ClosedBanner } from "../../events/components/ClosedBanner";
import { EventRow } from "../../events/components/EventRow";
import { useTierNote } from "../../events/hooks/useTierNote";
import { sellsTickets, stageOfEvent, ticketsLeft } from "../../events/services/events.service";

export function BuyTicketsPage({ eventId }: PageProps<"BuyTickets">) {
  const query = useRead(api.getEvent, { params: { id: eventId } });
  return <QueryFrame query={query}>{(event) => <TierChoice event={event} onRefresh={query.refetch} />}</QueryFrame>;
}

type TierChoiceProps = { event: EventDetail; onRefresh: () => unknown };

function TierChoice({ event, onRefresh }: TierChoiceProps) {
  const { t } = useTranslation("tickets");
  const noteOf = useTierNote();
  const stage = stageOfEvent(event, useServerNow(5000));
  const [chosenId, choose] = useState<string>();
  const [qty, setQty] = useState(1);

  const available = sellsTickets(stage) ? event.tiers.filter((tier) => ticketsLeft(tier) > 0) : [];
  const chosen = available.find(({ id }) => id === chosenId) ?? available[0];
  const max = chosen ? Math.min(limits.seatsPerHold, ticketsLeft(chosen)) : 0;
  const inRange = qty >= 1 && qty <= max;

  const action = chosen?.seated ? (
    <Button
      needsNetwork
      label={t("buy.pickSeats")}
      onPress={() => go.to("VenueMap", { eventId: event.id, pick: "seats" })}
    />
  ) : (
    chosen && (
      <Button
        needsNetwork
        disabled={!inRange}
        label={t("buy.checkout", { amount: formatYuan(chosen.priceFen * qty) })}
        onPress={() => go.to("Checkout", { kind: "ticket", tierId: chosen.id, qty })}
      />
    )
  );

  return (
    <PageFrame onRefresh={onRefresh} actions={action}>
      <EventRow event={event} />
      {!sellsTickets(stage) && <ClosedBanner stage={stage} />}
      {event.tiers.length === 0 ? (
        <Banner message={t("buy.none")} />
      ) : (
        <Column gap="xs" role="radiogroup" aria-label={t("buy.tier")}>
          <SectionHeading title={t("buy.tier")} />
          {event.tiers.map((tier) => (
            <CheckRow
              key={tier.id}
              radio
              label={tier.name}
              detail={noteOf(tier)}
              checked={tier === chosen}
              disabled={!available.includes(tier)}
              onChange={() => choose(tier.id)}
              trailing={
                <Text bold tabular>
                  {formatYuan(tier.priceFen)}
                </Text>
              }
            />
          ))}
        </Column>
      )}
      {chosen && !chosen.seated && (
        <Stepper
          label={t("buy.quantity")}
          value={qty}
          min={1}
          max={max}
          onChange={setQty}
          error={inRange ? undefined : t("buy.range", { max })}
        />
      )}
      <Text variant="caption" color="inkSoft">
        {t("buy.terms")}
      </Text>
    </PageFrame>
  );
}
