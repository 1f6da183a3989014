import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsWideScreen } from './useIsWideScreen';

/** Side by side on a wide screen, and one above the other on a phone. */
export function TwoColumns({ first, second }: { first: ReactNode; second: ReactNode }): ReactNode {
  const isWideScreen = useIsWideScreen();
  const columnClasses = isWideScreen ? 'flex-1 gap-3' : 'gap-3';
  return (
    <View className={isWideScreen ? 'flex-row gap-3' : 'gap-3'}>
      <View className={columnClasses}>{first}</View>
      <View className={columnClasses}>{second}</View>
    </View>
  );
}
