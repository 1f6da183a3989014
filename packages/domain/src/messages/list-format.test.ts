import { expect, test } from 'vitest';
import { formatList } from './list-format';
import { getTranslator } from './translator';

test.each([
  ['en', [], ''],
  ['en', ['Ana'], 'Ana'],
  ['en', ['Ana', 'Luis', 'Inés'], 'Ana, Luis and Inés'],
  ['es', ['Ana', 'Inés', 'Luis'], 'Ana, Inés y Luis'],
  ['es', ['Ana', 'Íñigo'], 'Ana e Íñigo'],
  ['es', ['Ana', 'Hidalgo'], 'Ana e Hidalgo'],
  ['es', ['Ana', 'Hierro'], 'Ana y Hierro'],
] as const)('in %s, %j is joined as "%s"', (language, items, expected) => {
  expect(formatList(items, getTranslator(language))).toBe(expected);
});
