import { canEditMatch } from '@centrespot/domain/matches/lifecycle';
import type { MatchView } from '@centrespot/domain/matches/types';
import { formatFixture } from '@centrespot/domain/messages/match-text';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/shared/components/feedback/Banner';
import { ErrorBanner } from '@/shared/components/feedback/ErrorBanner';
import { UnsavedChangesGuard } from '@/shared/components/form/UnsavedChangesGuard';
import { PushedHeader } from '@/shared/components/layout/PushedHeader';
import { Screen } from '@/shared/components/layout/Screen';
import { ScrollArea } from '@/shared/components/layout/ScrollArea';
import { Button } from '@/shared/components/ui/Button';
import { useServerNow } from '@/shared/sync/useServerNow';
import { useMatchEdit } from '../hooks/useMatchEdit';
import { EditConflictSheet } from './EditConflictSheet';
import { EditReviewSheet } from './EditReviewSheet';
import { MatchFields } from './MatchFields';
import { MatchLoader } from './MatchLoader';

function EditMatchForm({ match }: { match: MatchView }): ReactNode {
  const { t } = useTranslation();
  const now = useServerNow();
  const [isConflictOpen, setIsConflictOpen] = useState(false);
  const edit = useMatchEdit(match);
  const { form, baseMatch, review } = edit;

  function renderFooter(): ReactNode {
    if (!canEditMatch(match, now)) {
      return (
        <Banner title={t('matches.form.closedTitle')} message={t('matches.form.closedMessage')} />
      );
    }
    if (edit.isStale) {
      return (
        <>
          <Banner title={t('matches.conflict.title')} />
          <Button
            variant="warning"
            label={t('matches.conflict.review')}
            onPress={() => setIsConflictOpen(true)}
          />
        </>
      );
    }
    return (
      <>
        {!review && <ErrorBanner error={edit.error} />}
        <Button label={t('matches.form.save')} isBusy={edit.isBusy} onPress={edit.submitForm} />
      </>
    );
  }

  function resolveConflict(): void {
    edit.rebaseForm();
    setIsConflictOpen(false);
  }

  return (
    <Screen
      header={
        <PushedHeader title={t('matches.form.editTitle')} subtitle={formatFixture(baseMatch, t)} />
      }
      footer={renderFooter()}
    >
      <ScrollArea>
        {baseMatch.status === 'postponed' && (
          <Banner
            icon="pause-circle-outline"
            title={t('matches.detail.postponed')}
            message={t('matches.form.postponedHint')}
          />
        )}
        <MatchFields form={form} />
      </ScrollArea>
      {review && (
        <EditReviewSheet
          match={baseMatch}
          review={review}
          isBusy={edit.isBusy}
          error={edit.error}
          onConfirm={() => edit.confirmReview(review)}
          onClose={edit.closeReview}
        />
      )}
      {isConflictOpen && (
        <EditConflictSheet
          baseMatch={baseMatch}
          match={match}
          control={form.control}
          onConfirm={resolveConflict}
          onClose={() => setIsConflictOpen(false)}
        />
      )}
      <UnsavedChangesGuard isDirty={form.isDirty} saveStatus={edit.saveStatus} />
    </Screen>
  );
}

export function EditMatchScreen({ matchId }: { matchId: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <MatchLoader matchId={matchId} title={t('matches.form.editTitle')}>
      {(match) => <EditMatchForm match={match} />}
    </MatchLoader>
  );
}
