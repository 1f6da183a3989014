import { ROLE_GROUPS, type RoleGroup } from '@centrespot/domain/fairness/role-groups';
import type { RefereeFairness } from '@centrespot/domain/fairness/types';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BarRow } from '@/shared/components/cards/BarRow';
import { FigureRow } from '@/shared/components/cards/FigureRow';
import { Sheet } from '@/shared/components/layout/Sheet';
import { SectionHeading } from '@/shared/components/ui/SectionHeading';
import { Text } from '@/shared/components/ui/Text';
import { listTeamCounts, ROLE_GROUP_TONES, type FairnessTeam } from '../fairness-rows';

interface RefereeLoadSheetProps {
  referee: RefereeFairness;
  teams: FairnessTeam[];
  roleGroup: RoleGroup;
  onClose: () => void;
}

/** One referee's load in every role, and their row of the heat map as a list. */
export function RefereeLoadSheet({
  referee,
  teams,
  roleGroup,
  onClose,
}: RefereeLoadSheetProps): ReactNode {
  const { t } = useTranslation();
  const teamCounts = listTeamCounts(referee, teams, roleGroup);
  const category = referee.category ? t(`common.categories.${referee.category}`) : undefined;

  function openReferee(): void {
    onClose();
    router.push(`/referees/${referee.id}`);
  }

  return (
    <Sheet
      title={referee.fullName}
      subtitle={referee.active ? category : t('fairness.referee.inactive')}
      icon="person-outline"
      action={{ label: t('fairness.referee.open'), onPress: openReferee }}
      cancelLabel={t('common.actions.close')}
      onClose={onClose}
    >
      <FigureRow
        figures={ROLE_GROUPS.map((group) => ({
          label: t(`fairness.roleGroups.${group}`),
          value: referee.load[group],
          tone: ROLE_GROUP_TONES[group],
        }))}
      />
      <SectionHeading title={t(`fairness.referee.teamsTitle.${roleGroup}`)} />
      {teamCounts.length === 0 && <Text tone="grey">{t('fairness.referee.noTeams')}</Text>}
      {teamCounts.map(({ team, count }) => (
        <BarRow key={team.id} name={team.name} count={count} maxCount={referee.load[roleGroup]} />
      ))}
    </Sheet>
  );
}
