import type { MatchView } from '@centrespot/domain/matches/types';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { InfoCard } from '@/shared/components/cards/InfoCard';
import { InfoRow } from '@/shared/components/cards/InfoRow';
import { Button } from '@/shared/components/ui/Button';
import { openInMaps } from '@/shared/external-links';

export function StadiumCard({ stadium }: Pick<MatchView, 'stadium'>): ReactNode {
  const { t } = useTranslation();
  const { name, city, address, lat, lng } = stadium;
  return (
    <InfoCard title={t('assignment.stadium.title')}>
      <InfoRow icon="football-outline" label={t('assignment.stadium.name')} value={name} />
      <InfoRow
        icon="location-outline"
        label={t('assignment.stadium.address')}
        value={[address, city].filter(Boolean).join(', ') || t('common.notSet')}
      />
      {lat !== null && lng !== null && (
        <Button
          variant="secondary"
          icon="navigate-outline"
          label={t('assignment.stadium.openInMaps')}
          onPress={() => openInMaps(name, lat, lng)}
        />
      )}
    </InfoCard>
  );
}
