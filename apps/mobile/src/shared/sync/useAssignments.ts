import { getNextTransitionTime } from '@centrespot/domain/assignments/next-transition';
import { applyCurrentStatuses } from '@centrespot/domain/assignments/status';
import type { RefereeAssignment } from '@centrespot/domain/assignments/types';
import { SECOND_MS, toTimestamp } from '@centrespot/domain/common/time';
import { useEffect, useMemo, useState } from 'react';
import { useSnapshot } from './useSnapshot';

/**
 * Returns the referee's assignments, soonest kick-off first. Offers expire and matches complete on
 * time without a sync. The array keeps its identity until such a transition or a synced change.
 */
export function useAssignments(): RefereeAssignment[] {
  const { assignments, clockOffsetMs, syncedAt } = useSnapshot();
  const [checkedAt, setCheckedAt] = useState(() => toTimestamp(Date.now() + clockOffsetMs));
  const currentAssignments = useMemo(
    () => assignments.map((assignment) => applyCurrentStatuses(assignment, checkedAt)),
    [assignments, checkedAt],
  );
  const transitionTime = getNextTransitionTime(currentAssignments);
  const isTransitionDue = transitionTime !== undefined && syncedAt >= transitionTime;
  if (isTransitionDue && syncedAt > checkedAt) setCheckedAt(syncedAt);

  useEffect(() => {
    if (transitionTime === undefined) return;
    // Polling survives device sleep, which suspends a long timeout.
    const timer = setInterval(() => {
      const serverNow = toTimestamp(Date.now() + clockOffsetMs);
      if (serverNow >= transitionTime) setCheckedAt(serverNow);
    }, SECOND_MS);
    return () => clearInterval(timer);
  }, [transitionTime, clockOffsetMs]);

  return currentAssignments;
}
