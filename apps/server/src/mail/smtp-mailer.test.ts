import type { SMTPServerOptions } from 'smtp-server';
import { describe, expect, onTestFinished, test } from 'vitest';
import { startSmtpListener } from '../../test/smtp-listener';
import { MailRefusedError } from './mailer';
import { createSmtpMailer, parseSmtpUrl } from './smtp-mailer';

const message = {
  to: 'ana@example.org',
  subject: 'Atlético v Köln',
  text: 'Hi',
  html: '<p>Hi</p>',
};

async function startRelay(options?: SMTPServerOptions) {
  const listener = await startSmtpListener(0, options);
  const mailer = createSmtpMailer(listener.url, 'referees@example.org');
  onTestFinished(() => {
    mailer.close();
    return listener.close();
  });
  return { listener, mailer };
}

function replyWith(responseCode: number): SMTPServerOptions['onRcptTo'] {
  return (_address, _session, callback) =>
    callback(Object.assign(new Error('Refused'), { responseCode }));
}

describe('parseSmtpUrl', () => {
  test.for([
    'smtp://mail.example.org',
    'smtp://mail.example.org?requireTLS=false&ignoreTLS=true&tls.rejectUnauthorized=false',
    'smtp://127.0.0.1.example.org',
    'smtp://localhost@mail.example.org',
  ])('requires verified TLS for %s', (url) => {
    expect(parseSmtpUrl(url)).toMatchObject({
      requireTLS: true,
      tls: { rejectUnauthorized: true },
    });
  });

  test.for(['smtp://localhost:25', 'smtp://127.0.0.1:25', 'smtp://[::1]:25'])(
    'allows plain SMTP for %s',
    (url) => {
      expect(parseSmtpUrl(url).requireTLS).toBe(false);
    },
  );

  test('does not let the query redirect a loopback URL', () => {
    expect(parseSmtpUrl('smtp://127.0.0.1?host=mail.example.org').host).toBe('127.0.0.1');
  });

  test('decodes the credentials', () => {
    expect(parseSmtpUrl('smtps://fa%40example.org:p%2Fss@mail.example.org')).toMatchObject({
      port: 465,
      secure: true,
      auth: { user: 'fa@example.org', pass: 'p/ss' },
    });
  });
});

describe('the SMTP mailer', () => {
  test('delivers the subject, text and HTML', async () => {
    const { listener, mailer } = await startRelay();

    await mailer.sendMail(message);

    expect(listener.messages).toEqual([message]);
  });

  test('rejects a send in progress when it is closed', async () => {
    const { mailer } = await startRelay({ onRcptTo: () => mailer.close() });

    await expect(mailer.sendMail(message)).rejects.toThrow('closed');
  });

  test('accepts a self-signed certificate on loopback', async () => {
    const { listener, mailer } = await startRelay({ disabledCommands: ['AUTH'] });

    await mailer.sendMail(message);

    expect(listener.messages).toHaveLength(1);
  });

  test.for([
    { handler: 'onRcptTo', responseCode: 550, isPermanent: true },
    { handler: 'onRcptTo', responseCode: 451, isPermanent: false },
    { handler: 'onRcptTo', responseCode: 530, isPermanent: false },
    { handler: 'onMailFrom', responseCode: 550, isPermanent: false },
  ])('treats $responseCode from $handler as permanent: $isPermanent', async (reply) => {
    const { mailer } = await startRelay({ [reply.handler]: replyWith(reply.responseCode) });

    await expect(mailer.sendMail(message)).rejects.toSatisfy(
      (error) => error instanceof MailRefusedError === reply.isPermanent,
    );
  });
});
