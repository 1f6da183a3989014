import { unescape } from 'node:querystring';
import { SECOND_MS } from '@centrespot/domain/common/time';
import { createTransport } from 'nodemailer';
import { MailRefusedError, type Mailer } from './mailer';

const LOOPBACK_HOST_PATTERN = /^(localhost|127(\.\d+){3}|::1)$/i;
/** Microsoft 365 allows no more than three connections per mailbox. */
const MAX_CONNECTIONS = 3;
/** A batch uses each connection twice, and must time out four times in a minute on a silent relay. */
const HANDSHAKE_TIMEOUT_MS = 7 * SECOND_MS;
const AUTHENTICATION_REQUIRED_CODE = 530;

interface ConnectionOptions {
  host: string;
  port: number;
  secure: boolean;
  requireTLS: boolean;
  tls: { rejectUnauthorized: boolean };
  auth?: { user: string; pass: string };
}

/** Ignores the URL's query, through which nodemailer would accept options that turn TLS off. */
export function parseSmtpUrl(smtpUrl: string): ConnectionOptions {
  const { protocol, hostname, port, username, password } = new URL(smtpUrl);
  const host = hostname.replace(/^\[|\]$/g, '');
  const secure = protocol === 'smtps:';
  const isRemote = !LOOPBACK_HOST_PATTERN.test(host);
  return {
    host,
    port: Number(port) || (secure ? 465 : 587),
    secure,
    requireTLS: isRemote,
    // A relay on the same machine usually offers a self-signed certificate.
    tls: { rejectUnauthorized: isRemote },
    auth: username === '' ? undefined : { user: unescape(username), pass: unescape(password) },
  };
}

/** A 5xx reply to the login or the sender is a fault in the settings, so that mail stays queued. */
function isPermanentRefusal(error: unknown): boolean {
  const { command, responseCode = 0 } = error as { command?: string; responseCode?: number };
  const concernsMessage = command === 'RCPT TO' || command === 'DATA';
  return concernsMessage && responseCode >= 500 && responseCode !== AUTHENTICATION_REQUIRED_CODE;
}

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const transport = createTransport({
    ...parseSmtpUrl(smtpUrl),
    pool: true,
    maxConnections: MAX_CONNECTIONS,
    // The mail queue retries, after checking that the message is still true.
    maxRequeues: 0,
    dnsTimeout: 5 * SECOND_MS,
    connectionTimeout: HANDSHAKE_TIMEOUT_MS,
    greetingTimeout: HANDSHAKE_TIMEOUT_MS,
    socketTimeout: 20 * SECOND_MS,
  });
  return {
    async sendMail({ to, ...message }) {
      try {
        await transport.sendMail({
          ...message,
          from,
          // As an object, the address is not parsed as a list of recipients.
          to: { name: '', address: to },
          headers: { 'Auto-Submitted': 'auto-generated' },
        });
      } catch (error) {
        if (!isPermanentRefusal(error)) throw error;
        throw new MailRefusedError((error as Error).message, { cause: error });
      }
    },
    close: () => transport.close({ force: true }),
  };
}
