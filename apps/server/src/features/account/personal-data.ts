import type { PersonalData } from '@centrespot/domain/account/types';
import { sortByKickoff } from '@centrespot/domain/sync/assignment-lists';
import { toUser } from '@centrespot/domain/users/user-record';
import type { UseCaseContext } from '../../services';
import { toRefereeAssignments } from '../assignments/referee-assignments';
import { listDeviceSessions } from './device-sessions';

export async function exportPersonalData(
  context: UseCaseContext,
  currentSessionId: string,
): Promise<PersonalData> {
  const { store, actor, now } = context;
  const userIds = [actor.id];
  const syncRows = await store.sync.readDelta({
    userId: actor.id,
    syncVersionAfter: -1,
    includesReminders: true,
    now,
  });
  const assignments = sortByKickoff(toRefereeAssignments(syncRows.assignments, now));
  const auditEntries = await store.audit.list({ userId: actor.id });
  return {
    exportedAt: now,
    user: toUser(actor),
    hasCalendarFeed: actor.calendarFeedTokenHash !== null,
    sessions: await listDeviceSessions(context, actor.id, currentSessionId),
    assignments: assignments.map(({ crew, ...assignment }) => assignment),
    reminders: syncRows.reminders,
    availability: await store.availability.list({ refereeIds: userIds }),
    importHistory: await store.imports.listHistories(userIds),
    alerts: syncRows.alerts,
    notifications: await store.notifications.list({ userIds }),
    timeline: auditEntries.map(({ actorId, ...entry }) => entry),
  };
}
