import { api } from "@nightlife/contract";
import { useEffect } from "react";
import { QueryFrame } from "../../../components/feedback";
import { PageFrame } from "../../../components/ui";
import { useRead, useServerNow } from "../../../hooks";
import type { PageProps } from "../../../navigation";
import { refresh } from "../../../services";
import { prefetchMap } from "../../booking/services/prefetchMap";
import { PublicOutings } from "../components/PublicOutings";
import { ClosedBanner } from "../../events/components/ClosedBanner";
import { EventActions } from "../../events/components/EventActions";
import { EventIntro } from "../../events/components/EventIntro";
import { LineUp } from "../../events/components/LineUp";
import { PriceList } from "../../events/components/PriceList";
import { sellsTickets, stageOfEvent } from "../../events/services/events.service";

export function EventPage({ eventId }: PageProps<"Event">) {
  const query = useRead(api.getEvent, { params: { id: eventId } });
  const now = useServerNow(5000);

  const { status, tableCount = 0, tiers = [] } = query.data ?? {};
  const hasMap = status === "onSale" && (tableCount > 0 || tiers.some(({ seated }) => seated));
  useEffect(() => {
    if (hasMap) prefetchMap(eventId);
  }, [hasMap, eventId]);

  return (
    <QueryFrame query={query}>
      {(event) => {
        const stage = stageOfEvent(event, now);
        const hasActions = stage === "upcoming" || (stage === "started" && event.tiers.length > 0);
        return (
          <PageFrame
            gap="xl"
            onRefresh={() => Promise.all([query.refetch(), refresh(api.listOutings, { query: { eventId } })])}
            actions={hasActions && <EventActions event={event} started={stage === "started"} />}
          >
            <ClosedBanner stage={stage} />
            <EventIntro event={event} />
            <LineUp performers={event.performers} />
            {(sellsTickets(stage) || stage === "draft") && <PriceList event={event} />}
            {stage === "upcoming" && <PublicOutings eventId={eventId} />}
          </PageFrame>
        );
      }}
    </QueryFrame>
  );
}
