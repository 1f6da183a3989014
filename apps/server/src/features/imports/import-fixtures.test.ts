import { catalogEndpoints } from '@centrespot/domain/catalog/endpoints';
import { describe, expect } from 'vitest';
import { test } from '../../../test/fixtures';
import { importFile, listOutcomes, readSample } from '../../../test/import-files';

const HEADER = 'Date,Time,Home,Away,Stadium,Competition';
const GOOD_ROW = '2030-06-15,15:00,Harwick,Oswinby,Quay Park,Cup';
const BAD_ROW = '2030-06-22,TBC,Eastleigh,Harwick,Mill Road,Cup';

describe('saving', () => {
  test('a fixture is saved with its new teams, stadium and competition', async ({
    department,
    server,
  }) => {
    await importFile(department, 'fixtures', [
      `${HEADER},City,Lat,Lng`,
      `${GOOD_ROW},Harwick,53.4,-2.9`,
    ]);

    expect(await server.store.matches.listViews({})).toMatchObject([
      {
        kickoffAt: '2030-06-15T14:00:00.000Z',
        homeTeam: { name: 'Harwick' },
        awayTeam: { name: 'Oswinby' },
        stadium: { name: 'Quay Park', city: 'Harwick', lat: 53.4, lng: -2.9 },
        competition: { name: 'Cup', season: 2030 },
      },
    ]);
  });

  test('a dry run saves nothing', async ({ department, server }) => {
    const report = await importFile(department, 'fixtures', [HEADER, GOOD_ROW], { dryRun: true });

    expect(report).toMatchObject({ saved: false, counts: { create: 1 } });
    expect(await server.store.catalog.teams.list({})).toEqual([]);
  });

  test('a bad last row is named and nothing is saved', async ({ department, server }) => {
    const { saved, rows } = await importFile(department, 'fixtures', [HEADER, GOOD_ROW, BAD_ROW]);

    expect(saved).toBe(false);
    expect(rows[1]).toEqual({
      line: 3,
      outcome: 'error',
      values: {
        homeTeam: 'Eastleigh',
        awayTeam: 'Harwick',
        stadium: 'Mill Road',
        competition: 'Cup',
      },
      problem: 'The kick-off time is still “TBC”',
    });
    expect(await server.store.catalog.teams.list({})).toEqual([]);
  });

  test('a faulty row that staff leave out creates none of its records', async ({
    department,
    server,
  }) => {
    await importFile(department, 'fixtures', [HEADER, GOOD_ROW, BAD_ROW], { skipErrors: true });

    expect(await server.store.matches.list({})).toHaveLength(1);
    expect(await server.store.catalog.stadiums.list({})).toMatchObject([{ name: 'Quay Park' }]);
  });

  test('two simultaneous imports of one file create each match once', async ({
    department,
    server,
  }) => {
    const sample = readSample('fixtures');

    await Promise.all([1, 2].map(() => importFile(department, 'fixtures', sample)));

    expect(await server.store.matches.list({})).toHaveLength(6);
  });

  test.for([
    [
      'a match that kicks off now',
      '2030-03-04,09:00,Eastleigh,Harwick,Mill Road,Cup',
      'skip',
      'in the past',
    ],
    ['a bye', '2030-06-22,,Eastleigh,BYE,,Cup', 'skip', 'bye'],
    ['a repeated row', GOOD_ROW, 'skip', 'repeats line 2'],
    [
      'a repeat at another venue',
      GOOD_ROW.replace('Quay', 'Abbey'),
      'error',
      'Line 2 lists this too',
    ],
    [
      'a team against itself',
      '2030-06-22,15:00,Harwick,HARWICK,Quay Park,Cup',
      'error',
      'the same',
    ],
    [
      'a row without a competition',
      '2030-06-22,15:00,Oswinby,Harwick,Quay Park,',
      'error',
      'no competition',
    ],
    ['an overlong name', GOOD_ROW.replace('Oswinby', 'x'.repeat(121)), 'error', 'longer than 120'],
  ] as const)('%s is reported', async ([, row, outcome, problem], { department }) => {
    const { rows } = await importFile(department, 'fixtures', [HEADER, GOOD_ROW, row]);

    expect(rows[1]).toMatchObject({ outcome, problem: expect.stringContaining(problem) });
  });
});

