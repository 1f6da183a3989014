import { hasAccess } from '../users/abilities';
import type { User } from '../users/types';
import { STAFF_NOTIFICATION_KINDS, type NotificationKind } from './types';

/** The sender of an offer is not notified about it once they have left the staff. */
export function canReceiveNotification(
  user: Pick<User, 'role' | 'active'>,
  kind: NotificationKind,
): boolean {
  const isForStaff = STAFF_NOTIFICATION_KINDS.some((staffKind) => staffKind === kind);
  return !isForStaff || (user.active && hasAccess(user.role, 'staff'));
}
