import { describe, expect, test } from 'vitest';
import { buildTestMatchView, buildTestRefereeAssignment, buildTestUser } from '../../test/builders';
import type { RefereeAssignment } from '../assignments/types';
import { toMatchSnapshot } from '../matches/snapshot';
import type { AssignmentNotificationKind } from '../notifications/types';
import { buildNotificationMail } from './notification-mail';
import { KINDS_BY_MAIL_PRIORITY } from './selection';
import type { MailSettings } from './types';

const settings: MailSettings = {
  publicUrl: 'https://referees.example.org',
  association: { name: 'Northshire FA', timeZone: 'Europe/Madrid', country: 'ES', language: 'es' },
};
const match = buildTestMatchView({
  kickoffAt: '2030-07-06T22:30:00.000Z',
  notes: 'Gate code 4711',
});

function buildMail(
  kinds: AssignmentNotificationKind[],
  fields: Partial<RefereeAssignment> = {},
  recipient = buildTestUser({ language: 'en' }),
) {
  const assignment = buildTestRefereeAssignment({ match, ...fields });
  const notices = kinds.map((kind) => ({ kind, assignment, refereeName: 'Ana Ruiz' }));
  return buildNotificationMail(notices, recipient, settings);
}

describe('buildNotificationMail', () => {
  test("gives the kick-off in the association's zone and names the zone", () => {
    expect(buildMail(['offer']).sections[0].details![0].value).toBe(
      'Sun 7 Jul 2030, 00:30 (Europe/Madrid)',
    );
  });

  test("uses the association's language for a user who chose none", () => {
    const { sections } = buildMail(['offer'], {}, buildTestUser({ language: null }));

    expect(sections[0].details![0].value).toContain('dom');
  });

  test('shows the kick-off that the referee last saw beside the new one', () => {
    const seenMatchSnapshot = { ...toMatchSnapshot(match), kickoffAt: '2030-07-06T16:00:00.000Z' };

    const { sections } = buildMail(['kickoff_changed'], { seenMatchSnapshot });

    expect(sections[0].details![0].caption).toBe(
      'Previously: Sat 6 Jul 2030, 18:00 (Europe/Madrid)',
    );
  });

  test('states an assignment once when it was offered, changed and sent again', () => {
    const { sections } = buildMail(['kickoff_changed', 'offer', 'offer']);

    expect(sections).toMatchObject([{ label: 'New assignment' }]);
  });

  test('tells a referee whom a correction removed that they did not officiate', () => {
    const { sections } = buildMail(['corrected'], { status: 'withdrawn' });

    expect(sections[0].body).toContain('did not officiate');
  });

  test('keeps the match notes from a withdrawn referee', () => {
    expect(JSON.stringify(buildMail(['withdrawn'], { status: 'withdrawn' }))).not.toContain('Gate');
  });

  test.for(KINDS_BY_MAIL_PRIORITY.filter((kind) => kind !== 'alert' && kind !== 'invitation'))(
    'leaves private reasons out of %s',
    (kind) => {
      const releaseRequest = { reason: 'Private', requestedAt: match.updatedAt, refusedAt: null };

      const mail = buildMail([kind], { declineReason: 'Private', releaseRequest });

      expect(JSON.stringify(mail)).not.toContain('Private');
    },
  );
});
