import { alertEndpoints } from '@centrespot/domain/alerts/endpoints';
import type { ReceivedAlert } from '@centrespot/domain/alerts/types';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/shared/api/useApiMutation';
import { EmptyState } from '@/shared/components/feedback/EmptyState';
import { showErrorToast } from '@/shared/components/feedback/toast';
import { List } from '@/shared/components/layout/List';
import { PushedHeader } from '@/shared/components/layout/PushedHeader';
import { Screen } from '@/shared/components/layout/Screen';
import { IconButton } from '@/shared/components/ui/IconButton';
import { useSnapshot } from '@/shared/sync/useSnapshot';
import { useUnreadAlerts } from '../hooks/useUnreadAlerts';
import { AlertCard } from './AlertCard';
import { AlertSheet } from './AlertSheet';

export function AlertsScreen(): ReactNode {
  const { t } = useTranslation();
  const { alerts } = useSnapshot();
  const unreadIds = useUnreadAlerts().map(({ id }) => id);
  const [openAlert, setOpenAlert] = useState<ReceivedAlert | null>(null);
  const markRead = useApiMutation(alertEndpoints.markAlertsRead, { onError: showErrorToast });

  const markAllButton = unreadIds.length > 0 && (
    <IconButton
      icon="checkmark-done-outline"
      tone="lime"
      label={t('alerts.markAllRead')}
      isBusy={markRead.isPending}
      onPress={() => markRead.mutate({ body: { alertIds: unreadIds } })}
    />
  );

  return (
    <Screen
      header={
        <PushedHeader
          canRefresh
          title={t('alerts.title')}
          subtitle={t('alerts.unreadCount', { count: unreadIds.length })}
          actions={markAllButton}
        />
      }
    >
      <List
        items={alerts}
        renderItem={(alert) => <AlertCard alert={alert} onPress={() => setOpenAlert(alert)} />}
        emptyState={
          <EmptyState
            icon="notifications-outline"
            title={t('alerts.emptyTitle')}
            message={t('alerts.emptyMessage')}
          />
        }
      />
      {openAlert && <AlertSheet alert={openAlert} onClose={() => setOpenAlert(null)} />}
    </Screen>
  );
}
