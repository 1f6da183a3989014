import type { PushMessage } from '@centrespot/domain/notifications/types';
import { runEventStream } from '@/shared/api/event-stream';
import type { PushEvent, ServerConnection } from '@/shared/services';

/** Runs the event stream, and offers each notification to the system before `handler` gets it. */
export function runDisplayingStream(
  connection: ServerConnection,
  signal: AbortSignal,
  displayMessages: (messages: readonly PushMessage[]) => Promise<boolean>,
  handler: (event: PushEvent) => void,
): Promise<void> {
  async function handleEvent(event: PushEvent): Promise<void> {
    if (event.type !== 'notification') return handler(event);
    const isDisplayed = await displayMessages(event.messages).catch(() => false);
    handler({ ...event, isDisplayed });
  }
  return runEventStream(connection, signal, (event) => void handleEvent(event));
}
