import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { InfoCard } from '@/shared/components/cards/InfoCard';
import { MenuRow } from '@/shared/components/cards/MenuRow';
import { useCurrentUser } from '@/state/useCurrentUser';

export function DepartmentCard(): ReactNode {
  const { t } = useTranslation();
  const { role } = useCurrentUser();
  return (
    <InfoCard title={t('profile.department.title')}>
      <MenuRow
        icon="megaphone-outline"
        label={t('profile.department.sentAlerts')}
        description={t('profile.department.sentAlertsHint')}
        onPress={() => router.push('/sent-alerts')}
      />
      <MenuRow
        icon="scale-outline"
        label={t('profile.department.fairness')}
        description={t('profile.department.fairnessHint')}
        onPress={() => router.push('/fairness')}
      />
      {role === 'admin' && (
        <MenuRow
          icon="shield-checkmark-outline"
          label={t('profile.department.staff')}
          description={t('profile.department.staffHint')}
          onPress={() => router.push('/staff')}
        />
      )}
    </InfoCard>
  );
}
