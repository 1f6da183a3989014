import type { User } from '@centrespot/domain/users/types';
import { useSnapshot } from '@/shared/sync/useSnapshot';

export function useCurrentUser(): User {
  return useSnapshot().user;
}
