import type { LoadSpread, RefereeFairness } from '@centrespot/domain/fairness/types';
import { formatList } from '@centrespot/domain/messages/list-format';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { Box } from '@/shared/components/ui/Box';
import { ProgressBar } from '@/shared/components/ui/ProgressBar';
import { Text } from '@/shared/components/ui/Text';
import {
  getTeamCount,
  listTeamCounts,
  ROLE_GROUP_TONES,
  type FairnessTeam,
} from '../fairness-rows';
import type { TableLayout } from '../hooks/useTableLayout';
import { HeatCell } from './HeatCell';

/** The row's sheet lists the rest. */
const NAMED_TEAM_COUNT = 3;

interface RefereeRowProps extends Pick<TableLayout, 'showsLoad' | 'visibleTeams'> {
  referee: RefereeFairness;
  spread: LoadSpread;
  teams: FairnessTeam[];
  onSelect: (refereeId: string) => void;
}

export function RefereeRow(props: RefereeRowProps): ReactNode {
  const { referee, spread, teams, showsLoad, visibleTeams, onSelect } = props;
  const { roleGroup, max, maxTeamCount } = spread;
  const { t } = useTranslation();
  const matchCount = referee.load[roleGroup];
  const frequentTeams = listTeamCounts(referee, teams, roleGroup)
    .slice(0, NAMED_TEAM_COUNT)
    .map(({ team, count }) => t('fairness.teamAndCount', { team: team.name, count }));
  return (
    <Pressable
      role="button"
      aria-label={t('fairness.rowName', {
        name: referee.fullName,
        count: matchCount,
        teams: formatList(frequentTeams, t),
      })}
      onPress={() => onSelect(referee.id)}
      className="min-h-11 flex-row items-center gap-3 px-4 hover:bg-card active:opacity-70"
    >
      <Text
        size="secondary"
        weight="medium"
        tone={referee.active ? 'white' : 'faint'}
        numberOfLines={2}
        className="min-w-0 flex-1"
      >
        {referee.fullName}
      </Text>
      {showsLoad && (
        <Box className="flex-1 flex-row items-center gap-2">
          <Text
            size="secondary"
            weight="bold"
            tone={ROLE_GROUP_TONES[roleGroup]}
            className="min-w-6"
          >
            {matchCount}
          </Text>
          <Box className="flex-1">
            <ProgressBar
              fraction={matchCount / Math.max(max, 1)}
              tone={ROLE_GROUP_TONES[roleGroup]}
            />
          </Box>
        </Box>
      )}
      {visibleTeams.length > 0 && (
        <Box className="flex-row">
          {visibleTeams.map(({ id }) => (
            <HeatCell
              key={id}
              count={getTeamCount(referee, id, roleGroup)}
              maxCount={maxTeamCount}
            />
          ))}
        </Box>
      )}
    </Pressable>
  );
}
