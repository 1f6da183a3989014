import type { CrewRole } from '@centrespot/domain/assignments/types';
import type { CandidateFacts, TeamFacts } from '@centrespot/domain/candidates/types';
import { getRoleGroup, sumLoad } from '@centrespot/domain/fairness/role-groups';
import type { MatchView } from '@centrespot/domain/matches/types';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatDate } from '@/shared/i18n/useFormatDate';
import { FactLine } from './FactLine';

function TeamFactLines({ team, facts }: { team: string; facts: TeamFacts }): ReactNode {
  const { t } = useTranslation();
  const formatDate = useFormatDate();
  const { matchCount: count, lastKickoffAt, isConsecutive } = facts;
  if (count === 0) return null;
  const date = lastKickoffAt && formatDate(lastKickoffAt, 'dayAndMonth');
  return (
    <>
      <FactLine
        icon="shirt-outline"
        text={t(date ? 'picker.teamCountAndDate' : 'picker.teamCount', { team, count, date })}
      />
      {isConsecutive && (
        <FactLine icon="repeat-outline" tone="yellow" text={t('picker.consecutive', { team })} />
      )}
    </>
  );
}

interface CandidateFactListProps {
  facts: CandidateFacts;
  match: MatchView;
  role: CrewRole;
}

export function CandidateFactList({ facts, match, role }: CandidateFactListProps): ReactNode {
  const { t } = useTranslation();
  const { seasonLoad, homeTeam, awayTeam, distanceKm } = facts;
  const counts = { count: sumLoad(seasonLoad), roleCount: seasonLoad[getRoleGroup(role)] };
  return (
    <View className="flex-row flex-wrap gap-x-3 gap-y-1">
      <FactLine icon="stats-chart-outline" text={t('picker.seasonCount', counts)} />
      {distanceKm !== null && (
        <FactLine icon="navigate-outline" text={t('picker.distance', { distanceKm })} />
      )}
      {homeTeam.matchCount + awayTeam.matchCount === 0 && (
        <FactLine icon="shirt-outline" text={t('picker.newToTeams')} />
      )}
      <TeamFactLines team={match.homeTeam.name} facts={homeTeam} />
      <TeamFactLines team={match.awayTeam.name} facts={awayTeam} />
    </View>
  );
}
