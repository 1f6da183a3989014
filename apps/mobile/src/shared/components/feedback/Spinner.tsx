import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { getColor } from '../../styles/theme';

/** The wrapper carries the name, because a phone's `ActivityIndicator` ignores `aria-label`. */
export function Spinner({ className }: { className?: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.states.loading')}
      className={className}
    >
      <ActivityIndicator aria-hidden color={getColor('lime')} />
    </View>
  );
}
