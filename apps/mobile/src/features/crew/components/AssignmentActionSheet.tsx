import { assignmentEndpoints } from '@centrespot/domain/assignments/endpoints';
import type { StaffAssignment } from '@centrespot/domain/assignments/types';
import type { MatchView } from '@centrespot/domain/matches/types';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useApiMutation } from '@/shared/api/useApiMutation';
import { showToast } from '@/shared/components/feedback/toast';
import { Sheet } from '@/shared/components/layout/Sheet';
import { MatchSummary } from '@/shared/components/match/MatchSummary';
import { RoleBadge } from '@/shared/components/match/RoleBadge';
import { StatusPill } from '@/shared/components/match/StatusPill';
import { Text } from '@/shared/components/ui/Text';

const ACTIONS = {
  withdraw: { endpoint: assignmentEndpoints.withdrawAssignment, icon: 'person-remove-outline' },
  refuseRelease: { endpoint: assignmentEndpoints.refuseRelease, icon: 'hand-left-outline' },
} as const;

interface AssignmentActionSheetProps {
  action: keyof typeof ACTIONS;
  match: MatchView;
  assignment: StaffAssignment;
  onClose: () => void;
  onSaved?: () => void;
}

export function AssignmentActionSheet({
  action,
  match,
  assignment,
  onClose,
  onSaved,
}: AssignmentActionSheetProps): ReactNode {
  const { endpoint, icon } = ACTIONS[action];
  const name = assignment.referee.fullName;
  const { t } = useTranslation();
  const submission = useApiMutation(endpoint, {
    onSuccess() {
      onClose();
      onSaved?.();
      showToast({ title: t(`crew.${action}.done`, { name }) });
    },
  });
  return (
    <Sheet
      title={t(`crew.${action}.title`, { name })}
      icon={icon}
      tone="red"
      onClose={onClose}
      isBusy={submission.isPending}
      error={submission.error}
      action={{
        label: t(`crew.${action}.confirm`),
        variant: 'danger',
        onPress: () => submission.mutate({ params: { id: assignment.id } }),
      }}
    >
      <View className="flex-row flex-wrap gap-2">
        <RoleBadge role={assignment.role} />
        <StatusPill status={assignment.status} />
      </View>
      <MatchSummary match={match} />
      <Text tone="grey">{t(`crew.${action}.message`)}</Text>
    </Sheet>
  );
}
