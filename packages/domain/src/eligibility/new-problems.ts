import type { AssignmentRecord } from '../assignments/types';
import { isKickoffModified, listNewAssignments, listNewBookings } from '../crew/change-diff';
import { listActiveAssignments, type CrewChange } from '../crew/crew-change';
import type { EligibilityProblem } from './types';

const REQUIREMENT_FIELDS = ['homeTeamId', 'awayTeamId', 'competitionId'] as const;

/** Lists the assignments on an upcoming match for which `change` can raise a problem. */
export function listAssignmentsToJudge(change: CrewChange): AssignmentRecord[] {
  const { match, stored, now } = change;
  const hasNewRequirements = REQUIREMENT_FIELDS.some(
    (field) => match[field] !== stored.match[field],
  );
  return hasNewRequirements && now < match.kickoffAt
    ? listActiveAssignments(change)
    : listNewBookings(change);
}

/** Whether `change` causes `problem`. Staff are not asked again about one that an edit leaves. */
export function isProblemNew(
  change: CrewChange,
  assignment: AssignmentRecord,
  problem: EligibilityProblem,
): boolean {
  if (listNewAssignments(change).includes(assignment)) return true;
  const storedMatch = change.stored.match;
  switch (problem.kind) {
    case 'clash':
    case 'unavailable':
      return isKickoffModified(change);
    case 'excluded_team':
      return problem.teamId !== storedMatch.homeTeamId && problem.teamId !== storedMatch.awayTeamId;
    case 'category':
      return change.match.competitionId !== storedMatch.competitionId;
    case 'duty':
      return false;
  }
}
