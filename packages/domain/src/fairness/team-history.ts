import type { Timestamp } from '../common/time';
import type { SlotMatch } from '../eligibility/judge';
import { createEmptyLoad, getRoleGroup, type Load } from './role-groups';
import type { Fixture } from './season';

/** One referee's matches with one team, as seen from another match of that team. */
export interface TeamHistory {
  load: Load;
  /** The part of `load` that is on the team's previous or next match. */
  adjacentLoad: Load;
  lastKickoffAt: Timestamp | null;
}

/** Histories by referee id. A referee who has not had the team is absent. */
type TeamHistories = ReadonlyMap<string, TeamHistory>;

export interface MatchHistories {
  home: TeamHistories;
  away: TeamHistories;
}

function summarizeTeamHistories(
  teamFixtures: readonly Fixture[],
  match: SlotMatch,
  onlyRefereeId?: string,
): TeamHistories {
  const otherFixtures = teamFixtures.filter(({ id }) => id !== match.id);
  const isEarlier = ({ id, kickoffAt }: Fixture): boolean =>
    kickoffAt === match.kickoffAt ? id < match.id : kickoffAt < match.kickoffAt;
  const previousIndex = otherFixtures.findLastIndex(isEarlier);

  const histories = new Map<string, TeamHistory>();
  for (const [index, { crew, kickoffAt }] of otherFixtures.entries()) {
    for (const { refereeId, role } of crew) {
      if (onlyRefereeId !== undefined && refereeId !== onlyRefereeId) continue;
      const history = histories.get(refereeId) ?? {
        load: createEmptyLoad(),
        adjacentLoad: createEmptyLoad(),
        lastKickoffAt: null,
      };
      const roleGroup = getRoleGroup(role);
      history.load[roleGroup] += 1;
      if (index === previousIndex || index === previousIndex + 1)
        history.adjacentLoad[roleGroup] += 1;
      if (index <= previousIndex) history.lastKickoffAt = kickoffAt;
      histories.set(refereeId, history);
    }
  }
  return histories;
}

/** Each list in `fixturesByTeamId` must be ordered by kick-off and id. */
export function summarizeMatchHistories(
  fixturesByTeamId: ReadonlyMap<string, readonly Fixture[]>,
  match: SlotMatch,
  onlyRefereeId?: string,
): MatchHistories {
  return {
    home: summarizeTeamHistories(
      fixturesByTeamId.get(match.homeTeamId) ?? [],
      match,
      onlyRefereeId,
    ),
    away: summarizeTeamHistories(
      fixturesByTeamId.get(match.awayTeamId) ?? [],
      match,
      onlyRefereeId,
    ),
  };
}
