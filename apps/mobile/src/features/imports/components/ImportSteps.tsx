import { listNamesToReview } from '@centrespot/domain/imports/review';
import { useState, type ReactNode } from 'react';
import { UnsavedChangesGuard } from '@/shared/components/form/UnsavedChangesGuard';
import { INITIAL_OPTIONS, useImportDraft, type ImportSource } from '../hooks/useImportDraft';
import { ColumnsStep } from './ColumnsStep';
import { NamesStep } from './NamesStep';
import { PreviewStep } from './PreviewStep';
import { ResultStep } from './ResultStep';
import type { ImportStep } from './StepFrame';

interface ImportStepsProps {
  source: ImportSource;
  onRestart: () => void;
}

/** The steps from a file that has been read to its result. */
export function ImportSteps({ source, onRestart }: ImportStepsProps): ReactNode {
  const draft = useImportDraft(source);
  const [step, setStep] = useState<ImportStep>('columns');
  // A failed preview leaves the last report on screen, so that staff can undo their change.
  const [report, setReport] = useState(source.firstReport);
  if (draft.preview.data && draft.preview.data !== report) setReport(draft.preview.data);

  if (draft.save.data?.saved) {
    return <ResultStep source={source} report={draft.save.data} onRestart={onRestart} />;
  }
  const hasNames = listNamesToReview(source.kind, report).length > 0;
  return (
    <>
      {step === 'columns' && (
        <ColumnsStep
          draft={draft}
          report={report}
          onBack={onRestart}
          onContinue={() => setStep(hasNames ? 'names' : 'preview')}
        />
      )}
      {step === 'names' && (
        <NamesStep
          draft={draft}
          report={report}
          onBack={() => setStep('columns')}
          onContinue={() => setStep('preview')}
        />
      )}
      {step === 'preview' && (
        <PreviewStep
          draft={draft}
          report={report}
          onBack={() => setStep(hasNames ? 'names' : 'columns')}
        />
      )}
      <UnsavedChangesGuard
        isDirty={draft.options !== INITIAL_OPTIONS}
        saveStatus={draft.save.status}
      />
    </>
  );
}
