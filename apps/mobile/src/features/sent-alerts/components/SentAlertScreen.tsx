import { alertEndpoints } from '@centrespot/domain/alerts/endpoints';
import type { SentAlert } from '@centrespot/domain/alerts/types';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useUser } from '@/features/people/hooks/useUser';
import { useApiQuery } from '@/shared/api/useApiQuery';
import { QueryFrame } from '@/shared/components/feedback/QueryFrame';
import { PushedHeader } from '@/shared/components/layout/PushedHeader';
import { Screen } from '@/shared/components/layout/Screen';
import { ScrollArea } from '@/shared/components/layout/ScrollArea';
import { Text } from '@/shared/components/ui/Text';
import { useFormatDate } from '@/shared/i18n/useFormatDate';
import { ReadProgress } from './ReadProgress';
import { RecipientList } from './RecipientList';

function AlertSummary({ alert }: { alert: SentAlert }): ReactNode {
  const { t } = useTranslation();
  const sender = useUser(alert.sentBy).data;
  return (
    <View className="gap-4 rounded-3xl border border-raised bg-card p-5">
      <View className="gap-1">
        <Text role="heading" aria-level={2} size="section" weight="extrabold">
          {alert.title}
        </Text>
        <Text size="caption" tone="grey" className="min-h-4">
          {sender && t('sentAlerts.sentBy', { name: sender.fullName })}
        </Text>
      </View>
      <Text selectable>{alert.body}</Text>
      <ReadProgress alert={alert} />
    </View>
  );
}

export function SentAlertScreen({ alertId }: { alertId: string }): ReactNode {
  const { t } = useTranslation();
  const formatDate = useFormatDate();
  const query = useApiQuery(
    alertEndpoints.getSentAlert,
    { params: { id: alertId } },
    { topics: ['alerts'] },
  );
  const alert = query.data;
  return (
    <Screen
      header={
        <PushedHeader
          canRefresh
          title={t('sentAlerts.title')}
          subtitle={alert && formatDate(alert.sentAt, 'dateTime')}
        />
      }
    >
      {alert ? (
        <RecipientList recipients={alert.recipients} header={<AlertSummary alert={alert} />} />
      ) : (
        <ScrollArea>
          <QueryFrame query={query}>{() => null}</QueryFrame>
        </ScrollArea>
      )}
    </Screen>
  );
}
