import { MAIL_BATCH_DELAY_MS } from '@centrespot/domain/notifications/notification-record';
import type { TestServer } from './test-server';

/** Lets `delayMs` pass, runs timed work, and returns the mail that this sent. */
export async function deliverMail(server: TestServer, delayMs = MAIL_BATCH_DELAY_MS) {
  const sentCount = server.mailer.messages.length;
  server.clock.advanceBy(delayMs);
  await server.runDueJobs();
  return server.mailer.messages.slice(sentCount);
}
