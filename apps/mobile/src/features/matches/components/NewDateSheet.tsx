import { matchEndpoints } from '@centrespot/domain/matches/endpoints';
import { createMatchSchema, type CreateMatchInput } from '@centrespot/domain/matches/schemas';
import type { MatchView } from '@centrespot/domain/matches/types';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/shared/api/useApiMutation';
import { showToast } from '@/shared/components/feedback/toast';
import { useSchemaForm } from '@/shared/components/form/useSchemaForm';
import { Sheet } from '@/shared/components/layout/Sheet';
import { MatchSummary } from '@/shared/components/match/MatchSummary';
import { toMatchFormValues } from '../match-form';
import { KickoffField } from './KickoffField';

interface NewDateSheetProps {
  /** A postponed match. It has no active crew, so the edit needs no review. */
  match: MatchView;
  onClose: () => void;
}

export function NewDateSheet({ match, onClose }: NewDateSheetProps): ReactNode {
  const { t } = useTranslation();
  const form = useSchemaForm(createMatchSchema, toMatchFormValues(match));
  const update = useApiMutation(matchEndpoints.updateMatch, {
    onSuccess() {
      onClose();
      showToast({ title: t('matches.newDate.done') });
    },
    onError: form.showServerErrors,
  });

  function saveKickoff({ kickoffAt }: CreateMatchInput): void {
    if (kickoffAt === match.kickoffAt) {
      form.setError('kickoffAt', { message: t('matches.newDate.unchanged') });
      return;
    }
    update.mutate({ params: { id: match.id }, body: { kickoffAt, version: match.version } });
  }

  return (
    <Sheet
      title={t('matches.detail.setNewDate')}
      subtitle={t('matches.form.postponedHint')}
      icon="calendar-outline"
      onClose={onClose}
      isBusy={update.isPending}
      isDirty={form.isDirty}
      error={form.getBannerError(update.error)}
      action={{ label: t('matches.newDate.confirm'), onPress: form.handleSubmit(saveKickoff) }}
    >
      <MatchSummary match={match} />
      <KickoffField control={form.control} />
    </Sheet>
  );
}
