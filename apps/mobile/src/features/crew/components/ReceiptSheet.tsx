import { assignmentEndpoints } from '@centrespot/domain/assignments/endpoints';
import {
  getMailFault,
  listReceiptSteps,
  type ReceiptStep,
} from '@centrespot/domain/assignments/receipt-steps';
import type { StaffAssignment } from '@centrespot/domain/assignments/types';
import type { Match } from '@centrespot/domain/matches/types';
import { formatPhoneNumber } from '@centrespot/domain/users/phone-format';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useApiMutation } from '@/shared/api/useApiMutation';
import { MenuRow } from '@/shared/components/cards/MenuRow';
import { showToast } from '@/shared/components/feedback/toast';
import { Sheet } from '@/shared/components/layout/Sheet';
import { useIsCompact } from '@/shared/components/layout/useIsCompact';
import { RoleBadge } from '@/shared/components/match/RoleBadge';
import { StatusPill } from '@/shared/components/match/StatusPill';
import { Icon } from '@/shared/components/ui/Icon';
import { Text } from '@/shared/components/ui/Text';
import { dialPhoneNumber } from '@/shared/external-links';
import { playConfirmationHaptic } from '@/shared/haptics';
import { useFormatDate } from '@/shared/i18n/useFormatDate';
import { OfficialFlags } from './OfficialFlags';

function StepRow({ step, error }: { step: ReceiptStep; error: string | null }): ReactNode {
  const { name, occurredAt } = step;
  const { t } = useTranslation();
  const formatDate = useFormatDate();
  const isCompact = useIsCompact();
  const isDone = occurredAt !== null;
  return (
    <View role="listitem" className="gap-1">
      <View className="flex-row items-center gap-2">
        <Icon
          name={isDone ? 'checkmark-circle' : 'ellipse-outline'}
          tone={isDone ? 'cyan' : 'grey'}
        />
        <View className={`flex-1 ${isCompact ? '' : 'flex-row flex-wrap justify-between gap-x-2'}`}>
          <Text size="secondary" weight="medium" tone={isDone ? 'white' : 'grey'}>
            {t(`crew.receipts.steps.${name}`)}
          </Text>
          <Text size="secondary" tone="grey">
            {isDone ? formatDate(occurredAt, 'shortDateTime') : t('crew.receipts.notYet')}
          </Text>
        </View>
      </View>
      {error !== null && (
        <Text size="caption" tone="red" selectable className="pl-7">
          {error}
        </Text>
      )}
    </View>
  );
}

interface ReceiptSheetProps {
  match: Match;
  assignment: StaffAssignment;
  canResend: boolean;
  onClose: () => void;
}

/** An official's delivery receipt, with the actions that contact them. */
export function ReceiptSheet({
  match,
  assignment,
  canResend,
  onClose,
}: ReceiptSheetProps): ReactNode {
  const { id, receipt } = assignment;
  const { fullName: name, email, phone } = assignment.referee;
  const { t } = useTranslation();
  const mailError = getMailFault(receipt) && receipt.mailError;
  const resend = useApiMutation(assignmentEndpoints.resendAssignment, {
    onSuccess() {
      playConfirmationHaptic();
      onClose();
      showToast({ title: t('crew.resent', { name }) });
    },
  });
  const resendAction = {
    label: t('crew.actions.sendAgain'),
    onPress: () => resend.mutate({ params: { id } }),
  };

  function openProfile(): void {
    onClose();
    router.push(`/referees/${assignment.refereeId}`);
  }

  return (
    <Sheet
      title={name}
      subtitle={t('crew.actions.receipts')}
      icon="checkmark-done"
      tone="cyan"
      onClose={onClose}
      cancelLabel={t('common.actions.close')}
      isBusy={resend.isPending}
      error={resend.error}
      action={canResend ? resendAction : undefined}
    >
      <View className="flex-row flex-wrap gap-2">
        <RoleBadge role={assignment.role} />
        <StatusPill status={assignment.status} />
        <OfficialFlags match={match} assignment={assignment} />
      </View>
      <View className="gap-2">
        <View role="list" className="gap-3 rounded-2xl bg-raised p-4">
          {listReceiptSteps(assignment).map((step) => (
            <StepRow
              key={step.name}
              step={step}
              error={step.name === 'mailed' ? mailError : null}
            />
          ))}
        </View>
        {receipt.sentAt > assignment.createdAt && (
          <Text size="caption" tone="grey">
            {t('crew.receipts.explanation')}
          </Text>
        )}
      </View>
      {phone !== null && (
        <MenuRow
          icon="call-outline"
          label={t('crew.actions.call', { name })}
          description={formatPhoneNumber(phone)}
          onPress={() => dialPhoneNumber(phone)}
        />
      )}
      <MenuRow
        icon="person-outline"
        tone="grey"
        label={t('crew.actions.openProfile')}
        description={email}
        onPress={openProfile}
      />
    </Sheet>
  );
}
