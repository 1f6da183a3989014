import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface PeriodStepperProps {
  title: string;
  caption: string;
  previousLabel: string;
  nextLabel: string;
  onStep: (direction: -1 | 1) => void;
  hasPrevious?: boolean;
  hasNext?: boolean;
}

export function PeriodStepper({
  title,
  caption,
  previousLabel,
  nextLabel,
  onStep,
  hasPrevious = true,
  hasNext = true,
}: PeriodStepperProps): ReactNode {
  return (
    <View className="flex-row items-center rounded-2xl border border-raised bg-card p-1.5">
      <IconButton
        icon="chevron-back"
        tone="white"
        label={previousLabel}
        isDisabled={!hasPrevious}
        onPress={() => onStep(-1)}
      />
      <View aria-live="polite" className="flex-1">
        <Text size="secondary" weight="bold" className="text-center uppercase tracking-wider">
          {title}
        </Text>
        <Text size="caption" tone="grey" className="text-center">
          {caption}
        </Text>
      </View>
      <IconButton
        icon="chevron-forward"
        tone="white"
        label={nextLabel}
        isDisabled={!hasNext}
        onPress={() => onStep(1)}
      />
    </View>
  );
}
