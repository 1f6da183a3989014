import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { useCurrentUser } from '@/state/useCurrentUser';

export function HomeRedirect(): ReactNode {
  return <Redirect href={useCurrentUser().role === 'referee' ? '/inbox' : '/matches'} />;
}
