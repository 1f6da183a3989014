import { ACTIVE_STATUSES, type StaffAssignment } from '@centrespot/domain/assignments/types';
import type { MatchView } from '@centrespot/domain/matches/types';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/shared/components/ui/IconButton';
import { dialPhoneNumber } from '@/shared/external-links';
import { AssignmentActionSheet } from './AssignmentActionSheet';
import { RemoveOfficialSheet } from './RemoveOfficialSheet';
import { SlotButton } from './SlotButton';

interface OfficialActionsProps {
  match: MatchView;
  assignment: StaffAssignment;
  isCorrection: boolean;
  onOpenPicker: () => void;
}

export function OfficialActions({
  match,
  assignment,
  isCorrection,
  onOpenPicker,
}: OfficialActionsProps): ReactNode {
  const { fullName: name, phone } = assignment.referee;
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const isActive = ACTIVE_STATUSES.includes(assignment.status);
  const sheetProps = { match, assignment, onClose: () => setIsConfirming(false) };

  return (
    <View className="flex-row flex-wrap gap-2">
      {isActive ? (
        <>
          <SlotButton
            label={t(isCorrection ? 'crew.actions.correct' : 'crew.actions.replace')}
            subject={name}
            onPress={onOpenPicker}
          />
          <SlotButton
            label={t(isCorrection ? 'crew.actions.remove' : 'crew.actions.withdraw')}
            subject={name}
            onPress={() => setIsConfirming(true)}
          />
        </>
      ) : (
        <SlotButton
          variant={isCorrection ? 'secondary' : 'warning'}
          label={t(isCorrection ? 'crew.actions.correct' : 'crew.actions.reassign')}
          subject={t(`common.roles.${assignment.role}`)}
          onPress={onOpenPicker}
        />
      )}
      {phone !== null && (
        <IconButton
          icon="call-outline"
          tone="lime"
          label={t('crew.actions.call', { name })}
          onPress={() => dialPhoneNumber(phone)}
        />
      )}
      {isConfirming && isCorrection && <RemoveOfficialSheet {...sheetProps} />}
      {isConfirming && !isCorrection && <AssignmentActionSheet action="withdraw" {...sheetProps} />}
    </View>
  );
}
