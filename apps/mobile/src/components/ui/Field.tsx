import { countCharacters } from "@nightlife/contract";
import { useState, type ReactNode, type Ref } from "react";
import { TextInput, View, type TextInputProps } from "react-native";
import { radius, sizes, space, typeScale } from "../../constants/tokens";
import { themedStyles } from "../../hooks/themedStyles";
import { useColors } from "../../hooks/useColors";
import { Column } from "./Column";
import { Row } from "./Row";
import { Text } from "./Text";

export type FieldProps = TextInputProps & {
  label: string;
  /** Leaves the label to screen readers, as in a search box or a chat composer. */
  hideLabel?: boolean;
  error?: string;
  hint?: string;
  /** Shows a character count. Typing past it is allowed, so that a paste is never cut. */
  limit?: number;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
};

export function Field({
  label,
  hideLabel,
  error,
  hint,
  limit,
  leading,
  trailing,
  style,
  onFocus,
  onBlur,
  ...input
}: FieldProps) {
  const styles = useStyles();
  const colors = useColors();
  const [focused, setFocused] = useState(false);
  const length = limit === undefined ? 0 : countCharacters(input.value?.trim() ?? "");

  return (
    <Column gap="xs">
      {!hideLabel && (
        <Text variant="caption" bold aria-hidden>
          {label}
        </Text>
      )}
      <View style={[styles.box, focused && styles.focused, !!error && styles.invalid]}>
        {leading}
        <TextInput
          aria-label={label}
          aria-invalid={!!error}
          maxFontSizeMultiplier={2}
          placeholderTextColor={colors.inkSoft}
          style={[styles.input, input.multiline && styles.multiline, style]}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          {...input}
        />
        {trailing}
      </View>
      {(!!error || !!hint || limit !== undefined) && (
        <Row align="flex-start">
          <Text variant="caption" grow color={error ? "danger" : "inkSoft"} role={error ? "alert" : undefined}>
            {error || hint}
          </Text>
          {limit !== undefined && (
            <Text variant="caption" tabular color={length > limit ? "danger" : "inkSoft"}>
              {length}/{limit}
            </Text>
          )}
        </Row>
      )}
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  box: {
    alignItems: "center",
    backgroundColor: colors.surface,
    borderColor: colors.line,
    borderRadius: radius.control,
    borderWidth: sizes.line,
    flexDirection: "row",
    gap: space.sm,
    paddingHorizontal: space.md,
  },
  focused: { borderColor: colors.accentInk },
  input: {
    color: colors.ink,
    flex: 1,
    fontSize: typeScale.body.fontSize,
    minHeight: sizes.control,
    minWidth: 0,
    paddingVertical: space.md,
  },
  invalid: { borderColor: colors.danger },
  multiline: { minHeight: sizes.control * 2, textAlignVertical: "top" },
}));
