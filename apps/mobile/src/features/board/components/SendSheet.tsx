import { boardEndpoints } from '@centrespot/domain/board/endpoints';
import { sendDraftsSchema, type BoardQuery } from '@centrespot/domain/board/schemas';
import type { SendResult } from '@centrespot/domain/board/types';
import type { Timestamp } from '@centrespot/domain/common/time';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/shared/api/useApiMutation';
import { Banner } from '@/shared/components/feedback/Banner';
import { QueryFrame } from '@/shared/components/feedback/QueryFrame';
import { showToast } from '@/shared/components/feedback/toast';
import { DateTimeField } from '@/shared/components/form/DateTimeField';
import { SwitchRow } from '@/shared/components/form/SwitchRow';
import { useSchemaForm } from '@/shared/components/form/useSchemaForm';
import { Sheet } from '@/shared/components/layout/Sheet';
import { playConfirmationHaptic } from '@/shared/haptics';
import { useSendSummary } from '../hooks/useSendSummary';
import { DraftLineList } from './DraftLineList';
import { SendSummaryDetails } from './SendSummaryDetails';

const deadlineSchema = sendDraftsSchema.pick(['respondBy']);

function isFullySent({ unsentDrafts, missingDraftCount }: SendResult): boolean {
  return unsentDrafts.length === 0 && missingDraftCount === 0;
}

function UnsentDrafts({ unsentDrafts, missingDraftCount }: SendResult): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      {unsentDrafts.length > 0 && (
        <Banner title={t('board.send.unsent', { count: unsentDrafts.length })}>
          <DraftLineList drafts={unsentDrafts} />
        </Banner>
      )}
      {missingDraftCount > 0 && (
        <Banner title={t('board.send.missing', { count: missingDraftCount })} />
      )}
    </>
  );
}

export function SendSheet({
  query,
  onClose,
}: {
  query: BoardQuery;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const [hasDeadline, setHasDeadline] = useState(false);
  const form = useSchemaForm(deadlineSchema, { respondBy: '' });
  const sending = useApiMutation(boardEndpoints.sendDrafts, {
    onSuccess(result) {
      if (!isFullySent(result)) return;
      playConfirmationHaptic();
      onClose();
      showToast({
        title: t('board.send.done', { count: result.offerCount }),
        message: t('board.send.notified', { count: result.refereeCount }),
      });
    },
    onError: form.showServerErrors,
  });
  const { summaryQuery, ...selection } = useSendSummary(query, sending.isPending);

  function sendDrafts({ respondBy }: { respondBy?: Timestamp } = {}): void {
    sending.mutate({ body: { drafts: selection.approvals, respondBy } });
  }

  if (sending.data && !isFullySent(sending.data)) {
    return (
      <Sheet
        title={t('board.send.done', { count: sending.data.offerCount })}
        subtitle={t('board.send.notified', { count: sending.data.refereeCount })}
        icon="paper-plane-outline"
        tone="yellow"
        onClose={onClose}
      >
        <UnsentDrafts {...sending.data} />
      </Sheet>
    );
  }
  return (
    <Sheet
      title={t('board.send.title')}
      subtitle={t('board.send.message')}
      icon="paper-plane-outline"
      isBusy={sending.isPending}
      error={form.getBannerError(sending.error)}
      action={{
        label: t('board.send.confirm', { count: selection.approvals.length }),
        isDisabled: selection.approvals.length === 0,
        onPress: hasDeadline ? form.handleSubmit(sendDrafts) : sendDrafts,
      }}
      onClose={onClose}
    >
      <QueryFrame query={summaryQuery} skeletonCardCount={1}>
        {(summary) => <SendSummaryDetails summary={summary} {...selection} />}
      </QueryFrame>
      <SwitchRow
        label={t('board.send.ownDeadline')}
        description={t('board.send.ownDeadlineDescription')}
        value={hasDeadline}
        onChange={setHasDeadline}
      />
      {hasDeadline && (
        <DateTimeField
          control={form.control}
          name="respondBy"
          label={t('board.send.deadline')}
          hint={t('board.send.deadlineHint')}
        />
      )}
    </Sheet>
  );
}
