import { matchEndpoints } from '@centrespot/domain/matches/endpoints';
import { MAX_STATUS_REASON_LENGTH, statusReasonSchema } from '@centrespot/domain/matches/schemas';
import type { MatchView } from '@centrespot/domain/matches/types';
import { formatList } from '@centrespot/domain/messages/list-format';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/shared/api/useApiMutation';
import { showToast } from '@/shared/components/feedback/toast';
import { TextField } from '@/shared/components/form/TextField';
import { useSchemaForm } from '@/shared/components/form/useSchemaForm';
import { Sheet } from '@/shared/components/layout/Sheet';
import { MatchSummary } from '@/shared/components/match/MatchSummary';
import { Text } from '@/shared/components/ui/Text';

const STATUS_ACTIONS = {
  cancel: {
    endpoint: matchEndpoints.cancelMatch,
    icon: 'ban-outline',
    tone: 'red',
    variant: 'danger',
  },
  postpone: {
    endpoint: matchEndpoints.postponeMatch,
    icon: 'pause',
    tone: 'yellow',
    variant: 'warning',
  },
} as const;

export type MatchStatusAction = keyof typeof STATUS_ACTIONS;

interface MatchStatusSheetProps {
  action: MatchStatusAction;
  match: MatchView;
  /** The names of the active crew, whom the action withdraws. */
  crewNames: readonly string[];
  onClose: () => void;
}

export function MatchStatusSheet({
  action,
  match,
  crewNames,
  onClose,
}: MatchStatusSheetProps): ReactNode {
  const { endpoint, icon, tone, variant } = STATUS_ACTIONS[action];
  const { t } = useTranslation();
  const form = useSchemaForm(statusReasonSchema, { reason: '' });
  const submission = useApiMutation(endpoint, {
    onSuccess() {
      onClose();
      showToast({ title: t(`matches.${action}.done`) });
    },
  });
  return (
    <Sheet
      title={t(`matches.${action}.title`)}
      subtitle={t(`matches.${action}.subtitle`)}
      icon={icon}
      tone={tone}
      onClose={onClose}
      cancelLabel={t('matches.keepMatch')}
      isBusy={submission.isPending}
      isDirty={form.isDirty}
      error={submission.error}
      action={{
        label: t(`matches.${action}.confirm`),
        variant,
        onPress: form.handleSubmit((body) => submission.mutate({ params: { id: match.id }, body })),
      }}
    >
      <MatchSummary match={match} />
      <TextField
        control={form.control}
        name="reason"
        label={t('matches.reason.label')}
        hint={t('matches.reason.hint')}
        maxCharacters={MAX_STATUS_REASON_LENGTH}
        multiline
      />
      <Text size="secondary" tone="grey">
        {t('matches.crewWithdrawn', { count: crewNames.length, names: formatList(crewNames, t) })}
      </Text>
    </Sheet>
  );
}
