import { digitsOf, limits } from "@nightlife/contract";
import { useLayoutEffect, useRef } from "react";
import OTPTextView from "react-native-otp-textinput";
import { radius, sizes, space, typeScale } from "../../../constants/tokens";
import { themedStyles, useColors } from "../../../hooks";

const DIGITS = limits.signInCodeDigits;

type CodeCellsProps = { label: string; code: string; invalid: boolean; onChange: (code: string) => void };

/** The library keeps one ASCII character of a paste, so every edit is taken here and handed back to it whole. */
export function CodeCells({ label, code, invalid, onChange }: CodeCellsProps) {
  const styles = useStyles();
  const colors = useColors();
  const cells = useRef<OTPTextView>(null);

  // In the same tick as the keystroke, so that the next one finds the focus moved.
  useLayoutEffect(() => {
    cells.current?.setState({ otpText: [...code] }, () =>
      cells.current?.inputs[Math.min(code.length, DIGITS - 1)]?.focus(),
    );
  }, [code]);

  const enter = (typed: string) => {
    const digits = digitsOf(typed);
    if (digits.length >= DIGITS) return onChange(digits.slice(-DIGITS));
    if (digits === "") return;
    const entered = code.slice(0, cells.current?.state.focusedInput) + digits;
    // Typing on after a whole code starts a new one.
    onChange(entered.length > DIGITS ? entered.slice(DIGITS) : entered);
  };

  return (
    <OTPTextView
      ref={cells}
      aria-label={label}
      autoFocus
      autoComplete="one-time-code"
      inputCount={DIGITS}
      keyboardType="number-pad"
      maxLength={undefined}
      selectTextOnFocus
      onChangeText={enter}
      onKeyPress={({ nativeEvent }) => nativeEvent.key === "Backspace" && onChange(code.slice(0, -1))}
      tintColor={invalid ? colors.danger : colors.accentInk}
      offTintColor={invalid ? colors.danger : colors.line}
      containerStyle={styles.cells}
      textInputStyle={styles.cell}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  cell: {
    backgroundColor: colors.surface,
    borderBottomWidth: sizes.line,
    borderRadius: radius.control,
    borderWidth: sizes.line,
    color: colors.ink,
    flex: 1,
    fontSize: typeScale.title.fontSize,
    height: sizes.control + space.sm,
    margin: 0,
    minWidth: 0,
  },
  cells: { gap: space.sm },
}));
