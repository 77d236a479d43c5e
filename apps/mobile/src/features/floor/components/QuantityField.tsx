import { limits } from "@nightlife/contract";
import { useController, type Control, type FieldValues, type Path } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Stepper } from "../../../components/ui";

type QuantityFieldProps<Typed extends FieldValues, Parsed> = {
  form: { control: Control<Typed, unknown, Parsed> };
  name: NoInfer<Path<Typed>>;
};

export function QuantityField<Typed extends FieldValues, Parsed>({ form, name }: QuantityFieldProps<Typed, Parsed>) {
  const { t } = useTranslation("floor");
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <Stepper
      label={t("item.qty")}
      min={1}
      max={limits.itemQty}
      value={Number(field.value)}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}
