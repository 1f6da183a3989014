import { randomUUID } from 'node:crypto';
import { createFieldError, DomainError, requireFirst } from '@centrespot/domain/common/errors';
import { canManageRole } from '@centrespot/domain/users/abilities';
import type { CreateUserInput } from '@centrespot/domain/users/schemas';
import type { User, UserRecord } from '@centrespot/domain/users/types';
import { buildUserRecord, toUser } from '@centrespot/domain/users/user-record';
import type { SystemContext, UseCaseContext } from '../../services';
import { queueNotifications } from '../notifications/queue-notifications';
import { appendUserAuditEntries } from '../timeline/audit-log';
import { validateUser } from './validate-user';

/** Stores users that have been validated, without inviting them. */
export async function insertUsers(
  context: SystemContext,
  users: readonly UserRecord[],
): Promise<void> {
  await context.store.users.save(users);
  await appendUserAuditEntries(context, 'user_created', users);
  await context.store.publish([{ type: 'staff_data_changed', topic: 'users' }]);
}

/** Queues an invitation for each of `users`, which are new or were read under their lock. */
export async function sendInvitations(
  context: SystemContext,
  users: readonly UserRecord[],
): Promise<User[]> {
  const { store, now } = context;
  const invitedUsers = users.map((user) => ({ ...user, invitedAt: now }));
  await store.users.save(invitedUsers);
  const syncVersions = await store.users.incrementSyncVersions(users.map(({ id }) => id));
  const drafts = users.map(({ id }) => ({ kind: 'invitation' as const, userId: id }));
  await queueNotifications(context, drafts, syncVersions);
  await appendUserAuditEntries(context, 'user_invited', users);
  await store.publish([{ type: 'staff_data_changed', topic: 'users' }]);
  return invitedUsers.map(toUser);
}

export async function createUser(context: UseCaseContext, input: CreateUserInput): Promise<User> {
  if (!canManageRole(context.actor.role, input.role)) throw new DomainError('forbidden');
  const user = buildUserRecord({ ...input, id: randomUUID() }, context.now);
  await validateUser(context.store, user);
  await insertUsers(context, [user]);
  return requireFirst(await sendInvitations(context, [user]));
}

export async function inviteUser(context: UseCaseContext, userId: string): Promise<User> {
  const user = requireFirst(await context.store.users.lock([userId]));
  if (!canManageRole(context.actor.role, user.role)) throw new DomainError('forbidden');
  if (!user.active) throw createFieldError('id', 'inactiveUser');
  return requireFirst(await sendInvitations(context, [user]));
}
