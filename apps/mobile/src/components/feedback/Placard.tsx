import type { LucideIcon } from "lucide-react-native";
import { View } from "react-native";
import { radius, sizes, space, tones, type Tone } from "../../constants/tokens";
import { useColors } from "../../hooks/useColors";
import { Button } from "../ui/Button";
import { Column } from "../ui/Column";
import { Icon } from "../ui/Icon";
import { Text } from "../ui/Text";

export type PlacardProps = {
  title: string;
  message?: string;
  icon?: LucideIcon;
  tone?: Tone;
  action?: { label: string; onPress: () => unknown; busy?: boolean };
};

/** Stands where content would be, and says what to do next. */
export function Placard({ title, message, icon, tone = "neutral", action }: PlacardProps) {
  const colors = useColors();
  const { ink, tint } = tones[tone];
  return (
    <Column align="center" gap="md" style={{ padding: space.xl }}>
      {icon && (
        <View style={{ backgroundColor: colors[tint], borderRadius: radius.round, padding: space.lg }}>
          <Icon icon={icon} color={ink} size={sizes.iconLarge} />
        </View>
      )}
      <Column gap="xs">
        <Text variant="heading" center>
          {title}
        </Text>
        {!!message && (
          <Text color="inkSoft" center>
            {message}
          </Text>
        )}
      </Column>
      {action && <Button variant="outlined" {...action} />}
    </Column>
  );
}
