import { getMailFault } from '@centrespot/domain/assignments/receipt-steps';
import { hasOpenReleaseRequest, hasUnseenKickoff } from '@centrespot/domain/assignments/status';
import { ACTIVE_STATUSES, type StaffAssignment } from '@centrespot/domain/assignments/types';
import type { Match } from '@centrespot/domain/matches/types';
import type { Catalog } from '@centrespot/domain/messages/en';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconName } from '@/shared/components/ui/Icon';
import { Pill } from '@/shared/components/ui/Pill';
import type { Tone } from '@/shared/styles/theme';

type Flag = keyof Catalog['crew']['flags'];

const FLAG_STYLES: Record<Flag, { icon: IconName; tone: Tone }> = {
  unseenKickoff: { icon: 'eye-off-outline', tone: 'yellow' },
  unseenChange: { icon: 'eye-off-outline', tone: 'grey' },
  inactive: { icon: 'ban-outline', tone: 'red' },
  releaseRequested: { icon: 'exit-outline', tone: 'yellow' },
  releaseRefused: { icon: 'hand-left-outline', tone: 'grey' },
  refused: { icon: 'mail-outline', tone: 'red' },
  delayed: { icon: 'mail-outline', tone: 'yellow' },
};

function listFlags(assignment: StaffAssignment, match: Match): Flag[] {
  const mailFault = getMailFault(assignment.receipt);
  const flags: Flag[] = mailFault ? [mailFault] : [];
  if (!ACTIVE_STATUSES.includes(assignment.status) || match.status !== 'scheduled') return flags;

  if (!assignment.referee.active) flags.push('inactive');
  if (assignment.releaseRequest) {
    flags.push(hasOpenReleaseRequest(assignment) ? 'releaseRequested' : 'releaseRefused');
  }
  if (assignment.seenMatchSnapshot) {
    flags.push(hasUnseenKickoff(assignment, match) ? 'unseenKickoff' : 'unseenChange');
  }
  return flags;
}

/** One pill for each fact that staff should know about an official beside their status. */
export function OfficialFlags({
  match,
  assignment,
}: {
  match: Match;
  assignment: StaffAssignment;
}): ReactNode {
  const { t } = useTranslation();
  return listFlags(assignment, match).map((flag) => (
    <Pill key={flag} label={t(`crew.flags.${flag}`)} {...FLAG_STYLES[flag]} />
  ));
}
