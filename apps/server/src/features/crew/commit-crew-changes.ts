import { getRequired, indexById } from '@centrespot/domain/common/lookup';
import {
  isMatchModified,
  listAffectedAssignments,
  listAssignmentsWithStaleReminders,
  listIdsWithObsoleteReminders,
  listNewAssignments,
} from '@centrespot/domain/crew/change-diff';
import type { CrewChange } from '@centrespot/domain/crew/crew-change';
import { assertAppointableReferees } from '@centrespot/domain/crew/new-assignment';
import { assertWarningsOverridden, recordOverrides } from '@centrespot/domain/crew/override';
import { canReceiveNotification } from '@centrespot/domain/notifications/recipients';
import { groupBy, uniq } from 'es-toolkit/array';
import type { SystemContext } from '../../services';
import { buildNotificationRecords } from '../notifications/queue-notifications';
import { buildAssignmentReminders } from '../reminders/rebuild-reminders';
import { buildAuditEntry } from '../timeline/audit-log';
import { listCrewWarnings, loadEligibilityChecks } from './crew-warnings';

/**
 * The only writer of existing matches and of assignments. It checks the referees under their row
 * locks, then writes the new state with its reminders, notifications and audit entries.
 */
export async function commitCrewChanges(
  context: SystemContext,
  changes: readonly CrewChange[],
  overrideRefereeIds: readonly string[] = [],
): Promise<void> {
  const { store, now } = context;
  const matches = changes.filter(isMatchModified).map(({ match }) => match);
  const assignments = changes.flatMap(listAffectedAssignments);
  if (matches.length === 0 && assignments.length === 0) return;

  const notifications = changes.flatMap((change) => change.notifications);
  const userIds = uniq([
    ...assignments.map(({ refereeId }) => refereeId),
    ...notifications.map(({ userId }) => userId),
  ]);
  const reminderAssignments = changes.flatMap(listAssignmentsWithStaleReminders);
  const reminderUserIds = reminderAssignments.map(({ refereeId }) => refereeId);
  // The store runs these in order, so the schedules are read under the users' locks.
  const [users, checks] = await Promise.all([
    store.users.lockForChange(userIds, reminderUserIds),
    loadEligibilityChecks(context, changes),
  ]);
  const userById = indexById(users);
  for (const change of changes) assertAppointableReferees(change, userById);
  const warnings = listCrewWarnings(checks, userById);
  assertWarningsOverridden(warnings, overrideRefereeIds);

  const syncVersions = new Map(users.map(({ id, syncVersion }) => [id, syncVersion]));
  const receivableNotifications = notifications.filter(({ kind, userId }) =>
    canReceiveNotification(getRequired(userById, userId), kind),
  );
  const warningsByMatchId = groupBy(warnings, ({ slot }) => slot.matchId);
  const auditDrafts = changes.flatMap(
    (change) => recordOverrides(change, warningsByMatchId[change.match.id] ?? []).auditEntries,
  );
  await Promise.all([
    store.matches.save(matches),
    store.reminders.deleteByAssignment(changes.flatMap(listIdsWithObsoleteReminders)),
  ]);
  await store.crews.save({
    assignments: assignments.map((record) => ({
      ...record,
      syncVersion: getRequired(syncVersions, record.refereeId),
    })),
    newReminders: buildAssignmentReminders(reminderAssignments, userById, now),
    newNotifications: buildNotificationRecords(receivableNotifications, syncVersions, now),
    newAuditEntries: auditDrafts.map(buildAuditEntry),
    deletedDraftKeys: changes
      .flatMap(listNewAssignments)
      .map(({ matchId, role, refereeId }) => ({ matchId, role, refereeId })),
  });
  await store.publish([
    { type: 'sync_advanced', ids: userIds },
    { type: 'staff_data_changed', topic: 'matches' },
  ]);
}
