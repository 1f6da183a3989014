import { listMissingFields } from '@centrespot/domain/imports/fields';
import { hasOpenQuestion } from '@centrespot/domain/imports/review';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollArea } from '@/shared/components/layout/ScrollArea';
import { TwoColumns } from '@/shared/components/layout/TwoColumns';
import { SectionHeading } from '@/shared/components/ui/SectionHeading';
import { Text } from '@/shared/components/ui/Text';
import { ColumnFields } from './ColumnFields';
import { FileSettings } from './FileSettings';
import { FixtureSettings } from './FixtureSettings';
import { QuestionBanner } from './QuestionBanner';
import { RowCard } from './RowCard';
import { StepButton } from './StepButton';
import { StepFrame, type StepProps } from './StepFrame';

export function ColumnsStep({ draft, report, onBack, onContinue }: StepProps): ReactNode {
  const { t } = useTranslation();
  const { source, options } = draft;
  const { columns } = report.layout;
  const isFixtureList = source.kind === 'fixtures';
  const sampleRow = report.rows.find(({ outcome }) => outcome !== 'skip') ?? report.rows[0];

  function getBlockingMessage(): string | undefined {
    // Dates can also come from subheadings, so a file without a date column is valid.
    const field = listMissingFields(source.kind, columns).find((name) => name !== 'date');
    if (field) return t('importing.columns.missing', { field: t(`importing.fields.${field}`) });
    if (hasOpenQuestion(report, options)) return t('importing.columns.openQuestion');
    const lacksCompetition = isFixtureList && !columns.competition && !options.competitionId;
    return lacksCompetition ? t('importing.columns.missingCompetition') : undefined;
  }
  const blockingMessage = getBlockingMessage();

  const footer = (
    <>
      {blockingMessage && (
        <Text role="status" size="secondary" tone="yellow" className="text-center">
          {blockingMessage}
        </Text>
      )}
      <StepButton
        preview={draft.preview}
        label={t('importing.continue')}
        isDisabled={blockingMessage !== undefined}
        onPress={onContinue}
      />
    </>
  );

  return (
    <StepFrame step="columns" source={source} onBack={onBack} footer={footer}>
      <ScrollArea width="wide">
        <TwoColumns
          first={
            <>
              {report.questions.map((question) => (
                <QuestionBanner key={question.option} question={question} draft={draft} />
              ))}
              <FileSettings draft={draft} report={report}>
                {isFixtureList && <FixtureSettings draft={draft} report={report} />}
              </FileSettings>
              <SectionHeading title={t('importing.columns.sample')} />
              {sampleRow && <RowCard kind={source.kind} row={sampleRow} />}
            </>
          }
          second={<ColumnFields draft={draft} report={report} />}
        />
      </ScrollArea>
    </StepFrame>
  );
}
