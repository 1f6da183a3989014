import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PermissionBanner } from '@/features/push/components/PermissionBanner';
import { usePushToken } from '@/features/push/hooks/usePushToken';
import { InfoCard } from '@/shared/components/cards/InfoCard';
import { InfoRow } from '@/shared/components/cards/InfoRow';
import { useCurrentUser } from '@/state/useCurrentUser';
import { ReminderSettings } from './ReminderSettings';

export function NotificationsCard(): ReactNode {
  const { t } = useTranslation();
  const { role } = useCurrentUser();
  const isPermitted = Boolean(usePushToken().data);
  return (
    <InfoCard title={t('profile.notifications.title')}>
      <PermissionBanner />
      {isPermitted && (
        <InfoRow
          icon="notifications-outline"
          tone="green"
          label={t('profile.notifications.device')}
          value={t('profile.notifications.allowed')}
        />
      )}
      {role === 'referee' && <ReminderSettings />}
    </InfoCard>
  );
}
