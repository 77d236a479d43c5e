import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from "react-native";
import { typeScale, type ColorName } from "../../constants/tokens";
import { useColors } from "../../hooks/useColors";

type TextProps = NativeTextProps & {
  variant?: keyof typeof typeScale;
  color?: ColorName;
  bold?: boolean;
  center?: boolean;
  /** Figures of one width, for amounts and countdowns. */
  tabular?: boolean;
  /** Takes the rest of a row. */
  grow?: boolean;
};

export function Text({ variant = "body", color = "ink", bold, center, tabular, grow, style, ...props }: TextProps) {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      style={[
        styles.text,
        styles[variant],
        { color: colors[color] },
        bold && styles.bold,
        center && styles.center,
        tabular && styles.tabular,
        grow && styles.grow,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  ...typeScale,
  bold: { fontWeight: "600" },
  center: { textAlign: "center" },
  // On the web, one long word would otherwise push its neighbours off the row.
  grow: { flex: 1, minWidth: 0 },
  tabular: { fontVariant: ["tabular-nums"] },
  text: { flexShrink: 1 },
});
