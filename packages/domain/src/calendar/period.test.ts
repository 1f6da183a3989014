import fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';
import { getDayKey } from './events';
import { listVisibleDays, shiftPeriod } from './period';

afterEach(() => vi.unstubAllEnvs());

test.for([
  { weekStartsOn: 0, expected: '2030-03-03' },
  { weekStartsOn: 1, expected: '2030-03-04' },
  { weekStartsOn: 6, expected: '2030-03-02' },
] as const)(
  'a week that starts on day $weekStartsOn begins at $expected',
  ({ weekStartsOn, expected }) => {
    const days = listVisibleDays('week', new Date(2030, 2, 6), weekStartsOn);

    expect(days.map(getDayKey)[0]).toBe(expected);
  },
);

test.for([
  { weekStartsOn: 0, expected: [6, 7, 8, 9, 10, 11, 12] },
  { weekStartsOn: 1, expected: [31, 1, 2, 3, 4, 5, 6] },
] as const)(
  'the week in which Santiago skips midnight has seven days from day $weekStartsOn',
  ({ weekStartsOn, expected }) => {
    vi.stubEnv('TZ', 'America/Santiago');

    const days = listVisibleDays('week', new Date(2026, 8, 6, 12), weekStartsOn);

    expect(days.map((day) => day.getDate())).toEqual(expected);
  },
);

test('the month after 31 January is February', () => {
  expect(getDayKey(shiftPeriod('month', new Date(2030, 0, 31), 1))).toBe('2030-02-28');
});

test('a month grid is whole weeks of distinct days that include the chosen day', () => {
  const timeZones = fc.constantFrom(
    'America/Santiago',
    'America/Havana',
    'Asia/Beirut',
    'Europe/London',
  );
  const dates = fc.date({
    min: new Date('2020-01-01'),
    max: new Date('2035-01-01'),
    noInvalidDate: true,
  });
  const property = fc.property(
    timeZones,
    dates,
    fc.constantFrom(0, 1, 6),
    (timeZone, day, weekStartsOn) => {
      vi.stubEnv('TZ', timeZone);

      const dayKeys = listVisibleDays('month', new Date(day), weekStartsOn).map(getDayKey);

      expect(dayKeys.length % 7).toBe(0);
      expect(new Set(dayKeys).size).toBe(dayKeys.length);
      expect(dayKeys).toContain(getDayKey(day));
    },
  );
  fc.assert(property, { seed: 1, numRuns: 300 });
});
