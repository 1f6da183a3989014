import { range } from 'es-toolkit/math';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { getColor } from '../../styles/theme';
import { Motion } from '../ui/Motion';

/** Card-shaped placeholders around a spinner. */
export function Skeleton({ cardCount = 3 }: { cardCount?: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <View>
      <Motion animation="pulse" style={{ gap: 8 }}>
        {range(cardCount).map((index) => (
          <View
            key={index}
            className="h-28 justify-center gap-3 rounded-2xl border border-raised bg-card p-4"
          >
            <View className="h-4 w-2/5 rounded-full bg-raised" />
            <View className="h-3 w-1/4 rounded-full bg-raised" />
          </View>
        ))}
      </Motion>
      {/* A phone's `ActivityIndicator` ignores `aria-label`. */}
      <View
        accessible
        role="progressbar"
        aria-label={t('common.states.loading')}
        className="absolute left-0 right-0 top-0 h-28 justify-center"
      >
        <ActivityIndicator aria-hidden color={getColor('lime')} />
      </View>
    </View>
  );
}
