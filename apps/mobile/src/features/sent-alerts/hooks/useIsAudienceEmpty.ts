import { userEndpoints } from '@centrespot/domain/users/endpoints';
import type { Category } from '@centrespot/domain/users/types';
import { useApiQuery } from '@/shared/api/useApiQuery';

/** Returns true once the server has reported no active referee in `category`, or at all for null. */
export function useIsAudienceEmpty(category: Category | null): boolean {
  const { data } = useApiQuery(
    userEndpoints.listUsers,
    { query: { role: 'referee', active: true, category: category ?? undefined, limit: 1 } },
    { topics: ['users'] },
  );
  return data?.items.length === 0;
}
