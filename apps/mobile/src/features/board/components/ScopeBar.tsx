import type { Round } from '@centrespot/domain/board/types';
import type { Timestamp } from '@centrespot/domain/common/time';
import { formatRound } from '@centrespot/domain/messages/match-text';
import { isSameDay } from 'date-fns/isSameDay';
import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCatalogOptions } from '@/features/catalog/hooks/useCatalogOptions';
import { useIsWideScreen } from '@/shared/components/layout/useIsWideScreen';
import { Chip } from '@/shared/components/ui/Chip';
import { ChipRow } from '@/shared/components/ui/ChipRow';
import { FilterChip } from '@/shared/components/ui/FilterChip';
import { PeriodStepper } from '@/shared/components/ui/PeriodStepper';
import { useFormatDate } from '@/shared/i18n/useFormatDate';
import { useServerNow } from '@/shared/sync/useServerNow';
import { getMatchWeek, shiftDayRange, type BoardScope, type DayRange } from '../board-scope';
import { setScope } from '../hooks/useBoardScope';
import { DayRangeSheet } from './DayRangeSheet';

interface ScopeBarProps {
  scope: BoardScope;
  rounds: Round[];
  /** Undefined until the matches have loaded. */
  matchCount: number | undefined;
}

export function ScopeBar({ scope, rounds, matchCount }: ScopeBarProps): ReactNode {
  const { kind, competitionId } = scope;
  const { t } = useTranslation();
  const formatDate = useFormatDate();
  const now = useServerNow();
  const isWideScreen = useIsWideScreen();
  const competitionOptions = useCatalogOptions('competitions', { selectedIds: [competitionId] });
  const [isChoosingDates, setIsChoosingDates] = useState(false);
  const round = kind === 'round' ? scope.round : undefined;
  const roundIndex = rounds.findIndex(({ name }) => name === round);
  const { firstDay, lastDay } =
    kind === 'dates' ? scope : getMatchWeek(rounds[roundIndex]?.firstKickoffAt ?? now);
  const dayRange: DayRange = { firstDay, lastDay };

  function formatDates(first: Date | Timestamp, last: Date | Timestamp): string {
    if (isSameDay(first, last)) return formatDate(first, 'date');
    return t('board.scope.range', {
      first: formatDate(first, 'dayAndMonth'),
      last: formatDate(last, 'dayMonthAndYear'),
    });
  }

  function stepScope(direction: -1 | 1): void {
    if (kind === 'dates') setScope({ competitionId, ...shiftDayRange(dayRange, direction) });
    else setScope({ competitionId, round: rounds[roundIndex + direction]?.name });
  }

  const roundOptions = rounds.map(({ name, firstKickoffAt, lastKickoffAt, openSlotCount }) => ({
    value: name,
    label: formatRound(name, t),
    description: t('board.scope.roundDescription', {
      dates: formatDates(firstKickoffAt, lastKickoffAt),
      count: openSlotCount,
    }),
  }));

  return (
    <View className={isWideScreen ? 'flex-row items-center gap-3' : 'gap-1'}>
      <View className={isWideScreen ? 'w-80' : ''}>
        <PeriodStepper
          title={round ? formatRound(round, t) : formatDates(parseISO(firstDay), parseISO(lastDay))}
          caption={
            matchCount === undefined ? '…' : t('board.scope.matchCount', { count: matchCount })
          }
          previousLabel={t(`board.scope.previous.${kind}`)}
          nextLabel={t(`board.scope.next.${kind}`)}
          hasPrevious={kind === 'dates' || roundIndex > 0}
          hasNext={kind === 'dates' || roundIndex < rounds.length - 1}
          onStep={stepScope}
        />
      </View>
      <View className="shrink">
        <ChipRow>
          <FilterChip
            label={t('board.scope.competition')}
            allLabel={t('board.scope.allCompetitions')}
            options={competitionOptions}
            value={competitionId}
            onChange={(id) => setScope({ competitionId: id, ...(kind === 'dates' && dayRange) })}
          />
          {rounds.length > 0 && (
            <FilterChip
              label={t('board.scope.round')}
              allLabel={t('board.scope.byDates')}
              options={roundOptions}
              value={round}
              onChange={(name) =>
                setScope({ competitionId, ...(name ? { round: name } : dayRange) })
              }
            />
          )}
          <Chip
            label={t('board.scope.dates')}
            trailingIcon="calendar-outline"
            onPress={() => setIsChoosingDates(true)}
          />
        </ChipRow>
      </View>
      {isChoosingDates && (
        <DayRangeSheet
          dayRange={dayRange}
          onSelect={(range) => setScope({ competitionId, ...range })}
          onClose={() => setIsChoosingDates(false)}
        />
      )}
    </View>
  );
}
