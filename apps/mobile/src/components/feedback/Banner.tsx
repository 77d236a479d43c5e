import type { LucideIcon } from "lucide-react-native";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Info from "lucide-react-native/icons/info";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { StyleSheet, View } from "react-native";
import { radius, space, tones, type Tone } from "../../constants/tokens";
import { useColors } from "../../hooks/useColors";
import { Button } from "../ui/Button";
import { Column } from "../ui/Column";
import { Icon } from "../ui/Icon";
import { Text } from "../ui/Text";

const ICONS = { neutral: Info, accent: Info, success: CircleCheck, warning: TriangleAlert, danger: CircleAlert };

type BannerProps = {
  /** With no message, nothing is drawn. */
  message: string | undefined;
  title?: string;
  tone?: Tone;
  icon?: LucideIcon;
  action?: { label: string; onPress: () => unknown; busy?: boolean };
};

export function Banner({ message, title, tone = "neutral", icon = ICONS[tone], action }: BannerProps) {
  const colors = useColors();
  if (!message) return null;
  const { ink, tint } = tones[tone];
  return (
    <View
      role={tone === "danger" ? "alert" : undefined}
      aria-live="polite"
      style={[styles.banner, { backgroundColor: colors[tint] }]}
    >
      <Icon icon={icon} color={ink} />
      <Column gap="none" grow>
        {!!title && (
          <Text bold color={ink}>
            {title}
          </Text>
        )}
        <Text variant="caption" color={ink}>
          {message}
        </Text>
      </Column>
      {action && <Button variant="quiet" compact style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  action: { marginVertical: -space.sm, maxWidth: "45%", paddingHorizontal: space.xs },
  banner: {
    alignItems: "center",
    borderRadius: radius.control,
    flexDirection: "row",
    gap: space.sm,
    padding: space.md,
  },
});
