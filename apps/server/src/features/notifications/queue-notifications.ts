import { randomUUID } from 'node:crypto';
import { getRequired } from '@centrespot/domain/common/lookup';
import { buildNotificationRecord } from '@centrespot/domain/notifications/notification-record';
import type { NotificationDraft } from '@centrespot/domain/notifications/types';
import type { SystemContext } from '../../services';

/** `syncVersions` holds the version to which this transaction incremented each recipient. */
export async function queueNotifications(
  { store, now }: SystemContext,
  drafts: readonly NotificationDraft[],
  syncVersions: ReadonlyMap<string, number>,
): Promise<void> {
  const records = drafts.map((draft) =>
    buildNotificationRecord(
      draft,
      { id: randomUUID(), sequence: getRequired(syncVersions, draft.userId) },
      now,
    ),
  );
  await store.notifications.insert(records);
}
