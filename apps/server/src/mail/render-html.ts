import type { MailContent, MailDetail, MailSection } from '@centrespot/domain/mail/types';
import { getTranslator } from '@centrespot/domain/messages/translator';
import { escape } from 'es-toolkit/string';

// Mail clients drop style sheets, SVG and remote images, so this is tables with inline styles.

const PAGE = '#0F0F13';
const CARD = '#1C1C22';
const RAISED = '#2A2A35';
const WHITE = '#FFFFFF';
const GREY = '#A1A1AA';
const LIME = '#C4F135';
const COLOR_BY_TONE: Record<MailSection['tone'], string> = {
  primary: LIME,
  warning: '#FFD60A',
  danger: '#FF685A',
};
const FONT_FAMILY = "Inter,-apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif";
const LAYOUT_TABLE = 'table role="presentation" cellpadding="0" cellspacing="0"';

function renderLines(text: string): string {
  return escape(text).replace(/\r?\n/g, '<br>');
}

function renderHeader(appName: string, associationName: string): string {
  const halfwayLine = `<div style="width:2px;height:8px;margin:0 auto;background:${PAGE}"></div>`;
  return `<tr><td style="padding:0 4px 20px"><${LAYOUT_TABLE}><tr>
<td><div style="width:36px;height:36px;border-radius:18px;background:${LIME}">${halfwayLine}
<div style="width:6px;height:6px;padding:5px;margin:0 auto;border:2px solid ${PAGE};border-radius:10px">
<div style="height:6px;border-radius:3px;background:${PAGE}"></div></div>${halfwayLine}</div></td>
<td style="padding-left:12px"><div style="font-size:14px;font-weight:700;color:${WHITE}">${escape(appName)}</div>
<div style="font-size:12px;font-weight:600;color:${LIME}">${escape(associationName)}</div></td>
</tr></table></td></tr>`;
}

function renderDetail({ label, value, caption }: MailDetail): string {
  const cellStyle = `padding:10px 0;border-top:1px solid ${RAISED};font-size:14px;line-height:20px;vertical-align:top`;
  const captionHtml = caption
    ? `<div style="font-weight:400;color:${COLOR_BY_TONE.warning}">${escape(caption)}</div>`
    : '';
  return `<tr><th scope="row" align="left" width="96" style="${cellStyle};font-weight:400;color:${GREY}">${escape(label)}</th>
<td style="${cellStyle};font-weight:600;color:${WHITE}">${renderLines(value)}${captionHtml}</td></tr>`;
}

function renderDetails(details: MailDetail[]): string {
  return `<table cellpadding="0" cellspacing="0" width="100%" style="margin-top:16px;table-layout:fixed">
${details.map(renderDetail).join('\n')}</table>`;
}

function renderCode(code: string): string {
  return `<div style="margin-top:20px;padding:16px;border-radius:16px;background:${RAISED};text-align:center;font-size:32px;font-weight:800;letter-spacing:8px;color:${LIME}">${escape(code)}</div>`;
}

function renderButton({ label, url }: { label: string; url: string }): string {
  return `<${LAYOUT_TABLE} width="100%" style="margin-top:16px"><tr><td align="center" bgcolor="${LIME}" style="border-radius:12px">
<a href="${escape(url)}" style="display:block;padding:14px;font-size:16px;line-height:20px;font-weight:700;text-decoration:none;color:${PAGE}">${escape(label)}</a>
</td></tr></table>`;
}

function renderSection({ tone, label, title, body, code, details, link }: MailSection): string {
  return `<tr><td bgcolor="${CARD}" style="padding:22px;border:1px solid ${RAISED};border-radius:24px">
<div style="font-size:12px;font-weight:700;letter-spacing:1px;text-transform:uppercase;color:${COLOR_BY_TONE[tone]}">${escape(label)}</div>
<h2 style="margin:8px 0;font-size:22px;line-height:28px;font-weight:800;color:${WHITE}">${escape(title)}</h2>
<p style="margin:0;font-size:16px;line-height:24px;color:${GREY}">${renderLines(body)}</p>
${code ? renderCode(code) : ''}${details ? renderDetails(details) : ''}${link ? renderButton(link) : ''}
</td></tr><tr><td height="12"></td></tr>`;
}

export function renderHtml(content: MailContent, associationName: string): string {
  const { language, subject, sections, footer } = content;
  return `<!doctype html>
<html lang="${language}"><head><meta charset="utf-8">
<meta name="viewport" content="width=device-width,initial-scale=1"><meta name="color-scheme" content="dark">
<title>${escape(subject)}</title></head>
<body style="margin:0;background:${PAGE}">
<${LAYOUT_TABLE} width="100%" bgcolor="${PAGE}"><tr><td align="center" style="padding:24px 12px">
<${LAYOUT_TABLE} width="100%" style="max-width:560px;table-layout:fixed;overflow-wrap:break-word;text-align:left;font-family:${FONT_FAMILY}">
${renderHeader(getTranslator(language)('common.appName'), associationName)}
${sections.map(renderSection).join('\n')}
<tr><td style="padding:4px;font-size:12px;line-height:18px;color:${GREY}">${renderLines(footer.join('\n'))}</td></tr>
</table></td></tr></table></body></html>`;
}
