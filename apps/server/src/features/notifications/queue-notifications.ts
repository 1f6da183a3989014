import { getRequired } from '@centrespot/domain/common/lookup';
import type { Timestamp } from '@centrespot/domain/common/time';
import { buildNotificationRecord } from '@centrespot/domain/notifications/notification-record';
import type { NotificationDraft, NotificationRecord } from '@centrespot/domain/notifications/types';
import { generateOrderedId } from '../../ordered-id';
import type { SystemContext } from '../../services';

/** `syncVersions` holds the version to which this transaction incremented each recipient. */
export function buildNotificationRecords(
  drafts: readonly NotificationDraft[],
  syncVersions: ReadonlyMap<string, number>,
  now: Timestamp,
): NotificationRecord[] {
  return drafts.map((draft) =>
    buildNotificationRecord(
      draft,
      { id: generateOrderedId(), sequence: getRequired(syncVersions, draft.userId) },
      now,
    ),
  );
}

export function queueNotifications(
  { store, now }: SystemContext,
  drafts: readonly NotificationDraft[],
  syncVersions: ReadonlyMap<string, number>,
): Promise<void> {
  return store.notifications.insert(buildNotificationRecords(drafts, syncVersions, now));
}
