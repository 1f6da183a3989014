import { MINUTE_MS, SECOND_MS } from '@centrespot/domain/common/time';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSignOut } from '@/features/auth/hooks/useSignOut';
import { useRuntime } from '@/providers/runtime-context';
import { getErrorMessage } from '@/shared/api/errors';
import { EmptyState } from '@/shared/components/feedback/EmptyState';
import { Spinner } from '@/shared/components/feedback/Spinner';
import { Logo } from '@/shared/components/ui/Logo';
import { SnapshotContext } from '@/shared/sync/useSnapshot';
import { useIsOnline } from '@/state/useIsOnline';

/** Events announce every change, so this only keeps "last updated" and the clock offset recent. */
const ONLINE_SYNC_INTERVAL_MS = 5 * MINUTE_MS;
const OFFLINE_SYNC_INTERVAL_MS = 5 * SECOND_MS;

/** Keeps the snapshot in sync, and renders `children` once there is one, cached or fetched. */
export function SnapshotGate({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { syncQuery } = useRuntime();
  const isOnline = useIsOnline();
  const signOut = useSignOut();
  const { data, error, refetch } = useQuery({
    ...syncQuery,
    refetchOnMount: 'always',
    refetchInterval: isOnline ? ONLINE_SYNC_INTERVAL_MS : OFFLINE_SYNC_INTERVAL_MS,
  });

  if (data) return <SnapshotContext value={data}>{children}</SnapshotContext>;
  return (
    <View role="main" className="flex-1 items-center justify-center gap-6">
      <Logo size={96} />
      {error ? (
        <EmptyState
          icon="cloud-offline-outline"
          title={t('common.states.loadFailed')}
          message={getErrorMessage(error, t)}
          action={{ label: t('common.actions.retry'), icon: 'refresh', onPress: refetch }}
          secondaryAction={{ label: t('auth.signOut'), onPress: signOut }}
        />
      ) : (
        <Spinner />
      )}
    </View>
  );
}
