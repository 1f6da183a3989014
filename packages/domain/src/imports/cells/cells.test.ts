import { expect, test } from 'vitest';
import { parseCoordinate, splitCoordinatePair } from './coordinate-cell';
import { splitTeams } from './teams-cell';
import { cleanCell, getNameKey, normalizeRound, normalizeWholeNumber } from './text';
import { findHeaderZone } from './zone-text';

test.each([
  [' Quay\u00a0 Park\n', 'Quay Park'],
  ['\ufeff\u200b21.1', '21.1'],
  ["'+447700900123", '+447700900123'],
  ["'s-Hertogenbosch", "'s-Hertogenbosch"],
  ['="007"', '007'],
  ['#N/A', ''],
])('the cell %j holds %j', (cell, expected) => {
  expect(cleanCell(cell)).toBe(expected);
});

test.each([
  ["St. James' Park", 'ST JAMES’ PARK'],
  ['Atlético F.C.', 'atletico fc'],
  ['Brighton & Hove', 'Brighton and Hove'],
  ['Łódź', 'Lodz'],
])('"%s" and "%s" are one name', (first, second) => {
  expect(getNameKey(first)).toBe(getNameKey(second));
});

test('punctuation between digits distinguishes names', () => {
  expect(getNameKey('Pitch 1.1')).not.toBe(getNameKey('Pitch 11'));
});

test.each([
  ['1.0', '1'],
  ['Round 03', '3'],
  ['Jornada 3', '3'],
  ['3. Spieltag', '3'],
  ['Round of 16', 'Round of 16'],
  ['1/8', '1/8'],
  ['3A', '3A'],
])('the round "%s" is stored as "%s"', (text, expected) => {
  expect(normalizeRound(text)).toBe(expected);
});

test.each([
  ['1.01E+02', '101'],
  ['１２', '12'],
  ['007', '007'],
  ['9.91202E+10', '9.91202E+10'],
])('the number "%s" is stored as "%s"', (text, expected) => {
  expect(normalizeWholeNumber(text)).toBe(expected);
});

test.each([
  ['Harwick v Oswinby', 'Harwick', 'Oswinby'],
  ['Saint-Luc - Port-Blanc', 'Saint-Luc', 'Port-Blanc'],
  ['Harwick - U12 vs. Oswinby - U12', 'Harwick - U12', 'Oswinby - U12'],
  ['P73: 2º Grupo A vs 2º Grupo B', '2º Grupo A', '2º Grupo B'],
])('"%s" names two teams', (text, homeTeam, awayTeam) => {
  expect(splitTeams(text)).toEqual({ homeTeam, awayTeam });
});

test.each(['Saint-Luc-Port-Blanc', '2 - 1', 'Harwick'])('"%s" is not split into teams', (text) => {
  expect(splitTeams(text)).toBeNull();
});

test.each([
  ['53,5', 53.5],
  ['−2.25', -2.25],
  ['2.25° W', -2.25],
  ['53°30′00″N', 53.5],
  ['5.35E+01', 53.5],
  ['90', 90],
  ['90.1', null],
  ['about 53', null],
])('the latitude "%s" is %s', (text, expected) => {
  expect(parseCoordinate(text, 90)).toBe(expected);
});

test('a pair of coordinates with decimal commas is split at the space', () => {
  expect(splitCoordinatePair('53,5, -2,25')).toEqual(['53,5', '-2,25']);
});

test.each([
  ['Time (UTC)', 0],
  ['utcDate', 0],
  ['Kick-off [Europe/Oslo]', 'Europe/Oslo'],
  ['Time ET', 'America/New_York'],
  ['Date et heure', null],
  ['Date/Time', null],
])('the header "%s" names the zone %s', (header, expected) => {
  expect(findHeaderZone(header)).toBe(expected);
});
