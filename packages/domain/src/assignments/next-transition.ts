import { addDuration, type Timestamp } from '../common/time';
import { COMPLETION_DELAY_MS } from '../matches/lifecycle';
import type { RefereeAssignment } from './types';

/** Returns the earliest instant at which an offer expires or a match completes. */
export function getNextTransitionTime(
  assignments: readonly RefereeAssignment[],
): Timestamp | undefined {
  const transitionTimes = assignments
    .filter(({ match }) => match.status === 'scheduled')
    .map(({ status, respondBy, match }) =>
      status === 'pending' ? respondBy : addDuration(match.kickoffAt, COMPLETION_DELAY_MS),
    );
  return transitionTimes.sort()[0];
}
