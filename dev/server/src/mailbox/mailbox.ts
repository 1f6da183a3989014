import { once } from 'node:events';
import { createServer } from 'node:http';
import { CODE_LENGTH } from '@centrespot/domain/auth/one-time-code';
import type { Mailer, MailMessage } from '@centrespot/server/mail/mailer';
import { systemClock } from '@centrespot/server/services';
import type { DevOptions } from '../options';
import { renderMailboxPage, type ReceivedMail } from './mailbox-page';

const MAX_MAIL_COUNT = 500;
const CODE_PATTERN = new RegExp(`(?<![\\w-])\\d{${CODE_LENGTH}}(?![\\w-])`);

function toReceivedMail(message: MailMessage, { apiUrl, appUrl }: DevOptions): ReceivedMail {
  // Mail links to the web build under /app/, whereas Metro serves the app on a port of its own.
  const rewriteLinks = (body: string): string => body.replaceAll(`${apiUrl}/app/`, appUrl);
  return {
    ...message,
    text: rewriteLinks(message.text),
    html: message.html && rewriteLinks(message.html),
    code: CODE_PATTERN.exec(message.text)?.[0] ?? null,
    receivedAt: systemClock.getNow(),
  };
}

/**
 * Keeps mail in memory and serves it, newest first, as a page at `/` and as JSON at `/messages`.
 * Both take `?to=`. It holds sign-in codes, so it listens on loopback even with `--lan`.
 */
export async function startMailbox(
  options: DevOptions,
  printLine: (line: string) => void,
): Promise<Mailer> {
  let mails: ReceivedMail[] = [];

  const server = createServer((request, response) => {
    const [path, queryString] = (request.url ?? '').split('?');
    const recipient = new URLSearchParams(queryString).get('to');
    const matchingMails = mails.filter(({ to }) => !recipient || to === recipient);
    if (path === '/messages') {
      response.setHeader('Content-Type', 'application/json').end(JSON.stringify(matchingMails));
    } else if (path === '/') {
      response.setHeader('Content-Type', 'text/html').end(renderMailboxPage(matchingMails));
    } else {
      response.writeHead(404).end();
    }
  });
  await once(server.listen(options.mailboxPort, '127.0.0.1'), 'listening');

  return {
    async sendMail(message) {
      const mail = toReceivedMail(message, options);
      mails = [mail, ...mails].slice(0, MAX_MAIL_COUNT);
      if (mail.code) printLine(`Code for ${mail.to}: ${mail.code}`);
    },
    close() {
      server.close().closeAllConnections();
    },
  };
}
