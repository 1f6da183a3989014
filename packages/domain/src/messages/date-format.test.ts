import { expect, test } from 'vitest';
import { createDateFormatter, formatRelativeTime, type DateFormatName } from './date-format';
import { en } from './en';
import { LANGUAGES } from './languages';

const KICKOFF_AT = '2030-06-15T14:00:00.000Z';

test.each([
  ['en', 'longDate', 'Saturday 15 June 2030'],
  ['es', 'longDate', 'sábado, 15 de junio de 2030'],
  ['es', 'monthAndYear', 'junio de 2030'],
  ['es', 'dateTime', 'sáb 15 jun 2030, 16:00'],
] as const)('in %s, %s reads "%s"', (language, formatName, expected) => {
  expect(createDateFormatter(language, 'Europe/Madrid')(KICKOFF_AT, formatName)).toBe(expected);
});

test.each(LANGUAGES)('date-fns accepts every date pattern of %s', (language) => {
  const formatDate = createDateFormatter(language);

  for (const formatName of Object.keys(en.common.dateFormats) as DateFormatName[]) {
    expect(() => formatDate(KICKOFF_AT, formatName), formatName).not.toThrow();
  }
});

test('a relative time is in the given language', () => {
  expect(formatRelativeTime(KICKOFF_AT, '2030-06-15T14:05:00.000Z', 'es')).toBe('hace 5 minutos');
});
