import type { RefereeAssignment } from '@centrespot/domain/assignments/types';
import { createCoveragePredicate } from '@centrespot/domain/availability/coverage';
import type { UnavailablePeriod } from '@centrespot/domain/availability/types';

/** The referee whose availability is on screen. */
export interface AvailabilityOwner {
  refereeId: string;
  /** Pending and accepted assignments whose kick-off is ahead. */
  heldAssignments: RefereeAssignment[];
  /** The zone of new blocks. */
  timeZone: string;
}

export function listCoveredAssignments(
  { heldAssignments }: AvailabilityOwner,
  periods: readonly UnavailablePeriod[],
): RefereeAssignment[] {
  return heldAssignments.filter(({ match }) =>
    periods.some(createCoveragePredicate(match.kickoffAt)),
  );
}
