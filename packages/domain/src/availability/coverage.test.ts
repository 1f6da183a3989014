import { describe, expect, test } from 'vitest';
import { toTimestamp } from '../common/time';
import { appliesOnDate, createCoveragePredicate } from './coverage';
import type { UnavailablePeriod } from './types';

/** By default, all of Saturday 9 March 2030 in London, which is on UTC then. */
function buildTestPeriod(fields: Partial<UnavailablePeriod> = {}): UnavailablePeriod {
  return {
    startDate: '2030-03-09',
    endDate: '2030-03-09',
    weekdays: null,
    startTime: null,
    endTime: null,
    timeZone: 'Europe/London',
    ...fields,
  };
}

describe.for([
  {
    name: 'a whole day',
    period: buildTestPeriod(),
    covered: ['03-08T22:01', '03-09T23:59'],
    uncovered: ['03-08T22:00', '03-10T00:00'],
  },
  {
    name: 'a range of days',
    period: buildTestPeriod({ endDate: '2030-03-20' }),
    covered: ['03-15T12:00', '03-20T23:59'],
    uncovered: ['03-21T00:00'],
  },
  {
    name: '14:00 to 17:00',
    period: buildTestPeriod({ startTime: '14:00', endTime: '17:00' }),
    covered: ['03-09T12:01', '03-09T16:59'],
    uncovered: ['03-09T12:00', '03-09T17:00'],
  },
  {
    name: 'a night shift',
    period: buildTestPeriod({ startTime: '22:00', endTime: '10:00' }),
    covered: ['03-09T20:01', '03-10T09:59'],
    uncovered: ['03-09T09:00', '03-10T10:00'],
  },
  {
    name: 'Sunday mornings, across the start of summer time',
    period: buildTestPeriod({ endDate: null, weekdays: [7], startTime: '09:00', endTime: '12:00' }),
    covered: ['03-24T11:59', '03-31T10:59'],
    uncovered: ['03-03T10:00', '03-23T10:00', '03-31T11:00'],
  },
  {
    name: 'a day in Mexico City',
    period: buildTestPeriod({ timeZone: 'America/Mexico_City' }),
    covered: ['03-10T03:00'],
    uncovered: ['03-09T03:00'],
  },
])('$name', ({ period, covered, uncovered }) => {
  const isCovered = (utcTime: string) =>
    createCoveragePredicate(toTimestamp(`2030-${utcTime}Z`))(period);

  test.for(covered)('covers a kick-off at %s UTC', (utcTime) => {
    expect(isCovered(utcTime)).toBe(true);
  });

  test.for(uncovered)('does not cover a kick-off at %s UTC', (utcTime) => {
    expect(isCovered(utcTime)).toBe(false);
  });
});

test('a weekly period applies on its weekdays within its dates', () => {
  const period = buildTestPeriod({ endDate: '2030-03-17', weekdays: [7] });
  const dates = ['2030-03-03', '2030-03-09', '2030-03-10', '2030-03-17', '2030-03-24'];

  expect(dates.filter((date) => appliesOnDate(period, date))).toEqual(['2030-03-10', '2030-03-17']);
});
