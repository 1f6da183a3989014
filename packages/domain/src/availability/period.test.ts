import { describe, expect, test } from 'vitest';
import { NOW } from '../../test/builders';
import type { DomainError } from '../common/errors';
import { parseInput } from '../common/validation';
import { buildPeriod } from './period';
import { availabilityBlockSchema } from './schemas';

const startDate = '2030-03-09';

function parsePeriod(input: object) {
  return buildPeriod(parseInput(availabilityBlockSchema, input), 'Europe/London', NOW);
}

function getFieldErrors(input: object) {
  try {
    parsePeriod(input);
    return {};
  } catch (error) {
    return (error as DomainError).details.fields;
  }
}

describe('a period without an end date', () => {
  test('is one day', () => {
    expect(parsePeriod({ startDate }).endDate).toBe(startDate);
  });

  test('repeats until further notice when it has weekdays', () => {
    expect(parsePeriod({ startDate, weekdays: [7, 2, 7] })).toMatchObject({
      endDate: null,
      weekdays: [2, 7],
    });
  });
});

test('today is judged in the period’s own time zone', () => {
  expect(getFieldErrors({ startDate: '2030-03-03', timeZone: 'Pacific/Honolulu' })).toEqual({});
});

test.for([
  { input: { startDate: '2030-02-31' }, field: 'startDate', key: 'invalidDate' },
  { input: { startDate: '9/3/2030' }, field: 'startDate', key: 'invalidDate' },
  { input: { startDate: '2030-03-03' }, field: 'startDate', key: 'periodInPast' },
  { input: { startDate, endDate: '2030-03-08' }, field: 'endDate', key: 'endBeforeStart' },
  {
    input: { startDate, startTime: '25:00', endTime: '10:00' },
    field: 'startTime',
    key: 'invalidTime',
  },
  { input: { startDate, startTime: '09:00' }, field: 'endTime', key: 'required' },
  {
    input: { startDate, startTime: '09:00', endTime: '09:00' },
    field: 'endTime',
    key: 'sameTimes',
  },
  { input: { startDate, weekdays: [] }, field: 'weekdays', key: 'chooseOne' },
  { input: { startDate, timeZone: 'Mars/Olympus' }, field: 'timeZone', key: 'invalidTimeZone' },
])('$input is refused as $key', ({ input, field, key }) => {
  expect(getFieldErrors(input)).toMatchObject({ [field]: { key } });
});
