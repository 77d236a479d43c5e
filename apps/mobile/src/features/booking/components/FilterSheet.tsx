import { limits, plainYuan, typedYuan, wholeNumber } from "@nightlife/contract";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { Button, FormField, Row, Sheet, Stepper } from "../../../components/ui";
import { useSchemaForm } from "../../../hooks";
import { ANY_TABLE, type TableFilter } from "../services/marks";

const filterFields = z.object({
  partySize: wholeNumber(1, limits.people.max),
  budgetFen: z
    .string()
    .transform((typed) => typed.trim() || null)
    .pipe(typedYuan.nullable()),
});

type FilterSheetProps = { filter: TableFilter; onDone: (filter: TableFilter) => void };

export function FilterSheet({ filter, onDone }: FilterSheetProps) {
  const { t } = useTranslation(["booking", "common"]);
  const form = useSchemaForm(filterFields, {
    partySize: filter.partySize,
    budgetFen: filter.budgetFen === null ? "" : plainYuan(filter.budgetFen),
  });
  const { field, fieldState } = useController({ control: form.control, name: "partySize" });
  const actions = (
    <Row>
      <Button grow variant="outlined" label={t("common:clear")} onPress={() => onDone(ANY_TABLE)} />
      <Button grow label={t("filter.apply")} onPress={form.submit(onDone)} />
    </Row>
  );
  return (
    <Sheet visible title={t("filter.title")} onClose={() => onDone(filter)} actions={actions}>
      <Stepper
        label={t("filter.party")}
        min={1}
        max={limits.people.max}
        value={Number(field.value)}
        error={fieldState.error?.message}
        onChange={field.onChange}
      />
      <FormField amount form={form} name="budgetFen" label={t("filter.budget")} hint={t("filter.budgetHint")} />
    </Sheet>
  );
}
