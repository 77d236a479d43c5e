import type { LucideIcon } from "lucide-react-native";
import { ActivityIndicator, type StyleProp, type ViewStyle } from "react-native";
import { radius, sizes, space } from "../../constants/tokens";
import { themedStyles } from "../../hooks/themedStyles";
import { useColors } from "../../hooks/useColors";
import { useOnline } from "../../hooks/useOnline";
import { Icon } from "./Icon";
import { Tappable } from "./Tappable";
import { Text } from "./Text";

const INK = { filled: "onAccent", outlined: "ink", quiet: "accentInk", danger: "danger" } as const;

type ButtonProps = {
  label: string;
  onPress: () => unknown;
  variant?: keyof typeof INK;
  icon?: LucideIcon;
  busy?: boolean;
  disabled?: boolean;
  /** Disabled while offline: buying, joining and paying. */
  needsNetwork?: boolean;
  /** For use inside a card or a row. */
  compact?: boolean;
  grow?: boolean;
  style?: StyleProp<ViewStyle>;
  "aria-label"?: string;
  testID?: string;
};

export function Button({
  label,
  onPress,
  variant = "filled",
  icon,
  busy,
  disabled,
  needsNetwork,
  compact,
  grow,
  style,
  ...props
}: ButtonProps) {
  const styles = useStyles();
  const colors = useColors();
  const online = useOnline();
  const ink = INK[variant];
  return (
    <Tappable
      aria-busy={busy}
      disabled={disabled || busy || (needsNetwork && !online)}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], compact && styles.compact, grow && styles.grow, style]}
      {...props}
    >
      {busy ? <ActivityIndicator aria-hidden color={colors[ink]} /> : icon && <Icon icon={icon} color={ink} />}
      <Text bold center color={ink}>
        {label}
      </Text>
    </Tappable>
  );
}

const useStyles = themedStyles((colors) => ({
  button: {
    alignItems: "center",
    borderRadius: radius.control,
    flexDirection: "row",
    gap: space.sm,
    justifyContent: "center",
    minHeight: sizes.control,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  compact: { minHeight: sizes.touch, paddingHorizontal: space.md },
  danger: { backgroundColor: colors.dangerTint },
  filled: { backgroundColor: colors.accent },
  grow: { flex: 1, paddingHorizontal: space.sm },
  outlined: { borderColor: colors.line, borderWidth: sizes.line },
  quiet: {},
}));
