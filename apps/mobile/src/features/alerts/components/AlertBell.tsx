import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/shared/components/ui/IconButton';
import { useUnreadAlerts } from '../hooks/useUnreadAlerts';

export function AlertBell(): ReactNode {
  const { t } = useTranslation();
  const count = useUnreadAlerts().length;
  return (
    <IconButton
      icon="notifications-outline"
      label={t('alerts.bell', { count })}
      hasDot={count > 0}
      onPress={() => router.push('/alerts')}
    />
  );
}
