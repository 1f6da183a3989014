import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Box } from '../ui/Box';
import { useRefreshControl } from './useRefreshControl';

export interface ListProps<Item> {
  items: readonly Item[];
  /** Rows are recycled, so a row keeps no state of its own. */
  renderItem: (item: Item) => ReactNode;
  /** Identifies the search and filters. When it changes, the list scrolls to its top. */
  filterKey?: string;
  /** Scrolls with the rows. */
  header?: ReactNode;
  footer?: ReactNode;
  emptyState: ReactElement;
  onEndReached?: () => void;
}

/** A virtualised list with gutters, gaps and pull-to-refresh. */
export function List<Item extends { id: string }>({
  items,
  renderItem,
  filterKey = '',
  header,
  footer,
  emptyState,
  onEndReached,
}: ListProps<Item>): ReactNode {
  const refreshControl = useRefreshControl();
  const columnClasses = 'w-full max-w-2xl self-center px-4';
  const listRef = useRef<FlashListRef<Item>>(null);
  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [filterKey]);

  return (
    <FlashList
      ref={listRef}
      data={items}
      // A row that kept its key in other results would also keep its index in the focus order.
      keyExtractor={({ id }) => filterKey + id}
      renderItem={({ item }) => <Box className={`pb-2 ${columnClasses}`}>{renderItem(item)}</Box>}
      ListHeaderComponent={
        <View className={`gap-3 ${header ? 'py-3' : 'pt-3'} ${columnClasses}`}>{header}</View>
      }
      ListFooterComponent={<View className={`pb-6 ${columnClasses}`}>{footer}</View>}
      ListEmptyComponent={<View className={columnClasses}>{emptyState}</View>}
      // The default of phones. The web's is twice as far, which renders two screens of rows.
      drawDistance={250}
      onEndReached={onEndReached}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      // The default keeps the first visible row in position, which hides a row added above it.
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}
