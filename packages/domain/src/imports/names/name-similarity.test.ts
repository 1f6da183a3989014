import { expect, test } from 'vitest';
import { createSimilarityIndex, isNameVariant } from './name-similarity';

const findSimilar = createSimilarityIndex(
  ['Harwick City', 'Harwick United', 'Queens Park Rovers', 'Nottingwood Forest', 'FC Oswinby'].map(
    (name) => ({ name }),
  ),
);

test.each([
  ['Har Utd', 'Harwick United'],
  ['QPR', 'Queens Park Rovers'],
  ["Nott'wood Forest", 'Nottingwood Forest'],
  ['Oswinbi', 'FC Oswinby'],
])('the first suggestion for "%s" is "%s"', (name, expected) => {
  expect(findSimilar(name)[0]?.name).toBe(expected);
});

test('a shared generic word suggests nothing', () => {
  expect(findSimilar('FC Eastleigh')).toEqual([]);
});

test('a shared word for a venue suggests nothing', () => {
  expect(createSimilarityIndex([{ name: 'Harwick Park' }])('Eastleigh Park')).toEqual([]);
});

test.each([
  ['Abbey Lane', 'Abbey Lane Stadium', true],
  ['Noex Arena', 'The Northern Express Community Stadium', true],
  ['Abbey Lane', 'Abbey Lane 2', false],
  ['Abbey Lane', 'Mill Lane', false],
])('whether "%s" is a variant of "%s" is %s', (first, second, expected) => {
  expect(isNameVariant(first, second)).toBe(expected);
});
