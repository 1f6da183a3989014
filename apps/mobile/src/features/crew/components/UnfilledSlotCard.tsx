import type { CrewRole } from '@centrespot/domain/assignments/types';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PressableCard } from '@/shared/components/cards/PressableCard';
import { ROLE_ICONS } from '@/shared/components/match/RoleBadge';
import { IconTile } from '@/shared/components/ui/IconTile';
import { Pill } from '@/shared/components/ui/Pill';
import { Text } from '@/shared/components/ui/Text';
import { ROLE_TONES } from '@/shared/styles/theme';

export function UnfilledSlotCard({
  role,
  onPress,
}: {
  role: CrewRole;
  onPress?: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const roleName = t(`common.roles.${role}`);
  const action = t('crew.actions.choose');
  return (
    <PressableCard
      onPress={onPress}
      accessibleName={t('crew.actionFor', { action, subject: roleName })}
      className="grow flex-row items-center gap-3 rounded-3xl border border-dashed border-edge p-4"
    >
      <IconTile icon={ROLE_ICONS[role]} tone={ROLE_TONES[role]} size={44} isRound />
      <View className="flex-1">
        <Text weight="bold">{roleName}</Text>
        <Text size="secondary" tone="grey">
          {t('common.statuses.unfilled')}
        </Text>
      </View>
      {onPress && <Pill label={action} icon="add" />}
    </PressableCard>
  );
}
