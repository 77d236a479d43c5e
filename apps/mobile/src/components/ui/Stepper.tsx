import { digitsOf } from "@nightlife/contract";
import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { TextInput } from "react-native";
import { radius, sizes, typeScale } from "../../constants/tokens";
import { themedStyles } from "../../hooks/themedStyles";
import { Column } from "./Column";
import { IconButton } from "./IconButton";
import { Row } from "./Row";
import { Text } from "./Text";

type StepperProps = {
  label: string;
  value: number;
  min: number;
  max: number;
  /** A typed number may be out of range: validate it, and pass `error`. */
  onChange: (value: number) => void;
  hint?: string;
  error?: string;
};

export function Stepper({ label, value, min, max, onChange, hint, error }: StepperProps) {
  const { t } = useTranslation("common");
  const styles = useStyles();
  const [emptied, setEmptied] = useState(false);
  const step = (by: number) => onChange(Math.min(max, Math.max(min, value + by)));

  return (
    <Row gap="xs">
      <Column gap="none" grow>
        <Text aria-hidden>{label}</Text>
        {!!(error || hint) && (
          <Text variant="caption" color={error ? "danger" : "inkSoft"} role={error ? "alert" : undefined}>
            {error || hint}
          </Text>
        )}
      </Column>
      <IconButton
        variant="tinted"
        icon={Minus}
        label={t("decrease", { label })}
        disabled={value <= min}
        onPress={() => step(-1)}
      />
      <TextInput
        aria-label={label}
        inputMode="numeric"
        maxFontSizeMultiplier={1.4}
        selectTextOnFocus
        style={styles.number}
        value={emptied && value === 0 ? "" : String(value)}
        onChangeText={(typed) => {
          setEmptied(digitsOf(typed) === "");
          onChange(Number(digitsOf(typed).slice(0, 6)));
        }}
      />
      <IconButton
        variant="tinted"
        icon={Plus}
        label={t("increase", { label })}
        disabled={value >= max}
        onPress={() => step(1)}
      />
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  number: {
    borderColor: colors.line,
    borderRadius: radius.control,
    borderWidth: sizes.line,
    color: colors.ink,
    fontSize: typeScale.heading.fontSize,
    fontWeight: typeScale.heading.fontWeight,
    height: sizes.touch,
    textAlign: "center",
    width: sizes.control + sizes.iconSmall,
  },
}));
