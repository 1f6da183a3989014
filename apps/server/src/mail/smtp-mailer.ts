import { SECOND_MS } from '@centrespot/domain/common/time';
import { createTransport } from 'nodemailer';
import type { Mailer } from './mailer';

const LOOPBACK_HOST_PATTERN = /^(localhost|127(\.\d+){3}|\[::1\])$/;

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    requireTLS: !LOOPBACK_HOST_PATTERN.test(new URL(smtpUrl).hostname),
    connectionTimeout: 10 * SECOND_MS,
    greetingTimeout: 10 * SECOND_MS,
    socketTimeout: 20 * SECOND_MS,
  });
  return {
    async sendMail(message) {
      await transport.sendMail({ ...message, from });
    },
    close: () => transport.close(),
  };
}
