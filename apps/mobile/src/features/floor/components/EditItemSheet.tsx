import { api, type Bill, type BillItem } from "@nightlife/contract";
import { useTranslation } from "react-i18next";
import { Banner } from "../../../components/feedback";
import { Button, FormField, Sheet } from "../../../components/ui";
import { useSchemaForm, useWrite } from "../../../hooks";
import { amountOf } from "../../bills/services/figures";
import { confirmAmount } from "../services/confirmAmount";
import { asTyped, correctionForm } from "../services/itemForm";
import { QuantityField } from "./QuantityField";
import { ReasonField } from "./ReasonField";

type EditItemSheetProps = { bill: Bill; item: BillItem; onClose: () => void };

export function EditItemSheet({ bill, item, onClose }: EditItemSheetProps) {
  const { t } = useTranslation("floor");
  const form = useSchemaForm(correctionForm, { ...asTyped(item), reason: "" });
  const edit = useWrite(api.editItem, { refreshes: [api.getBill], onSuccess: onClose });
  const save = form.submit(async (body) => {
    if (amountOf(body) <= amountOf(item) || (await confirmAmount(body, bill.minSpendFen)))
      await edit.mutateAsync({ params: { id: bill.outingId, itemId: item.id }, body });
  });
  const button = <Button needsNetwork label={t("item.saveEdit")} busy={form.busy} onPress={save} />;
  return (
    <Sheet visible title={item.name} onClose={onClose} actions={button}>
      <FormField form={form} name="name" label={t("item.name")} />
      <FormField form={form} name="unitFen" amount label={t("item.price")} />
      <QuantityField form={form} name="qty" />
      <ReasonField form={form} name="reason" usual={[t("item.wrongCount"), t("item.wrongPrice")]} />
      <Banner tone="danger" message={form.failure} />
    </Sheet>
  );
}
