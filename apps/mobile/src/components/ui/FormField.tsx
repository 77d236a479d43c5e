import { useController, type Control, type FieldValues, type Path } from "react-hook-form";
import { AmountField } from "./AmountField";
import { Field, type FieldProps } from "./Field";

type FormFieldProps<Typed extends FieldValues, Parsed> = Omit<FieldProps, "value"> & {
  form: { control: Control<Typed, unknown, Parsed> };
  name: NoInfer<Path<Typed>>;
  amount?: boolean;
};

/** A Field bound to `useSchemaForm`. */
export function FormField<Typed extends FieldValues, Parsed>({
  form,
  name,
  amount,
  onChangeText,
  ...props
}: FormFieldProps<Typed, Parsed>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control: form.control, name });
  const Input = amount ? AmountField : Field;
  return (
    <Input
      ref={ref}
      value={String(value ?? "")}
      error={fieldState.error?.message}
      onBlur={onBlur}
      onChangeText={(typed) => {
        onChange(typed);
        onChangeText?.(typed);
      }}
      {...props}
    />
  );
}
