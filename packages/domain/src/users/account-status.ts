import type { User } from './types';

export type AccountStatus = 'active' | 'uninvited' | 'deactivated' | 'anonymised';

export function getAccountStatus(user: User): AccountStatus {
  if (user.anonymisedAt !== null) return 'anonymised';
  if (!user.active) return 'deactivated';
  // The first admin is created on the command line, and needs no invitation.
  return user.role === 'referee' && user.invitedAt === null ? 'uninvited' : 'active';
}
