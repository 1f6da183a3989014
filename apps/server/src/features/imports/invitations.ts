import type { UserRecord } from '@centrespot/domain/users/types';
import type { SystemContext } from '../../services';
import { sendInvitations } from '../users/create-user';
import { runInBatches } from './time-slices';

function isUninvited({ active, invitedAt }: UserRecord): boolean {
  return active && invitedAt === null;
}

export async function listUninvitedRefereeIds({ store }: SystemContext): Promise<string[]> {
  const referees = await store.users.listNames({
    roles: ['referee'],
    active: true,
    isInvited: false,
  });
  return referees.map(({ id }) => id);
}

/** Returns the number of invitations. A repeated or concurrent call invites nobody twice. */
export async function inviteUninvitedReferees(context: SystemContext): Promise<number> {
  const lockedUsers = await context.store.users.lock(await listUninvitedRefereeIds(context));
  const referees = lockedUsers.filter(isUninvited);
  await runInBatches(referees, (batch) => sendInvitations(context, batch));
  return referees.length;
}
