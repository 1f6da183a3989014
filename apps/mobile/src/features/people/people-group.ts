import type { User } from '@centrespot/domain/users/types';

/** The first segment of a person's routes, and the key of their messages in `people`. */
export type PeopleGroup = 'referees' | 'staff';

export function getPeopleGroup({ role }: User): PeopleGroup {
  return role === 'referee' ? 'referees' : 'staff';
}