describe('options', () => {
  test('staff can name the zone and the date order', async ({ department }) => {
    const file = [HEADER, '06/07/2030,15:00,Harwick,Oswinby,Quay Park,Cup'];

    const { rows } = await importFile(department, 'fixtures', file, {
      timeZone: 'America/New_York',
      dateOrder: 'mdy',
    });

    expect(rows[0]?.values.kickoffAt).toBe('2030-06-07T19:00:00.000Z');
  });

  test('corrected columns are remembered for the layout', async ({ department }) => {
    const header = 'Date,Time,Left,Right,Stadium,Competition';
    await importFile(department, 'fixtures', [header, GOOD_ROW], {
      columns: { homeTeam: 'right', awayTeam: 'Left' },
    });

    const report = await importFile(department, 'fixtures', [header.toUpperCase(), BAD_ROW]);

    expect(report.layout.isRemembered).toBe(true);
    expect(report.rows[0]?.values).toMatchObject({ homeTeam: 'Harwick', awayTeam: 'Eastleigh' });
  });

  test.for([
    ['columns', '{"date":"Kick-off"}'],
    ['columns', '{"constructor":"Date"}'],
    ['columns', '{'],
    ['names', '[1]'],
    ['timeZone', 'Mars/Olympus'],
    ['dateOrder', 'ymd'],
    ['sheet', 'Missing'],
    ['competitionId', '00000000-0000-4000-8000-000000000000'],
  ] as const)('%s=%s is a 400 that names the option', async ([option, value], { department }) => {
    const report = await importFile(department, 'fixtures', [HEADER, GOOD_ROW], {
      [option]: value,
    });

    expect(report.status).toBe(400);
    expect(Object.keys(report.fields!)[0]).toContain(option);
  });

  test('a referee cannot import', async ({ department }) => {
    const { api } = await department.createReferee();

    expect(
      (await api.fetchPath('/imports/teams', { method: 'POST', body: 'Name\nA' })).status,
    ).toBe(403);
  });

  test('an unknown kind is a 404', async ({ department }) => {
    const response = await department.admin.api.fetchPath('/imports/players', { method: 'POST' });

    expect(response.status).toBe(404);
  });
});

describe('names', () => {
  test('a name matches whatever its case, accents and punctuation', async ({
    department,
    server,
  }) => {
    const team = await department.createTeam({ name: 'Hár-wick.', shortName: 'HAR' });

    await importFile(department, 'fixtures', [HEADER, GOOD_ROW]);

    expect(await server.store.matches.list({})).toMatchObject([{ homeTeamId: team.id }]);
  });

  test('an unknown name is an error, with the likely records', async ({ department }) => {
    const team = await department.createTeam({ name: 'Harwick Town', shortName: 'HAR' });

    const report = await importFile(department, 'fixtures', [HEADER, GOOD_ROW], {
      createMissing: false,
    });

    expect(listOutcomes(report)).toEqual(['error']);
    expect(report.names.find(({ name }) => name === 'Harwick')).toMatchObject({
      resolution: 'unknown',
      suggestions: [{ id: team.id, label: 'Harwick Town' }],
    });
  });

  test('a chosen spelling is remembered', async ({ department, server }) => {
    const team = await department.createTeam({ name: 'The Dockers' });
    await importFile(department, 'fixtures', [HEADER, GOOD_ROW], {
      names: [{ kind: 'teams', name: 'Harwick', recordId: team.id }],
    });

    const returnMatch = '2030-09-14,15:00,Oswinby,Harwick,Quay Park,Cup';
    await importFile(department, 'fixtures', [HEADER, returnMatch], { createMissing: false });

    expect(await server.store.matches.list({ teamIds: [team.id] })).toHaveLength(2);
  });

  test('a competition with several seasons must be chosen', async ({ department }) => {
    await department.createCompetition({ name: 'Cup', season: 2029 });
    await department.createCompetition({ name: 'Cup', season: 2030 });

    const { rows } = await importFile(department, 'fixtures', [HEADER, GOOD_ROW]);

    expect(rows[0]?.problem).toBe('Several records are called “Cup”. Choose one.');
  });

  test('an archived team gets no new match', async ({ department }) => {
    const { id } = await department.createTeam({ name: 'Harwick' });
    await department.admin.api.call(catalogEndpoints.teams.update, {
      params: { id },
      body: { archived: true },
    });

    const { rows } = await importFile(department, 'fixtures', [HEADER, GOOD_ROW]);

    expect(rows[0]?.problem).toContain('archived');
  });
});

