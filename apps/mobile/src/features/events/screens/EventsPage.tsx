import { api } from "@nightlife/contract";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import SearchX from "lucide-react-native/icons/search-x";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { PageFrame, SearchBox } from "../../../components/ui";
import { usePagedRead } from "../../../hooks";
import { refresh } from "../../../services";
import { EventFilterChips, type ChipFilters } from "../components/EventFilterChips";
import { EventListing } from "../components/EventListing";

export function EventsPage() {
  const { t } = useTranslation("events");
  const [chosen, setChosen] = useState<ChipFilters>({});
  const [search, setSearch] = useState("");
  const [clearings, setClearings] = useState(0);
  const q = search || undefined;
  const list = usePagedRead(api.listEvents, { query: { ...chosen, q } }, { keepPrevious: true });

  function clearFilters() {
    setChosen({});
    setSearch("");
    setClearings(clearings + 1);
  }

  const empty =
    q || chosen.city || chosen.date
      ? {
          icon: SearchX,
          title: t("list.noMatchTitle"),
          message: t("list.noMatchMessage"),
          action: { label: t("list.clearFilters"), onPress: clearFilters },
        }
      : { icon: CalendarDays, title: t("list.emptyTitle"), message: t("list.emptyMessage") };

  const filters = (
    <>
      <SearchBox key={clearings} label={t("list.search")} onSearch={setSearch} />
      <EventFilterChips chosen={chosen} onChange={setChosen} />
    </>
  );

  return (
    <PageFrame scroll={false} header={filters}>
      {/* A new search starts from the top. */}
      <EventListing
        key={JSON.stringify([chosen, q])}
        list={list}
        empty={empty}
        onRefresh={() => Promise.all([list.refetch(), refresh(api.getEventChoices)])}
      />
    </PageFrame>
  );
}
