import { boardEndpoints } from '@centrespot/domain/board/endpoints';
import type { BoardMatch, BoardSlot } from '@centrespot/domain/board/types';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RefereePickerSheet } from '@/features/picker/components/RefereePickerSheet';
import { useApiMutation } from '@/shared/api/useApiMutation';
import { Banner } from '@/shared/components/feedback/Banner';
import { Sheet } from '@/shared/components/layout/Sheet';
import { MatchSummary } from '@/shared/components/match/MatchSummary';
import type { ButtonProps } from '@/shared/components/ui/Button';
import { describeUnfilledSlot, type UnfilledSlot } from '../unfilled-slots';
import { DraftBanner } from './DraftBanner';

interface SlotSheetProps {
  match: BoardMatch;
  slot: BoardSlot;
  unfilledSlot: UnfilledSlot | undefined;
  onClose: () => void;
}

/** Explains a slot's draft, or why it has none, and places, changes or removes it. */
export function SlotSheet({ match, slot, unfilledSlot, onClose }: SlotSheetProps): ReactNode {
  const { role, draft } = slot;
  const { t } = useTranslation();
  // If a colleague fills the slot meanwhile, the picker stays and the server's refusal says why.
  const [showsPicker] = useState(slot.isOpen);
  const change = useApiMutation(boardEndpoints.setDrafts, { onSuccess: onClose });

  function saveDraft(refereeId: string | null): void {
    if (refereeId === draft?.refereeId) onClose();
    else change.mutate({ body: { drafts: [{ matchId: match.id, role, refereeId }] } });
  }

  const removeAction: ButtonProps = {
    label: t('board.draft.remove'),
    variant: 'danger',
    onPress: () => saveDraft(null),
  };
  const sheetProps = { action: draft ? removeAction : undefined, error: change.error, onClose };

  if (!showsPicker) {
    return (
      <Sheet {...sheetProps} title={t('board.draft.blockedTitle')} isBusy={change.isPending}>
        <MatchSummary match={match} detail={t(`common.roles.${role}`)} />
        {draft && <DraftBanner draft={draft} match={match} />}
      </Sheet>
    );
  }
  return (
    <RefereePickerSheet
      {...sheetProps}
      match={match}
      role={role}
      savingRefereeId={change.isPending ? change.variables.body.drafts[0]?.refereeId : undefined}
      onPick={({ id }) => saveDraft(id)}
    >
      {draft && <DraftBanner draft={draft} match={match} />}
      {!draft && unfilledSlot && (
        <Banner title={t('proposal.emptyTitle')} message={describeUnfilledSlot(unfilledSlot, t)} />
      )}
    </RefereePickerSheet>
  );
}
