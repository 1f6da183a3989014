import { accountEndpoints } from '@centrespot/domain/account/endpoints';
import type { DeviceSession } from '@centrespot/domain/account/types';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/shared/api/useApiMutation';
import { InfoRow } from '@/shared/components/cards/InfoRow';
import { ErrorBanner } from '@/shared/components/feedback/ErrorBanner';
import { QueryFrame } from '@/shared/components/feedback/QueryFrame';
import { Sheet } from '@/shared/components/layout/Sheet';
import { Button } from '@/shared/components/ui/Button';
import { Pill } from '@/shared/components/ui/Pill';
import { Text } from '@/shared/components/ui/Text';
import { useFormatDate } from '@/shared/i18n/useFormatDate';

interface DevicesSheetProps {
  /** One's own sessions or, for staff, those of a user. */
  query: UseQueryResult<{ sessions: DeviceSession[] }>;
  onClose: () => void;
}

function DeviceRow({ session }: { session: DeviceSession }): ReactNode {
  const { t } = useTranslation();
  const formatDate = useFormatDate();
  const revocation = useApiMutation(accountEndpoints.revokeSession);
  const name = session.deviceName ?? t('account.devices.unnamed');
  return (
    <>
      <InfoRow
        icon="phone-portrait-outline"
        label={t('account.devices.lastUsed', { date: formatDate(session.lastUsedAt, 'shortDate') })}
        value={name}
        trailing={
          session.isCurrent ? (
            <Pill label={t('account.devices.current')} />
          ) : (
            <Button
              size="pill"
              variant="danger"
              label={t('auth.signOut')}
              accessibleName={t('account.devices.signOut', { name })}
              isBusy={revocation.isPending}
              onPress={() => revocation.mutate({ params: { id: session.id } })}
            />
          )
        }
      />
      <ErrorBanner error={revocation.error} />
    </>
  );
}

export function DevicesSheet({ query, onClose }: DevicesSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet title={t('account.devices.title')} icon="phone-portrait-outline" onClose={onClose}>
      <QueryFrame query={query} skeletonCardCount={1}>
        {({ sessions }) =>
          sessions.length === 0 ? (
            <Text tone="grey">{t('account.devices.empty')}</Text>
          ) : (
            sessions.map((session) => <DeviceRow key={session.id} session={session} />)
          )
        }
      </QueryFrame>
    </Sheet>
  );
}
