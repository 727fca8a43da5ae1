import { FlashList, type FlashListProps } from "@shopify/flash-list";
import { type ReactElement, type ReactNode, useCallback, useState } from "react";
import { RefreshControl, ScrollView, StyleSheet, View } from "react-native";
import { useOnline } from "@/data/use-online";
import { itemKey, type Pages } from "@/data/use-pages";
import { t } from "@/i18n";
import { Button } from "./button";
import { ErrorState } from "./error-state";
import { ListCell } from "./list-cell";
import { Loading, SkeletonRows } from "./skeleton";
import { Spinner } from "./spinner";
import { Steady } from "./steady";
import { useColors } from "./theme";
import { layout, space } from "./tokens";

/** How far past its edges a list is drawn: FlashList's default on a phone, which it doubles in a browser. */
export const DRAW_DISTANCE = 250;
const AT_ONCE = { minimumViewTime: 0 };

interface PagedListProps<Item> extends Omit<FlashListProps<Item>, "data" | "renderItem"> {
  pages: Pages<Item>;
  renderItem(item: Item, index: number): ReactElement | null;
  empty: ReactNode;
  skeleton?: ReactNode;
  /** Scrolls with the list, and shows in every state. */
  header?: ReactElement | null;
  /** The padding at each side. */
  gutter?: number;
  /** Rows act on one tap. Then neither a spinner, a swipe nor a double tap passes from one row to the next. */
  rowsAct?: boolean;
}

/** A list with pull to refresh, endless scroll, and its loading, empty, error and offline states. */
export function PagedList<Item>(props: PagedListProps<Item>): ReactNode {
  const {
    pages,
    renderItem,
    empty,
    skeleton,
    header,
    gutter = layout.gutter,
    rowsAct,
    ...list
  } = props;
  const { items, error } = pages;
  const colors = useColors();
  const online = useOnline();
  const [refreshing, setRefreshing] = useState(false);
  const padding = { paddingHorizontal: gutter, paddingBottom: space.lg };

  const renderCell = useCallback(
    ({ item, index }: { item: Item; index: number }) =>
      rowsAct ? (
        <Steady key={itemKey(item)} place={index}>
          {renderItem(item, index)}
        </Steady>
      ) : (
        renderItem(item, index)
      ),
    [renderItem, rowsAct],
  );

  async function refresh(): Promise<void> {
    if (!online) return;
    setRefreshing(true);
    await pages.refetch();
    setRefreshing(false);
  }
  const refreshControl = (
    <RefreshControl
      refreshing={refreshing}
      onRefresh={refresh}
      tintColor={colors.textMuted}
      colors={[colors.accent]}
      progressBackgroundColor={colors.raised}
    />
  );

  if (!items?.length && !pages.hasMore) {
    const waiting =
      error || !online ? (
        <ErrorState error={error} onRetry={pages.refetch} />
      ) : (
        <Loading>{skeleton ?? <SkeletonRows />}</Loading>
      );
    return (
      <ScrollView
        tabIndex={0}
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[padding, styles.grow]}
      >
        {header}
        {items ? empty : waiting}
      </ScrollView>
    );
  }
  const stalled = error && !pages.loadingMore;
  return (
    <FlashList
      data={items}
      renderItem={renderCell}
      keyExtractor={itemKey}
      CellRendererComponent={ListCell}
      refreshControl={refreshControl}
      onEndReached={() => pages.hasMore && pages.loadMore()}
      onEndReachedThreshold={1}
      onViewableItemsChanged={({ viewableItems }) => {
        for (const { item } of viewableItems) if (item) pages.reportInView?.(item);
      }}
      viewabilityConfig={AT_ONCE}
      drawDistance={DRAW_DISTANCE}
      // Left on, a new first item would arrive above the top of the screen.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={padding}
      ListHeaderComponent={header}
      ListFooterComponent={
        pages.hasMore && online ? (
          <View style={styles.footer}>
            {stalled ? (
              <Button
                label={t("common.retry")}
                variant="secondary"
                small
                onPress={pages.loadMore}
              />
            ) : (
              <Spinner />
            )}
          </View>
        ) : null
      }
      {...list}
    />
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  footer: { alignItems: "center", padding: space.lg },
});
