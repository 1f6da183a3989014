import type { StaffAssignment } from '@centrespot/domain/assignments/types';
import type { CrewPick } from '@centrespot/domain/crew/crew-slots';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '@/shared/components/feedback/Banner';
import { Button } from '@/shared/components/ui/Button';

interface StalePickBannerProps {
  pick: CrewPick;
  holder: StaffAssignment;
  onKeep: () => void;
  onReplace: () => void;
}

export function StalePickBanner({
  pick,
  holder,
  onKeep,
  onReplace,
}: StalePickBannerProps): ReactNode {
  const { t } = useTranslation();
  const name = holder.referee.fullName;
  const titleKey = holder.status === 'accepted' ? 'acceptedMeanwhile' : 'offeredMeanwhile';
  return (
    <Banner
      title={t(`crew.pick.${titleKey}`, { name })}
      message={t('crew.pick.staleMessage', { name: pick.fullName })}
    >
      <View className="mt-1 gap-2">
        <Button
          size="pill"
          variant="warning"
          label={t('crew.pick.keep', { name })}
          onPress={onKeep}
        />
        <Button
          size="pill"
          variant="secondary"
          label={t('crew.pick.replaceAnyway')}
          onPress={onReplace}
        />
      </View>
    </Banner>
  );
}