describe('a missing venue', () => {
  const file = [HEADER, GOOD_ROW.replace('Quay Park', '')];

  test('is filled by the home stadium', async ({ department, server }) => {
    const stadium = await department.createStadium();
    await department.createTeam({ name: 'Harwick', homeStadiumId: stadium.id });

    await importFile(department, 'fixtures', file);

    expect(await server.store.matches.list({})).toMatchObject([{ stadiumId: stadium.id }]);
  });

  test('is an error when the team has no home stadium', async ({ department }) => {
    const { rows, questions } = await importFile(department, 'fixtures', file);

    expect(rows[0]?.problem).toBe('There is no venue, and Harwick has no home stadium');
    expect(questions).toEqual([{ option: 'createHomeStadiums', line: 2, example: 'Harwick' }]);
  });

  test('gets a new home stadium without a location on request', async ({ department, server }) => {
    await importFile(department, 'fixtures', file, { createHomeStadiums: true });

    const [match] = await server.store.matches.listViews({});
    const [team] = await server.store.catalog.teams.list({ ids: [match!.homeTeamId] });
    expect(match).toMatchObject({
      stadiumId: team?.homeStadiumId,
      stadium: { name: 'Harwick home ground', lat: null },
    });
  });
});

describe('a file without a stadium column', () => {
  const file = ['Date,Time,Home,Away,Competition', '2030-06-15,15:00,Harwick,Oswinby,Cup'];

  test('gets home stadiums from createMissing alone', async ({ department, server }) => {
    const { questions } = await importFile(department, 'fixtures', file);

    expect(await server.store.matches.listViews({})).toMatchObject([
      { stadium: { name: 'Harwick home ground', lat: null } },
    ]);
    expect(questions).toMatchObject([{ option: 'createHomeStadiums', isEnabled: true }]);
  });

  test('gets none when createHomeStadiums is false', async ({ department }) => {
    const report = await importFile(department, 'fixtures', file, { createHomeStadiums: false });

    expect(listOutcomes(report)).toEqual(['error']);
  });
});

describe('two rows with the same teams a few days apart', () => {
  const MOVED_ROW = GOOD_ROW.replace('06-15', '06-19');

  test.for([
    ['Round', '3', '3'],
    ['Status', 'Postponed', ''],
  ])(
    'are errors when the column "%s" points to a move',
    async ([header, first, second], { department }) => {
      const file = [`${HEADER},${header}`, `${GOOD_ROW},${first}`, `${MOVED_ROW},${second}`];

      const { rows } = await importFile(department, 'fixtures', file);

      expect(rows).toMatchObject([
        { outcome: 'error', problem: expect.stringContaining('Line 3 has the same teams') },
        { outcome: 'error', problem: expect.stringContaining('Line 2 has the same teams') },
      ]);
    },
  );

  test('give one match when staff choose one of them', async ({ department, server }) => {
    const file = [`${HEADER},Round`, `${GOOD_ROW},3`, `${MOVED_ROW},3`];

    await importFile(department, 'fixtures', file, {
      decisions: [{ line: 3, decision: 'create' }],
      skipErrors: true,
    });

    expect(await server.store.matches.list({})).toMatchObject([
      { kickoffAt: '2030-06-19T14:00:00.000Z' },
    ]);
  });

  test('get a note when nothing else points to a move', async ({ department }) => {
    const { rows } = await importFile(department, 'fixtures', [HEADER, GOOD_ROW, MOVED_ROW]);

    expect(rows[1]).toMatchObject({
      outcome: 'create',
      notes: [expect.stringContaining('Line 2 has the same teams')],
    });
  });
});
