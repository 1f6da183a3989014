import { hasAccess, type Access } from '@centrespot/domain/users/abilities';
import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useCurrentUser } from '@/state/useCurrentUser';
import { HomeRedirect } from './HomeRedirect';

function RoleStack({ access }: { access: Access }): ReactNode {
  const { role } = useCurrentUser();
  return hasAccess(role, access) ? (
    <Stack screenOptions={{ headerShown: false }} />
  ) : (
    <HomeRedirect />
  );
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
