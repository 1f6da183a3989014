import { importEndpoints } from '@centrespot/domain/imports/endpoints';
import { IMPORT_KINDS } from '@centrespot/domain/imports/fields';
import {
  MAX_FILE_BYTES,
  MAX_ROW_COUNT,
  MAX_UNPACKED_BYTES,
} from '@centrespot/domain/imports/limits';
import type { ImportReport } from '@centrespot/domain/imports/types';
import { unzipSync, zipSync } from 'fflate';
import Papa from 'papaparse';
import { describe, expect } from 'vitest';
import writeXlsxFile from 'write-excel-file/node';
import { test } from '../../../../test/fixtures';
import { importFile, readSample } from '../../../../test/import-files';

type Rows = string[][];

const DATE_PATTERN = /^(\d{4})-(\d\d)-(\d\d)$/;
const TIME_PATTERN = /^\d\d:\d\d$/;
const NUMBER_PATTERN = /^-?\d+(\.\d+)?$/;

const toCsv = (rows: Rows, config?: Papa.UnparseConfig) => Papa.unparse(rows, config);
const mapCells = (rows: Rows, mapCell: (cell: string) => string) =>
  rows.map((row) => row.map(mapCell));
const toDayFraction = (time: string) => Date.parse(`1970-01-01T${time}Z`) / 86_400_000;

function toTypedCell(cell: string) {
  if (DATE_PATTERN.test(cell)) return { value: new Date(cell), format: 'dd/mm/yyyy' };
  if (TIME_PATTERN.test(cell)) return { value: toDayFraction(cell), format: 'hh:mm' };
  return NUMBER_PATTERN.test(cell) ? Number(cell) : cell;
}

function toGermanCell(cell: string) {
  return NUMBER_PATTERN.test(cell)
    ? cell.replace('.', ',')
    : cell.replace(DATE_PATTERN, '$3.$2.$1');
}

function toAmericanCell(cell: string) {
  if (!TIME_PATTERN.test(cell)) return cell.replace(DATE_PATTERN, '$2/$3/$1');
  return new Date(`1970-01-01T${cell}Z`).toLocaleTimeString('en-US', { timeZone: 'UTC' });
}

function toSerialCell(cell: string) {
  if (DATE_PATTERN.test(cell)) return String(Date.parse(cell) / 86_400_000 + 25_569);
  return TIME_PATTERN.test(cell) ? toDayFraction(cell).toFixed(9) : cell;
}

const SAVE_VARIANTS: Record<string, (rows: Rows) => string | Uint8Array | Promise<Uint8Array>> = {
  'German Excel on Windows': (rows) =>
    Buffer.from(toCsv(mapCells(rows, toGermanCell), { delimiter: ';' }), 'latin1'),
  'American Excel with a byte order mark': (rows) =>
    `\ufeff${toCsv(mapCells(rows, toAmericanCell))}`,
  'tab-separated UTF-16': (rows) =>
    Buffer.from(`\ufeff${toCsv(rows, { delimiter: '\t' })}`, 'utf16le'),
  'CR line ends and quoted cells': (rows) => toCsv(rows, { newline: '\r', quotes: true }),
  'a separator line': (rows) => `sep=|\n${toCsv(rows, { delimiter: '|' })}`,
  'unformatted serials': (rows) => toCsv(mapCells(rows, toSerialCell)),
  'decomposed accents and stray spaces': (rows) =>
    toCsv(mapCells(rows, (cell) => ` ${cell.normalize('NFD')}\u00a0`)),
  'a title, empty rows, a repeated header and a total': ([header, firstRow, ...rows]) =>
    toCsv([
      ['Northshire FA, 2030'],
      [],
      header!,
      firstRow!,
      ['', ''],
      header!,
      ...rows,
      ['Total', '6'],
    ]),
  'reversed, repeated and extra columns': (rows) =>
    toCsv(rows.map((row, index) => [index ? 'none' : 'Remarks', ...row.toReversed(), row[0]!, ''])),
  'a workbook with typed cells on its second sheet': (rows) =>
    writeXlsxFile([
      { sheet: 'Cover', data: [['Northshire FA'], ['Season 2030']] },
      { sheet: 'List', data: rows.map((row) => row.map(toTypedCell)) },
    ]).toBuffer(),
};

function listReadRows({ rows }: ImportReport) {
  return rows.flatMap(({ outcome, values }) => (outcome === 'skip' ? [] : { outcome, values }));
}

async function replaceSheetXml(sheetXml: Uint8Array) {
  const entries = unzipSync(await writeXlsxFile([['Name'], ['Harwick']]).toBuffer());
  return zipSync({ ...entries, 'xl/worksheets/sheet1.xml': sheetXml }, { level: 1 });
}

