import { api } from "@nightlife/contract";
import Lock from "lucide-react-native/icons/lock";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Banner, QueryFrame } from "../../../components/feedback";
import { Button } from "../../../components/ui";
import { useDraft, useIfOnTop, useRead } from "../../../hooks";
import { go, type PageProps } from "../../../navigation";
import { EventRow } from "../../events/components/EventRow";
import { EventChooser } from "../components/EventChooser";
import { OutingForm, type OutingValues } from "../components/OutingForm";
import { useOutingWrite } from "../hooks/useOutingWrite";

const BLANK: OutingValues = { title: "", maxPeople: 4, note: "" };

export function StartOutingPage({ eventId: givenEventId }: PageProps<"StartOuting">) {
  const { t } = useTranslation("outings");
  const ifOnTop = useIfOnTop();
  const [eventId = "", setEventId] = useState(givenEventId);
  const [draft, saveDraft, discardDraft] = useDraft("new outing", BLANK);
  const event = useRead(api.getEvent, { params: { id: eventId } }, { enabled: eventId !== "" });
  const start = useOutingWrite(api.startOuting);

  async function create(values: OutingValues) {
    const { id } = await start.mutateAsync({ body: { ...values, eventId } });
    discardDraft();
    ifOnTop(() => go.replace("Outing", { outingId: id }));
  }

  if (!eventId) return <EventChooser onChoose={setEventId} />;
  const change = <Button variant="quiet" compact label={t("form.changeEvent")} onPress={() => setEventId(undefined)} />;
  return (
    <OutingForm
      initial={draft}
      submitLabel={t("form.create")}
      onSubmit={create}
      onEdit={(edit) => saveDraft((current) => ({ ...current, ...edit }))}
      above={
        <QueryFrame inline query={event}>
          {(chosen) => <EventRow event={chosen} corner={change} />}
        </QueryFrame>
      }
      below={<Banner icon={Lock} message={t("form.startsPrivate")} />}
    />
  );
}
