import type { LucideIcon } from "lucide-react-native";
import { radius, sizes, type ColorName } from "../../constants/tokens";
import { themedStyles } from "../../hooks/themedStyles";
import { Icon } from "./Icon";
import { Tappable } from "./Tappable";

type IconButtonProps = {
  icon: LucideIcon;
  /** What a screen reader says. */
  label: string;
  onPress: () => unknown;
  variant?: "plain" | "tinted" | "filled";
  color?: ColorName;
  /** Fills the glyph, as on a saved heart. */
  selected?: boolean;
  disabled?: boolean;
  testID?: string;
};

export function IconButton({ icon, label, onPress, variant = "plain", color, selected, ...props }: IconButtonProps) {
  const styles = useStyles();
  return (
    <Tappable aria-label={label} onPress={() => onPress()} style={[styles.button, styles[variant]]} {...props}>
      <Icon icon={icon} color={color ?? (variant === "filled" ? "onAccent" : "ink")} filled={selected} />
    </Tappable>
  );
}

const useStyles = themedStyles((colors) => ({
  button: {
    alignItems: "center",
    borderRadius: radius.round,
    height: sizes.touch,
    justifyContent: "center",
    width: sizes.touch,
  },
  filled: { backgroundColor: colors.accent },
  plain: {},
  tinted: { backgroundColor: colors.fill },
}));
