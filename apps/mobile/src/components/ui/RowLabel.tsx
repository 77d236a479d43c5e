import { Column } from "./Column";
import { Text } from "./Text";
import type { ColorName } from "../../constants/tokens";

type RowLabelProps = { label: string; detail?: string; color?: ColorName };

/** The one or two lines that fill a row. */
export function RowLabel({ label, detail, color }: RowLabelProps) {
  return (
    <Column gap="none" grow>
      <Text color={color}>{label}</Text>
      {!!detail && (
        <Text variant="caption" color="inkSoft">
          {detail}
        </Text>
      )}
    </Column>
  );
}
