import type { Candidate } from '@centrespot/domain/candidates/types';
import {
  getReplacementFields,
  type CrewPick,
  type CrewSlot,
} from '@centrespot/domain/crew/crew-slots';
import type { MatchView } from '@centrespot/domain/matches/types';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RefereePickerSheet } from '@/features/picker/components/RefereePickerSheet';
import { Banner } from '@/shared/components/feedback/Banner';
import { ReleaseRequestBanner } from './ReleaseRequestBanner';

interface SlotPickerSheetProps {
  match: MatchView;
  slot: CrewSlot;
  picks: readonly CrewPick[];
  isCorrection: boolean;
  onPick: (pick: CrewPick) => void;
  onClose: () => void;
}

export function SlotPickerSheet(props: SlotPickerSheetProps): ReactNode {
  const { match, slot, picks, isCorrection, onPick, onClose } = props;
  const { t } = useTranslation();
  // The sheet covers the crew, so an acceptance that arrives while it is open has not been seen.
  const [seenHolder] = useState(slot.holder);

  function pickCandidate({ id: refereeId, fullName, problems }: Candidate): void {
    if (refereeId !== slot.holder?.refereeId) {
      onPick({
        role: slot.role,
        refereeId,
        fullName,
        problems,
        ...getReplacementFields(seenHolder),
      });
    }
    onClose();
  }

  return (
    <RefereePickerSheet
      match={match}
      role={slot.role}
      picks={Object.fromEntries(picks.map(({ role, refereeId }) => [role, refereeId]))}
      isCorrection={isCorrection}
      onPick={pickCandidate}
      onClose={onClose}
    >
      {slot.holder && !isCorrection && (
        <ReleaseRequestBanner match={match} assignment={slot.holder} onRefused={onClose} />
      )}
      {slot.assignment?.declineReason && (
        <Banner
          tone="grey"
          icon="close-circle-outline"
          title={t('crew.declinedBy', { name: slot.assignment.referee.fullName })}
          message={slot.assignment.declineReason}
        />
      )}
    </RefereePickerSheet>
  );
}
