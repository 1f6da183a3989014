import type { Timestamp } from '@centrespot/domain/common/time';
import type { MailMessage } from '@centrespot/server/mail/mailer';
import { escape } from 'es-toolkit/string';

export interface ReceivedMail extends MailMessage {
  /** The one-time code in the text, if there is one. */
  code: string | null;
  receivedAt: Timestamp;
}

const STYLE = `
  :root { color-scheme: dark; }
  body { max-width: 48rem; margin: 2rem auto; padding: 0 1rem; background: #0f0f13; font: 16px/1.5 system-ui; }
  a, code { color: #c4f135; }
  code { float: right; font-size: 1.25rem; }
  small { display: block; color: #a1a1aa; }
  details { margin: 0.5rem 0; padding: 0.75rem 1rem; border-radius: 12px; background: #1c1c22; }
  summary { cursor: pointer; }
  iframe { width: 100%; height: 32rem; margin-top: 1rem; border: 0; background: white; }
  pre { white-space: pre-wrap; }`;

function renderMail({ to, subject, text, html, code, receivedAt }: ReceivedMail): string {
  const preview =
    html &&
    `<iframe title="HTML part" loading="lazy" sandbox="allow-popups allow-popups-to-escape-sandbox"
      srcdoc="${escape(`${html}<base target="_blank">`)}"></iframe>`;
  return `<details>
    <summary>
      ${escape(subject)} <code>${code ?? ''}</code>
      <small>${escape(to)} · ${new Date(receivedAt).toLocaleTimeString()}</small>
    </summary>
    ${preview ?? ''}
    <pre>${escape(text)}</pre>
  </details>`;
}

export function renderMailboxPage(mails: readonly ReceivedMail[]): string {
  return `<!doctype html>
    <html lang="en">
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width">
    <title>Centrespot mailbox</title>
    <style>${STYLE}</style>
    <h1>Mailbox</h1>
    <p>Mail from the development server, newest first. <a href="">Refresh</a></p>
    ${mails.map(renderMail).join('') || '<p>No mail yet. Ask for a sign-in code in the app.</p>'}`;
}
