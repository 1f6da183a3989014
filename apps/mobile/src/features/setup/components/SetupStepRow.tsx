import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/shared/components/ui/Button';
import { IconTile } from '@/shared/components/ui/IconTile';
import { Pill } from '@/shared/components/ui/Pill';
import { Text } from '@/shared/components/ui/Text';
import { SETUP_STEP_LINKS, type SetupStep } from '../setup-steps';

const STATUS_TONES = { done: 'green', current: 'lime', waiting: 'grey' } as const;

export interface SetupStepRowProps {
  step: SetupStep;
  status: keyof typeof STATUS_TONES;
}

export function SetupStepRow({ step, status }: SetupStepRowProps): ReactNode {
  const { t } = useTranslation();
  const { icon, formHref, importHref } = SETUP_STEP_LINKS[step];
  const isCurrent = status === 'current';
  const title = t(`catalog.setup.steps.${step}.title`);
  return (
    <View
      role="group"
      aria-label={title}
      className={`gap-3 rounded-2xl px-3 ${isCurrent ? 'bg-raised py-3' : 'py-1'}`}
    >
      <View className="flex-row items-center gap-3">
        <IconTile icon={icon} tone={STATUS_TONES[status]} size={36} isRound />
        <View className="flex-1">
          <Text weight={isCurrent ? 'bold' : 'medium'} tone={isCurrent ? 'white' : 'grey'}>
            {title}
          </Text>
          {isCurrent && (
            <Text size="secondary" tone="grey">
              {t(`catalog.setup.steps.${step}.hint`)}
            </Text>
          )}
        </View>
        {status === 'done' && (
          <Pill label={t('catalog.setup.done')} tone="green" icon="checkmark" />
        )}
      </View>
      {isCurrent && (
        <View className="flex-row flex-wrap gap-1">
          <Button
            size="pill"
            icon="add"
            label={t(`catalog.setup.steps.${step}.action`)}
            onPress={() => router.navigate(formHref)}
          />
          {importHref && (
            <Button
              size="pill"
              variant="link"
              label={t('catalog.setup.importFile')}
              onPress={() => router.push(importHref)}
            />
          )}
        </View>
      )}
    </View>
  );
}
