import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Divider } from '@/components/ui/divider';
import { SectionTitle } from '@/components/ui/section-title';
import { GUTTER, spacing } from '@/config/theme';
import { usePullToRefresh } from '@/hooks/use-pull-to-refresh';

export interface ListProps<Item> {
  items: readonly Item[];
  getKey: (item: Item) => string;
  renderItem: (item: Item, index: number) => ReactElement;
  /** A title appears above each item whose result differs from that of the previous item. */
  getSectionTitle?: (item: Item, index: number) => string | null;
  /** Distinguishes items with different layouts, which are recycled separately. */
  getItemType?: (item: Item, index: number) => string;
  hasDividers?: boolean;
  header?: ReactNode;
  footer?: ReactNode;
  /** Shown below `header` when there are no items. */
  emptyState?: ReactNode;
  onRefresh?: () => unknown;
  onEndReached?: () => void;
}

/** A virtualized list with the screen's gutter. */
export function List<Item>({
  items,
  getKey,
  renderItem,
  getSectionTitle,
  getItemType,
  hasDividers = false,
  header,
  footer,
  emptyState,
  onRefresh,
  onEndReached,
}: ListProps<Item>) {
  const refreshControl = usePullToRefresh(onRefresh);

  function renderSeparator(item: Item, index: number): ReactNode {
    const previousItem = items[index - 1];
    const title = getSectionTitle?.(item, index);
    const previousTitle = previousItem && getSectionTitle?.(previousItem, index - 1);

    if (title && title !== previousTitle) {
      return <SectionTitle style={styles.sectionTitle}>{title}</SectionTitle>;
    }
    return hasDividers && index > 0 && <Divider />;
  }

  return (
    <FlashList
      data={items}
      keyExtractor={getKey}
      getItemType={getItemType}
      renderItem={({ item, index }) => (
        <>
          {renderSeparator(item, index)}
          {renderItem(item, index)}
        </>
      )}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          {/* This child adds the gap below the header only when the header renders something. */}
          <View />
        </View>
      }
      ListEmptyComponent={<View style={styles.emptyState}>{emptyState}</View>}
      ListFooterComponent={<>{footer}</>}
      refreshControl={refreshControl}
      onEndReached={onEndReached}
      onEndReachedThreshold={1}
      // By default FlashList keeps the scroll anchor, which hides an item added at the top.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: GUTTER, paddingBottom: spacing.xxl },
  header: { gap: spacing.md, paddingTop: spacing.xs },
  emptyState: { flexGrow: 1 },
  sectionTitle: { paddingTop: spacing.md, paddingBottom: spacing.xs },
});
