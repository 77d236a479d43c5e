import type { LucideIcon } from "lucide-react-native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { CheckRow, Chip, Column, Sheet } from "../../../components/ui";

type ChoiceChipProps<Value> = {
  title: string;
  icon: LucideIcon;
  choices: readonly Value[];
  labelOf: (value: Value) => string;
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
};

/** A filter's chip. It opens a sheet of choices, and then reads as the one chosen. */
export function ChoiceChip<Value extends string | number>({
  title,
  icon,
  choices,
  labelOf,
  value,
  onChange,
}: ChoiceChipProps<Value>) {
  const { t } = useTranslation("events");
  const [open, setOpen] = useState(false);
  return (
    <>
      <Chip
        icon={icon}
        label={value === undefined ? title : labelOf(value)}
        selected={value !== undefined}
        onPress={() => setOpen(true)}
      />
      <Sheet visible={open} title={title} onClose={() => setOpen(false)}>
        <Column gap="none" role="radiogroup" aria-label={title}>
          {[undefined, ...choices].map((choice) => (
            <CheckRow
              key={choice ?? ""}
              radio
              label={choice === undefined ? t("list.any") : labelOf(choice)}
              checked={choice === value}
              onChange={() => {
                setOpen(false);
                onChange(choice);
              }}
            />
          ))}
        </Column>
      </Sheet>
    </>
  );
}
