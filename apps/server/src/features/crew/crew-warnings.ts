import { ACTIVE_STATUSES, type AssignmentRecord } from '@centrespot/domain/assignments/types';
import { getRequired } from '@centrespot/domain/common/lookup';
import {
  addDuration,
  getEarlierTimestamp,
  getLaterTimestamp,
} from '@centrespot/domain/common/time';
import { listNewBookings } from '@centrespot/domain/crew/change-diff';
import type { CrewChange } from '@centrespot/domain/crew/crew-change';
import { CLASH_WINDOW_MS, findClashes } from '@centrespot/domain/eligibility/clash';
import type { CrewWarning } from '@centrespot/domain/eligibility/types';
import type { User } from '@centrespot/domain/users/types';
import { groupBy, uniq } from 'es-toolkit/array';
import type { SystemContext } from '../../services';
import type { Repositories } from '../../store/store';

/** Lists the assignments that can clash with `newBookings`, as they will be after `changes`. */
async function listNearbyBookings(
  store: Repositories,
  changes: readonly CrewChange[],
  newBookings: readonly AssignmentRecord[],
): Promise<AssignmentRecord[]> {
  const kickoffs = newBookings.map(({ kickoffAt }) => kickoffAt);
  const storedBookings = await store.assignments.list({
    refereeIds: uniq(newBookings.map(({ refereeId }) => refereeId)),
    statuses: ACTIVE_STATUSES,
    kickoffFrom: addDuration(kickoffs.reduce(getEarlierTimestamp), -CLASH_WINDOW_MS),
    kickoffUntil: addDuration(kickoffs.reduce(getLaterTimestamp), CLASH_WINDOW_MS),
  });
  const changedMatchIds = new Set(changes.map(({ match }) => match.id));
  return [
    ...storedBookings.filter(({ matchId }) => !changedMatchIds.has(matchId)),
    ...changes.flatMap(({ assignments }) => assignments),
  ];
}

/** Evaluates each new offer and each assignment whose kick-off moves. It writes nothing. */
export async function findCrewWarnings(
  { store, now }: SystemContext,
  changes: readonly CrewChange[],
  refereeById: ReadonlyMap<string, User>,
): Promise<CrewWarning[]> {
  const newBookings = changes.flatMap(listNewBookings);
  if (newBookings.length === 0) return [];
  const bookings = await listNearbyBookings(store, changes, newBookings);
  const bookingsByRefereeId = groupBy(bookings, ({ refereeId }) => refereeId);

  return newBookings.flatMap(({ refereeId, matchId, role, kickoffAt }) => {
    const { fullName } = getRequired(refereeById, refereeId);
    const problems = findClashes(
      { id: matchId, kickoffAt },
      bookingsByRefereeId[refereeId] ?? [],
      now,
    );
    return problems.map((problem) => ({
      ...problem,
      refereeId,
      fullName,
      slot: { matchId, role },
    }));
  });
}
