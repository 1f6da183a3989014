import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCatalogOptions } from '@/features/catalog/hooks/useCatalogOptions';
import { Chip } from '@/shared/components/ui/Chip';
import { ChipRow } from '@/shared/components/ui/ChipRow';
import { FilterChip } from '@/shared/components/ui/FilterChip';
import type { MatchFilter, MatchScope } from '../match-filter';
import { DayChip } from './DayChip';

interface MatchFiltersProps {
  filter: MatchFilter;
  onChange: (filter: MatchFilter) => void;
}

export function MatchFilters({ filter, onChange }: MatchFiltersProps): ReactNode {
  const { scope } = filter;
  const { t } = useTranslation();
  const competitionOptions = useCatalogOptions('competitions', { includesArchived: true });
  const stadiumOptions = useCatalogOptions('stadiums', { includesArchived: true });

  function renderScopeChip(kind: Exclude<MatchScope['kind'], 'day'>): ReactNode {
    return (
      <Chip
        role="radio"
        label={t(`matches.list.views.${kind}`)}
        isSelected={scope.kind === kind}
        onPress={() => onChange({ ...filter, scope: { kind } })}
      />
    );
  }

  return (
    <ChipRow>
      {renderScopeChip('upcoming')}
      {renderScopeChip('past')}
      <DayChip
        date={scope.kind === 'day' ? scope.date : undefined}
        onChange={(date) => onChange({ ...filter, scope: { kind: 'day', date } })}
      />
      <FilterChip
        label={t('matches.list.competition')}
        allLabel={t('matches.list.allCompetitions')}
        options={competitionOptions}
        value={filter.competitionId}
        onChange={(competitionId) => onChange({ ...filter, competitionId })}
      />
      <FilterChip
        label={t('matches.list.stadium')}
        allLabel={t('matches.list.allStadiums')}
        options={stadiumOptions}
        value={filter.stadiumId}
        onChange={(stadiumId) => onChange({ ...filter, stadiumId })}
      />
      {renderScopeChip('postponed')}
      {renderScopeChip('cancelled')}
    </ChipRow>
  );
}
