import type { Association } from '@centrespot/domain/association/types';
import type { MailContent, MailDetail, MailSection } from '@centrespot/domain/mail/types';
import { compact } from 'es-toolkit/array';
import type { MailMessage } from './mailer';
import { renderHtml } from './render-html';

function renderDetailText({ label, value, caption }: MailDetail): string {
  return `${label}: ${compact([...value.split('\n'), caption]).join('\n  ')}`;
}

function renderSectionText({ label, title, body, code, details, link }: MailSection): string {
  return compact([
    `${label}\n${title}`,
    body,
    code,
    details?.map(renderDetailText).join('\n'),
    link && `${link.label}:\n${link.url}`,
  ]).join('\n\n');
}

export function renderMail(
  to: string,
  content: MailContent,
  association: Association,
): MailMessage {
  const blocks = compact([...content.sections.map(renderSectionText), content.footer.join('\n')]);
  return {
    to,
    subject: content.subject.replace(/\s+/g, ' '),
    text: `${blocks.join('\n\n----\n\n')}\n`,
    html: renderHtml(content, association.name),
  };
}
