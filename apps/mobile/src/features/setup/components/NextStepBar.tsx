import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/shared/components/ui/Button';
import { Text } from '@/shared/components/ui/Text';
import { SETUP_STEP_LINKS, SETUP_STEPS, type SetupStep } from '../setup-steps';

/** A screen's footer that continues the set-up without a return to `SetupGuide`. */
export function NextStepBar({ step }: { step: SetupStep }): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-3">
      <View className="flex-1">
        <Text size="caption" tone="grey">
          {t('catalog.setup.nextStep', {
            stepNumber: SETUP_STEPS.indexOf(step) + 1,
            stepCount: SETUP_STEPS.length,
          })}
        </Text>
        <Text weight="bold">{t(`catalog.setup.steps.${step}.title`)}</Text>
      </View>
      <Button
        size="pill"
        className="shrink"
        label={t(`catalog.setup.steps.${step}.action`)}
        onPress={() => router.navigate(SETUP_STEP_LINKS[step].formHref)}
      />
    </View>
  );
}
