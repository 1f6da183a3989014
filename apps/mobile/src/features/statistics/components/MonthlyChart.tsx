import type { Statistics } from '@centrespot/domain/statistics/statistics';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { InfoCard } from '@/shared/components/cards/InfoCard';
import { Text } from '@/shared/components/ui/Text';
import { useFormatDate } from '@/shared/i18n/useFormatDate';

const MAX_COLUMN_HEIGHT = 110;
const EMPTY_COLUMN_HEIGHT = 3;

/** Each column is an image whose name is its text equivalent. The current month is lime. */
export function MonthlyChart({ months }: Pick<Statistics, 'months'>): ReactNode {
  const { t } = useTranslation();
  const formatDate = useFormatDate();
  const maxCount = Math.max(1, ...months.map(({ matchCount }) => matchCount));
  const monthNames = months.map(({ month }) => formatDate(month, 'monthAndYear'));

  return (
    <InfoCard title={t('statistics.monthsTitle')}>
      <View className="flex-row items-end gap-1.5">
        {months.map(({ month, matchCount }, index) => (
          <View
            key={index}
            accessible
            role="img"
            aria-label={`${monthNames[index]}: ${t('calendar.matchCount', { count: matchCount })}`}
            className="flex-1 items-center gap-1"
          >
            <Text
              size="caption"
              weight="bold"
              tone={matchCount > 0 ? 'white' : 'faint'}
              allowFontScaling={false}
            >
              {matchCount}
            </Text>
            <View
              className={`w-full rounded-t-md ${index === months.length - 1 ? 'bg-lime' : 'bg-cyan'}`}
              style={{
                height: Math.max(EMPTY_COLUMN_HEIGHT, (MAX_COLUMN_HEIGHT * matchCount) / maxCount),
              }}
            />
            <Text size="caption" tone="grey" allowFontScaling={false} className="uppercase">
              {formatDate(month, 'narrowMonth')}
            </Text>
          </View>
        ))}
      </View>
      <Text size="caption" tone="grey" className="-mt-1 text-center">
        {t('statistics.monthsRange', { first: monthNames[0], last: monthNames.at(-1) })}
      </Text>
    </InfoCard>
  );
}
