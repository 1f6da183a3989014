import type {
  CrewWarning,
  EligibilityProblem,
  ProblemKind,
} from '@centrespot/domain/eligibility/types';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, type IconName } from '@/shared/components/ui/Icon';
import { Text } from '@/shared/components/ui/Text';
import { useFormatDate } from '@/shared/i18n/useFormatDate';
import { describeProblem, type TeamNames } from '../describe-problem';

const PROBLEM_ICONS: Record<ProblemKind, IconName> = {
  duty: 'flag-outline',
  category: 'ribbon-outline',
  excluded_team: 'ban-outline',
  unavailable: 'calendar-clear-outline',
  clash: 'time-outline',
};

interface ProblemListProps {
  problems: readonly (EligibilityProblem | CrewWarning)[];
  /** Names an excluded team, which is otherwise called the home or the away team. */
  teamNames?: TeamNames;
}

export function ProblemList({ problems, teamNames }: ProblemListProps): ReactNode {
  const { t } = useTranslation();
  const formatDate = useFormatDate();
  return problems.map((problem, index) => (
    <View key={index} className="flex-row gap-1.5">
      <View className="pt-0.5">
        <Icon name={PROBLEM_ICONS[problem.kind]} size={14} tone="yellow" />
      </View>
      <Text size="secondary" className="flex-1">
        {describeProblem(problem, t, formatDate, teamNames)}
      </Text>
    </View>
  ));
}
