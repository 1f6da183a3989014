import { expect, test } from 'vitest';
import { foldCase, matchesSearchQuery } from './text';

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
    expect(matchesSearchQuery('José Muñoz-O’Neill', query)).toBe(true);
  },
);

test('a search needs every term', () => {
  expect(matchesSearchQuery('José Muñoz', 'jose marsh')).toBe(false);
});
