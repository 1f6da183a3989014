import { expect, test } from 'vitest';
import { buildAppointmentTable, buildTemplateTable } from '../../exports/tables';
import { LANGUAGES } from '../../messages/languages';
import { getTranslator } from '../../messages/translator';
import { IMPORT_KINDS, type ImportField, type ImportKind } from '../fields';
import { guessColumns } from './guess-columns';
import { buildSourceTable, type TableOptions } from './source-table';

function toSheet(lines: string[], name: string | null = null) {
  return { name, rows: lines.map((text, index) => ({ line: index + 1, cells: text.split(';') })) };
}

function readLines(kind: ImportKind, lines: string[], options: TableOptions = {}) {
  return buildSourceTable(kind, [toSheet(lines)], options, () => undefined);
}

const FIXTURE_LINE = '3;19.03.2030;15:00;Harwick;Oswinby;Quay Park';
const FIXTURE_CELLS = {
  round: '3',
  date: '19.03.2030',
  time: '15:00',
  homeTeam: 'Harwick',
  awayTeam: 'Oswinby',
  stadium: 'Quay Park',
};

test.each([
  'Wk;MATCH_DATE;Kick-off;homeTeam;awayTeam;Ground',
  'Jornada;Fecha;Hora;Local;Visitante;Campo',
  'Rodada;Data;Horário;Mandante;Visitante;Local',
  'Journée;Date;Heure;Domicile;Extérieur;Stade',
  'Giornata;Data;Ora;Casa;Trasferta;Stadio',
  'Spieltag;Datum;Anstoß;Heim;Gast;Spielstätte',
  'Speelronde;Datum;Tijd;Thuis;Uit;Accommodatie',
  'Omgång;Datum;Tid;Hemmalag;Bortalag;Anläggning',
  'Kolejka;Data;Godzina;Gospodarze;Goście;Stadion',
])('the headers "%s" are recognised', (header) => {
  expect(readLines('fixtures', [header, FIXTURE_LINE]).rows[0]?.cells).toEqual(FIXTURE_CELLS);
});

test('columns about something else are left out', () => {
  const { layout } = readLines('fixtures', [
    'End time;Start time;Date;Home club;Home team;Home score;Away team;Venue state',
    '17:00;15:00;2030-03-19;Harwick;Harwick U12;2;Oswinby U12;NJ',
  ]);

  expect(layout.columns).toEqual({
    date: 'Date',
    time: 'Start time',
    homeTeam: 'Home team',
    awayTeam: 'Away team',
  });
});

test.each([
  ['Harwick v Oswinby', 'teams'],
  ['17', 'fixtureNo'],
])('a column "Match" that holds "%s" is read as %s', (cell, field) => {
  const { layout } = readLines('fixtures', ['Kick-off;Match', `2030-03-19 15:00;${cell}`]);

  expect(layout.columns).toEqual({ date: 'Kick-off', [field]: 'Match' });
});

test('a file without a header keeps its first row', () => {
  const { rows } = readLines('fixtures', ['Tue 19.03.30 - 15:00;Harwick;Oswinby']);

  expect(rows).toEqual([
    { line: 1, cells: { date: 'Tue 19.03.30 - 15:00', homeTeam: 'Harwick', awayTeam: 'Oswinby' } },
  ]);
});

test('a fixture takes the date of the subheading above it', () => {
  const { rows } = readLines('fixtures', [
    'Time;Home;Away',
    'Saturday 23 March 2030',
    '15:00;Harwick;Oswinby',
    'Sunday 24 March 2030',
    '14:00;Eastleigh;Marés',
  ]);

  expect(rows.flatMap(({ cells }) => cells.date ?? [])).toEqual([
    'Saturday 23 March 2030',
    'Sunday 24 March 2030',
  ]);
});

