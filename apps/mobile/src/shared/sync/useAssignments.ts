import { getNextTransitionTime } from '@centrespot/domain/assignments/next-transition';
import { applyCurrentStatuses } from '@centrespot/domain/assignments/status';
import type { RefereeAssignment } from '@centrespot/domain/assignments/types';
import { getLaterTimestamp, SECOND_MS, toTimestamp } from '@centrespot/domain/common/time';
import { useEffect, useMemo, useState } from 'react';
import { useSnapshot } from './useSnapshot';

/**
 * Returns the referee's assignments, soonest kick-off first. Offers expire and matches complete on
 * time without a sync, and only such a transition causes another render.
 */
export function useAssignments(): RefereeAssignment[] {
  const { assignments, clockOffsetMs, syncedAt } = useSnapshot();
  const [checkedAt, setCheckedAt] = useState(() => toTimestamp(Date.now() + clockOffsetMs));
  const now = getLaterTimestamp(checkedAt, syncedAt);
  const currentAssignments = useMemo(
    () => assignments.map((assignment) => applyCurrentStatuses(assignment, now)),
    [assignments, now],
  );

  useEffect(() => {
    const transitionTime = getNextTransitionTime(currentAssignments);
    if (transitionTime === undefined) return;
    // Polling survives device sleep, which suspends a long timeout.
    const timer = setInterval(() => {
      const serverNow = toTimestamp(Date.now() + clockOffsetMs);
      if (serverNow >= transitionTime) setCheckedAt(serverNow);
    }, SECOND_MS);
    return () => clearInterval(timer);
  }, [currentAssignments, clockOffsetMs]);

  return currentAssignments;
}
