import {
  ACTIVE_STATUSES,
  CREW_ROLES,
  type AssignmentStatus,
  type CrewRole,
} from '@centrespot/domain/assignments/types';
import type { MatchListItem } from '@centrespot/domain/matches/types';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FixtureRow } from '@/shared/components/match/FixtureRow';
import { StatusPill } from '@/shared/components/match/StatusPill';
import { Box } from '@/shared/components/ui/Box';
import { Icon, type IconName } from '@/shared/components/ui/Icon';
import { Pill } from '@/shared/components/ui/Pill';
import { Text } from '@/shared/components/ui/Text';
import { STATUS_TONES } from '@/shared/styles/theme';

interface SlotStatus {
  role: CrewRole;
  status: AssignmentStatus | 'unfilled';
}

/** The shape tells the status apart without its colour. */
const STATUS_ICONS: Record<SlotStatus['status'], IconName> = {
  unfilled: 'ellipse-outline',
  withdrawn: 'ellipse-outline',
  pending: 'time',
  accepted: 'checkmark-circle',
  declined: 'close-circle',
  expired: 'alert-circle',
};

function listSlotStatuses({ crew, competition }: MatchListItem): SlotStatus[] {
  return CREW_ROLES.flatMap((role) => {
    const status = crew.find((slot) => slot.role === role)?.status;
    const isHeld = status !== undefined && ACTIVE_STATUSES.includes(status);
    return isHeld || competition.roles.includes(role) ? { role, status: status ?? 'unfilled' } : [];
  });
}

function SlotDot({ role, status }: SlotStatus): ReactNode {
  const { t } = useTranslation();
  return (
    <Box className="flex-row items-center gap-0.5">
      <Icon name={STATUS_ICONS[status]} size={18} tone={STATUS_TONES[status]} />
      <Text size="caption" weight="semibold" tone="grey">
        {t(`common.roleAbbreviations.${role}`)}
      </Text>
    </Box>
  );
}

interface MatchRowProps {
  match: MatchListItem;
  isSelected: boolean;
  hasUnsentPicks: boolean;
  onPress: () => void;
}

export function MatchRow({ match, isSelected, hasUnsentPicks, onPress }: MatchRowProps): ReactNode {
  const { t } = useTranslation();
  const isScheduled = match.status === 'scheduled';
  const slots = isScheduled || match.status === 'completed' ? listSlotStatuses(match) : [];
  const isUnsent = isScheduled && hasUnsentPicks;
  const descriptions = [
    !isScheduled && t(`common.statuses.${match.status}`),
    ...slots.map(({ role, status }) =>
      t('matches.list.slotStatus', {
        role: t(`common.roles.${role}`),
        status: t(`common.statuses.${status}`),
      }),
    ),
    isUnsent && t('crew.pick.notSent'),
  ];
  return (
    <FixtureRow
      match={match}
      isSelected={isSelected}
      onPress={onPress}
      footerDescription={descriptions.filter(Boolean).join(', ')}
      footer={
        <>
          {slots.map((slot) => (
            <SlotDot key={slot.role} {...slot} />
          ))}
          {!isScheduled && <StatusPill status={match.status} />}
          {isUnsent && <Pill label={t('crew.pick.notSent')} />}
        </>
      }
    />
  );
}
