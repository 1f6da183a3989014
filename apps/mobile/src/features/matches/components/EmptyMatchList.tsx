import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/shared/components/feedback/EmptyState';
import type { MatchScope } from '../match-filter';

interface EmptyMatchListProps {
  scopeKind: MatchScope['kind'];
  isFiltered: boolean;
  onClearFilters: () => void;
}

export function EmptyMatchList({
  scopeKind,
  isFiltered,
  onClearFilters,
}: EmptyMatchListProps): ReactNode {
  const { t } = useTranslation();
  if (isFiltered) {
    return (
      <EmptyState
        icon="funnel-outline"
        title={t('matches.list.noResultsTitle')}
        message={t('matches.list.noResultsMessage')}
        action={{ label: t('matches.list.clearFilters'), onPress: onClearFilters }}
      />
    );
  }
  const title = t(`matches.list.empty.${scopeKind}`);
  if (scopeKind !== 'upcoming') {
    return (
      <EmptyState icon="calendar-outline" title={title} message={t('matches.list.emptyMessage')} />
    );
  }
  return (
    <EmptyState
      icon="football-outline"
      title={title}
      message={t('matches.list.emptyUpcomingMessage')}
      action={{ label: t('matches.form.newTitle'), onPress: () => router.push('/matches/new') }}
      secondaryAction={{
        label: t('matches.list.importFixtures'),
        onPress: () => router.push('/import?kind=fixtures'),
      }}
    />
  );
}
