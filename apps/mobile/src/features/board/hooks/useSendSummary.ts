import { boardEndpoints } from '@centrespot/domain/board/endpoints';
import { getDraftId } from '@centrespot/domain/board/keys';
import type { BoardQuery, DraftApproval } from '@centrespot/domain/board/schemas';
import type { DraftLine, SendSummary } from '@centrespot/domain/board/types';
import { uniq, xor } from 'es-toolkit/array';
import { useState } from 'react';
import { useApiQuery } from '@/shared/api/useApiQuery';
import { BOARD_TOPICS } from '../board-topics';

export interface SendSummaryState {
  summaryQuery: { data: SendSummary | undefined; error: Error | null; refetch: () => unknown };
  /** The ready drafts, and the warned ones that staff have ticked. */
  approvals: DraftApproval[];
  isOverridden: (draft: DraftLine) => boolean;
  toggleOverride: (draft: DraftLine) => void;
}

/** Includes the problems, so that an override is reset when a draft gains another one. */
function getOverrideKey(draft: DraftLine): string {
  return `${getDraftId(draft)}:${JSON.stringify(draft.problems)}`;
}

function toApproval({ matchId, role, refereeId, problems }: DraftLine): DraftApproval {
  return { matchId, role, refereeId, overrides: uniq(problems.map(({ kind }) => kind)) };
}

/** The summary is live until `isSending`, so that it does not empty while its drafts are sent. */
export function useSendSummary(query: BoardQuery, isSending: boolean): SendSummaryState {
  const [overrideKeys, setOverrideKeys] = useState<string[]>([]);
  const { data, error, refetch, isFetching, isFetchedAfterMount } = useApiQuery(
    boardEndpoints.getSendSummary,
    { query },
    { topics: BOARD_TOPICS, enabled: !isSending },
  );
  // A summary cached by an earlier opening describes drafts that may have changed since.
  const summary = isFetching && !isFetchedAfterMount ? undefined : data;
  const isOverridden = (draft: DraftLine): boolean => overrideKeys.includes(getOverrideKey(draft));
  const drafts = summary
    ? [...summary.readyDrafts, ...summary.warnedDrafts.filter(isOverridden)]
    : [];
  return {
    summaryQuery: { data: summary, error, refetch },
    approvals: drafts.map(toApproval),
    isOverridden,
    toggleOverride: (draft) => setOverrideKeys(xor(overrideKeys, [getOverrideKey(draft)])),
  };
}
