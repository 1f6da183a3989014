import type { RefereeAssignment } from '@centrespot/domain/assignments/types';
import { getOutcome } from '@centrespot/domain/history/history';
import { formatCompetitionAndRound } from '@centrespot/domain/messages/match-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { describeAssignment } from '@/features/assignment/describe-assignment';
import { useAssignmentSelection } from '@/features/assignment/hooks/useAssignmentSelection';
import { PressableCard } from '@/shared/components/cards/PressableCard';
import { RoleBadge } from '@/shared/components/match/RoleBadge';
import { StatusPill } from '@/shared/components/match/StatusPill';
import { TeamPair } from '@/shared/components/match/TeamPair';
import { Box } from '@/shared/components/ui/Box';
import { Text } from '@/shared/components/ui/Text';
import { useFormatDate } from '@/shared/i18n/useFormatDate';

export function ResultCard({ assignment }: { assignment: RefereeAssignment }): ReactNode {
  const { id, match, role } = assignment;
  const { t } = useTranslation();
  const formatDate = useFormatDate();
  const { selectedId, selectItem } = useAssignmentSelection();
  return (
    <PressableCard
      onPress={() => selectItem(id)}
      accessibleName={describeAssignment(assignment, t, formatDate)}
      className={`gap-3 rounded-xl border bg-card p-3.5 ${id === selectedId ? 'border-lime' : 'border-card'}`}
    >
      <Box className="flex-row flex-wrap items-center justify-between gap-2">
        <RoleBadge role={role} />
        <StatusPill status={getOutcome(assignment)} />
      </Box>
      <TeamPair match={match}>
        <Text size="header" weight="extrabold" maxFontSizeMultiplier={1.4}>
          {formatDate(match.kickoffAt, 'time')}
        </Text>
        <Text size="caption" tone="grey" className="text-center">
          {formatDate(match.kickoffAt, 'date')}
        </Text>
      </TeamPair>
      <Box className="border-t border-raised pt-2.5">
        <Text size="caption" tone="faint" numberOfLines={2} className="text-center">
          {formatCompetitionAndRound(match, t)} · {match.stadium.name}
        </Text>
      </Box>
    </PressableCard>
  );
}
