import { StyleSheet } from "react-native";
import { sizes, space } from "../../../constants/tokens";

export const bubbleLayout = StyleSheet.create({
  mine: { alignItems: "flex-end", alignSelf: "flex-end", gap: space.xs / 2, width: "82%" },
  portrait: { width: sizes.portraitSmall },
  stamp: { paddingBottom: space.sm },
  target: { justifyContent: "center", maxWidth: "100%" },
  theirs: { alignItems: "flex-start", gap: space.xs / 2, width: "78%" },
});
