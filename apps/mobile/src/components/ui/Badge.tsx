import type { LucideIcon } from "lucide-react-native";
import { StyleSheet, View } from "react-native";
import { radius, space, tones, typeScale, type Tone } from "../../constants/tokens";
import { useColors } from "../../hooks/useColors";
import { Icon } from "./Icon";
import { Text } from "./Text";

type BadgeProps = { label: string; tone?: Tone; icon?: LucideIcon };

export function Badge({ label, tone = "neutral", icon }: BadgeProps) {
  const colors = useColors();
  const { ink, tint } = tones[tone];
  // The outer row keeps the badge from stretching in a column, and leaves it centred in a row.
  return (
    <View style={styles.holder}>
      <View style={[styles.badge, { backgroundColor: colors[tint] }]}>
        {icon && <Icon icon={icon} color={ink} size={typeScale.caption.fontSize} />}
        <Text variant="caption" bold color={ink} numberOfLines={1}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: "center",
    borderRadius: radius.round,
    flexDirection: "row",
    flexShrink: 1,
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs / 2,
  },
  holder: { flexDirection: "row", maxWidth: "100%" },
});
