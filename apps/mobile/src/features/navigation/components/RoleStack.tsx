import { hasAccess, type Access } from '@centrespot/domain/users/abilities';
import type { ReactNode } from 'react';
import { useCurrentUser } from '@/state/useCurrentUser';
import { HomeRedirect } from './HomeRedirect';
import { ScreenStack } from './ScreenStack';

function RoleStack({ access }: { access: Access }): ReactNode {
  const { role } = useCurrentUser();
  return hasAccess(role, access) ? <ScreenStack /> : <HomeRedirect />;
}

export function StaffStack(): ReactNode {
  return <RoleStack access="staff" />;
}

export function RefereeStack(): ReactNode {
  return <RoleStack access="referee" />;
}

export function AdminStack(): ReactNode {
  return <RoleStack access="admin" />;
}
