import { phrase, refusals, type EventDetail, type VenueMap } from "@nightlife/contract";
import { useMemo, useState } from "react";
import { Banner } from "../../../components/feedback";
import { PageFrame } from "../../../components/ui";
import { useLanguage } from "../../../hooks";
import { serverNow } from "../../../services";
import { useChoices } from "../hooks/useChoices";
import { useSeatHolds } from "../hooks/useSeatHolds";
import { ANY_TABLE, fits, marksOf, type Mark, type PlaceKind } from "../services/marks";
import { planOf } from "../services/plan";
import { HeldTableBar } from "./HeldTableBar";
import { LoadedPlan } from "./LoadedPlan";
import { PickerControls } from "./PickerControls";
import { SeatList } from "./SeatList";
import { SeatsBar } from "./SeatsBar";
import { TableList } from "./TableList";
import { TableSheet } from "./TableSheet";
import { TablesBar } from "./TablesBar";

/** Tables are sold until the doors open, and seats until the end. */
function whyClosed({ status, startsAt, endsAt }: EventDetail, kind: PlaceKind) {
  if (Date.parse(endsAt) <= serverNow()) return refusals.event_ended;
  if (status !== "onSale") return refusals.event_not_on_sale;
  if (kind === "tables" && Date.parse(startsAt) <= serverNow()) return refusals.event_started;
}

type PlacePickerProps = {
  event: EventDetail;
  map: VenueMap;
  outingId?: string;
  pick?: PlaceKind;
  onRefresh: () => unknown;
};

export function PlacePicker({ event, map, outingId, pick = "tables", onRefresh }: PlacePickerProps) {
  const language = useLanguage();
  // An outing came here for its table.
  const both = map.tables.length > 0 && map.seats.length > 0 && !outingId;
  const firstKind = both ? pick : map.tables.length > 0 ? "tables" : "seats";
  const [choices, choose] = useChoices(firstKind, { ...ANY_TABLE, ...map.wish });
  const { kind, asList, filter, tierId } = choices;
  const [tableId, setTableId] = useState<string>();
  const { toggle, pendingSeatIds } = useSeatHolds(event.id);
  const plan = useMemo(() => planOf(map.layoutJson), [map.layoutJson]);

  const closed = whyClosed(event, kind);
  const table = map.tables.find(({ id }) => id === tableId);

  const onPick = ({ id }: Mark) => {
    const seat = map.seats.find((candidate) => candidate.id === id);
    if (seat && kind === "seats") return void toggle(seat);
    if (both) choose({ kind: seat ? "seats" : "tables" });
    if (!seat) setTableId(id);
  };

  const header = <PickerControls choices={choices} choose={choose} both={both} tiers={event.tiers} />;
  const holding = map.tables.find(({ state, bookingId }) => state === "held" && bookingId);
  const fitting = map.tables.filter((listed) => listed.bookingId || fits(listed, filter));
  const clearFilter = () => choose({ filter: ANY_TABLE });
  const bar = () => {
    if (holding?.bookingId && kind === "tables") return <HeldTableBar table={holding} bookingId={holding.bookingId} />;
    if (closed) return <Banner message={phrase(closed, language)} />;
    if (kind === "seats") {
      const mine = map.seats.filter((seat) => seat.mine);
      const anyFree = map.seats.some(({ state }) => state === "free");
      return <SeatsBar mine={mine} tiers={event.tiers} anyFree={anyFree} settling={pendingSeatIds.length > 0} />;
    }
    // An empty list says it all.
    if (asList && fitting.length === 0) return null;
    return <TablesBar eventId={event.id} map={map} filter={filter} onClearFilter={clearFilter} />;
  };

  const places = () => {
    if (!asList) {
      const marks = marksOf(map, plan, { kind, filter, tierId, pendingSeatIds });
      return <LoadedPlan plan={plan} marks={marks} kind={kind} onPick={onPick} />;
    }
    if (kind === "tables") {
      return (
        <TableList
          tables={fitting}
          onClearFilter={clearFilter}
          onPick={({ id }) => setTableId(id)}
          onRefresh={onRefresh}
        />
      );
    }
    const seats = map.seats.filter((seat) => !tierId || seat.tierId === tierId);
    return <SeatList seats={seats} tiers={event.tiers} onPick={toggle} onRefresh={onRefresh} />;
  };

  return (
    <PageFrame scroll={false} header={header} actions={bar()}>
      {places()}
      {table && (
        <TableSheet
          table={table}
          event={event}
          cutOffAt={map.cutOffAt}
          outingId={outingId}
          partySize={filter.partySize}
          heldLabel={holding?.label}
          closed={!!closed}
          onClose={() => setTableId(undefined)}
        />
      )}
    </PageFrame>
  );
}
