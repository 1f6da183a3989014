import type { ReactElement } from 'react';
import { Platform, RefreshControl, type RefreshControlProps } from 'react-native';
import { getColor } from '../../styles/theme';
import { useRefresh } from './useRefresh';

/** Returns a scroll view's pull-to-refresh. The web has `RefreshButton` instead. */
export function useRefreshControl(): ReactElement<RefreshControlProps> | undefined {
  const { isRefreshing, startRefresh } = useRefresh();
  if (Platform.OS === 'web') return undefined;
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={startRefresh}
      tintColor={getColor('lime')}
      colors={[getColor('lime')]}
      progressBackgroundColor={getColor('raised')}
    />
  );
}
