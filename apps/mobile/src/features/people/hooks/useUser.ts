import { userEndpoints } from '@centrespot/domain/users/endpoints';
import type { User } from '@centrespot/domain/users/types';
import type { UseQueryResult } from '@tanstack/react-query';
import { useApiQuery } from '@/shared/api/useApiQuery';

export function useUser(userId: string): UseQueryResult<User> {
  return useApiQuery(userEndpoints.getUser, { params: { id: userId } }, { topics: ['users'] });
}
