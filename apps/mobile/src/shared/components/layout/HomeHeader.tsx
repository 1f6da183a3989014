import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSnapshot } from '../../sync/useSnapshot';
import { Logo } from '../ui/Logo';
import { Text } from '../ui/Text';
import { RefreshButton } from './RefreshButton';
import { MAX_HEADER_FONT_SCALE, ScreenTitle } from './ScreenTitle';
import { useIsWideScreen } from './useIsWideScreen';

interface HomeHeaderProps {
  title: string;
  /** `IconButton`s at the right. */
  actions?: ReactNode;
}

/** The header of a tab. On a wide screen the side rail carries the logo. */
export function HomeHeader({ title, actions }: HomeHeaderProps): ReactNode {
  const { association } = useSnapshot();
  const isWideScreen = useIsWideScreen();
  return (
    <View
      className={`min-h-16 flex-row items-center pl-4 pr-2 ${isWideScreen ? 'border-b border-raised' : ''}`}
    >
      {!isWideScreen && <Logo size={36} />}
      <View className={`flex-1 ${isWideScreen ? '' : 'ml-2.5'}`}>
        <ScreenTitle title={title} size={isWideScreen ? 'header' : 'body'} />
        <Text
          size="caption"
          weight="semibold"
          tone="lime"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
        >
          {association.name}
        </Text>
      </View>
      <RefreshButton />
      {actions}
    </View>
  );
}
