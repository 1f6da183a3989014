import { sumLoad } from '../fairness/role-groups';
import type { RosterEntry } from '../fairness/season';
import type { MatchHistories, TeamHistory } from '../fairness/team-history';
import { getDistanceKm } from '../fairness/travel';
import type { Stadium } from '../catalog/types';
import type { CandidateFacts, TeamFacts } from './types';

function toTeamFacts(history: TeamHistory | undefined): TeamFacts {
  if (!history) return { matchCount: 0, lastKickoffAt: null, isConsecutive: false };
  return {
    matchCount: sumLoad(history.load),
    lastKickoffAt: history.lastKickoffAt,
    isConsecutive: sumLoad(history.adjacentLoad) > 0,
  };
}

export function buildCandidateFacts(
  { referee, seasonLoad }: RosterEntry,
  histories: MatchHistories,
  stadium: Pick<Stadium, 'lat' | 'lng'>,
): CandidateFacts {
  const distanceKm = getDistanceKm(referee, stadium);
  return {
    seasonLoad,
    homeTeam: toTeamFacts(histories.home.get(referee.id)),
    awayTeam: toTeamFacts(histories.away.get(referee.id)),
    distanceKm: distanceKm === null ? null : Math.round(distanceKm),
  };
}
