import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import { isValidElement, useRef, type ReactElement, type ReactNode } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { space, type SpaceName } from "../../constants/tokens";
import { isGone } from "../../services/api/cache";
import { LoadFailure } from "./LoadFailure";
import { Placard, type PlacardProps } from "./Placard";
import { PullToRefresh } from "./PullToRefresh";
import { SkeletonCards } from "./SkeletonCards";

type Listing<Item> = {
  data: readonly Item[] | undefined;
  error: unknown;
  refetch: () => unknown;
  hasNextPage?: boolean;
  isFetchNextPageError?: boolean;
  fetchNextPage?: (options: { cancelRefetch: boolean }) => unknown;
  isFetching?: boolean;
};

type ListFrameProps<Item> = Pick<FlashListProps<Item>, "getItemType" | "extraData" | "testID"> & {
  /** From `usePagedRead`, or any `{ data, error, refetch }`. */
  list: Listing<Item>;
  renderItem: (item: Item, index: number) => ReactElement | null;
  /** By default, an item's `id`. */
  keyOf?: (item: Item) => string;
  empty: PlacardProps | ReactElement;
  /** Scrolls with the rows, and stays in every state. */
  header?: ReactNode;
  skeleton?: ReactNode;
  gap?: SpaceName;
  /** In place of refetching the list alone. */
  onRefresh?: () => unknown;
};

/** A list's loading, failed, empty and filled states. It goes inside `<PageFrame scroll={false}>`. */
export function ListFrame<Item>({
  list,
  renderItem,
  keyOf,
  empty,
  header,
  skeleton,
  gap = "md",
  onRefresh,
  ...props
}: ListFrameProps<Item>) {
  const { error, refetch, hasNextPage, isFetchNextPageError, fetchNextPage } = list;
  const items = isGone(error) ? undefined : list.data;
  const view = useRef<FlashListRef<Item>>(null);
  const loadMore = () => fetchNextPage?.({ cancelRefetch: false });

  const whenEmpty = () => {
    if (items) return isValidElement(empty) ? empty : <Placard {...(empty as PlacardProps)} />;
    return error ? <LoadFailure error={error} onRetry={refetch} /> : (skeleton ?? <SkeletonCards />);
  };
  const footer = isFetchNextPageError ? (
    <LoadFailure error={error} onRetry={loadMore} />
  ) : (
    hasNextPage && <SkeletonCards count={1} />
  );

  return (
    <FlashList
      ref={view}
      data={items ?? []}
      keyExtractor={(item, index) => keyOf?.(item) ?? (item as { id?: string }).id ?? String(index)}
      renderItem={({ item, index }) => <View style={{ paddingBottom: space[gap] }}>{renderItem(item, index)}</View>}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
      ListEmptyComponent={<View>{whenEmpty()}</View>}
      ListFooterComponent={<View>{footer}</View>}
      onEndReached={async () => {
        // In a browser a covered page has no height, so it is always at its end and would fetch every page.
        if (view.current?.getWindowSize().height === 0) return;
        // A refetch that is under way answers the first request, so the next page needs a second.
        if (hasNextPage && list.isFetching) await loadMore();
        if (hasNextPage && !isFetchNextPageError) loadMore();
      }}
      onEndReachedThreshold={1}
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={<PullToRefresh onPull={onRefresh ?? refetch} />}
      // A browser would also count a list that jumps to its top as a drag.
      keyboardDismissMode={Platform.OS === "web" ? "none" : "on-drag"}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: space.lg },
  header: { gap: space.md, paddingBottom: space.md },
});
