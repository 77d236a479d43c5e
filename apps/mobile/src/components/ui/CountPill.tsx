import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { radius, sizes, space } from "../../constants/tokens";
import { themedStyles } from "../../hooks/themedStyles";
import { Text } from "./Text";

type CountPillProps = { count: number; label?: string };

export const shortCount = (count: number) => (count > 99 ? "99+" : String(count));

/** Draws nothing at zero. */
export function CountPill({ count, label }: CountPillProps) {
  const { t } = useTranslation("common");
  const styles = useStyles();
  if (count <= 0) return null;
  return (
    <View accessible role="img" aria-label={label ?? t("unread", { total: count })} style={styles.pill}>
      <Text variant="caption" bold center tabular color="onAccent">
        {shortCount(count)}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  pill: {
    backgroundColor: colors.accent,
    borderRadius: radius.round,
    justifyContent: "center",
    minHeight: sizes.icon,
    minWidth: sizes.icon,
    paddingHorizontal: space.xs,
  },
}));
