import { StyleSheet } from "react-native";
import { sizes, space } from "../../constants/tokens";

export const rowStyles = StyleSheet.create({
  row: {
    alignItems: "center",
    flexDirection: "row",
    gap: space.md,
    minHeight: sizes.control,
    paddingVertical: space.sm,
  },
});
