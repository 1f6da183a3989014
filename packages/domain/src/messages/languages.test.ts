import { flattenObject, mapValues } from 'es-toolkit/object';
import { describe, expect, test } from 'vitest';
import { en } from './en';
import { findSupportedLanguage, LANGUAGES, LOCALES } from './languages';

const MAX_SHEET_NAME_LENGTH = 31;

function listPlaceholdersByKey(catalog: object) {
  return mapValues(flattenObject(catalog), (message: string) =>
    (message.match(/{{.*?}}/g) ?? []).sort(),
  );
}

describe.each(LANGUAGES.filter((language) => language !== 'en'))('the %s catalog', (language) => {
  const { catalog } = LOCALES[language];

  test('has the placeholders of English in every message', () => {
    expect(listPlaceholdersByKey(catalog)).toMatchObject(listPlaceholdersByKey(en));
  });

  test('has sheet names that a workbook accepts', () => {
    const names = Object.values(catalog.exporting.sheetNames);

    expect(names.filter((name) => name.length > MAX_SHEET_NAME_LENGTH)).toEqual([]);
  });
});

test.each([
  [['es-MX', 'en'], 'es'],
  [['ca-ES', ' ES;q=0.9', 'en;q=0.8'], 'es'],
  [['est', 'fr'], undefined],
  [[], undefined],
])('the first supported language of %j is %s', (tags, expected) => {
  expect(findSupportedLanguage(tags)).toBe(expected);
});
