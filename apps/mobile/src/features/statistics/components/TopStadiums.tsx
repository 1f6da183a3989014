import type { Statistics } from '@centrespot/domain/statistics/statistics';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BarRow } from '@/shared/components/cards/BarRow';
import { InfoCard } from '@/shared/components/cards/InfoCard';
import { Text } from '@/shared/components/ui/Text';

export function TopStadiums({ topStadiums }: Pick<Statistics, 'topStadiums'>): ReactNode {
  const { t } = useTranslation();
  const maxCount = topStadiums[0]?.matchCount ?? 0;
  return (
    <InfoCard title={t('statistics.stadiumsTitle')}>
      {topStadiums.length === 0 && (
        <Text size="secondary" tone="grey">
          {t('statistics.noStadiums')}
        </Text>
      )}
      {topStadiums.map(({ stadiumId, name, matchCount }) => (
        <BarRow key={stadiumId} name={name} count={matchCount} maxCount={maxCount} />
      ))}
    </InfoCard>
  );
}
