import type { Board } from '@centrespot/domain/board/types';
import { proposalEndpoints } from '@centrespot/domain/proposals/endpoints';
import type { Proposal } from '@centrespot/domain/proposals/types';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useApiMutation } from '@/shared/api/useApiMutation';
import { useApiQuery } from '@/shared/api/useApiQuery';
import { showErrorToast } from '@/shared/components/feedback/toast';
import { filterMatches } from '../board-filter';

const POLL_INTERVAL_MS = 500;

export interface ProposalState {
  /** The latest proposal for the board's matches, whoever started it. */
  proposal: Proposal | undefined;
  isRunning: boolean;
  allowSameDay: boolean;
  setAllowSameDay: (allowSameDay: boolean) => void;
  startProposal: (options: { allowSameDay: boolean }) => void;
}

export function useProposal(boardQuery: UseQueryResult<Board>): ProposalState {
  const { data: board, refetch: refetchBoard } = boardQuery;
  const [allowSameDay, setAllowSameDay] = useState(false);
  const start = useApiMutation(proposalEndpoints.startProposal, { onError: showErrorToast });
  const { data: proposal, refetch: refetchProposal } = useApiQuery(
    proposalEndpoints.getProposal,
    { params: { id: board?.proposalId ?? '' } },
    { topics: ['drafts'], enabled: Boolean(board?.proposalId) },
  );
  const isPolling = proposal?.status === 'running';

  useEffect(() => {
    if (!isPolling) return;
    async function pollProposal(): Promise<void> {
      const { data } = await refetchProposal({ cancelRefetch: false });
      // The event stream announces the new drafts too, but it may be disconnected.
      if (data?.status === 'done') await refetchBoard();
    }
    const timer = setInterval(() => void pollProposal(), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isPolling, refetchProposal, refetchBoard]);

  function startProposal(options: { allowSameDay: boolean }): void {
    const matchIds = filterMatches(board?.matches ?? [], 'empty').map(({ id }) => id);
    start.mutate({ body: { matchIds, ...options } });
  }

  const isRunning = start.isPending || isPolling;
  return { proposal, isRunning, allowSameDay, setAllowSameDay, startProposal };
}
