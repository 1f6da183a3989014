import { expect, test } from 'vitest';
import { getPresetRange, toDayRange, toKickoffBounds } from './period';

const MARCH = { firstDay: '2030-03-01', lastDay: '2030-03-31' };

test('a period covers its last day to the local midnight, across a clock change', () => {
  expect(toKickoffBounds(MARCH, 'Europe/London')).toEqual({
    from: '2030-03-01T00:00:00.000Z',
    to: '2030-03-31T23:00:00.000Z',
  });
});

test('a day whose midnight the clocks skip starts an hour later', () => {
  const { from } = toKickoffBounds({ firstDay: '2024-09-08', lastDay: '' }, 'America/Santiago');

  expect(from).toBe('2024-09-08T04:00:00.000Z');
});

test('bounds convert back to their days', () => {
  expect(toDayRange(toKickoffBounds(MARCH, 'Europe/Oslo'), 'Europe/Oslo')).toEqual(MARCH);
});

test("last month follows the association's calendar", () => {
  expect(getPresetRange('lastMonth', '2030-03-31T23:00:00.000Z', 'Europe/London')).toEqual(MARCH);
});
