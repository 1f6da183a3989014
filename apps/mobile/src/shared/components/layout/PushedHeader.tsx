import { use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { DetailPaneContext, useCloseScreen } from './useCloseScreen';
import { useDocumentTitle } from './useDocumentTitle';

interface PushedHeaderProps {
  title: string;
  subtitle?: string;
  /** `IconButton`s or a link `Button` at the right. */
  actions?: ReactNode;
  /** Replaces closing the screen, as in a flow with steps. */
  onBack?: () => void;
}

export function PushedHeader({ title, subtitle, actions, onBack }: PushedHeaderProps): ReactNode {
  const { t } = useTranslation();
  const isInDetailPane = use(DetailPaneContext) !== null;
  const closeScreen = useCloseScreen();
  useDocumentTitle(isInDetailPane ? undefined : title);
  return (
    <View className="min-h-16 flex-row items-center gap-1 border-b border-raised px-2">
      <IconButton
        icon={isInDetailPane ? 'close' : 'arrow-back'}
        label={t(isInDetailPane ? 'common.actions.close' : 'common.actions.back')}
        tone="white"
        onPress={onBack ?? closeScreen}
      />
      <View className="flex-1">
        <Text role="heading" aria-level={1} size="header" weight="bold" numberOfLines={1}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text size="caption" tone="grey" numberOfLines={1}>
            {subtitle}
          </Text>
        )}
      </View>
      {actions}
    </View>
  );
}
