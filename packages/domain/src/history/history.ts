import { getYear } from 'date-fns/getYear';
import type { RefereeAssignment } from '../assignments/types';
import { getRoleGroup, type RoleGroup } from '../fairness/role-groups';

export type HistoryStatus = 'completed' | 'cancelled' | 'declined' | 'expired' | 'withdrawn';

export interface HistoryFilter {
  roleGroup?: RoleGroup;
  /** By name, because each season of a competition is a record of its own. */
  competitionName?: string;
  year?: string;
}

/** Returns how the assignment ended, or its own status while it is still active. */
export function getOutcome(assignment: RefereeAssignment): HistoryStatus | 'pending' | 'accepted' {
  const { status, withdrawalCause, match } = assignment;
  if (status === 'accepted' && match.status === 'completed') return 'completed';
  if (withdrawalCause === 'postponement' && match.status === 'cancelled') return 'cancelled';
  return withdrawalCause === 'cancellation' ? 'cancelled' : status;
}

/** In the device's time zone. */
export function getKickoffYear({ match }: RefereeAssignment): string {
  return String(getYear(match.kickoffAt));
}

export function filterHistory(
  history: readonly RefereeAssignment[],
  { roleGroup, competitionName, year }: HistoryFilter,
): RefereeAssignment[] {
  return history.filter(
    (assignment) =>
      (roleGroup === undefined || getRoleGroup(assignment.role) === roleGroup) &&
      (competitionName === undefined || assignment.match.competition.name === competitionName) &&
      (year === undefined || getKickoffYear(assignment) === year),
  );
}
