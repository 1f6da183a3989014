import type { DeviceSession } from '@centrespot/domain/account/types';
import { DomainError, requireFirst } from '@centrespot/domain/common/errors';
import { canManageRole } from '@centrespot/domain/users/abilities';
import type { UseCaseContext } from '../../services';
import { revokeSessions } from '../auth/sessions';
import { appendUserAuditEntries } from '../timeline/audit-log';

async function canManageSessions(
  { store, actor }: UseCaseContext,
  userId: string,
): Promise<boolean> {
  if (userId === actor.id) return true;
  const user = requireFirst(await store.users.list({ ids: [userId] }));
  return canManageRole(actor.role, user.role);
}

export async function listDeviceSessions(
  context: UseCaseContext,
  userId: string,
  currentSessionId: string,
): Promise<DeviceSession[]> {
  if (!(await canManageSessions(context, userId))) throw new DomainError('forbidden');
  const sessions = await context.store.sessions.list({ userId });
  return sessions.map(({ id, deviceName, createdAt, lastUsedAt }) => ({
    id,
    deviceName,
    createdAt,
    lastUsedAt,
    isCurrent: id === currentSessionId,
  }));
}

async function revokeAndAudit(
  context: UseCaseContext,
  filter: { userId: string; id?: string },
): Promise<void> {
  const { store, actor } = context;
  const revokedCount = await revokeSessions(store, filter);
  if (revokedCount === 0 || filter.userId === actor.id) return;
  await appendUserAuditEntries(context, 'sessions_revoked', [{ id: filter.userId }]);
  await store.publish([{ type: 'staff_data_changed', topic: 'users' }]);
}

export async function revokeDeviceSession(context: UseCaseContext, id: string): Promise<void> {
  const { userId } = requireFirst(await context.store.sessions.list({ id }));
  if (!(await canManageSessions(context, userId))) throw new DomainError('not_found');
  await revokeAndAudit(context, { userId, id });
}

export async function revokeUserSessions(context: UseCaseContext, userId: string): Promise<void> {
  if (!(await canManageSessions(context, userId))) throw new DomainError('forbidden');
  await revokeAndAudit(context, { userId });
}
