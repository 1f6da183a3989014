import type { ReactNode } from 'react';
import { useUpcomingAssignments } from '@/features/people/hooks/useUpcomingAssignments';
import { useUser } from '@/features/people/hooks/useUser';
import { useSnapshot } from '@/shared/sync/useSnapshot';
import { AvailabilityScreen } from './AvailabilityScreen';

/** A referee's availability, as staff manage it. */
export function RefereeAvailabilityScreen({ refereeId }: { refereeId: string }): ReactNode {
  const { timeZone } = useSnapshot().association;
  const referee = useUser(refereeId);
  const upcoming = useUpcomingAssignments(refereeId);
  return (
    <AvailabilityScreen
      subtitle={referee.data?.fullName}
      owner={{ refereeId, heldAssignments: upcoming.data?.assignments ?? [], timeZone }}
    />
  );
}
