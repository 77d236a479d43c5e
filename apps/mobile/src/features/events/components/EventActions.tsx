import type { EventDetail } from "@nightlife/contract";
import { useTranslation } from "react-i18next";
import { Button, Row } from "../../../components/ui";
import { go } from "../../../navigation";
import { ticketsLeft } from "../services/events.service";

type EventActionsProps = { event: EventDetail; started: boolean };

/** Tables and outings close at the start, which leaves tickets. */
export function EventActions({ event: { id: eventId, tiers, tableCount }, started }: EventActionsProps) {
  const { t } = useTranslation("events");
  const offersTables = !started && tableCount > 0;
  const soldOut = tiers.every((tier) => ticketsLeft(tier) === 0);
  return (
    <>
      <Row align="stretch">
        {tiers.length > 0 && (
          <Button
            grow
            needsNetwork
            variant={offersTables ? "outlined" : "filled"}
            label={t(soldOut ? "tier.soldOut" : "buyTickets")}
            disabled={soldOut}
            onPress={() => go.to("BuyTickets", { eventId })}
          />
        )}
        {!started && (
          <Button
            grow
            needsNetwork
            variant={offersTables || tiers.length > 0 ? "outlined" : "filled"}
            label={t("startOuting")}
            onPress={() => go.to("StartOuting", { eventId })}
          />
        )}
      </Row>
      {offersTables && (
        <Button needsNetwork label={t("chooseTable")} onPress={() => go.to("VenueMap", { eventId, pick: "tables" })} />
      )}
    </>
  );
}
