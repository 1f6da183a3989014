import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useFocusReturn } from './focus';
import { DetailPaneContext } from './useCloseScreen';
import { useIsWideScreen } from './useIsWideScreen';

interface SplitViewProps {
  selectedId: string | undefined;
  /** Returns the same screen that the item's own route renders. */
  renderDetail: (id: string) => ReactNode;
  /** Fills the detail pane while nothing is selected. Without it, the list takes the whole width. */
  placeholder?: ReactNode;
  /** The list screen. */
  children: ReactNode;
}

function clearSelection(): void {
  router.setParams({ selected: undefined });
}

function SelectedItem({ children }: { children: ReactNode }): ReactNode {
  useFocusReturn();
  return children;
}

/** Shows a list beside its selected item on a wide screen, and the list alone on a phone. */
export function SplitView({
  selectedId,
  renderDetail,
  placeholder,
  children,
}: SplitViewProps): ReactNode {
  const isWideScreen = useIsWideScreen();
  const hasPermanentPane = isWideScreen && placeholder !== undefined;
  return (
    <View className="flex-1 flex-row bg-page">
      <View className={hasPermanentPane ? 'w-[45%] max-w-[500px]' : 'flex-1'}>{children}</View>
      {(hasPermanentPane || selectedId !== undefined) && (
        <View
          key={selectedId}
          className={`flex-1 justify-center border-l border-raised ${hasPermanentPane ? '' : 'max-w-[460px]'}`}
        >
          <DetailPaneContext value={clearSelection}>
            {selectedId === undefined ? (
              placeholder
            ) : (
              <SelectedItem>{renderDetail(selectedId)}</SelectedItem>
            )}
          </DetailPaneContext>
        </View>
      )}
    </View>
  );
}
