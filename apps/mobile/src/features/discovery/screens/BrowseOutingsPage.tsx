import { api, type OutingFilters } from "@nightlife/contract";
import SearchX from "lucide-react-native/icons/search-x";
import Users from "lucide-react-native/icons/users";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ListFrame } from "../../../components/feedback";
import { PageFrame, SearchBox } from "../../../components/ui";
import { usePagedRead } from "../../../hooks";
import { OutingCard } from "../../outings/components/OutingCard";
import { StartOutingButton } from "../../outings/components/StartOutingButton";
import { OutingFilterChips } from "../components/OutingFilterChips";
import { useLiveSeats } from "../hooks/useLiveSeats";

export function BrowseOutingsPage() {
  const { t } = useTranslation("discovery");
  const [filters, setFilters] = useState<OutingFilters>({});
  const [timesCleared, setTimesCleared] = useState(0);
  const list = usePagedRead(api.listOutings, { query: filters }, { keepPrevious: true });
  const data = useLiveSeats(list.data);

  const change = (changed: OutingFilters) => setFilters((current) => ({ ...current, ...changed }));
  const clear = () => {
    setFilters({});
    setTimesCleared(timesCleared + 1);
  };
  const empty = Object.values(filters).some((value) => value !== undefined)
    ? { icon: SearchX, title: t("noMatch"), message: t("noMatchHint"), action: { label: t("clear"), onPress: clear } }
    : { icon: Users, title: t("empty"), message: t("emptyHint") };

  const header = (
    <>
      <SearchBox key={timesCleared} label={t("search")} onSearch={(q) => change({ q: q || undefined })} />
      <OutingFilterChips filters={filters} onChange={change} />
    </>
  );
  return (
    <PageFrame scroll={false} header={header} actions={<StartOutingButton />}>
      {/* A new search starts from the top. */}
      <ListFrame
        key={JSON.stringify(filters)}
        list={{ ...list, data }}
        renderItem={(outing) => <OutingCard outing={outing} />}
        empty={empty}
      />
    </PageFrame>
  );
}
