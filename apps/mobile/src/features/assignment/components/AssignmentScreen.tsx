import { useIsFetching } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/shared/components/feedback/EmptyState';
import { Skeleton } from '@/shared/components/feedback/Skeleton';
import { PushedHeader } from '@/shared/components/layout/PushedHeader';
import { Screen } from '@/shared/components/layout/Screen';
import { ScrollArea } from '@/shared/components/layout/ScrollArea';
import { useRefresh } from '@/shared/components/layout/useRefresh';
import { SYNC_QUERY_KEY } from '@/shared/sync/sync-query';
import { useAssignments } from '@/shared/sync/useAssignments';
import { AssignmentDetail } from './AssignmentDetail';

/** A notification or a mail can open an assignment before a sync has fetched it. */
function MissingAssignment(): ReactNode {
  const { t } = useTranslation();
  const isSyncing = useIsFetching({ queryKey: SYNC_QUERY_KEY }) > 0;
  const { startRefresh } = useRefresh();
  return (
    <Screen header={<PushedHeader title={t('assignment.title')} />}>
      <ScrollArea>
        {isSyncing ? (
          <Skeleton />
        ) : (
          <EmptyState
            icon="search-outline"
            title={t('assignment.notFoundTitle')}
            message={t('assignment.notFoundMessage')}
            action={{ label: t('common.actions.retry'), icon: 'refresh', onPress: startRefresh }}
          />
        )}
      </ScrollArea>
    </Screen>
  );
}

export function AssignmentScreen({ assignmentId }: { assignmentId: string }): ReactNode {
  const assignment = useAssignments().find(({ id }) => id === assignmentId);
  return assignment ? <AssignmentDetail assignment={assignment} /> : <MissingAssignment />;
}
