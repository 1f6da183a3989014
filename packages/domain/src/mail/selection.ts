import { uniqBy } from 'es-toolkit/array';
import type { Assignment } from '../assignments/types';
import type { NotificationKind } from '../notifications/types';
import type { User } from '../users/types';
import type { Notice } from './types';

/** Lower is sent first. Kinds that are queued by the thousand come last. */
const PRIORITY_BY_KIND: Record<NotificationKind, number> = {
  offer: 0,
  cancelled: 1,
  postponed: 2,
  withdrawn: 3,
  released: 4,
  kickoff_changed: 5,
  details_changed: 6,
  release_requested: 7,
  release_refused: 8,
  declined: 9,
  expired: 10,
  nudge: 11,
  confirmation: 12,
  reminder: 13,
  corrected: 14,
  alert: 15,
  invitation: 16,
};

function compareMailPriority(first: NotificationKind, second: NotificationKind): number {
  return PRIORITY_BY_KIND[first] - PRIORITY_BY_KIND[second];
}

export const KINDS_BY_MAIL_PRIORITY = (Object.keys(PRIORITY_BY_KIND) as NotificationKind[]).sort(
  compareMailPriority,
);

/** Each of these restates the whole assignment, so one per assignment is enough in a mail. */
const RESTATING_KINDS: readonly NotificationKind[] = [
  'offer',
  'kickoff_changed',
  'details_changed',
  'nudge',
  'confirmation',
  'reminder',
];

/** A deactivated referee must still learn that they are off a crew. */
const WITHDRAWAL_KINDS: readonly NotificationKind[] = [
  'withdrawn',
  'released',
  'cancelled',
  'postponed',
];

type Slot = Pick<Assignment, 'matchId' | 'refereeId' | 'role'>;
type Recipient = Pick<User, 'active' | 'anonymisedAt' | 'receivesReminderMail'>;

function isMailedTo(recipient: Recipient, kind: NotificationKind): boolean {
  if (recipient.anonymisedAt !== null) return false;
  if (!recipient.active) return WITHDRAWAL_KINDS.includes(kind);
  return kind !== 'reminder' || recipient.receivesReminderMail;
}

/** A withdrawal is no longer true once the same slot has been offered to the referee again. */
function isWithdrawalUndone(notice: Notice, activeSlots: readonly Slot[]): boolean {
  if (!('assignment' in notice) || !WITHDRAWAL_KINDS.includes(notice.kind)) return false;
  const { matchId, refereeId, role } = notice.assignment;
  return activeSlots.some(
    (slot) => slot.matchId === matchId && slot.refereeId === refereeId && slot.role === role,
  );
}

/** `activeSlots` holds the active assignments of the matches that `notices` refer to. */
export function selectMailedNotices<Item extends Notice>(
  notices: readonly Item[],
  recipient: Recipient,
  activeSlots: readonly Slot[],
): Item[] {
  return notices.filter(
    (notice) => isMailedTo(recipient, notice.kind) && !isWithdrawalUndone(notice, activeSlots),
  );
}

function getTopicKey(notice: Notice): string {
  if (notice.kind === 'invitation') return notice.kind;
  if (notice.kind === 'alert') return notice.alert.id;
  const { id } = notice.assignment;
  return RESTATING_KINDS.includes(notice.kind) ? id : `${id}:${notice.kind}`;
}

function getSortTime(notice: Notice): string {
  if (notice.kind === 'invitation') return '';
  return notice.kind === 'alert' ? notice.alert.sentAt : notice.assignment.match.kickoffAt;
}

/** Orders `notices` by priority, then by time, and keeps the first of any duplicates. */
export function mergeNotices(notices: readonly Notice[]): Notice[] {
  const sortedNotices = [...notices].sort(
    (first, second) =>
      compareMailPriority(first.kind, second.kind) ||
      getSortTime(first).localeCompare(getSortTime(second)),
  );
  return uniqBy(sortedNotices, getTopicKey);
}
