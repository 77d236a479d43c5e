import { api, type FloorTable } from "@nightlife/contract";
import { useTranslation } from "react-i18next";
import { Banner } from "../../../components/feedback";
import { Button, Sheet, Text } from "../../../components/ui";
import { useSchemaForm, useWrite } from "../../../hooks";
import { closeUnlessEdited } from "../../bills/services/closeUnlessEdited";
import { retryItems } from "../services/unsentItems.service";
import { ReasonField } from "./ReasonField";

type ReopenSheetProps = { table: FloorTable; onClose: () => void };

export function ReopenSheet({ table: { outingId, tableLabel }, onClose }: ReopenSheetProps) {
  const { t } = useTranslation("floor");
  const form = useSchemaForm(api.reopenBill.body, { reason: "" });
  const { isDirty } = form.formState;
  const reopen = useWrite(api.reopenBill, {
    refreshes: [api.getFloor, api.getBill],
    onSuccess: () => {
      retryItems((item) => item.outingId === outingId);
      onClose();
    },
  });
  const submit = form.submit((body) => reopen.mutateAsync({ params: { id: outingId }, body }));
  const actions = (
    <>
      <Banner tone="danger" message={form.failure} />
      <Button needsNetwork label={t("table.reopen")} busy={form.busy} onPress={submit} />
    </>
  );
  return (
    <Sheet
      visible
      title={t("table.named", { table: tableLabel })}
      onClose={() => closeUnlessEdited(isDirty, onClose)}
      actions={actions}
    >
      <Text color="inkSoft">{t("table.reopenDetail")}</Text>
      <ReasonField
        form={form}
        name="reason"
        label={t("item.reason")}
        usual={[t("item.lateItems"), t("item.wrongPrice")]}
      />
    </Sheet>
  );
}
