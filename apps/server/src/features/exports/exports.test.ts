import { DAY_MS } from '@centrespot/domain/common/time';
import { IMPORT_KINDS } from '@centrespot/domain/imports/fields';
import { matchEndpoints } from '@centrespot/domain/matches/endpoints';
import { unzipSync } from 'fflate';
import Papa from 'papaparse';
import { describe, expect } from 'vitest';
import type { Department } from '../../../test/department';
import { test } from '../../../test/fixtures';
import { importFile, listOutcomes, readSample } from '../../../test/import-files';

const FORMATS = ['csv', 'xlsx'];
const FORMULA = '=HYPERLINK("http://example.org")';

async function downloadFile(department: Department, path: string) {
  const response = await department.admin.api.fetchPath(path);
  return Buffer.from(await response.arrayBuffer());
}

async function downloadRows(department: Department, path: string) {
  return Papa.parse<string[]>((await downloadFile(department, path)).toString().trim()).data;
}

function cancelMatch(department: Department, { id }: { id: string }) {
  return department.admin.api.call(matchEndpoints.cancelMatch, {
    params: { id },
    body: { reason: 'Flooded pitch' },
  });
}

describe('appointments', () => {
  test('lists the matches of a filter in local time, with their crews', async ({ department }) => {
    const { match, referee } = await department.createAcceptedAssignment({
      kickoffAt: '2030-06-15T14:00:00Z',
    });
    await department.createMatch();

    const [headers, ...rows] = await downloadRows(
      department,
      `/exports/appointments?format=csv&competitionId=${match.competitionId}`,
    );

    expect(
      rows.map((row) => Object.fromEntries(headers!.map((name, index) => [name, row[index]]))),
    ).toMatchObject([
      {
        Date: '2030-06-15',
        Time: '15:00',
        'Time zone': 'Europe/London',
        'Main referee': referee.fullName,
        'Main referee: response': 'Accepted',
        'Assistant 1': '',
      },
    ]);
  });

  test.for(FORMATS)(
    'the %s file imports back as unchanged',
    async (format, { department, server }) => {
      const homeTeam = await department.createTeam({ name: '-Øst, "Vest"' });
      await department.createMatch({ kickoffAt: '2030-03-04T10:00:00Z' });
      await department.createMatch({
        homeTeamId: homeTeam.id,
        round: 'Round 01',
        fixtureNo: '007',
      });
      await department.createMatch({ kickoffAt: '2030-12-01T00:00:00Z' });
      await department.createMatch({ kickoffAt: '2030-12-01T15:00:42.123Z' });
      await department.createMatch({ kickoffAt: '2030-10-27T01:30:00Z' });
      await cancelMatch(department, await department.createMatch());
      await importFile(department, 'fixtures', readSample('fixtures'));
      await department.createStadium({ name: 'Quay Park', city: 'Elsewhere' });
      server.clock.advanceBy(DAY_MS);

      const file = await downloadFile(department, `/exports/appointments?format=${format}`);
      const report = await importFile(department, 'fixtures', file, { createMissing: false });

      expect(listOutcomes(report)).toEqual(Array(12).fill('unchanged'));
    },
  );

  test('teams that share a name import back as unchanged', async ({ department }) => {
    for (const shortName of ['Men', 'Women']) {
      const team = await department.createTeam({ name: 'Harwick', shortName });
      await department.createMatch({ homeTeamId: team.id });
    }

    const file = await downloadFile(department, '/exports/appointments?format=csv');

    expect(listOutcomes(await importFile(department, 'fixtures', file))).toEqual([
      'unchanged',
      'unchanged',
    ]);
  });
});

