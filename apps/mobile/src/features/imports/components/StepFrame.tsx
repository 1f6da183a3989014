import type { ImportKind } from '@centrespot/domain/imports/fields';
import type { ImportReport } from '@centrespot/domain/imports/types';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAnnouncement } from '@/shared/components/feedback/useAnnouncement';
import { PushedHeader } from '@/shared/components/layout/PushedHeader';
import { Screen } from '@/shared/components/layout/Screen';
import { Text } from '@/shared/components/ui/Text';
import type { ImportDraft } from '../hooks/useImportDraft';

const STEPS = ['file', 'columns', 'names', 'preview'] as const;
export type ImportStep = (typeof STEPS)[number];

export interface DraftProps {
  draft: ImportDraft;
  report: ImportReport;
}

export interface StepProps extends DraftProps {
  onBack: () => void;
  onContinue: () => void;
}

interface StepFrameProps {
  step: ImportStep;
  source: { kind: ImportKind; fileName?: string };
  onBack?: () => void;
  footer: ReactNode;
  children: ReactNode;
}

export function StepFrame({ step, source, onBack, footer, children }: StepFrameProps): ReactNode {
  const { t } = useTranslation();
  const stepIndex = STEPS.indexOf(step);
  const progressLabel = t('importing.stepProgress', {
    number: stepIndex + 1,
    total: STEPS.length,
    name: t(`importing.steps.${step}`),
  });
  useAnnouncement(progressLabel);

  return (
    <Screen
      header={
        <PushedHeader
          title={t(`importing.kinds.${source.kind}.title`)}
          subtitle={source.fileName}
          onBack={onBack}
        />
      }
      footer={footer}
    >
      <View
        accessible
        role="progressbar"
        aria-label={progressLabel}
        aria-valuemin={0}
        aria-valuemax={STEPS.length}
        aria-valuenow={stepIndex + 1}
        className="w-full max-w-2xl flex-row gap-2 self-center px-4 pb-1 pt-3"
      >
        {STEPS.map((name, index) => (
          <View key={name} className="flex-1 gap-1.5">
            <View className={`h-1 rounded-full ${index <= stepIndex ? 'bg-lime' : 'bg-raised'}`} />
            <Text
              size="caption"
              weight="semibold"
              tone={name === step ? 'lime' : 'faint'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
            >
              {t(`importing.steps.${name}`)}
            </Text>
          </View>
        ))}
      </View>
      {children}
    </Screen>
  );
}
