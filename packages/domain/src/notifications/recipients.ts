import { hasAccess } from '../users/abilities';
import type { User } from '../users/types';
import { STAFF_NOTIFICATION_KINDS, type NotificationKind } from './types';

export function isStaffNotification(kind: NotificationKind): boolean {
  return STAFF_NOTIFICATION_KINDS.some((staffKind) => staffKind === kind);
}

/** The sender of an offer is not notified about it once they have left the staff. */
export function canReceiveNotification(
  user: Pick<User, 'role' | 'active'>,
  kind: NotificationKind,
): boolean {
  return !isStaffNotification(kind) || (user.active && hasAccess(user.role, 'staff'));
}
