import { assertManualDeadline } from '@centrespot/domain/assignments/deadline';
import { DomainError } from '@centrespot/domain/common/errors';
import { createObjectSchema, timestampField } from '@centrespot/domain/common/fields';
import type { Timestamp } from '@centrespot/domain/common/time';
import type { MatchView } from '@centrespot/domain/matches/types';
import { translateFieldErrors } from '@centrespot/domain/messages/translator';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DateTimeField } from '@/shared/components/form/DateTimeField';
import { useSchemaForm } from '@/shared/components/form/useSchemaForm';
import { Sheet } from '@/shared/components/layout/Sheet';
import { MatchSummary } from '@/shared/components/match/MatchSummary';
import { Button } from '@/shared/components/ui/Button';
import { useServerNow } from '@/shared/sync/useServerNow';

const deadlineSchema = createObjectSchema({ respondBy: timestampField.required() });

interface DeadlineSheetProps {
  match: MatchView;
  deadline: Timestamp;
  isManual: boolean;
  /** Receives undefined for the default deadline. */
  onChange: (deadline: Timestamp | undefined) => void;
  onClose: () => void;
}

export function DeadlineSheet({
  match,
  deadline,
  isManual,
  onChange,
  onClose,
}: DeadlineSheetProps): ReactNode {
  const { t } = useTranslation();
  const now = useServerNow();
  const form = useSchemaForm(deadlineSchema, { respondBy: deadline });

  function applyDeadline(respondBy: Timestamp | undefined): void {
    onChange(respondBy);
    onClose();
  }

  function submitDeadline({ respondBy }: { respondBy: Timestamp }): void {
    try {
      assertManualDeadline(respondBy, match.kickoffAt, now);
      applyDeadline(respondBy);
    } catch (error) {
      if (!(error instanceof DomainError)) throw error;
      const messages = translateFieldErrors(error.details.fields ?? {}, t);
      form.setError('respondBy', { message: messages.respondBy });
    }
  }

  return (
    <Sheet
      title={t('crew.deadline.title')}
      icon="time-outline"
      onClose={onClose}
      action={{ label: t('crew.deadline.confirm'), onPress: form.handleSubmit(submitDeadline) }}
    >
      <MatchSummary match={match} />
      <DateTimeField
        control={form.control}
        name="respondBy"
        label={t('crew.deadline.label')}
        hint={t('crew.deadline.hint')}
      />
      {isManual && (
        <Button
          variant="link"
          label={t('crew.deadline.reset')}
          onPress={() => applyDeadline(undefined)}
        />
      )}
    </Sheet>
  );
}
