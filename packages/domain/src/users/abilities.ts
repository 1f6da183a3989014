import type { UserRole } from './types';

export type Access = 'public' | 'user' | 'referee' | 'staff' | 'admin';

export function hasAccess(role: UserRole, access: Access): boolean {
  switch (access) {
    case 'public':
    case 'user':
      return true;
    case 'staff':
      return role !== 'referee';
    case 'referee':
    case 'admin':
      return role === access;
  }
}

/** All staff manage referees; only admins manage staff accounts. */
export function canManageRole(actorRole: UserRole, targetRole: UserRole): boolean {
  return hasAccess(actorRole, targetRole === 'referee' ? 'staff' : 'admin');
}
