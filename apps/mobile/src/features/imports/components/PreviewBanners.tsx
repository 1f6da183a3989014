import { listUnconfirmedNames } from '@centrespot/domain/imports/review';
import { formatList } from '@centrespot/domain/messages/list-format';
import { uniq } from 'es-toolkit/array';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/shared/components/feedback/Banner';
import { SwitchRow } from '@/shared/components/form/SwitchRow';
import { Sheet } from '@/shared/components/layout/Sheet';
import { Button } from '@/shared/components/ui/Button';
import { Text } from '@/shared/components/ui/Text';
import { QuestionBanner } from './QuestionBanner';
import type { DraftProps } from './StepFrame';

const MAX_INLINE_NAME_COUNT = 6;

function NotifiedBanner({ names }: { names: string[] }): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const title = t('importing.preview.notified', { count: names.length });
  const isInline = names.length <= MAX_INLINE_NAME_COUNT;
  return (
    <Banner
      tone="cyan"
      icon="notifications-outline"
      title={title}
      message={isInline ? formatList(names, t) : undefined}
    >
      {!isInline && (
        <Button
          size="pill"
          variant="secondary"
          className="self-start"
          label={t('importing.preview.showNotified')}
          onPress={() => setIsOpen(true)}
        />
      )}
      {isOpen && (
        <Sheet
          title={title}
          icon="notifications-outline"
          tone="cyan"
          onClose={() => setIsOpen(false)}
        >
          <Text>{names.join('\n')}</Text>
        </Sheet>
      )}
    </Banner>
  );
}

interface PreviewBannersProps extends DraftProps {
  onReviewNames: () => void;
}

/** What concerns the import as a whole: errors, doubtful names, crew warnings and who is told. */
export function PreviewBanners({ draft, report, onReviewNames }: PreviewBannersProps): ReactNode {
  const { t } = useTranslation();
  const { counts, questions, warnings, notifiedReferees } = report;
  const warnedIds = uniq(warnings.map(({ refereeId }) => refereeId));
  const overriddenIds = draft.options.overrideRefereeIds ?? [];
  // Resolving a name can raise a question that the columns step did not have.
  const openQuestions = questions.filter(({ option }) => draft.options[option] === undefined);
  const unconfirmedNames = listUnconfirmedNames(report, draft.options);

  return (
    <>
      {counts.error > 0 && (
        <Banner
          tone="red"
          icon="alert-circle-outline"
          title={t('importing.preview.errors', { count: counts.error })}
          message={t('importing.preview.errorsHint')}
        />
      )}
      {openQuestions.map((question) => (
        <QuestionBanner key={question.option} question={question} draft={draft} />
      ))}
      {unconfirmedNames.length > 0 && (
        <Banner
          title={t('importing.preview.similarNames', { count: unconfirmedNames.length })}
          message={t('importing.preview.similarNamesHint')}
        >
          <Button
            size="pill"
            variant="secondary"
            className="self-start"
            label={t('importing.preview.reviewNames')}
            onPress={onReviewNames}
          />
        </Banner>
      )}
      {warnedIds.length > 0 && (
        <SwitchRow
          label={t('importing.preview.override')}
          description={t('importing.preview.overrideHint', {
            names: formatList(uniq(warnings.map(({ fullName }) => fullName)), t),
          })}
          value={warnedIds.every((id) => overriddenIds.includes(id))}
          onChange={(isOn) =>
            draft.updateOptions({
              overrideRefereeIds: isOn ? uniq([...overriddenIds, ...warnedIds]) : [],
            })
          }
        />
      )}
      {notifiedReferees.length > 0 && (
        <NotifiedBanner names={notifiedReferees.map(({ fullName }) => fullName)} />
      )}
    </>
  );
}
