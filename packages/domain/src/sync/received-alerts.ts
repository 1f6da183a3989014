import { orderBy, uniqBy } from 'es-toolkit/array';
import type { ReceivedAlert } from '../alerts/types';

/** Adds alerts from the event stream, newest first. A synced copy keeps its read state. */
export function addReceivedAlerts(
  syncedAlerts: readonly ReceivedAlert[],
  streamedAlerts: readonly ReceivedAlert[],
): ReceivedAlert[] {
  const alerts = uniqBy([...syncedAlerts, ...streamedAlerts], ({ id }) => id);
  return orderBy(alerts, ['sentAt', 'id'], ['desc']);
}
