import type { DraftLine, SendSummary } from '@centrespot/domain/board/types';
import { uniqBy } from 'es-toolkit/array';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FigureRow } from '@/shared/components/cards/FigureRow';
import { Banner } from '@/shared/components/feedback/Banner';
import { CheckboxRow } from '@/shared/components/form/CheckboxRow';
import { Text } from '@/shared/components/ui/Text';
import type { SendSummaryState } from '../hooks/useSendSummary';
import { DraftLineList } from './DraftLineList';

interface SendSummaryDetailsProps extends Omit<SendSummaryState, 'summaryQuery'> {
  summary: SendSummary;
}

export function SendSummaryDetails(props: SendSummaryDetailsProps): ReactNode {
  const { summary, approvals, isOverridden, toggleOverride } = props;
  const { warnedDrafts, blockedDrafts, emptySlotCount } = summary;
  const { t } = useTranslation();
  const refereeCount = uniqBy(approvals, ({ refereeId }) => refereeId).length;
  const matchCount = uniqBy(approvals, ({ matchId }) => matchId).length;

  function renderOverride(draft: DraftLine): ReactNode {
    return (
      <CheckboxRow
        label={t('board.send.override', { name: draft.fullName })}
        isChecked={isOverridden(draft)}
        onChange={() => toggleOverride(draft)}
      />
    );
  }

  return (
    <>
      <FigureRow
        figures={[
          { label: t('board.send.figures.offers'), value: approvals.length },
          { label: t('board.send.figures.referees'), value: refereeCount },
          { label: t('board.send.figures.matches'), value: matchCount },
        ]}
      />
      {emptySlotCount > 0 && (
        <Text size="secondary" tone="grey">
          {t('board.send.emptySlots', { count: emptySlotCount })}
        </Text>
      )}
      {blockedDrafts.length > 0 && (
        <Banner
          tone="red"
          icon="alert-circle-outline"
          title={t('board.send.blocked', { count: blockedDrafts.length })}
        >
          <DraftLineList drafts={blockedDrafts} />
        </Banner>
      )}
      {warnedDrafts.length > 0 && (
        <Banner
          title={t('board.send.warned', { count: warnedDrafts.length })}
          message={t('board.send.warnedMessage')}
        >
          <DraftLineList drafts={warnedDrafts} renderAction={renderOverride} />
        </Banner>
      )}
    </>
  );
}
