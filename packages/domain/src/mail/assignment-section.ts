import { compact } from 'es-toolkit/array';
import { ACTIVE_STATUSES, type RefereeAssignment } from '../assignments/types';
import type { Timestamp } from '../common/time';
import { formatCompetitionAndRound, formatFixture } from '../messages/match-text';
import type { Translate } from '../messages/translator';
import { isStaffNotification } from '../notifications/recipients';
import type { AssignmentNotificationKind } from '../notifications/types';
import type { AssignmentNotice, MailDetail, MailSection } from './types';

export interface SectionContext {
  t: Translate;
  formatTime: (instant: Timestamp) => string;
  publicUrl: string;
}

const TONE_BY_KIND: Record<AssignmentNotificationKind, MailSection['tone']> = {
  offer: 'primary',
  confirmation: 'primary',
  reminder: 'primary',
  released: 'primary',
  corrected: 'primary',
  nudge: 'warning',
  kickoff_changed: 'warning',
  details_changed: 'warning',
  release_refused: 'warning',
  release_requested: 'warning',
  withdrawn: 'danger',
  cancelled: 'danger',
  postponed: 'danger',
  declined: 'danger',
  expired: 'danger',
};

function listMatchDetails(
  assignment: RefereeAssignment,
  isOnCrew: boolean,
  { t, formatTime }: SectionContext,
): MailDetail[] {
  const { match, role } = assignment;
  const { name, address, city } = match.stadium;
  const snapshot = isOnCrew ? assignment.seenMatchSnapshot : null;
  const describeChange = (previous: string | undefined, current: string): string | undefined =>
    previous === undefined || previous === current
      ? undefined
      : t('mail.details.previously', { value: previous });
  const kickoff = formatTime(match.kickoffAt);
  return [
    {
      label: t('mail.details.kickoff'),
      value: kickoff,
      caption: describeChange(snapshot ? formatTime(snapshot.kickoffAt) : undefined, kickoff),
    },
    { label: t('mail.details.role'), value: t(`common.roles.${role}`) },
    {
      label: t('mail.details.stadium'),
      value: compact([name, address, city]).join(', '),
      caption: describeChange(snapshot?.stadium, name),
    },
    { label: t('mail.details.competition'), value: formatCompetitionAndRound(match, t) },
  ];
}

function listCrewDetails(
  { match, crew, role, status, respondBy }: RefereeAssignment,
  { t, formatTime }: SectionContext,
): MailDetail[] {
  const crewmates = crew
    .filter((member) => member.role !== role)
    .map((member) =>
      t('mail.details.crewmate', { name: member.fullName, role: t(`common.roles.${member.role}`) }),
    );
  return [
    { label: t('mail.details.crew'), value: crewmates.join('\n') },
    { label: t('mail.details.notes'), value: match.notes ?? '' },
    {
      label: t('mail.details.respondBy'),
      value: status === 'pending' ? formatTime(respondBy) : '',
    },
  ];
}

/** The reason of a decline or a release request is private and is never read here. */
export function buildAssignmentSection(
  { kind, assignment, refereeName }: AssignmentNotice,
  context: SectionContext,
): MailSection {
  const { t, publicUrl } = context;
  const { id, match, status } = assignment;
  const isForStaff = isStaffNotification(kind);
  const isOnCrew = !isForStaff && ACTIVE_STATUSES.includes(status);
  const wording = kind === 'corrected' && !isOnCrew ? 'corrected_off_crew' : kind;
  const details = [
    ...listMatchDetails(assignment, isOnCrew, context),
    ...(isOnCrew ? listCrewDetails(assignment, context) : []),
    { label: t('mail.details.reason'), value: match.cancelReason ?? match.postponeReason ?? '' },
  ];
  const refereeLink = {
    label: t(status === 'pending' ? 'mail.links.respond' : 'mail.links.assignment'),
    url: `${publicUrl}/app/assignments/${id}`,
  };
  const staffLink = { label: t('mail.links.match'), url: `${publicUrl}/app/matches/${match.id}` };
  return {
    tone: TONE_BY_KIND[kind],
    label: t(`mail.kinds.${wording}.label`),
    title: formatFixture(match, t),
    body: t(`mail.kinds.${wording}.body`, { refereeName }),
    details: details.filter(({ value }) => value !== ''),
    link: isForStaff ? staffLink : refereeLink,
  };
}
