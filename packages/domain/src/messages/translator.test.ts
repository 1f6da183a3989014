import { expect, test } from 'vitest';
import { getTranslator } from './translator';

const t = getTranslator('es');

test.each([
  [0, 'Sin partidos'],
  [1, '1 partido'],
  [2, '2 partidos'],
])('a count of %d reads "%s" in Spanish', (count, expected) => {
  expect(t('calendar.matchCount', { count })).toBe(expected);
});

test('a plural category that the catalog omits uses the general plural of its language', () => {
  expect(t('importing.names.rowCount', { count: 1_000_000 })).toBe('1.000.000 filas');
});

test.each(['{{awayTeam}}', '{{- awayTeam}}', '{{', '$t(common.appName)', '$t(', "$& $' $1", '<b>'])(
  'the name %s is interpolated as plain text',
  (name) => {
    expect(t('common.fixture', { homeTeam: name, awayTeam: 'Peña (B)' })).toBe(
      `${name} vs. Peña (B)`,
    );
  },
);
