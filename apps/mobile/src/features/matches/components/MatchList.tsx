import type { CrewPick } from '@centrespot/domain/crew/crew-slots';
import { matchEndpoints } from '@centrespot/domain/matches/endpoints';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AttentionPanel } from '@/features/attention/components/AttentionPanel';
import { PermissionBanner } from '@/features/push/components/PermissionBanner';
import { SetupGuide } from '@/features/setup/components/SetupGuide';
import { useRemainingSetupSteps } from '@/features/setup/hooks/useRemainingSetupSteps';
import { useApiPages } from '@/shared/api/useApiPages';
import { SearchField } from '@/shared/components/form/SearchField';
import { useDebouncedValue } from '@/shared/components/form/useDebouncedValue';
import { PagedList } from '@/shared/components/layout/PagedList';
import { ScrollArea } from '@/shared/components/layout/ScrollArea';
import { SectionHeading } from '@/shared/components/ui/SectionHeading';
import { useServerNow } from '@/shared/sync/useServerNow';
import { useMatchSelection } from '../hooks/useMatchSelection';
import { toScopeQuery, type MatchFilter } from '../match-filter';
import { EmptyMatchList } from './EmptyMatchList';
import { MatchFilters } from './MatchFilters';
import { MatchRow } from './MatchRow';

export function MatchList({
  picksByMatchId,
}: {
  picksByMatchId: Record<string, CrewPick[]>;
}): ReactNode {
  const { t } = useTranslation();
  const now = useServerNow();
  const { selectedId, selectItem } = useMatchSelection();
  const hasNoMatches = useRemainingSetupSteps().includes('matches');
  const [filter, setFilter] = useState<MatchFilter>({ scope: { kind: 'upcoming' } });
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim()) || undefined;
  const { scope, competitionId, stadiumId } = filter;
  const query = useApiPages(
    matchEndpoints.listMatches,
    { query: { ...toScopeQuery(scope, now), competitionId, stadiumId, search } },
    { topics: ['matches', 'catalog'], keepsPreviousData: true },
  );

  function clearFilters(): void {
    setFilter({ scope });
    setSearchText('');
  }

  const overview = (
    <>
      <PermissionBanner />
      <SetupGuide />
      <AttentionPanel isHiddenWhenEmpty={hasNoMatches} />
    </>
  );
  if (hasNoMatches) return <ScrollArea>{overview}</ScrollArea>;

  return (
    <PagedList
      query={query}
      header={
        <>
          {/* A search hides the overview, so that results are not pushed behind the keyboard. */}
          {searchText === '' && overview}
          <SectionHeading
            title={t('matches.list.title')}
            link={{ label: t('navigation.shortcuts.board'), onPress: () => router.push('/board') }}
          />
          <SearchField
            label={t('matches.list.search')}
            value={searchText}
            onChange={setSearchText}
          />
          <MatchFilters filter={filter} onChange={setFilter} />
        </>
      }
      renderItem={(match) => (
        <MatchRow
          match={match}
          isSelected={match.id === selectedId}
          hasUnsentPicks={Boolean(picksByMatchId[match.id]?.length)}
          onPress={() => selectItem(match.id)}
        />
      )}
      emptyState={
        <EmptyMatchList
          scopeKind={scope.kind}
          isFiltered={Boolean(search ?? competitionId ?? stadiumId)}
          onClearFilters={clearFilters}
        />
      }
    />
  );
}
