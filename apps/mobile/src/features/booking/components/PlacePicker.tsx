import { phrase, refusals, type EventDetail, type VenueMap } from "@nightlife/contract";
import List from "lucide-react-native/icons/list";
import MapIcon from "lucide-react-native/icons/map";
import { useEffect, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, Platform } from "react-native";
import { Banner } from "../../../components/feedback";
import { Column, IconButton, PageFrame, Row, Segments } from "../../../components/ui";
import { useLanguage } from "../../../hooks";
import { serverNow } from "../../../services";
import { useSeatHolds } from "../hooks/useSeatHolds";
import { ANY_TABLE, fits, marksOf, type Mark, type PlaceKind, type TableFilter } from "../services/marks";
import { planOf } from "../services/plan";
import { LoadedPlan } from "./LoadedPlan";
import { SeatList } from "./SeatList";
import { SeatsBar } from "./SeatsBar";
import { TableFilters } from "./TableFilters";
import { TableList } from "./TableList";
import { TableSheet } from "./TableSheet";
import { TablesBar } from "./TablesBar";
import { TierChips } from "./TierChips";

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
  const { t } = useTranslation("booking");
  const language = useLanguage();
  // An outing came here for its table.
  const both = map.tables.length > 0 && map.seats.length > 0 && !outingId;
  const [chosenKind, setKind] = useState(pick);
  const kind = both ? chosenKind : map.tables.length > 0 ? "tables" : "seats";
  const [asList, setAsList] = useState(false);
  const [filter, setFilter] = useState<TableFilter>({ ...ANY_TABLE, ...map.wish });
  const [tierId, setTierId] = useState<string | null>(null);
  const [tableId, setTableId] = useState<string>();
  const { toggle, pendingSeatIds } = useSeatHolds(event.id);
  const plan = useMemo(() => planOf(map.layoutJson), [map.layoutJson]);

  useEffect(() => {
    // A browser can't tell, and always answers yes.
    if (Platform.OS !== "web") void AccessibilityInfo.isScreenReaderEnabled().then((on) => on && setAsList(true));
  }, []);

  const closed = whyClosed(event, kind);
  const table = map.tables.find(({ id }) => id === tableId);

  const onPick = ({ id }: Mark) => {
    const seat = map.seats.find((candidate) => candidate.id === id);
    if (seat && kind === "seats") return void toggle(seat);
    setKind(seat ? "seats" : "tables");
    if (!seat) setTableId(id);
  };

  const header = (
    <>
      {both && (
        <Segments
          value={kind}
          onChange={setKind}
          options={[
            { value: "tables", label: t("tables") },
            { value: "seats", label: t("seats.title") },
          ]}
        />
      )}
      <Row gap="lg">
        <Column grow>
          {kind === "tables" ? (
            <TableFilters filter={filter} onChange={setFilter} />
          ) : (
            <TierChips tiers={event.tiers} tierId={tierId} onChange={setTierId} />
          )}
        </Column>
        <IconButton
          variant="tinted"
          icon={asList ? MapIcon : List}
          label={t(asList ? "map.asMap" : "map.asList")}
          onPress={() => setAsList(!asList)}
        />
      </Row>
    </>
  );

  const holding = map.tables.find(({ state, bookingId }) => state === "held" && bookingId);
  const bar = () => {
    if (closed && !holding) return <Banner message={phrase(closed, language)} />;
    if (kind === "tables") return <TablesBar eventId={event.id} map={map} filter={filter} />;
    return <SeatsBar seats={map.seats} tiers={event.tiers} settling={pendingSeatIds.length > 0} />;
  };

  const places = () => {
    if (!asList) {
      const marks = marksOf(map, plan, { kind, filter, tierId, pendingSeatIds });
      return <LoadedPlan plan={plan} marks={marks} kind={kind} onPick={onPick} />;
    }
    if (kind === "tables") {
      const tables = map.tables.filter((listed) => listed.bookingId || fits(listed, filter));
      return <TableList tables={tables} onPick={({ id }) => setTableId(id)} onRefresh={onRefresh} />;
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
