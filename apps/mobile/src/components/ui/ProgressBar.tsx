import { StyleSheet, View } from "react-native";
import { radius, space, type ColorName } from "../../constants/tokens";
import { useColors } from "../../hooks/useColors";

type ProgressBarProps = { label: string; /** From 0 to 1. */ value: number; color?: ColorName };

export function ProgressBar({ label, value, color = "accent" }: ProgressBarProps) {
  const colors = useColors();
  const percent = Math.floor(Math.min(1, Math.max(0, value || 0)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: colors.line }]}
    >
      <View style={[styles.bar, { backgroundColor: colors[color], width: `${percent}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { borderRadius: radius.round, height: space.sm, overflow: "hidden" } });
