import { getRoleGroup } from '@centrespot/domain/fairness/role-groups';
import type { Statistics } from '@centrespot/domain/statistics/statistics';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FigureTile } from '@/shared/components/cards/FigureTile';
import { ROLE_ICONS } from '@/shared/components/match/RoleBadge';
import { ROLE_TONES } from '@/shared/styles/theme';

const TILE_ROLES = ['main', 'assistant1', 'fourth'] as const;

export function RoleTotals({
  matchCount,
  matchCountByRole,
}: Pick<Statistics, 'matchCount' | 'matchCountByRole'>): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap gap-3">
      <FigureTile
        icon="football-outline"
        tone="green"
        label={t('statistics.total')}
        value={matchCount}
      />
      {TILE_ROLES.map((role) => (
        <FigureTile
          key={role}
          icon={ROLE_ICONS[role]}
          tone={ROLE_TONES[role]}
          label={t(`history.roleGroups.${getRoleGroup(role)}`)}
          value={matchCountByRole[getRoleGroup(role)]}
        />
      ))}
    </View>
  );
}
