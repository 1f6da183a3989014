import type { Alert } from '@centrespot/domain/alerts/types';
import type { RefereeAssignment } from '@centrespot/domain/assignments/types';
import { getRequired, indexById } from '@centrespot/domain/common/lookup';
import { resolveNotificationKind } from '@centrespot/domain/notifications/relevance';
import type {
  AssignmentNotificationKind,
  Notification,
} from '@centrespot/domain/notifications/types';
import { compact, uniq } from 'es-toolkit/array';
import type { SystemContext } from '../../services';
import { listRefereeAssignments } from '../assignments/referee-assignments';

/** A notification with the current state of what it refers to. */
export type ResolvedNotification<Source = Notification> = { record: Source } & (
  | { kind: AssignmentNotificationKind; assignment: RefereeAssignment; refereeName: string }
  | { kind: 'alert'; alert: Alert }
  | { kind: 'invitation' }
);

/** Calls `list` only if there are ids, which saves a query in the common single-kind batch. */
async function loadById<Item extends { id: string }>(
  nullableIds: (string | null)[],
  list: (ids: string[]) => Promise<Item[]>,
): Promise<Map<string, Item>> {
  const ids = uniq(compact(nullableIds));
  return indexById(ids.length > 0 ? await list(ids) : []);
}

/** Loads the subjects of `records`, and leaves out the notifications that are no longer true. */
export async function resolveNotifications<Source extends Notification>(
  context: SystemContext,
  records: readonly Source[],
): Promise<ResolvedNotification<Source>[]> {
  const { store, now } = context;
  const alertById = await loadById(
    records.map(({ alertId }) => alertId),
    (ids) => store.alerts.list({ ids }),
  );
  const assignmentById = await loadById(
    records.map(({ assignmentId }) => assignmentId),
    (ids) => listRefereeAssignments(context, { ids }),
  );
  const refereeById = await loadById(
    [...assignmentById.values()].map(({ refereeId }) => refereeId),
    (ids) => store.users.listNames({ ids }),
  );

  return records.flatMap((record): ResolvedNotification<Source>[] => {
    if (record.kind === 'invitation') return [{ record, kind: 'invitation' }];
    if (record.kind === 'alert') {
      return [
        {
          record,
          kind: 'alert',
          alert: getRequired<string | null, Alert>(alertById, record.alertId),
        },
      ];
    }
    const assignment = getRequired<string | null, RefereeAssignment>(
      assignmentById,
      record.assignmentId,
    );
    const kind = resolveNotificationKind(record.kind, assignment, now, record.leadHours);
    const refereeName = getRequired(refereeById, assignment.refereeId).fullName;
    return kind === null ? [] : [{ record, kind, assignment, refereeName }];
  });
}
