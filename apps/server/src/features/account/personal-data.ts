import type { PersonalData } from '@centrespot/domain/account/types';
import { toUser } from '@centrespot/domain/users/user-record';
import { sortBy } from 'es-toolkit/array';
import type { UseCaseContext } from '../../services';
import { listReceivedAlerts } from '../alerts/received-alerts';
import { loadRefereeAssignments } from '../assignments/referee-assignments';
import { listDeviceSessions } from './device-sessions';

export async function exportPersonalData(
  context: UseCaseContext,
  currentSessionId: string,
): Promise<PersonalData> {
  const { store, actor, now } = context;
  const userIds = [actor.id];
  const records = await store.assignments.list({ refereeIds: userIds });
  const assignments = await loadRefereeAssignments(context, sortBy(records, ['kickoffAt']));
  const reminders = await store.reminders.list({ refereeIds: userIds });
  const auditEntries = await store.audit.list({ userId: actor.id });
  return {
    exportedAt: now,
    user: toUser(actor),
    hasCalendarFeed: actor.calendarFeedTokenHash !== null,
    sessions: await listDeviceSessions(context, actor.id, currentSessionId),
    assignments: assignments.map(({ crew, ...assignment }) => assignment),
    reminders: reminders.map(({ refereeId, ...reminder }) => reminder),
    availability: await store.availability.list({ refereeIds: userIds }),
    importHistory: await store.imports.listHistories(userIds),
    alerts: await listReceivedAlerts(context),
    notifications: await store.notifications.list({ userIds }),
    timeline: auditEntries.map(({ actorId, ...entry }) => entry),
  };
}