test.each([
  ['Round 2 - Sunday 24 March 2030', 'Sunday 24 March 2030'],
  ['Jornada 2 (24/03/2030)', '24/03/2030'],
  ['Sunday 24 March', 'Sunday 24 March'],
  ['Date to be confirmed', undefined],
  ['Easter Monday', undefined],
])('the subheading "%s" ends the date above it', (subheading, expected) => {
  const { rows } = readLines('fixtures', [
    'Time;Home;Away',
    'Saturday 23 March 2030',
    '15:00;Harwick;Oswinby',
    subheading,
    '14:00;Eastleigh;Marés',
  ]);

  expect(rows.at(-1)?.cells.date).toBe(expected);
});

test.each([
  ['Division 2', '23 March 2030'],
  ['Date TBC', undefined],
  ['Cup weekend, 30/31 March', undefined],
])('among nested subheadings, "%s" gives the date %s', (subheading, expected) => {
  const { rows } = readLines('fixtures', [
    'Time;Home;Away',
    '23 March 2030',
    'Division 1',
    '15:00;Harwick;Oswinby',
    subheading,
    '14:00;Eastleigh;Marés',
  ]);

  expect(rows.at(-1)?.cells.date).toBe(expected);
});

test.each([
  ['H', { cells: { homeTeam: 'Harwick', awayTeam: 'Marés' } }],
  ['Away', { cells: { homeTeam: 'Marés', awayTeam: 'Harwick' } }],
  ['', { lacksSide: true }],
])(`in a club's list, the side "%s" decides which team is at home`, (side, expected) => {
  const { rows } = readLines(
    'fixtures',
    ['Date;Team;Opponent;H/A', '2030-03-19;Harwick;Oswinby;H', `2030-03-26;Harwick;Marés;${side}`],
    { columns: { homeTeam: 'Team', awayTeam: 'Opponent' } },
  );

  expect(rows[1]).toMatchObject(expected);
});

test('a side column does not swap columns that are headed home and away', () => {
  const { rows } = readLines('fixtures', ['Date;Home;Away;H/A', '2030-03-19;Oswinby;Harwick;A']);

  expect(rows[0]?.cells).toMatchObject({ homeTeam: 'Oswinby', awayTeam: 'Harwick' });
});

test('a repeated header is numbered, so that staff can choose the second', () => {
  const columns = { homeTeam: 'Team', awayTeam: 'Team (2)' };

  const { rows } = readLines('fixtures', ['Date;Team;Team', '2030-03-19;Harwick;Oswinby'], {
    columns,
  });

  expect(rows[0]?.cells).toMatchObject({ homeTeam: 'Harwick', awayTeam: 'Oswinby' });
});

test.each([
  ['fixtures', 'Matches'],
  ['teams', 'Clubs'],
] as const)('an import of %s picks the sheet "%s"', (kind, expected) => {
  const sheets = [
    toSheet(['Read me', 'Printed on Monday'], 'Notes'),
    toSheet(['Round;Date;Time;Home team;Away team;Venue', FIXTURE_LINE], 'Matches'),
    toSheet(['Team', 'Harwick'], 'Clubs'),
  ];

  expect(buildSourceTable(kind, sheets, {}, () => undefined).layout.sheet).toBe(expected);
});

test.each(LANGUAGES)(
  'the headers of our own files in "%s" are read as their fields',
  (language) => {
    const t = getTranslator(language);
    const files = [
      ...IMPORT_KINDS.map((kind) => ({ kind, ...buildTemplateTable(kind, t) })),
      { kind: 'fixtures' as const, ...buildAppointmentTable([], t) },
    ];
    const labels = t('importing.fields', { returnObjects: true });

    for (const { kind, headers } of files) {
      const { columns } = guessColumns(
        kind,
        headers.map((header) => ({ header, samples: [] })),
      );
      const fields = Object.keys(labels) as ImportField[];
      const expected = fields.filter((field) => headers.includes(labels[field]));

      expect(columns).toEqual(Object.fromEntries(expected.map((field) => [field, labels[field]])));
    }
  },
);
