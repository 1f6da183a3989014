import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Box } from '../ui/Box';
import { FreezeWhileHidden } from './FreezeWhileHidden';
import { useRefreshControl } from './useRefreshControl';

export interface ListProps<Item> {
  items: readonly Item[];
  /** Rows are recycled, so a row keeps no state of its own. */
  renderItem: (item: Item) => ReactNode;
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
  header,
  footer,
  emptyState,
  onEndReached,
}: ListProps<Item>): ReactNode {
  const refreshControl = useRefreshControl();
  const columnClasses = 'w-full max-w-2xl self-center px-4';
  return (
    <FreezeWhileHidden>
      <FlashList
        data={items}
        keyExtractor={({ id }) => id}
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
    </FreezeWhileHidden>
  );
}
