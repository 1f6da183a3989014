import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';
import type { MailMessage } from '../src/mail/mailer';

/** Starts a real SMTP server on loopback that records what it receives. */
export async function startSmtpListener(port = 0, options: SMTPServerOptions = {}) {
  const messages: MailMessage[] = [];
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, session, callback) {
      simpleParser(stream).then(({ subject = '', text = '', html }) => {
        for (const { address } of session.envelope.rcptTo) {
          messages.push({ to: address, subject, text, html: html || undefined });
        }
        callback();
      }, callback);
    },
    ...options,
  });
  // A client that is killed mid-message raises `error`, which would otherwise end the process.
  server.on('error', () => undefined);
  await once(server.listen(port, '127.0.0.1'), 'listening');
  const boundPort = (server.server.address() as AddressInfo).port;
  return {
    port: boundPort,
    url: `smtp://127.0.0.1:${boundPort}`,
    messages,
    listMessagesTo: (email: string) => messages.filter(({ to }) => to === email),
    close: () => new Promise<void>((resolve) => server.close(resolve)),
  };
}

export type SmtpListener = Awaited<ReturnType<typeof startSmtpListener>>;
