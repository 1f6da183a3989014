import { use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { RefreshButton } from './RefreshButton';
import { MAX_HEADER_FONT_SCALE, ScreenTitle } from './ScreenTitle';
import { DetailPaneContext, useCloseScreen } from './useCloseScreen';
import { useIsCompact } from './useIsCompact';

interface PushedHeaderProps {
  title: string;
  subtitle?: string;
  /** `IconButton`s or a link `Button` at the right. */
  actions?: ReactNode;
  /** For a screen that shows server data. A detail pane shares the button of its list. */
  canRefresh?: boolean;
  /** Replaces closing the screen, as in a flow with steps. */
  onBack?: () => void;
}

export function PushedHeader({
  title,
  subtitle,
  actions,
  canRefresh,
  onBack,
}: PushedHeaderProps): ReactNode {
  const { t } = useTranslation();
  const isInDetailPane = use(DetailPaneContext) !== null;
  const closeScreen = useCloseScreen();
  const isCompact = useIsCompact();
  return (
    <View className="min-h-16 flex-row items-center gap-1 border-b border-raised px-2">
      <IconButton
        icon={isInDetailPane ? 'close' : 'arrow-back'}
        label={t(isInDetailPane ? 'common.actions.close' : 'common.actions.back')}
        tone="white"
        onPress={onBack ?? closeScreen}
      />
      <View className={`flex-1 py-1.5 ${canRefresh || actions ? '' : 'pr-2'}`}>
        <ScreenTitle title={title} size={isCompact ? 'section' : 'header'} />
        {subtitle !== undefined && (
          <Text
            size="caption"
            tone="grey"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          >
            {subtitle}
          </Text>
        )}
      </View>
      {canRefresh && !isInDetailPane && <RefreshButton />}
      {actions}
    </View>
  );
}
