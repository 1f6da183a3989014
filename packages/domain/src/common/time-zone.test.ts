import { afterEach, expect, test, vi } from 'vitest';
import { parseLocalDateTime } from './time-zone';

afterEach(() => {
  vi.useRealTimers();
  vi.unstubAllEnvs();
});

test("a July match entered in January takes July's offset", () => {
  vi.setSystemTime('2030-01-15T12:00:00Z');

  expect(parseLocalDateTime('2030-07-06T15:00', 'Europe/Madrid')).toBe('2030-07-06T13:00:00.000Z');
});

test.for([
  ['2030-03-31T01:59', '2030-03-31T00:59:00.000Z'],
  ['2030-03-31T03:00', '2030-03-31T01:00:00.000Z'],
] as const)('%s, beside the skipped hour, exists', ([localDateTime, expected]) => {
  expect(parseLocalDateTime(localDateTime, 'Europe/Madrid')).toBe(expected);
});

test.for([
  ['2030-03-31T02:00', 'Europe/Madrid'],
  ['2030-03-31T02:59', 'Europe/Madrid'],
  ['2024-09-08T00:00', 'America/Santiago'],
  ['2030-02-31T15:00', 'UTC'],
  ['2030-05-01T25:00', 'UTC'],
] as const)('%s does not exist in %s', ([localDateTime, timeZone]) => {
  expect(parseLocalDateTime(localDateTime, timeZone)).toBeNull();
});

test("a time that only the process's own zone skips exists", () => {
  vi.stubEnv('TZ', 'America/New_York');

  expect(parseLocalDateTime('2030-03-10T02:30', 'Europe/Madrid')).toBe('2030-03-10T01:30:00.000Z');
});
