import type { UserRecord } from '@centrespot/domain/users/types';
import type { SystemContext } from '../../services';
import { sendInvitations } from '../users/create-user';
import { runInBatches } from './time-slices';

function isUninvited({ active, invitedAt }: UserRecord): boolean {
  return active && invitedAt === null;
}

export function listUninvitedReferees({ store }: SystemContext): Promise<UserRecord[]> {
  return store.users.list({ roles: ['referee'], active: true, isInvited: false });
}

/** Returns the number of invitations. A repeated or concurrent call invites nobody twice. */
export async function inviteUninvitedReferees(context: SystemContext): Promise<number> {
  const candidates = await listUninvitedReferees(context);
  const lockedUsers = await context.store.users.lock(candidates.map(({ id }) => id));
  const referees = lockedUsers.filter(isUninvited);
  await runInBatches(referees, (batch) => sendInvitations(context, batch));
  return referees.length;
}
