import type { Assignment } from '../assignments/types';

/** Whether the referee turned the match down, by declining it or by being released from it. */
export function wasTurnedDown(assignment: Pick<Assignment, 'status' | 'withdrawalCause'>): boolean {
  return assignment.status === 'declined' || assignment.withdrawalCause === 'release';
}
