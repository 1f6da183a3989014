import { boardEndpoints } from '@centrespot/domain/board/endpoints';
import type { ReviewedDraft } from '@centrespot/domain/board/types';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/shared/api/useApiMutation';
import { showErrorToast, showToast } from '@/shared/components/feedback/toast';

/** Returns the function that removes a draft at once, and reports the outcome in a toast. */
export function useDraftRemoval(): (draft: ReviewedDraft) => void {
  const { t } = useTranslation();
  const removal = useApiMutation(boardEndpoints.setDrafts, { onError: showErrorToast });
  return ({ matchId, role, fullName }) =>
    removal.mutate(
      { body: { drafts: [{ matchId, role, refereeId: null }] } },
      { onSuccess: () => showToast({ title: t('board.draft.removed', { name: fullName }) }) },
    );
}
