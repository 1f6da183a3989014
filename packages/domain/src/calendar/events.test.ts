import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { buildTestRefereeAssignment } from '../../test/builders';
import { groupEventsByDay, listGridHours, positionEvents } from './events';

beforeEach(() => void vi.stubEnv('TZ', 'Europe/London'));
afterEach(() => vi.unstubAllEnvs());

function buildEvent(kickoffAt: string) {
  return buildTestRefereeAssignment({ status: 'accepted', match: { kickoffAt } });
}

test('only accepted assignments are events', () => {
  const statuses = ['pending', 'accepted', 'declined', 'withdrawn', 'expired'] as const;

  const eventsByDay = groupEventsByDay(
    statuses.map((status) => buildTestRefereeAssignment({ status })),
  );

  expect(Object.values(eventsByDay).flat()).toMatchObject([{ status: 'accepted' }]);
});

test("an event belongs to its day in the device's time zone", () => {
  vi.stubEnv('TZ', 'America/Lima');

  expect(Object.keys(groupEventsByDay([buildEvent('2031-01-01T04:30:00.000Z')]))).toEqual([
    '2030-12-31',
  ]);
});

test('an event is positioned by the wall clock on the day of a clock change', () => {
  expect(positionEvents([buildEvent('2030-03-31T14:30:00.000Z')])).toMatchObject([
    { startHour: 15.5 },
  ]);
});

test('only overlapping events share the width', () => {
  const events = ['12:00', '13:00', '15:00'].map((time) =>
    buildEvent(`2030-01-05T${time}:00.000Z`),
  );

  expect(positionEvents(events)).toMatchObject([
    { columnIndex: 0, columnCount: 2 },
    { columnIndex: 1, columnCount: 2 },
    { columnIndex: 0, columnCount: 1 },
  ]);
});

test('the grid extends to fit an early and a late event', () => {
  const hours = listGridHours([
    buildEvent('2030-01-05T08:45:00.000Z'),
    buildEvent('2030-01-05T23:30:00.000Z'),
  ]);

  expect([hours[0], hours.at(-1)]).toEqual([8, 25]);
});
