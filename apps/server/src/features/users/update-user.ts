import { DomainError, requireFirst } from '@centrespot/domain/common/errors';
import { canManageRole } from '@centrespot/domain/users/abilities';
import type { UpdateUserInput } from '@centrespot/domain/users/schemas';
import type { User } from '@centrespot/domain/users/types';
import type { UseCaseContext } from '../../services';
import type { Repositories } from '../../store/store';
import { saveUserPatch } from './save-user-patch';

/** Locks every admin, so that two of them cannot remove each other concurrently. */
async function assertAnotherAdminRemains(
  store: Repositories,
  removedAdminId: string,
): Promise<void> {
  const admins = await store.users.list({ roles: ['admin'], active: true });
  const lockedAdmins = await store.users.lock(admins.map(({ id }) => id));
  const hasAnotherAdmin = lockedAdmins.some(
    ({ id, role, active }) => id !== removedAdminId && role === 'admin' && active,
  );
  if (!hasAnotherAdmin) throw new DomainError('last_admin');
}

export async function updateUser(
  context: UseCaseContext,
  userId: string,
  input: UpdateUserInput,
): Promise<User> {
  const { store, actor } = context;
  const { withdrawAccepted, ...patch } = input;
  const user = requireFirst(await store.users.list({ ids: [userId] }));
  const newRole = patch.role ?? user.role;
  if (!canManageRole(actor.role, user.role) || !canManageRole(actor.role, newRole)) {
    throw new DomainError('forbidden');
  }
  if (user.role === 'admin' && (newRole !== 'admin' || patch.active === false)) {
    await assertAnotherAdminRemains(store, userId);
  }
  return saveUserPatch(context, user, patch, { withdrawAccepted });
}
