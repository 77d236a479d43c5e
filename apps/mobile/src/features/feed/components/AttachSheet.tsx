import { api } from "@nightlife/contract";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { QueryFrame } from "../../../components/feedback";
import { SearchBox, Segments, Sheet, Text } from "../../../components/ui";
import { useMe, usePagedRead } from "../../../hooks";
import { EventRow } from "../../events/components/EventRow";
import type { Attachment } from "../services/postDraft.service";

type AttachSheetProps = { onPick: (attachment: Attachment) => void; onClose: () => void };

export function AttachSheet({ onPick, onClose }: AttachSheetProps) {
  const { t } = useTranslation("feed", { keyPrefix: "compose" });
  const me = useMe();
  const [kind, setKind] = useState<"myOutings" | "events">("myOutings");
  const [q, setQ] = useState("");
  const isEvents = kind === "events";
  const outings = usePagedRead(api.listOutings, { query: { initiatorId: me.id } });
  const events = usePagedRead(api.listEvents, { query: { q } }, { enabled: isEvents, keepPrevious: true });
  const data: Attachment[] | undefined = isEvents
    ? events.data?.map((event) => ({ title: event.title, event }))
    : outings.data?.map(({ id, title, event }) => ({ title, event, outingId: id }));

  return (
    <Sheet visible title={t("attach")} onClose={onClose}>
      <Segments
        options={(["myOutings", "events"] as const).map((value) => ({ value, label: t(value) }))}
        value={kind}
        onChange={(next) => {
          setKind(next);
          setQ("");
        }}
      />
      {isEvents && <SearchBox label={t("searchEvents")} onSearch={setQ} />}
      <QueryFrame inline query={{ ...(isEvents ? events : outings), data }}>
        {(choices) =>
          choices.length === 0 ? (
            <Text color="inkSoft">{t(isEvents ? "noEvents" : "noOutings")}</Text>
          ) : (
            choices.map((choice) => (
              <EventRow
                key={choice.outingId ?? choice.event.id}
                event={{ ...choice.event, title: choice.title }}
                onPress={() => onPick(choice)}
              />
            ))
          )
        }
      </QueryFrame>
    </Sheet>
  );
}
