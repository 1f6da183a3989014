import type { RefereeAssignment } from '@centrespot/domain/assignments/types';
import { filterHistory, type HistoryFilter } from '@centrespot/domain/history/history';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/shared/components/feedback/EmptyState';
import { List } from '@/shared/components/layout/List';
import { HistoryFilters } from './HistoryFilters';
import { ResultCard } from './ResultCard';

export function HistoryList({ history }: { history: RefereeAssignment[] }): ReactNode {
  const { t } = useTranslation();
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
    <List
      items={filterHistory(history, filter)}
      filterKey={JSON.stringify(filter)}
      renderItem={(assignment) => <ResultCard assignment={assignment} />}
      header={
        hasHistory && <HistoryFilters history={history} filter={filter} onChange={setFilter} />
      }
      emptyState={emptyState}
    />
  );
}
