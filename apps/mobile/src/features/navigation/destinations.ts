import type { Catalog } from '@centrespot/domain/messages/en';
import { hasAccess, type Access } from '@centrespot/domain/users/abilities';
import type { UserRole } from '@centrespot/domain/users/types';
import type { IconName } from '@/shared/components/ui/Icon';

export interface Destination {
  /** The name of a route file in `app/(tabs)`. */
  name: keyof Catalog['navigation']['tabs'];
  icon: IconName;
  access: Access;
}

export const DESTINATIONS: readonly Destination[] = [
  { name: 'inbox', icon: 'file-tray-outline', access: 'referee' },
  { name: 'calendar', icon: 'calendar-outline', access: 'referee' },
  { name: 'history', icon: 'time-outline', access: 'referee' },
  { name: 'statistics', icon: 'stats-chart-outline', access: 'referee' },
  { name: 'matches', icon: 'football-outline', access: 'staff' },
  { name: 'referees', icon: 'people-outline', access: 'staff' },
  { name: 'catalog', icon: 'albums-outline', access: 'staff' },
  { name: 'profile', icon: 'person-outline', access: 'user' },
];

export function listDestinations(role: UserRole): Destination[] {
  return DESTINATIONS.filter(({ access }) => hasAccess(role, access));
}
