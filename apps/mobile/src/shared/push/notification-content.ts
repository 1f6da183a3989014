import type { Timestamp } from '@centrespot/domain/common/time';
import { createDateFormatter } from '@centrespot/domain/messages/date-format';
import type { AssignmentMessage, PushMessage } from '@centrespot/domain/notifications/types';
import { getReminderId } from '@centrespot/domain/reminders/schedule';
import type { SyncState } from '@centrespot/domain/sync/types';
import { getCurrentLanguage, i18n } from '../i18n/i18n';
import type { LocalReminder, NotificationContent } from '../services';

const STAFF_KINDS: PushMessage['kind'][] = ['declined', 'expired', 'release_requested'];
const MAX_SUMMARY_LINES = 3;

function describeAssignmentMessage(message: AssignmentMessage): NotificationContent {
  const { id, kind, homeTeam, awayTeam, stadium } = message;
  const kickoff = createDateFormatter(getCurrentLanguage())(message.kickoffAt, 'shortDateTime');
  const role = i18n.t(`common.roles.${message.role}`);
  return {
    id,
    title: i18n.t(`push.titles.${kind}`, { name: message.refereeName }),
    body: i18n.t('push.body', { homeTeam, awayTeam, kickoff, stadium, role }),
    path: STAFF_KINDS.includes(kind)
      ? `/matches/${message.matchId}`
      : `/assignments/${message.assignmentId}`,
  };
}

function describeMessage(message: PushMessage): NotificationContent {
  if (message.kind !== 'alert') return describeAssignmentMessage(message);
  return { id: message.id, title: message.alert.title, body: message.alert.body, path: '/alerts' };
}

function formatSummaryLine(message: PushMessage, areAllOffers: boolean): string {
  const { title, body } = describeMessage(message);
  if (areAllOffers) return body;
  if (message.kind === 'alert') return title;
  const { homeTeam, awayTeam } = message;
  return i18n.t('push.updateLine', { title, homeTeam, awayTeam });
}

/** Formats messages that arrived together as one notification. Returns null if there are none. */
export function describeMessages(messages: readonly PushMessage[]): NotificationContent | null {
  const [firstMessage] = messages;
  if (!firstMessage) return null;
  if (messages.length === 1) return describeMessage(firstMessage);
  const areAllOffers = messages.every(({ kind }) => kind === 'offer');
  return {
    id: firstMessage.id,
    title: i18n.t(areAllOffers ? 'push.offerSummary' : 'push.updateSummary', {
      count: messages.length,
    }),
    body: messages
      .slice(0, MAX_SUMMARY_LINES)
      .map((message) => formatSummaryLine(message, areAllOffers))
      .join('\n'),
    path: '/',
  };
}

/** Mirrors the server's reminder rows that are still ahead, soonest first. */
export function buildLocalReminders(state: SyncState, now: Timestamp): LocalReminder[] {
  const upcomingReminders = state.reminders.filter(({ sent, sendAt }) => !sent && sendAt > now);
  return upcomingReminders.flatMap((reminder) => {
    const assignment = state.assignments.find(({ id }) => id === reminder.assignmentId);
    if (assignment?.status !== 'accepted') return [];
    const { match } = assignment;
    const content = describeAssignmentMessage({
      id: getReminderId(reminder),
      kind: 'reminder',
      assignmentId: assignment.id,
      matchId: match.id,
      role: assignment.role,
      refereeName: state.user.fullName,
      homeTeam: match.homeTeam.name,
      awayTeam: match.awayTeam.name,
      stadium: match.stadium.name,
      kickoffAt: match.kickoffAt,
    });
    return [{ ...content, sendAt: reminder.sendAt }];
  });
}
