import type { RefereeAssignment } from '@centrespot/domain/assignments/types';
import { ROLE_GROUPS } from '@centrespot/domain/fairness/role-groups';
import { getKickoffYear, type HistoryFilter } from '@centrespot/domain/history/history';
import { uniq } from 'es-toolkit/array';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Option } from '@/shared/components/form/OptionSheet';
import { ChipRow } from '@/shared/components/ui/ChipRow';
import { FilterChip } from '@/shared/components/ui/FilterChip';

interface HistoryFiltersProps {
  history: RefereeAssignment[];
  filter: HistoryFilter;
  onChange: (filter: HistoryFilter) => void;
}

function toOptions(values: string[]): Option[] {
  return uniq(values).map((value) => ({ value, label: value }));
}

export function HistoryFilters({ history, filter, onChange }: HistoryFiltersProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ChipRow>
      <FilterChip
        label={t('history.filters.role')}
        allLabel={t('history.filters.allRoles')}
        options={ROLE_GROUPS.map((value) => ({ value, label: t(`history.roleGroups.${value}`) }))}
        value={filter.roleGroup}
        onChange={(roleGroup) => onChange({ ...filter, roleGroup })}
      />
      <FilterChip
        label={t('history.filters.competition')}
        allLabel={t('history.filters.allCompetitions')}
        options={toOptions(history.map(({ match }) => match.competition.name).sort())}
        value={filter.competitionName}
        onChange={(competitionName) => onChange({ ...filter, competitionName })}
      />
      <FilterChip
        label={t('history.filters.year')}
        allLabel={t('history.filters.allYears')}
        options={toOptions(history.map(getKickoffYear))}
        value={filter.year}
        onChange={(year) => onChange({ ...filter, year })}
      />
    </ChipRow>
  );
}
