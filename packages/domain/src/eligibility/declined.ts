import type { Assignment } from '../assignments/types';

export function isDeclinedOrReleased(
  assignment: Pick<Assignment, 'status' | 'withdrawalCause'>,
): boolean {
  return assignment.status === 'declined' || assignment.withdrawalCause === 'release';
}
