import { View, type FlexStyle, type ViewProps } from "react-native";
import { space, type SpaceName } from "../../constants/tokens";

type ColumnProps = ViewProps & { gap?: SpaceName; align?: FlexStyle["alignItems"]; grow?: boolean };

export function Column({ gap = "sm", align, grow, style, ...props }: ColumnProps) {
  return <View style={[{ alignItems: align, gap: space[gap] }, grow && { flex: 1 }, style]} {...props} />;
}
