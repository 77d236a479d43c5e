import { View, type FlexStyle, type ViewProps } from "react-native";
import { space, type SpaceName } from "../../constants/tokens";

type RowProps = ViewProps & {
  gap?: SpaceName;
  align?: FlexStyle["alignItems"];
  justify?: FlexStyle["justifyContent"];
  wrap?: boolean;
  grow?: boolean;
};

export function Row({ gap = "sm", align = "center", justify, wrap, grow, style, ...props }: RowProps) {
  const layout: FlexStyle = { alignItems: align, flexDirection: "row", gap: space[gap], justifyContent: justify };
  return <View style={[layout, wrap && { flexWrap: "wrap" }, grow && { flex: 1 }, style]} {...props} />;
}
