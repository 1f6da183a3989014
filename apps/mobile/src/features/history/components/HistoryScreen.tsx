import { filterHistory, type HistoryFilter } from '@centrespot/domain/history/history';
import { partitionAssignments } from '@centrespot/domain/sync/assignment-lists';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AlertBell } from '@/features/alerts/components/AlertBell';
import { AssignmentSplitView } from '@/features/assignment/components/AssignmentSplitView';
import { EmptyState } from '@/shared/components/feedback/EmptyState';
import { HomeHeader } from '@/shared/components/layout/HomeHeader';
import { List } from '@/shared/components/layout/List';
import { Screen } from '@/shared/components/layout/Screen';
import { useAssignments } from '@/shared/sync/useAssignments';
import { HistoryFilters } from './HistoryFilters';
import { ResultCard } from './ResultCard';

export function HistoryScreen(): ReactNode {
  const { t } = useTranslation();
  const assignments = useAssignments();
  const history = useMemo(() => partitionAssignments(assignments).history, [assignments]);
  const [filter, setFilter] = useState<HistoryFilter>({});
  const hasHistory = history.length > 0;

  const emptyState = hasHistory ? (
    <EmptyState
      icon="funnel-outline"
      title={t('history.noResultsTitle')}
      message={t('history.noResultsMessage')}
      action={{ label: t('history.filters.clear'), onPress: () => setFilter({}) }}
    />
  ) : (
    <EmptyState
      icon="time-outline"
      title={t('history.emptyTitle')}
      message={t('history.emptyMessage')}
    />
  );

  return (
    <AssignmentSplitView hasPlaceholder={hasHistory}>
      <Screen header={<HomeHeader title={t('navigation.tabs.history')} actions={<AlertBell />} />}>
        <List
          items={filterHistory(history, filter)}
          renderItem={(assignment) => <ResultCard assignment={assignment} />}
          header={
            hasHistory && <HistoryFilters history={history} filter={filter} onChange={setFilter} />
          }
          emptyState={emptyState}
        />
      </Screen>
    </AssignmentSplitView>
  );
}
