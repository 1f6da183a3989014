import { isDeadlineUrgent } from '@centrespot/domain/assignments/deadline';
import type { RefereeAssignment } from '@centrespot/domain/assignments/types';
import { getOutcome } from '@centrespot/domain/history/history';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FeatureCard } from '@/shared/components/match/FeatureCard';
import { StatusPill } from '@/shared/components/match/StatusPill';
import { Box } from '@/shared/components/ui/Box';
import { Dot } from '@/shared/components/ui/Dot';
import { Text } from '@/shared/components/ui/Text';
import { useFormatDate } from '@/shared/i18n/useFormatDate';
import { ROLE_TONES } from '@/shared/styles/theme';
import { Motion } from '@/shared/components/ui/Motion';
import { useServerNow } from '@/shared/sync/useServerNow';
import { describeAssignment } from '../describe-assignment';
import { Countdown } from './Countdown';

interface AssignmentCardProps {
  assignment: RefereeAssignment;
  isSelected?: boolean;
  onPress?: () => void;
}

export function AssignmentCard({
  assignment,
  isSelected,
  onPress,
}: AssignmentCardProps): ReactNode {
  const { match, role, respondBy } = assignment;
  const { t } = useTranslation();
  const formatDate = useFormatDate();
  const now = useServerNow();
  const isPending = assignment.status === 'pending';
  const isUrgent = isPending && isDeadlineUrgent(respondBy, now);
  const roleDot = <Dot tone={ROLE_TONES[role]} />;

  return (
    <FeatureCard
      match={match}
      isUrgent={isUrgent}
      isSelected={isSelected}
      onPress={onPress}
      accessibleName={describeAssignment(assignment, t, formatDate)}
      leading={
        <Box className="shrink flex-row items-center gap-2">
          {isPending ? <Motion animation="pulse">{roleDot}</Motion> : roleDot}
          <Text
            size="caption"
            weight="extrabold"
            tone={ROLE_TONES[role]}
            className="shrink uppercase tracking-wider"
          >
            {t(`common.roles.${role}`)}
          </Text>
        </Box>
      }
      trailing={
        isPending ? (
          <Countdown respondBy={respondBy} isUrgent={isUrgent} />
        ) : (
          <StatusPill status={getOutcome(assignment)} />
        )
      }
    />
  );
}
