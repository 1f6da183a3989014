import { createSearchPredicate } from '@centrespot/domain/common/text';
import type { RoleGroup } from '@centrespot/domain/fairness/role-groups';
import type { Fairness, RefereeFairness } from '@centrespot/domain/fairness/types';
import { orderBy } from 'es-toolkit/array';
import { ROLE_TONES, type Tone } from '@/shared/styles/theme';

export type FairnessTeam = Fairness['teams'][number];

export const ROLE_GROUP_TONES: Record<RoleGroup, Tone> = {
  main: ROLE_TONES.main,
  assistant: ROLE_TONES.assistant1,
  fourth: ROLE_TONES.fourth,
};

/** Lists the referees of `roleGroup` whose name fits `search`, highest load first. */
export function listRefereeRows(
  referees: RefereeFairness[],
  roleGroup: RoleGroup,
  search: string,
): RefereeFairness[] {
  const matchesSearch = createSearchPredicate(search);
  const rows = referees.filter(
    ({ roleGroups, fullName }) => roleGroups.includes(roleGroup) && matchesSearch(fullName),
  );
  return orderBy(rows, [({ load }) => load[roleGroup]], ['desc']);
}

export function getTeamCount(
  referee: RefereeFairness,
  teamId: string,
  roleGroup: RoleGroup,
): number {
  return referee.loadByTeamId[teamId]?.[roleGroup] ?? 0;
}

/** Returns a referee's row of the heat map without its zeros, most frequent team first. */
export function listTeamCounts(
  referee: RefereeFairness,
  teams: FairnessTeam[],
  roleGroup: RoleGroup,
): { team: FairnessTeam; count: number }[] {
  const teamCounts = teams
    .map((team) => ({ team, count: getTeamCount(referee, team.id, roleGroup) }))
    .filter(({ count }) => count > 0);
  return orderBy(teamCounts, ['count'], ['desc']);
}
