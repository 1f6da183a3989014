import { buildNotificationMail } from '@centrespot/domain/mail/notification-mail';
import { buildCodeMail } from '@centrespot/domain/mail/system-mail';
import {
  buildTestMatchView,
  buildTestRefereeAssignment,
  buildTestUser,
} from '@centrespot/domain/test/builders';
import { describe, expect, test } from 'vitest';
import { extractCode } from '../../test/recording-mailer';
import { renderMail } from './render-mail';

const MARKUP = '<img src=x> & "Sons"';
const association = {
  name: MARKUP,
  timeZone: 'Europe/London',
  country: 'GB',
  language: 'en',
} as const;

function renderOffer(name: string) {
  const match = buildTestMatchView({
    homeTeam: { name, shortName: 'H' },
    awayTeam: { name: 'Away', shortName: 'A' },
    stadium: { name, city: name, address: name, lat: null, lng: null },
    notes: name,
  });
  const assignment = buildTestRefereeAssignment({
    match,
    crew: [{ role: 'fourth', fullName: name }],
  });
  const content = buildNotificationMail(
    [{ kind: 'offer', assignment, refereeName: name }],
    buildTestUser({ fullName: name }),
    { publicUrl: 'https://referees.example.org', association },
  );
  return renderMail('ana@example.org', content, association);
}

describe('renderMail', () => {
  test('escapes markup in the HTML', () => {
    const { html } = renderOffer(MARKUP);

    expect(html).toContain('&lt;img src=x&gt; &amp; &quot;Sons&quot; v Away');
    expect(html).not.toContain('<img');
  });

  test.for([MARKUP, '$t(common.appName)', '$& United'])(
    'keeps %s unchanged in the subject',
    (name) => {
      expect(renderOffer(name).subject).toBe(`New assignment: ${name} v Away`);
    },
  );

  test('keeps a line break out of the subject', () => {
    expect(renderOffer('Home\r\nBcc: x').subject).toBe('New assignment: Home Bcc: x v Away');
  });

  test('makes the code the only six-digit number in its text', () => {
    const content = buildCodeMail('004217', 'sign_in', 'en');

    const { text } = renderMail('123456@example.org', content, {
      ...association,
      name: 'FA 654321',
    });

    expect(extractCode(text)).toBe('004217');
  });
});
