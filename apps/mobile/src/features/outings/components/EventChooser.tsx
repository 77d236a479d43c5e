import { api } from "@nightlife/contract";
import CalendarSearch from "lucide-react-native/icons/calendar-search";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ListFrame } from "../../../components/feedback";
import { PageFrame, SearchBox, SectionHeading } from "../../../components/ui";
import { usePagedRead } from "../../../hooks";
import { serverNow } from "../../../services";
import { EventRow } from "../../events/components/EventRow";

type EventChooserProps = { onChoose: (eventId: string) => void };

export function EventChooser({ onChoose }: EventChooserProps) {
  const { t } = useTranslation("outings");
  const [q, setQ] = useState("");
  const list = usePagedRead(api.listEvents, { query: { q } }, { keepPrevious: true });
  const notStarted = list.data?.filter(({ startsAt }) => Date.parse(startsAt) > serverNow());
  const header = (
    <>
      <SectionHeading title={t("form.pickEvent")} />
      <SearchBox label={t("form.searchEvents")} onSearch={setQ} />
    </>
  );
  return (
    <PageFrame scroll={false} header={header}>
      <ListFrame
        list={{ ...list, data: notStarted }}
        renderItem={(event) => <EventRow event={event} onPress={() => onChoose(event.id)} />}
        empty={{ icon: CalendarSearch, title: t("form.noEvents"), message: t("form.noEventsHint") }}
      />
    </PageFrame>
  );
}
