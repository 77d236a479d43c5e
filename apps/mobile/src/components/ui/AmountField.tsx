import { Field, type FieldProps } from "./Field";
import { Text } from "./Text";

/** Yuan as typed. The contract's `typedYuan` reads it as fen. */
export function AmountField(props: FieldProps) {
  return <Field inputMode="decimal" autoCorrect={false} leading={<Text color="inkSoft">¥</Text>} {...props} />;
}
