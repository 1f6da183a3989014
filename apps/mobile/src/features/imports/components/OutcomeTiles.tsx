import type { ImportReport } from '@centrespot/domain/imports/types';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FigureTile } from '@/shared/components/cards/FigureTile';

export function OutcomeTiles({ counts }: Pick<ImportReport, 'counts'>): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap gap-3">
      <FigureTile
        icon="add"
        tone="green"
        label={t('importing.outcomes.create')}
        value={counts.create}
      />
      <FigureTile
        icon="swap-horizontal"
        tone="cyan"
        label={t('importing.outcomes.update')}
        value={counts.update}
      />
      <FigureTile
        icon="checkmark"
        tone="grey"
        label={t('importing.outcomes.unchanged')}
        value={counts.unchanged}
      />
      <FigureTile
        icon="remove"
        tone="yellow"
        label={t('importing.leftOut')}
        value={counts.skip + counts.error}
      />
    </View>
  );
}
