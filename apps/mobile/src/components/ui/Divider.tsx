import { View } from "react-native";
import { sizes } from "../../constants/tokens";
import { useColors } from "../../hooks/useColors";

export function Divider() {
  return <View style={{ backgroundColor: useColors().line, height: sizes.line }} />;
}
