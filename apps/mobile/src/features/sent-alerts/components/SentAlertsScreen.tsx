import { alertEndpoints } from '@centrespot/domain/alerts/endpoints';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiPages } from '@/shared/api/useApiPages';
import { EmptyState } from '@/shared/components/feedback/EmptyState';
import { PagedList } from '@/shared/components/layout/PagedList';
import { PushedHeader } from '@/shared/components/layout/PushedHeader';
import { Screen } from '@/shared/components/layout/Screen';
import { SplitView } from '@/shared/components/layout/SplitView';
import { useSelection } from '@/shared/components/layout/useSelection';
import { Button } from '@/shared/components/ui/Button';
import { SentAlertCard } from './SentAlertCard';
import { SentAlertScreen } from './SentAlertScreen';

export function SentAlertsScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useApiPages(alertEndpoints.listSentAlerts, {}, { topics: ['alerts'] });
  const { selectedId, selectItem } = useSelection((id) => `/sent-alerts/${id}`);
  const placeholder = (
    <EmptyState
      icon="megaphone-outline"
      title={t('sentAlerts.placeholderTitle')}
      message={t('sentAlerts.placeholderMessage')}
    />
  );

  return (
    <SplitView
      selectedId={selectedId}
      renderDetail={(id) => <SentAlertScreen alertId={id} />}
      placeholder={query.data?.length === 0 ? undefined : placeholder}
    >
      <Screen
        header={<PushedHeader canRefresh title={t('sentAlerts.listTitle')} />}
        footer={
          <Button
            icon="megaphone-outline"
            label={t('sentAlerts.send')}
            onPress={() => router.push('/sent-alerts/new')}
          />
        }
      >
        <PagedList
          query={query}
          renderItem={(alert) => (
            <SentAlertCard
              alert={alert}
              isSelected={alert.id === selectedId}
              onPress={() => selectItem(alert.id)}
            />
          )}
          emptyState={
            <EmptyState
              icon="megaphone-outline"
              title={t('sentAlerts.emptyTitle')}
              message={t('sentAlerts.emptyMessage')}
            />
          }
        />
      </Screen>
    </SplitView>
  );
}