describe('ways of saving', () => {
  test.for(IMPORT_KINDS)(
    'the %s sample reads alike however it is saved',
    async (kind, { department }) => {
      const sample = readSample(kind);
      const rows = Papa.parse<string[]>(sample.trim()).data;
      const expected = await importFile(department, kind, sample, { dryRun: true });
      expect(expected.counts.create).toBe(rows.length - 1);

      for (const [name, saveRows] of Object.entries(SAVE_VARIANTS)) {
        const report = await importFile(department, kind, await saveRows(rows), { dryRun: true });
        expect.soft(listReadRows(report), name).toEqual(listReadRows(expected));
      }
    },
  );

  test('lines count empty rows and line breaks inside cells', async ({ department }) => {
    const file = ['Name,Address', '', 'Quay Park,"1 Quay Road', 'Old Town"', 'Abbey Lane,'];

    const { rows } = await importFile(department, 'stadiums', file);

    expect(rows.map(({ line }) => line)).toEqual([3, 5]);
  });

  test('a cell split by an unquoted comma is an error', async ({ department }) => {
    const file = ['Name,Address,City', 'Quay Park,1 Quay Road, Old Town,Harwick', 'Abbey Lane,,'];

    const { rows } = await importFile(department, 'stadiums', file);

    expect(rows[0]).toMatchObject({
      outcome: 'error',
      problem: expect.stringContaining('more cells'),
    });
  });

  test('the JSON route reads a file in base64', async ({ department }) => {
    const file = Buffer.from(readSample('stadiums')).toString('base64');

    const report = await department.admin.api.call(importEndpoints.importEncodedFile, {
      body: { kind: 'stadiums', file },
    });

    expect(report).toMatchObject({ saved: true, counts: { create: 4 } });
  });
});

describe('unreadable files', () => {
  test.for([
    ['an empty file', '', 'no rows'],
    ['a header alone', 'Name,City\n', 'no rows'],
    ['an unclosed quote', 'Name\nQuay Park\n"Abbey Lane\nMill Road', 'line 3 is never closed'],
    ['a PDF', '%PDF-1.7\n1 0 obj', 'cannot be read'],
    ['an .xls file', Buffer.from('d0cf11e0a1b11ae10000000000', 'hex'), 'cannot be read'],
    ['a damaged workbook', 'PK\x03\x04 and no more', 'cannot be read'],
    ['an archive of something else', zipSync({ 'a.txt': Buffer.from('a') }), 'cannot be read'],
  ] as const)('%s is refused with its cause', async ([, file, message], { department }) => {
    const { status, fields } = await importFile(department, 'stadiums', file);

    expect({ status, fields }).toEqual({
      status: 400,
      fields: { file: expect.stringContaining(message) },
    });
  });
});

describe('limits', () => {
  const buildTeamList = (count: number) => `Name\n${'Harwick\n'.repeat(count)}`;

  test('50,000 rows are read', async ({ department }) => {
    const { rows } = await importFile(department, 'teams', buildTeamList(MAX_ROW_COUNT));

    expect(rows).toHaveLength(MAX_ROW_COUNT);
  });

  test('one more row is refused', async ({ department }) => {
    const report = await importFile(department, 'teams', buildTeamList(MAX_ROW_COUNT + 1));

    expect(report).toMatchObject({
      status: 413,
      fields: { file: expect.stringContaining('rows') },
    });
  });

  test('a file above 10 MB is refused', async ({ department, server }) => {
    const response = await server.app.inject({
      method: 'POST',
      url: '/imports/teams',
      headers: {
        authorization: `Bearer ${department.admin.api.token}`,
        'content-type': 'text/csv',
      },
      body: Buffer.alloc(MAX_FILE_BYTES + 1, 'a'),
    });

    expect(response.json()).toMatchObject({
      code: 'too_large',
      fields: { file: expect.stringContaining('10 MB') },
    });
  });

  test('a workbook that unpacks beyond the cap is refused', async ({ department }) => {
    const file = await replaceSheetXml(Buffer.alloc(MAX_UNPACKED_BYTES, ' '));

    const report = await importFile(department, 'teams', file);

    expect(report).toMatchObject({
      status: 413,
      fields: { file: expect.stringContaining('unpacked') },
    });
  });

  test('a tiny workbook with a cell in the far corner of the grid is refused', async ({
    department,
  }) => {
    const cell = '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>';
    const file = await replaceSheetXml(
      Buffer.from(`<worksheet><sheetData>${cell}</sheetData></worksheet>`),
    );

    expect((await importFile(department, 'teams', file)).status).toBe(413);
  });
});
