import type { RefereeAssignment } from '@centrespot/domain/assignments/types';
import { userEndpoints } from '@centrespot/domain/users/endpoints';
import type { UseQueryResult } from '@tanstack/react-query';
import { useApiQuery } from '@/shared/api/useApiQuery';

export function useUpcomingAssignments(
  userId: string,
): UseQueryResult<{ assignments: RefereeAssignment[] }> {
  return useApiQuery(
    userEndpoints.listUpcomingAssignments,
    { params: { id: userId } },
    { topics: ['matches'] },
  );
}
