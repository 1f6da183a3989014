import type { PushMessage } from '@centrespot/domain/notifications/types';
import { getReminderId } from '@centrespot/domain/reminders/schedule';
import type { ResolvedNotification } from './resolve-notifications';

/** Invitations are left out, because they go by mail only. */
export function toPushMessages(notifications: readonly ResolvedNotification[]): PushMessage[] {
  return notifications.flatMap((notification): PushMessage[] => {
    const { id, leadHours } = notification.record;
    if (notification.kind === 'invitation') return [];
    if (notification.kind === 'alert') {
      return [{ id, kind: 'alert', alert: { readAt: null, ...notification.alert } }];
    }
    const { id: assignmentId, match, role } = notification.assignment;
    return [
      {
        id: leadHours === null ? id : getReminderId({ assignmentId, leadHours }),
        kind: notification.kind,
        assignmentId,
        matchId: match.id,
        role,
        refereeName: notification.refereeName,
        homeTeam: match.homeTeam.name,
        awayTeam: match.awayTeam.name,
        stadium: match.stadium.name,
        kickoffAt: match.kickoffAt,
      },
    ];
  });
}
