import type { Control, FieldValues, Path } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FormField } from "../../../components/ui";

type NameAndPriceFieldsProps<Typed extends FieldValues, Parsed> = {
  form: { control: Control<Typed, unknown, Parsed>; setFocus: (name: NoInfer<Path<Typed>>) => void };
  name: NoInfer<Path<Typed>>;
  price: NoInfer<Path<Typed>>;
  onType?: () => void;
};

export function NameAndPriceFields<Typed extends FieldValues, Parsed>({
  form,
  name,
  price,
  onType,
}: NameAndPriceFieldsProps<Typed, Parsed>) {
  const { t } = useTranslation("floor");
  return (
    <>
      <FormField
        form={form}
        name={name}
        label={t("item.name")}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus(price)}
        onChangeText={onType}
      />
      <FormField form={form} name={price} amount label={t("item.price")} onChangeText={onType} />
    </>
  );
}
