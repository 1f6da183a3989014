import { assignmentEndpoints } from '@centrespot/domain/assignments/endpoints';
import {
  MAX_REASON_LENGTH,
  MIN_REASON_LENGTH,
  reasonSchema,
} from '@centrespot/domain/assignments/schemas';
import type { RefereeAssignment } from '@centrespot/domain/assignments/types';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '@/shared/api/errors';
import { useApiMutation } from '@/shared/api/useApiMutation';
import { TextField } from '@/shared/components/form/TextField';
import { useSchemaForm } from '@/shared/components/form/useSchemaForm';
import { Sheet } from '@/shared/components/layout/Sheet';
import { MatchSummary } from '@/shared/components/match/MatchSummary';

const ENDPOINTS = {
  decline: assignmentEndpoints.declineAssignment,
  release: assignmentEndpoints.requestRelease,
};

export interface AssignmentSheetProps {
  assignment: RefereeAssignment;
  onClose: () => void;
}

interface ReasonSheetProps extends AssignmentSheetProps {
  kind: keyof typeof ENDPOINTS;
  subtitle?: string;
  onSuccess: () => void;
}

export function ReasonSheet({
  kind,
  subtitle,
  assignment,
  onClose,
  onSuccess,
}: ReasonSheetProps): ReactNode {
  const { t } = useTranslation();
  const form = useSchemaForm(reasonSchema, { reason: '' });
  const submission = useApiMutation(ENDPOINTS[kind], { onSuccess });
  return (
    <Sheet
      title={t(`assignment.${kind}.title`)}
      subtitle={subtitle}
      icon="close-outline"
      tone="red"
      onClose={onClose}
      isBusy={submission.isPending}
      isDirty={form.isDirty}
      error={submission.error}
      action={{
        label: t(`assignment.${kind}.confirm`),
        variant: 'danger',
        isDisabled: hasErrorCode(submission.error, 'no_longer_active'),
        onPress: form.handleSubmit((body) =>
          submission.mutate({ params: { id: assignment.id }, body }),
        ),
      }}
    >
      <MatchSummary match={assignment.match} detail={t(`common.roles.${assignment.role}`)} />
      <TextField
        control={form.control}
        name="reason"
        label={t('assignment.reasonLabel')}
        hint={t('assignment.reasonHint', { min: MIN_REASON_LENGTH })}
        maxCharacters={MAX_REASON_LENGTH}
        multiline
      />
    </Sheet>
  );
}
