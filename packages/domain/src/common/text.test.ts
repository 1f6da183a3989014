import { expect, test } from 'vitest';
import { foldCase, createSearchPredicate } from './text';

test.for([
  [' AB-12 ', 'ab-12'],
  ['STRASSE', 'straße'],
  ['E\u0301-1', 'é-1'],
] as const)('%j and %j are the same identifier', ([first, second]) => {
  expect(foldCase(first)).toBe(foldCase(second));
});

test.for(['munoz', 'oneill JOSE', "O'Neill", 'muñoz-o', ''])(
  'a search for %j finds the name',
  (query) => {
    expect(createSearchPredicate(query)('José Muñoz-O’Neill')).toBe(true);
  },
);

test('a search needs every term', () => {
  expect(createSearchPredicate('jose marsh')('José Muñoz')).toBe(false);
});
