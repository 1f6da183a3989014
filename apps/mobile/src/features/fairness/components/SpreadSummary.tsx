import type { LoadSpread } from '@centrespot/domain/fairness/types';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FigureTile } from '@/shared/components/cards/FigureTile';
import { TwoColumns } from '@/shared/components/layout/TwoColumns';
import { UnderlineTabs } from '@/shared/components/ui/UnderlineTabs';
import { ROLE_GROUP_TONES } from '../fairness-rows';

interface SpreadSummaryProps {
  spreads: LoadSpread[];
  /** The selected one of `spreads`. */
  spread: LoadSpread;
}

export function SpreadSummary({ spreads, spread }: SpreadSummaryProps): ReactNode {
  const { min, max, mean, maxTeamCount, consecutiveCount } = spread;
  const { t } = useTranslation();
  const tone = ROLE_GROUP_TONES[spread.roleGroup];
  return (
    <>
      <UnderlineTabs
        tabs={spreads.map(({ roleGroup }) => ({
          value: roleGroup,
          label: t(`fairness.roleGroups.${roleGroup}`),
        }))}
        value={spread.roleGroup}
        onChange={(roleGroup) => router.setParams({ roleGroup })}
      />
      <TwoColumns
        first={
          <View className="grow flex-row flex-wrap content-stretch gap-3">
            <FigureTile
              icon="resize-outline"
              tone={tone}
              label={t('fairness.figures.range')}
              value={min === max ? max : t('fairness.figures.rangeValue', { min, max })}
            />
            <FigureTile
              icon="scale-outline"
              tone={tone}
              label={t('fairness.figures.mean')}
              value={t('fairness.figures.meanValue', { mean })}
            />
          </View>
        }
        second={
          <View className="grow flex-row flex-wrap content-stretch gap-3">
            <FigureTile
              icon="shirt-outline"
              tone={tone}
              label={t('fairness.figures.maxTeamCount')}
              value={maxTeamCount}
            />
            <FigureTile
              icon="repeat-outline"
              tone={consecutiveCount === 0 ? tone : 'red'}
              label={t('fairness.figures.consecutiveCount')}
              value={consecutiveCount}
            />
          </View>
        }
      />
    </>
  );
}
