import { assignmentEndpoints } from '@centrespot/domain/assignments/endpoints';
import type { RefereeAssignment } from '@centrespot/domain/assignments/types';
import type { MatchSnapshot } from '@centrespot/domain/matches/types';
import { focusManager } from '@tanstack/react-query';
import { noop } from 'es-toolkit/function';
import { useIsFocused } from 'expo-router';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { useRuntime } from '@/providers/runtime-context';
import { useIsOnline } from '@/state/useIsOnline';

/** A screen in a background tab or a suspended app has not been seen by anyone. */
function useIsScreenVisible(): boolean {
  const isScreenFocused = useIsFocused();
  const isAppActive = useSyncExternalStore(
    (listener) => focusManager.subscribe(listener),
    () => focusManager.isFocused(),
  );
  return isScreenFocused && isAppActive;
}

/**
 * Tells the server that the referee has seen `assignment`. Returns the match as it was before its
 * unseen edits, which the server then clears and this hook keeps for the rest of the visit.
 */
export function useAssignmentVisit(assignment: RefereeAssignment): MatchSnapshot | null {
  const { id, openedAt, seenMatchVersion, seenMatchSnapshot, match } = assignment;
  const { api } = useRuntime();
  const isOnline = useIsOnline();
  const isVisible = useIsScreenVisible();
  const [previousMatch, setPreviousMatch] = useState(seenMatchSnapshot);
  if (seenMatchSnapshot !== null && seenMatchSnapshot !== previousMatch)
    setPreviousMatch(seenMatchSnapshot);

  const isUnseen = openedAt === null || seenMatchVersion < match.version;
  useEffect(() => {
    if (!isUnseen || !isVisible || !isOnline) return;
    // After a failure, the banner shows again at the next visit.
    api
      .call(assignmentEndpoints.markAssignmentSeen, {
        params: { id },
        body: { matchVersion: match.version },
      })
      .catch(noop);
  }, [api, id, match.version, isUnseen, isVisible, isOnline]);

  return previousMatch;
}
