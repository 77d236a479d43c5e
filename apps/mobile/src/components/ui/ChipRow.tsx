import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { space } from "../../constants/tokens";

type ChipRowProps = { children: ReactNode; wrap?: boolean };

/** Scrolls sideways through the page's padding to the screen's edges, unless it wraps. */
export function ChipRow({ children, wrap }: ChipRowProps) {
  if (wrap) return <View style={styles.wrapped}>{children}</View>;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.sm, paddingHorizontal: space.lg },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.lg },
  wrapped: { columnGap: space.sm, flexDirection: "row", flexWrap: "wrap" },
});
