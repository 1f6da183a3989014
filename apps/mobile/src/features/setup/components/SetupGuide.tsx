import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/shared/components/ui/Button';
import { ProgressBar } from '@/shared/components/ui/ProgressBar';
import { Text } from '@/shared/components/ui/Text';
import { useRemainingSetupSteps } from '../hooks/useRemainingSetupSteps';
import { SETUP_STEPS, type SetupStep } from '../setup-steps';
import { SetupStepRow, type SetupStepRowProps } from './SetupStepRow';

/** Leads staff from an empty database to their first match, and renders nothing afterwards. */
export function SetupGuide(): ReactNode {
  const { t } = useTranslation();
  const remainingSteps = useRemainingSetupSteps();
  const [currentStep] = remainingSteps;
  if (currentStep === undefined) return null;
  const doneCount = SETUP_STEPS.length - remainingSteps.length;

  function getStatus(step: SetupStep): SetupStepRowProps['status'] {
    if (step === currentStep) return 'current';
    return remainingSteps.includes(step) ? 'waiting' : 'done';
  }

  return (
    <View className="gap-2 rounded-3xl border border-lime/25 bg-card p-2 pb-3">
      <View className="gap-3 p-3">
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
          <Text role="heading" aria-level={2} size="section" weight="bold">
            {t('catalog.setup.title')}
          </Text>
          <Text size="caption" weight="semibold" tone="grey">
            {t('catalog.setup.progress', { doneCount, stepCount: SETUP_STEPS.length })}
          </Text>
        </View>
        <ProgressBar fraction={doneCount / SETUP_STEPS.length} tone="lime" />
      </View>
      {SETUP_STEPS.map((step) => (
        <SetupStepRow key={step} step={step} status={getStatus(step)} />
      ))}
      {remainingSteps.includes('teams') && (
        <View className="mx-3 mt-1 items-start gap-2 border-t border-raised pt-3">
          <Text size="secondary" tone="grey">
            {t('catalog.setup.fixturesShortcut')}
          </Text>
          <Button
            size="pill"
            variant="secondary"
            label={t('matches.list.importFixtures')}
            onPress={() => router.push('/import?kind=fixtures')}
          />
        </View>
      )}
    </View>
  );
}
