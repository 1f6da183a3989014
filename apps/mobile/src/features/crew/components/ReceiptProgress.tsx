import { listReceiptSteps } from '@centrespot/domain/assignments/receipt-steps';
import type { StaffAssignment } from '@centrespot/domain/assignments/types';
import { sortBy } from 'es-toolkit/array';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PressableCard } from '@/shared/components/cards/PressableCard';
import { Icon } from '@/shared/components/ui/Icon';
import { Text } from '@/shared/components/ui/Text';
import { useFormatDate } from '@/shared/i18n/useFormatDate';

/** A segment per receipt step, above the step that happened last. It opens the full receipts. */
export function ReceiptProgress({
  assignment,
  onPress,
}: {
  assignment: StaffAssignment;
  onPress: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const formatDate = useFormatDate();
  const steps = listReceiptSteps(assignment);
  const latestStep = sortBy(steps, [({ occurredAt }) => occurredAt ?? '']).at(-1);
  const summary =
    latestStep?.occurredAt &&
    `${t(`crew.receipts.steps.${latestStep.name}`)} · ${formatDate(latestStep.occurredAt, 'shortDateTime')}`;
  const action = t('crew.actions.receipts');
  const name = t('crew.actionFor', { action, subject: assignment.referee.fullName });

  return (
    <PressableCard
      onPress={onPress}
      accessibleName={`${name}, ${summary}`}
      className="min-h-11 flex-row items-center gap-2 rounded-xl bg-page py-2.5 pl-3 pr-2"
    >
      <View className="flex-1 gap-1.5">
        <View className="flex-row gap-1">
          {steps.map((step) => (
            <View
              key={step.name}
              className={`h-1 flex-1 rounded-full ${step.occurredAt === null ? 'bg-raised' : 'bg-cyan'}`}
            />
          ))}
        </View>
        <Text size="caption" tone="grey">
          {summary}
        </Text>
      </View>
      <Icon name="chevron-forward" size={18} />
    </PressableCard>
  );
}
