import { notificationEndpoints } from '@centrespot/domain/notifications/endpoints';
import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import type { Runtime } from '@/providers/runtime';
import { displayMessages } from './notifications';

const TASK_NAME = 'centrespot-sync';
/** The shortest interval that Android allows. The system decides when the task really runs. */
const MINIMUM_INTERVAL_MINUTES = 15;

async function syncInBackground({ api, queryClient, session, syncQuery }: Runtime): Promise<void> {
  await session.restoration;
  if (session.token.getValue() === null) return;
  await queryClient.fetchQuery({ ...syncQuery, staleTime: 0 });
  const { cursor, messages } = await api.call(notificationEndpoints.listUndeliveredMessages, {});
  if (messages.length === 0) return;
  await displayMessages(messages);
  await api.call(notificationEndpoints.acknowledgeMessages, { body: { cursor } });
}

/** Must be called while the entry module loads, because the system can start the app headless. */
export function startBackgroundWork(runtime: Runtime): void {
  defineTask(TASK_NAME, () =>
    syncInBackground(runtime).then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );
  void registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES });
}
