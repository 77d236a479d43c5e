import type { LucideIcon } from "lucide-react-native";
import { StyleSheet, View } from "react-native";
import { radius, sizes, space } from "../../constants/tokens";
import { themedStyles } from "../../hooks/themedStyles";
import { Icon } from "./Icon";
import { Tappable } from "./Tappable";
import { Text } from "./Text";

type ChipProps = { label: string; onPress: () => unknown; selected?: boolean; icon?: LucideIcon; disabled?: boolean };

export function Chip({ label, onPress, selected, icon, disabled }: ChipProps) {
  const styles = useStyles();
  const ink = selected ? "accentInk" : "ink";
  return (
    <Tappable
      accessibilityState={{ selected }}
      aria-pressed={selected}
      disabled={disabled}
      onPress={() => onPress()}
      style={target.centred}
    >
      <View style={[styles.chip, selected && styles.selected]}>
        {icon && <Icon icon={icon} color={ink} size={sizes.iconSmall} />}
        <Text variant="caption" bold={selected} color={ink} numberOfLines={1}>
          {label}
        </Text>
      </View>
    </Tappable>
  );
}

const target = StyleSheet.create({ centred: { justifyContent: "center", maxWidth: "100%", minWidth: sizes.touch } });

const useStyles = themedStyles((colors) => ({
  chip: {
    alignItems: "center",
    borderColor: colors.line,
    borderRadius: radius.round,
    borderWidth: sizes.line,
    flexDirection: "row",
    gap: space.xs,
    justifyContent: "center",
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  selected: { backgroundColor: colors.accentTint, borderColor: colors.accentInk },
}));