describe('referees', () => {
  test.for(FORMATS)('the %s file imports back as unchanged', async (format, { department }) => {
    await department.createReferee({ fullName: FORMULA, licenceNo: '0042', duties: ['assistant'] });
    await department.createReferee({ fullName: 'Łukasz Šimić', licenceNo: null, category: null });

    const file = await downloadFile(department, `/exports/referees?format=${format}`);

    expect(listOutcomes(await importFile(department, 'referees', file))).toEqual([
      'unchanged',
      'unchanged',
    ]);
  });

  test('no CSV cell starts a formula', async ({ department }) => {
    await department.createReferee({ fullName: FORMULA, licenceNo: '@SUM(A1)' });

    const rows = await downloadRows(department, '/exports/referees?format=csv');

    expect(rows[1]).toContain(`'${FORMULA}`);
    expect(rows.flat().filter((cell) => /^[=+\-@]/.test(cell))).toEqual([]);
  });

  test('no workbook cell holds a formula', async ({ department }) => {
    await department.createReferee({ fullName: FORMULA });

    const entries = unzipSync(await downloadFile(department, '/exports/referees'));

    expect(Buffer.from(entries['xl/sharedStrings.xml']!).toString()).toContain('=HYPERLINK');
    expect(Buffer.from(entries['xl/worksheets/sheet1.xml']!).toString()).not.toMatch(/<f[ >]/);
  });
});

test.for([
  ['appointments', 'fixtures'],
  ['referees', 'referees'],
] as const)(
  'the Spanish %s file imports back as unchanged',
  async ([name, kind], { department }) => {
    const { match } = await department.createAcceptedAssignment();
    await cancelMatch(department, match);

    const response = await department.admin.api.fetchPath(`/exports/${name}?format=csv`, {
      headers: { 'Accept-Language': 'es' },
    });

    expect(listOutcomes(await importFile(department, kind, await response.text()))).toEqual([
      'unchanged',
    ]);
  },
);

test('matches per referee counts the accepted roles of completed matches in the period', async ({
  department,
  server,
}) => {
  const referee = await department.createReferee();
  const createMatch = (day: number) =>
    department.createMatch({ kickoffAt: `2030-03-${day}T15:00:00Z` });
  await department.appointReferee(await createMatch(10), referee, 'main');
  await department.appointReferee(await createMatch(11), referee, 'main');
  await department.appointReferee(await createMatch(12), referee, 'assistant1');
  await department.appointReferee(await createMatch(13), referee, 'assistant2');
  await department.sendOffer(await createMatch(14), referee, 'fourth');
  const cancelledMatch = await createMatch(15);
  await department.appointReferee(cancelledMatch, referee, 'fourth');
  await department.appointReferee(await createMatch(25), referee, 'fourth');
  server.clock.setNow('2030-03-20T09:00:00Z');
  await cancelMatch(department, cancelledMatch);

  const period = 'from=2030-03-11T00:00:00Z&to=2030-03-30T00:00:00Z';
  const [title, , ...rows] = await downloadRows(
    department,
    `/exports/match-counts?format=csv&${period}`,
  );

  expect(title?.[0]).toContain('Mon 11 Mar 2030 to Fri 29 Mar 2030 (Europe/London)');
  expect(rows).toEqual([[referee.fullName, referee.licenceNo, 'First', '1', '2', '0', '3']]);
});

test('the appointment sheet is a PDF with its font embedded', async ({ department }) => {
  await department.createAcceptedAssignment();

  const response = await department.admin.api.fetchPath('/exports/appointment-sheet');

  expect(response.headers.get('content-disposition')).toContain('appointment-sheet-2030-03-04.pdf');
  expect(await response.text()).toMatch(/^%PDF-[^]*Inter-Regular[^]*FontFile2/);
});

test.for(IMPORT_KINDS)(
  'the %s template holds a header and no sample data',
  async (kind, { department }) => {
    expect(await downloadRows(department, `/imports/${kind}/template?format=csv`)).toHaveLength(1);
  },
);

test('a referee can download no export', async ({ department }) => {
  const { api } = await department.createReferee();
  const names = ['appointments', 'appointment-sheet', 'referees', 'match-counts'];

  const responses = await Promise.all(names.map((name) => api.fetchPath(`/exports/${name}`)));

  expect(responses.map(({ status }) => status)).toEqual([403, 403, 403, 403]);
});
