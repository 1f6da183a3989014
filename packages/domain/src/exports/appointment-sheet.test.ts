import { expect, test } from 'vitest';
import { buildTestMatchView, NOW } from '../../test/builders';
import type { CrewSlotSummary } from '../assignments/types';
import type { MatchListItem } from '../matches/types';
import { createDateFormatter } from '../messages/date-format';
import { getTranslator } from '../messages/translator';
import { buildAppointmentSheet } from './appointment-sheet';

function listCrewTexts(fields: Partial<MatchListItem>) {
  const timeZone = 'Europe/London';
  const { sections } = buildAppointmentSheet([{ ...buildTestMatchView(), crew: [], ...fields }], {
    association: { name: 'Northshire FA', timeZone, country: 'GB', language: 'en' },
    now: NOW,
    t: getTranslator('en'),
    formatDate: createDateFormatter('en', timeZone),
  });
  return sections[0]?.rows[0]?.slice(2).map(({ text }) => text);
}

test('the sheet marks a pending official and never names one who declined', () => {
  const refereeId = 'referee';
  const crew: CrewSlotSummary[] = [
    { refereeId, role: 'main', status: 'accepted', fullName: 'Łukasz Šimić' },
    { refereeId, role: 'assistant1', status: 'pending', fullName: 'Ana Ruiz' },
    { refereeId, role: 'assistant2', status: 'declined', fullName: 'Bo Lind' },
  ];

  expect(listCrewTexts({ crew })).toEqual([
    'Łukasz Šimić',
    'Ana Ruiz *',
    'To be appointed',
    'To be appointed',
  ]);
});

test('a role that the competition does not need is not shown as open', () => {
  const competition = { name: 'Youth League', season: 2030, roles: ['main' as const] };

  expect(listCrewTexts({ competition })).toEqual(['To be appointed', '–', '–', '–']);
});

test('a postponed match says so in place of its crew', () => {
  expect(listCrewTexts({ status: 'postponed' })).toEqual(['POSTPONED', '', '', '']);
});
