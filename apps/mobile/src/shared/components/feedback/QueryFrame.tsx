import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getErrorMessage } from '../../api/errors';
import { EmptyState } from './EmptyState';
import { Skeleton } from './Skeleton';
import { useAnnouncement } from './useAnnouncement';

interface QueryFrameProps<Data> {
  query: { data: Data | undefined; error: Error | null; refetch: () => unknown };
  skeletonCardCount?: number;
  children: (data: Data) => ReactNode;
}

/** Renders a query's data, or its loading or error state. Loaded data outlives a failed refresh. */
export function QueryFrame<Data>({
  query,
  skeletonCardCount,
  children,
}: QueryFrameProps<Data>): ReactNode {
  const { t } = useTranslation();
  const hasFailed = query.data === undefined && query.error !== null;
  useAnnouncement(hasFailed ? t('common.states.loadFailed') : undefined);
  if (query.data !== undefined) return children(query.data);
  if (query.error === null) return <Skeleton cardCount={skeletonCardCount} />;
  return (
    <View role="alert">
      <EmptyState
        icon="cloud-offline-outline"
        title={t('common.states.loadFailed')}
        message={getErrorMessage(query.error, t)}
        action={{ label: t('common.actions.retry'), icon: 'refresh', onPress: query.refetch }}
      />
    </View>
  );
}
