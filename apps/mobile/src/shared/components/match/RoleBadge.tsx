import type { CrewRole } from '@centrespot/domain/assignments/types';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ROLE_TONES } from '../../styles/theme';
import type { IconName } from '../ui/Icon';
import { Pill } from '../ui/Pill';

export const ROLE_ICONS: Record<CrewRole, IconName> = {
  main: 'stopwatch-outline',
  assistant1: 'flag-outline',
  assistant2: 'flag-outline',
  fourth: 'clipboard-outline',
};

export function RoleBadge({ role }: { role: CrewRole }): ReactNode {
  const { t } = useTranslation();
  return <Pill label={t(`common.roles.${role}`)} tone={ROLE_TONES[role]} icon={ROLE_ICONS[role]} />;
}
