import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/shared/components/ui/Text';
import { TEAM_COLUMN_WIDTH, type TableLayout } from '../hooks/useTableLayout';

const TEAM_LABEL_LENGTH = 84;

function TeamLabel({ name }: { name: string }): ReactNode {
  return (
    <View
      className="items-center justify-center"
      style={{ width: TEAM_COLUMN_WIDTH, height: TEAM_LABEL_LENGTH }}
    >
      <View style={{ width: TEAM_LABEL_LENGTH, transform: [{ rotate: '-90deg' }] }}>
        <Text
          size="caption"
          weight="medium"
          tone="grey"
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
        >
          {name}
        </Text>
      </View>
    </View>
  );
}

interface TableHeaderProps extends Pick<TableLayout, 'showsLoad' | 'visibleTeams'> {
  refereeCount: number;
}

/** Hidden from screen readers, because each row's name says what its figures mean. */
export function TableHeader({
  refereeCount,
  showsLoad,
  visibleTeams,
}: TableHeaderProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View aria-hidden className="flex-row items-end gap-3 border-b border-raised bg-page px-4 py-2">
      <Text size="caption" weight="semibold" tone="grey" className="flex-1 uppercase">
        {t('fairness.refereeCount', { count: refereeCount })}
      </Text>
      {showsLoad && (
        <Text size="caption" weight="semibold" tone="grey" className="flex-1 uppercase">
          {t('fairness.loadColumn')}
        </Text>
      )}
      {visibleTeams.length > 0 && (
        <View className="flex-row">
          {visibleTeams.map(({ id, shortName }) => (
            <TeamLabel key={id} name={shortName} />
          ))}
        </View>
      )}
    </View>
  );
}
