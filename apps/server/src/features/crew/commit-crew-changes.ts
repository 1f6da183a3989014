import { getRequired, indexById } from '@centrespot/domain/common/lookup';
import {
  isMatchModified,
  listAffectedAssignments,
  listAssignmentsWithStaleReminders,
  listNewAssignments,
} from '@centrespot/domain/crew/change-diff';
import type { CrewChange } from '@centrespot/domain/crew/crew-change';
import { assertAppointableReferees } from '@centrespot/domain/crew/new-assignment';
import { assertWarningsOverridden, recordOverrides } from '@centrespot/domain/crew/override';
import { canReceiveNotification } from '@centrespot/domain/notifications/recipients';
import { groupBy, uniq } from 'es-toolkit/array';
import type { SystemContext } from '../../services';
import { queueNotifications } from '../notifications/queue-notifications';
import { rebuildReminders } from '../reminders/rebuild-reminders';
import { appendAuditEntries } from '../timeline/audit-log';
import { findCrewWarnings } from './crew-warnings';

/**
 * The only writer of existing matches and of assignments. It checks the referees under their row
 * locks, then writes the new state with its reminders, notifications and audit entries.
 */
export async function commitCrewChanges(
  context: SystemContext,
  changes: readonly CrewChange[],
  overrideRefereeIds: readonly string[] = [],
): Promise<void> {
  const { store } = context;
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
  const users = await store.users.lockForChange(userIds, reminderUserIds);
  const userById = indexById(users);
  const syncVersions = new Map(users.map(({ id, syncVersion }) => [id, syncVersion]));
  for (const change of changes) assertAppointableReferees(change, userById);
  const warnings = await findCrewWarnings(context, changes, userById);
  assertWarningsOverridden(warnings, overrideRefereeIds);

  const versionedAssignments = assignments.map((record) => ({
    ...record,
    syncVersion: getRequired(syncVersions, record.refereeId),
  }));
  const newAssignments = changes.flatMap(listNewAssignments);
  const receivableNotifications = notifications.filter(({ kind, userId }) =>
    canReceiveNotification(getRequired(userById, userId), kind),
  );
  const warningsByMatchId = groupBy(warnings, ({ slot }) => slot.matchId);
  const auditEntries = changes.flatMap(
    (change) => recordOverrides(change, warningsByMatchId[change.match.id] ?? []).auditEntries,
  );
  // The store runs these in order, so each row is written before those that reference it.
  await Promise.all([
    store.matches.save(matches),
    store.assignments.save(versionedAssignments),
    newAssignments.length > 0 ? store.drafts.delete({ keys: newAssignments }) : undefined,
    rebuildReminders(context, reminderAssignments, userById),
    queueNotifications(context, receivableNotifications, syncVersions),
    appendAuditEntries(store, auditEntries),
    store.publish([
      { type: 'sync_advanced', ids: userIds },
      { type: 'staff_data_changed', topic: 'matches' },
    ]),
  ]);
}
