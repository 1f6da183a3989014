import type { ReceivedAlert } from '@centrespot/domain/alerts/types';
import { useSnapshot } from '@/shared/sync/useSnapshot';

export function useUnreadAlerts(): ReceivedAlert[] {
  return useSnapshot().alerts.filter(({ readAt }) => readAt === null);
}
