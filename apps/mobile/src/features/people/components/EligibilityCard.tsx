import type { User } from '@centrespot/domain/users/types';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCatalogOptions } from '@/features/catalog/hooks/useCatalogOptions';
import { InfoCard } from '@/shared/components/cards/InfoCard';
import { InfoRow } from '@/shared/components/cards/InfoRow';
import { IconButton } from '@/shared/components/ui/IconButton';
import { openInMaps } from '@/shared/external-links';

export function EligibilityCard({ referee }: { referee: User }): ReactNode {
  const { t } = useTranslation();
  const { duties, homeLat, homeLng, excludedTeamIds } = referee;
  const onlyDuty = duties.length === 1 ? duties[0] : undefined;
  const hasHome = homeLat !== null && homeLng !== null;
  const teamNames = useCatalogOptions('teams', { selectedIds: excludedTeamIds })
    .filter(({ value }) => excludedTeamIds.includes(value))
    .map(({ label }) => label);

  return (
    <InfoCard title={t('people.eligibility.title')}>
      <InfoRow
        icon="flag-outline"
        label={t('people.fields.duties')}
        value={onlyDuty ? t(`common.duties.${onlyDuty}`) : t('people.eligibility.bothDuties')}
      />
      <InfoRow
        icon="home-outline"
        label={t('people.fields.home')}
        value={hasHome ? `${homeLat.toFixed(3)}, ${homeLng.toFixed(3)}` : t('common.notSet')}
        trailing={
          hasHome && (
            <IconButton
              icon="map-outline"
              tone="lime"
              label={t('catalog.location.check')}
              onPress={() => openInMaps(t('people.fields.home'), homeLat, homeLng)}
            />
          )
        }
      />
      <InfoRow
        icon="ban-outline"
        label={t('people.fields.excludedTeams')}
        value={excludedTeamIds.length > 0 ? teamNames.join('\n') : t('common.form.none')}
      />
    </InfoCard>
  );
}
