import { userEndpoints } from '@centrespot/domain/users/endpoints';
import type { ReactNode } from 'react';
import { useApiQuery } from '@/shared/api/useApiQuery';
import { useSnapshot } from '@/shared/sync/useSnapshot';
import { AvailabilityScreen } from './AvailabilityScreen';

/** A referee's availability, as staff manage it. */
export function RefereeAvailabilityScreen({ refereeId }: { refereeId: string }): ReactNode {
  const { timeZone } = useSnapshot().association;
  const input = { params: { id: refereeId } };
  const referee = useApiQuery(userEndpoints.getUser, input, { topics: ['users'] });
  const upcoming = useApiQuery(userEndpoints.listUpcomingAssignments, input, {
    topics: ['matches'],
  });
  return (
    <AvailabilityScreen
      subtitle={referee.data?.fullName}
      owner={{ refereeId, heldAssignments: upcoming.data?.assignments ?? [], timeZone }}
    />
  );
}
