import type { LucideIcon } from "lucide-react-native";
import { View } from "react-native";
import { sizes, type ColorName } from "../../constants/tokens";
import { useColors } from "../../hooks/useColors";

type IconProps = { icon: LucideIcon; color?: ColorName; size?: number; filled?: boolean };

export function Icon({ icon: Glyph, color = "inkSoft", size = sizes.icon, filled }: IconProps) {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} fill={filled ? colors[color] : "none"} size={size} />
    </View>
  );
}
