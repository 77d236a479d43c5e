import { useController, type Control, type FieldValues, type Path } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Chip, ChipRow, Column, FormField } from "../../../components/ui";

type ReasonFieldProps<Typed extends FieldValues, Parsed> = {
  form: { control: Control<Typed, unknown, Parsed> };
  name: NoInfer<Path<Typed>>;
  label: string;
  /** Ready-made reasons, for one hand. */
  usual: string[];
};

export function ReasonField<Typed extends FieldValues, Parsed>({
  form,
  name,
  label,
  usual,
}: ReasonFieldProps<Typed, Parsed>) {
  const { t } = useTranslation("floor");
  const { field } = useController({ control: form.control, name });
  return (
    <Column gap="none">
      <FormField form={form} name={name} label={label} hint={t("item.reasonHint")} />
      <ChipRow wrap>
        {usual.map((reason) => (
          <Chip key={reason} label={reason} selected={field.value === reason} onPress={() => field.onChange(reason)} />
        ))}
      </ChipRow>
    </Column>
  );
}
