import { ACTIVE_STATUSES } from '@centrespot/domain/assignments/types';
import { getRequired, indexById } from '@centrespot/domain/common/lookup';
import { addDuration } from '@centrespot/domain/common/time';
import type { CrewChange } from '@centrespot/domain/crew/crew-change';
import { COMPLETION_DELAY_MS } from '@centrespot/domain/matches/lifecycle';
import type { User, UserRecord } from '@centrespot/domain/users/types';
import type { SystemContext } from '../../services';
import { lockCrews } from '../crew/lock-crews';

const FIELDS_AFFECTING_CREWS: readonly (keyof User)[] = [
  'fullName',
  'phone',
  'sharesPhone',
  'active',
  'role',
];

async function lockAffectedCrews(
  context: SystemContext,
  userId: string,
  modifiedFields: readonly (keyof User)[],
): Promise<CrewChange[]> {
  if (!modifiedFields.some((field) => FIELDS_AFFECTING_CREWS.includes(field))) return [];
  // Only the name is displayed on completed matches.
  const kickoffFrom = modifiedFields.includes('fullName')
    ? undefined
    : addDuration(context.now, -COMPLETION_DELAY_MS);
  const filter = { refereeIds: [userId], statuses: ACTIVE_STATUSES, kickoffFrom };
  const assignments = await context.store.assignments.list(filter);
  return lockCrews(
    context,
    assignments.map(({ matchId }) => matchId),
  );
}

/** Locks a user together with the crews on which a change of `modifiedFields` has an effect. */
export async function lockUserWithCrews(
  context: SystemContext,
  userId: string,
  modifiedFields: readonly (keyof User)[],
): Promise<{ user: UserRecord; crews: CrewChange[] }> {
  const knownCrews = await lockAffectedCrews(context, userId, modifiedFields);
  const crewmateIds = knownCrews.flatMap(({ assignments }) =>
    assignments.map(({ refereeId }) => refereeId),
  );
  const users = await context.store.users.lock([userId, ...crewmateIds]);
  // Matches are locked before users, so an offer can commit in between. None can from here on.
  const crews = await lockAffectedCrews(context, userId, modifiedFields);
  return { user: getRequired(indexById(users), userId), crews };
}
