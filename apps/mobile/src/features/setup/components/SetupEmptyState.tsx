import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/shared/components/feedback/EmptyState';
import { useRemainingSetupSteps } from '../hooks/useRemainingSetupSteps';
import { SETUP_STEP_LINKS, type SetupStep } from '../setup-steps';

interface SetupEmptyStateProps {
  step: SetupStep;
  title: string;
  message: string;
}

/** The empty state of a step's list. Its button is the main action once the earlier steps are done. */
export function SetupEmptyState({ step, title, message }: SetupEmptyStateProps): ReactNode {
  const { t } = useTranslation();
  const [currentStep] = useRemainingSetupSteps();
  const { icon, formHref, importHref } = SETUP_STEP_LINKS[step];
  return (
    <EmptyState
      icon={icon}
      title={title}
      message={message}
      action={{
        label: t(`catalog.setup.steps.${step}.action`),
        icon: 'add',
        variant: step === currentStep ? 'primary' : 'secondary',
        onPress: () => router.navigate(formHref),
      }}
      secondaryAction={
        importHref && {
          label: t('catalog.setup.importFile'),
          onPress: () => router.push(importHref),
        }
      }
    />
  );
}
