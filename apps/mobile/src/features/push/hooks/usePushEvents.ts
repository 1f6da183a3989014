import type { PushMessage } from '@centrespot/domain/notifications/types';
import { addReceivedAlerts } from '@centrespot/domain/sync/received-alerts';
import type { QueryClient } from '@tanstack/react-query';
import { router, type Href } from 'expo-router';
import { useEffect } from 'react';
import { useRuntime } from '@/providers/runtime-context';
import { showToast } from '@/shared/components/feedback/toast';
import { describeMessages } from '@/shared/push/notification-content';
import { SYNC_QUERY_KEY, type SyncSnapshot } from '@/shared/sync/sync-query';
import { createTopicInvalidator } from '../query-invalidator';

function openPath(path: string): void {
  router.navigate(path as Href);
}

function storeAlerts(queryClient: QueryClient, messages: readonly PushMessage[]): void {
  const alerts = messages.flatMap((message) => (message.kind === 'alert' ? [message.alert] : []));
  if (alerts.length === 0) return;
  queryClient.setQueryData<SyncSnapshot>(
    SYNC_QUERY_KEY,
    (snapshot) => snapshot && { ...snapshot, alerts: addReceivedAlerts(snapshot.alerts, alerts) },
  );
}

function showMessagesAsToast(messages: readonly PushMessage[]): void {
  const content = describeMessages(messages);
  if (!content) return;
  showToast({
    kind: 'notification',
    title: content.title,
    message: content.body,
    onPress: () => openPath(content.path),
  });
}

/** Keeps the data on screen current from the gateway's events, for as long as a user is signed in. */
export function usePushEvents(): void {
  const { services, queryClient } = useRuntime();

  useEffect(() => {
    const invalidateTopic = createTopicInvalidator(queryClient);
    return services.pushGateway.onReceive((event) => {
      switch (event.type) {
        case 'ready':
          void queryClient.invalidateQueries();
          break;
        // After a disconnection, the sync finds out whether the server is down or the token revoked.
        case 'disconnected':
        case 'sync':
          void queryClient.invalidateQueries({ queryKey: SYNC_QUERY_KEY });
          break;
        case 'invalidate':
          invalidateTopic(event.topic);
          break;
        case 'notification':
          storeAlerts(queryClient, event.messages);
          if (!event.isDisplayed) showMessagesAsToast(event.messages);
          break;
        case 'opened':
          openPath(event.path);
          break;
      }
    });
  }, [services, queryClient]);
}
