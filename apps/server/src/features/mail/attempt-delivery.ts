import { addDuration, type Timestamp } from '@centrespot/domain/common/time';
import { MAIL_LEASE_MS } from '@centrespot/domain/mail/retry';
import { MailRefusedError, type MailMessage } from '../../mail/mailer';
import { mailAttemptCounter } from '../../metrics/instruments';
import type { Services } from '../../services';

const MAX_ERROR_LENGTH = 300;

export type DeliveryResult =
  { outcome: 'sent' } | { outcome: 'deferred' | 'refused'; mailError: string };

async function sendMessage(
  { mailer, logger }: Services,
  message: MailMessage,
): Promise<DeliveryResult> {
  try {
    await mailer.sendMail(message);
    return { outcome: 'sent' };
  } catch (error) {
    const outcome = error instanceof MailRefusedError ? 'refused' : 'deferred';
    const mailError = (error as Error).message.replace(/\p{Cc}+/gu, ' ').slice(0, MAX_ERROR_LENGTH);
    logger.warn({ outcome, reason: mailError.replace(/\S+@\S+/g, '[address]') }, 'mail not sent');
    return { outcome, mailError };
  }
}

/** Sends a claimed message, and renews its lease meanwhile so that no other process repeats it. */
export async function attemptDelivery(
  services: Services,
  message: MailMessage,
  renewLease: (mailDueAt: Timestamp) => Promise<unknown>,
): Promise<DeliveryResult> {
  let renewal: Promise<unknown> = Promise.resolve();
  const timer = setInterval(() => {
    renewal = renewLease(addDuration(services.clock.getNow(), MAIL_LEASE_MS)).catch(
      (error: unknown) => services.logger.warn({ err: error }, 'mail lease not renewed'),
    );
  }, MAIL_LEASE_MS / 3);
  const result = await sendMessage(services, message);
  clearInterval(timer);
  // A late renewal would overwrite the `mailDueAt` that the caller stores next.
  await renewal;
  mailAttemptCounter.inc({ outcome: result.outcome });
  return result;
}
