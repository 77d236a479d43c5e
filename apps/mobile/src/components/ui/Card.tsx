import { View, type ViewProps } from "react-native";
import { radius, sizes, space, type SpaceName } from "../../constants/tokens";
import { themedStyles } from "../../hooks/themedStyles";
import { Tappable } from "./Tappable";

type CardProps = ViewProps & {
  /** Makes the whole card a link, which may still hold buttons. */
  onPress?: () => unknown;
  gap?: SpaceName;
  selected?: boolean;
  /** No padding, for a picture that runs to the edges. */
  flush?: boolean;
};

export function Card({ onPress, gap = "sm", selected, flush, style, ...props }: CardProps) {
  const styles = useStyles();
  const look = [styles.card, { gap: space[gap] }, selected && styles.selected, flush && styles.flush, style];
  return onPress ? (
    <Tappable role="link" onPress={() => onPress()} style={look} {...props} />
  ) : (
    <View style={look} {...props} />
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    backgroundColor: colors.surface,
    borderColor: colors.line,
    borderRadius: radius.card,
    borderWidth: sizes.line,
    padding: space.md,
  },
  flush: { overflow: "hidden", padding: 0 },
  selected: { borderColor: colors.accentInk },
}));
