import { useContext, useState, type ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { sizes, space, type SpaceName } from "../../constants/tokens";
import { themedStyles } from "../../hooks/themedStyles";
import { OfflineBanner } from "../feedback/OfflineBanner";
import { PullToRefresh } from "../feedback/PullToRefresh";
import { AboveKeyboard, FieldScroller, OnKeyboard } from "./keyboard";
import { PageEdges } from "./PageEdges";

type PageFrameProps = {
  children: ReactNode;
  /** The bar at the bottom, which stays above the keyboard. */
  actions?: ReactNode;
  /** Stays put above the content, such as filters. */
  header?: ReactNode;
  onRefresh?: () => unknown;
  /** False for a list, a map or a chat: the children fill the page, unpadded, and scroll themselves. */
  scroll?: boolean;
  gap?: SpaceName;
  hideOffline?: boolean;
};

export function PageFrame({
  children,
  actions,
  header,
  onRefresh,
  scroll = true,
  gap = "lg",
  hideOffline,
}: PageFrameProps) {
  const styles = useStyles();
  const edges = useContext(PageEdges);
  const insets = useSafeAreaInsets();
  const [barHeight, setBarHeight] = useState(0);
  const bottom = edges.bottom ? insets.bottom : 0;
  const coverable = insets.bottom + (edges.bottom ? 0 : sizes.tabBar);

  const bar = !!actions && (
    <View
      style={[styles.bar, { paddingBottom: bottom }]}
      onLayout={({ nativeEvent }) => setBarHeight(nativeEvent.layout.height)}
    >
      <View style={[styles.column, styles.actions]}>{actions}</View>
    </View>
  );

  return (
    <View style={[styles.page, edges.top && { paddingTop: insets.top }]}>
      {!hideOffline && <OfflineBanner />}
      {!!header && <View style={[styles.column, styles.header]}>{header}</View>}
      {scroll ? (
        <>
          <FieldScroller
            clearance={barHeight + sizes.control}
            keyboardShouldPersistTaps="handled"
            refreshControl={onRefresh && <PullToRefresh onPull={onRefresh} />}
            style={styles.fill}
            contentContainerStyle={[
              styles.column,
              styles.content,
              { gap: space[gap], paddingBottom: space.lg + (bar ? 0 : bottom) },
            ]}
          >
            {children}
          </FieldScroller>
          {bar && <OnKeyboard inset={coverable}>{bar}</OnKeyboard>}
        </>
      ) : (
        <AboveKeyboard inset={coverable} style={styles.fill}>
          <View style={[styles.column, styles.fill, !bar && { paddingBottom: bottom }]}>{children}</View>
          {bar}
        </AboveKeyboard>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  actions: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.md },
  bar: { backgroundColor: colors.surface, borderTopColor: colors.line, borderTopWidth: sizes.line },
  column: { alignSelf: "center", maxWidth: sizes.pageWidth, width: "100%" },
  content: { flexGrow: 1, padding: space.lg },
  fill: { flex: 1 },
  header: { gap: space.sm, paddingHorizontal: space.lg, paddingTop: space.md },
  page: { backgroundColor: colors.ground, flex: 1 },
}));
