import type { CrewPick } from '@centrespot/domain/crew/crew-slots';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PersonCard } from '@/shared/components/cards/PersonCard';
import { RoleBadge } from '@/shared/components/match/RoleBadge';
import { Pill } from '@/shared/components/ui/Pill';
import { ROLE_TONES } from '@/shared/styles/theme';
import { SlotButton } from './SlotButton';
import { WarningBanner } from './WarningBanner';

interface PickCardProps {
  pick: CrewPick;
  /** The name of the official who holds the role. */
  replacedName: string | undefined;
  isCorrection: boolean;
  onChange: () => void;
  onRemove: () => void;
}

export function PickCard({
  pick,
  replacedName,
  isCorrection,
  onChange,
  onRemove,
}: PickCardProps): ReactNode {
  const { role, fullName, problems } = pick;
  const { t } = useTranslation();
  return (
    <PersonCard
      isSelected
      name={fullName}
      subtitle={
        replacedName === undefined
          ? t('crew.pick.fillsRole')
          : t('crew.pick.replaces', { name: replacedName })
      }
      tone={ROLE_TONES[role]}
      badges={
        <>
          <RoleBadge role={role} />
          <Pill
            tone="white"
            hasDot
            label={t(isCorrection ? 'crew.pick.notSaved' : 'crew.pick.notSent')}
          />
        </>
      }
    >
      {!isCorrection && <WarningBanner problems={problems} />}
      <View className="flex-row flex-wrap gap-2">
        <SlotButton label={t('crew.actions.change')} subject={fullName} onPress={onChange} />
        <SlotButton label={t('crew.actions.undo')} subject={fullName} onPress={onRemove} />
      </View>
    </PersonCard>
  );
}
