import { getRoleGroup } from '@centrespot/domain/fairness/role-groups';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Box } from '@/shared/components/ui/Box';
import { Dot } from '@/shared/components/ui/Dot';
import { Text } from '@/shared/components/ui/Text';
import { ROLE_TONES } from '@/shared/styles/theme';

const LEGEND_ROLES = ['main', 'assistant1', 'fourth'] as const;

export function RoleLegend(): ReactNode {
  const { t } = useTranslation();
  return (
    <Box className="flex-row flex-wrap justify-center gap-x-4 gap-y-1 border-t border-raised pb-1 pt-3">
      {LEGEND_ROLES.map((role) => (
        <Box key={role} className="flex-row items-center gap-1.5">
          <Dot tone={ROLE_TONES[role]} />
          <Text size="caption" tone="grey">
            {t(`history.roleGroups.${getRoleGroup(role)}`)}
          </Text>
        </Box>
      ))}
    </Box>
  );
}
