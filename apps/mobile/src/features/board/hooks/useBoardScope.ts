import { boardEndpoints } from '@centrespot/domain/board/endpoints';
import type { Round } from '@centrespot/domain/board/types';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { useApiQuery } from '@/shared/api/useApiQuery';
import { useSnapshot } from '@/shared/sync/useSnapshot';
import { getMatchWeek, parseScope, type BoardScope, type ScopeParams } from '../board-scope';

/** Keeps the scope in the URL. Without a round or days, the board finds the next to appoint. */
export function setScope({ competitionId, round, firstDay, lastDay }: ScopeParams): void {
  router.setParams({ competitionId, round, firstDay, lastDay });
}

interface BoardScopeState {
  /** Null while the next matches to appoint are being looked up. */
  scope: BoardScope | null;
  /** Why that lookup failed. */
  error: Error | null;
  /** The rounds of the chosen competition. */
  rounds: Round[];
}

export function useBoardScope(): BoardScopeState {
  const params = useLocalSearchParams<ScopeParams>();
  const { competitionId } = params;
  const { syncedAt } = useSnapshot();
  const scope = parseScope(params);
  const roundsQuery = useApiQuery(
    boardEndpoints.listRounds,
    { params: { id: competitionId ?? '' } },
    { topics: ['matches'], enabled: competitionId !== undefined },
  );
  const startQuery = useApiQuery(
    boardEndpoints.getBoardStart,
    { query: { competitionId } },
    { topics: ['matches'], enabled: scope === null },
  );
  const error = startQuery.error ?? roundsQuery.error;
  const isLookupDone =
    scope === null && error === null && !startQuery.isFetching && !roundsQuery.isFetching;
  const round = roundsQuery.data?.currentRound;
  const kickoffAt = startQuery.data?.kickoffAt ?? syncedAt;

  // Writing the result to the URL keeps the board on these matches once they are appointed.
  useEffect(() => {
    if (!isLookupDone) return;
    setScope(round ? { competitionId, round } : { competitionId, ...getMatchWeek(kickoffAt) });
  }, [isLookupDone, competitionId, round, kickoffAt]);

  return { scope, error, rounds: roundsQuery.data?.rounds ?? [] };
}
