import { api } from "@nightlife/contract";
import { useTranslation } from "react-i18next";
import { QueryFrame, toast } from "../../../components/feedback";
import { useDraft, useIfOnTop, useRead } from "../../../hooks";
import { go, type PageProps } from "../../../navigation";
import { OutingForm, type OutingValues } from "../components/OutingForm";
import { useOutingWrite } from "../hooks/useOutingWrite";
import { outingInput } from "../services/outings.service";

export function EditOutingPage({ outingId }: PageProps<"EditOuting">) {
  const { t } = useTranslation(["outings", "common"]);
  const ifOnTop = useIfOnTop();
  const query = useRead(api.getOuting, outingInput(outingId));
  const [edits, saveEdits, discardEdits] = useDraft<Partial<OutingValues>>(`outing ${outingId}`, {});
  const change = useOutingWrite(api.changeOuting);

  async function save(body: OutingValues) {
    await change.mutateAsync({ params: { id: outingId }, body });
    discardEdits();
    toast.show(t("form.saved"));
    ifOnTop(go.back);
  }

  return (
    <QueryFrame query={query}>
      {({ title, note, maxPeople, booking }) => (
        <OutingForm
          initial={{ title, note, maxPeople, ...edits }}
          submitLabel={t("common:save")}
          onSubmit={save}
          onEdit={(edit) => saveEdits((current) => ({ ...current, ...edit }))}
          peopleHint={booking ? t("form.tableSeats", booking.table) : undefined}
        />
      )}
    </QueryFrame>
  );
}
