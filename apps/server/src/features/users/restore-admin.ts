import { randomUUID } from 'node:crypto';
import type { User } from '@centrespot/domain/users/types';
import { buildUserRecord, toUser } from '@centrespot/domain/users/user-record';
import type { SystemContext } from '../../services';
import { insertUsers } from './create-user';
import { saveUserPatch } from './save-user-patch';

/** Makes the account with `email` an active admin, creating it if there is none. */
export async function restoreAdmin(
  context: SystemContext,
  email: string,
  fullName: string,
): Promise<User> {
  const [existingUser] = await context.store.users.list({ emails: [email] });
  if (existingUser)
    return saveUserPatch(context, existingUser, { role: 'admin', active: true, fullName });

  const admin = buildUserRecord({ id: randomUUID(), role: 'admin', email, fullName }, context.now);
  await insertUsers(context, [admin]);
  return toUser(admin);
}
