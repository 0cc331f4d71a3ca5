import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";

import type { Read } from "../../hooks/useRead";
import { spacing } from "../../theme";
import { CardCell } from "./CardCell";
import { EmptyState, type EmptyStateProps } from "./EmptyState";
import { ReadFallback } from "./ReadFallback";
import { SCROLL_PROPS } from "./ScrollBody";
import { usePullToRefresh } from "./usePullToRefresh";

export interface RowListProps<Item> {
  read: Read<unknown>;
  items: Item[] | undefined;
  getKey: (item: Item) => string;
  renderRow: (item: Item) => ReactElement;
  emptyState: EmptyStateProps;
  /** While it has text, an empty list says that nothing matches. */
  searchText?: string;
  /** Scrolls with the list, and stays while a changed filter loads. */
  listHeader?: ReactNode;
  /** Shown under the rows, when there are any. */
  listFooter?: ReactNode;
}

/** A virtualised card of rows that pages as it scrolls and refreshes on a pull. */
export function RowList<Item>({
  read,
  items = [],
  getKey,
  renderRow,
  emptyState,
  searchText,
  listHeader,
  listFooter,
}: RowListProps<Item>) {
  const { t } = useTranslation();
  const refreshControl = usePullToRefresh(read);
  const noMatches: EmptyStateProps = {
    icon: "search-outline",
    title: t("common.noMatchesTitle"),
    text: t("common.noMatchesText"),
  };
  return (
    <FlatList
      {...SCROLL_PROPS}
      data={items}
      keyExtractor={getKey}
      renderItem={({ item, index }) => (
        <CardCell isFirst={index === 0} isLast={index === items.length - 1}>
          {renderRow(item)}
        </CardCell>
      )}
      ListHeaderComponent={listHeader ? <View style={styles.header}>{listHeader}</View> : null}
      ListFooterComponent={
        listFooter && items.length > 0 ? <View style={styles.footer}>{listFooter}</View> : null
      }
      ListEmptyComponent={
        read.data === undefined ? (
          <ReadFallback read={read} />
        ) : (
          <EmptyState {...(searchText?.trim() ? noMatches : emptyState)} />
        )
      }
      onEndReached={read.loadNextPage}
      refreshControl={refreshControl}
      keyboardDismissMode="on-drag"
      // A batch renders without interruption, so batches are small and frequent.
      initialNumToRender={12}
      maxToRenderPerBatch={4}
      updateCellsBatchingPeriod={16}
      // Each keystroke of a search can replace every mounted row.
      windowSize={searchText ? 2 : 5}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.medium, marginBottom: spacing.medium },
  footer: { gap: spacing.medium, marginTop: spacing.medium },
});
