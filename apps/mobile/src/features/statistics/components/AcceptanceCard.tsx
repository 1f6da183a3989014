import type { Statistics } from '@centrespot/domain/statistics/statistics';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { InfoCard } from '@/shared/components/cards/InfoCard';
import { ProgressBar } from '@/shared/components/ui/ProgressBar';
import { Text } from '@/shared/components/ui/Text';

export function AcceptanceCard({ answers }: Pick<Statistics, 'answers'>): ReactNode {
  const { t } = useTranslation();
  const { acceptanceRate, ...counts } = answers;
  return (
    <InfoCard title={t('statistics.acceptanceRate')}>
      <View className="-mt-2 gap-2.5">
        <Text size="figure" weight="extrabold">
          {acceptanceRate === null ? '—' : t('statistics.percentage', { value: acceptanceRate })}
        </Text>
        <ProgressBar fraction={(acceptanceRate ?? 0) / 100} tone="lime" />
        <Text size="caption" tone="grey">
          {t('statistics.answerCounts', counts)}
        </Text>
      </View>
    </InfoCard>
  );
}
