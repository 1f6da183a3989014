import type { ImportOptions } from '@centrespot/domain/imports/types';
import { matchEndpoints } from '@centrespot/domain/matches/endpoints';
import { describe, expect } from 'vitest';
import type { Department } from '../../../test/department';
import { test } from '../../../test/fixtures';
import { importFile, listOutcomes, readSample } from '../../../test/import-files';

const DEFAULT_CELLS = {
  date: '2030-11-16',
  time: '15:00',
  home: 'Harwick',
  away: 'Oswinby',
  stadium: 'Quay Park',
  competition: 'League',
  round: '',
  fixtureNo: '',
};
type Cells = Partial<typeof DEFAULT_CELLS>;

const OVERWRITE: ImportOptions = { decisions: [{ line: 2, decision: 'overwrite' }] };

function importRows(department: Department, rows: Cells[], options?: ImportOptions) {
  const lines = rows.map((cells) => Object.values({ ...DEFAULT_CELLS, ...cells }).join());
  return importFile(department, 'fixtures', [Object.keys(DEFAULT_CELLS).join(), ...lines], options);
}

async function listMatches(department: Department) {
  return (await department.admin.api.call(matchEndpoints.listMatches)).items;
}

async function importMatch(department: Department, cells: Cells = {}) {
  await importRows(department, [cells]);
  return (await listMatches(department))[0]!;
}

describe('finding the stored match', () => {
  const cases: [string, Cells[], Cells[], string[]][] = [
    ['the same row is unchanged', [{}], [{}], ['unchanged']],
    [
      'a fixture number finds it despite a new date and opponent',
      [{ fixtureNo: '007' }],
      [{ fixtureNo: '7', date: '2031-03-15', away: 'Eastleigh' }],
      ['update'],
    ],
    [
      'a number reused for other teams in another week is unclear',
      [{ fixtureNo: '1' }],
      [{ fixtureNo: '1', date: '2030-11-23', home: 'Eastleigh', away: 'Marés' }],
      ['error'],
    ],
    [
      'another competition has its own matches',
      [{ fixtureNo: '7' }],
      [{ fixtureNo: '7', competition: 'Cup' }],
      ['create'],
    ],
    [
      'teams and round find it months away',
      [{ round: '3' }],
      [{ round: 'Round 3', date: '2031-03-15' }],
      ['update'],
    ],
    [
      'another round is another match',
      [{ round: '3' }],
      [{ round: '4', date: '2030-11-23' }],
      ['create'],
    ],
    [
      'without a round, a date within 30 days is a move',
      [{}],
      [{ date: '2030-12-16' }],
      ['update'],
    ],
    ['without a round, a later date is unclear', [{}], [{ date: '2030-12-17' }], ['error']],
    [
      'of two meetings, the row nearer to the stored date moves it',
      [{}],
      [{ date: '2030-12-07' }, { date: '2030-11-17' }],
      ['create', 'update'],
    ],
    [
      'a date halfway between two meetings is unclear',
      [{}, { date: '2030-11-30' }],
      [{ date: '2030-11-23' }],
      ['error'],
    ],
    [
      'swapped teams on the same weekend are unclear',
      [{}],
      [{ home: 'Oswinby', away: 'Harwick' }],
      ['error'],
    ],
    [
      'a row without a time keeps its match from being moved by another row',
      [{}],
      [{ time: 'TBC' }, { date: '2030-11-30' }],
      ['error', 'create'],
    ],
    [
      'one fixture number on two rows is an error',
      [],
      [{ fixtureNo: '7' }, { fixtureNo: '7', away: 'Eastleigh' }],
      ['create', 'error'],
    ],
  ];

  test.for(cases)('%s', async ([, storedRows, rows, expected], { department }) => {
    await importRows(department, storedRows);

    expect(listOutcomes(await importRows(department, rows))).toEqual(expected);
  });

  test.for([
    ['overwrite', 1],
    ['create', 2],
  ] as const)(
    'deciding to %s settles an unclear row',
    async ([decision, matchCount], { department }) => {
      await importMatch(department);

      const report = await importRows(department, [{ date: '2031-03-15' }], {
        decisions: [{ line: 2, decision }],
      });

      expect(report.saved).toBe(true);
      expect(await listMatches(department)).toHaveLength(matchCount);
    },
  );

  test('a team under another name is recognised by its schedule', async ({ department }) => {
    const sample = readSample('fixtures');
    await importFile(department, 'fixtures', sample);

    const report = await importFile(
      department,
      'fixtures',
      sample.replaceAll('Harwick Town', 'Dockers'),
    );

    expect(report.counts.unchanged).toBe(6);
    expect(report.names).toMatchObject([
      { name: 'Dockers', resolution: 'inferred', record: { label: 'Harwick Town' } },
    ]);
  });

  test.for([
    ['The Quay Park Stadium', 'unchanged'],
    ['Riverside Arena', 'update'],
  ] as const)(
    '"%s" for every match at Quay Park gives %s',
    async ([stadium, outcome], { department }) => {
      const rows = ['Oswinby', 'Eastleigh', 'Marés'].map((away) => ({ away }));
      await importRows(department, rows);

      const report = await importRows(
        department,
        rows.map((row) => ({ ...row, stadium })),
      );

      expect(report.counts[outcome]).toBe(3);
    },
  );
});

describe('an old sheet', () => {
  async function importAndMoveByHand(department: Department) {
    const { id } = await importMatch(department);
    const body = { kickoffAt: '2030-11-17T12:00:00.000Z' };
    return department.admin.api.call(matchEndpoints.updateMatch, { params: { id }, body });
  }

  test('erases nothing with a blank cell', async ({ department }) => {
    const match = await importMatch(department, { round: '3', fixtureNo: '7' });

    await importRows(department, [{ stadium: '' }]);

    expect(await listMatches(department)).toEqual([match]);
  });

  test('shows a hand edit as a conflict', async ({ department }) => {
    const { kickoffAt } = await importAndMoveByHand(department);

    const { rows } = await importRows(department, [{}]);

    expect(rows[0]).toMatchObject({
      outcome: 'skip',
      changes: [{ field: 'kickoffAt', storedValue: kickoffAt, conflict: 'editedByHand' }],
      decisions: ['overwrite'],
    });
  });

  test('keeps a hand edit while it updates another field', async ({ department }) => {
    const { kickoffAt } = await importAndMoveByHand(department);

    await importRows(department, [{ stadium: 'Mill Road' }]);

    expect(await listMatches(department)).toMatchObject([
      { kickoffAt, stadium: { name: 'Mill Road' } },
    ]);
  });

  test('overwrites a hand edit when staff say so', async ({ department }) => {
    await importAndMoveByHand(department);

    await importRows(department, [{}], OVERWRITE);

    expect(await listMatches(department)).toMatchObject([
      { kickoffAt: '2030-11-16T15:00:00.000Z' },
    ]);
  });

  test('does not undo a later import', async ({ department }) => {
    await importMatch(department);
    await importRows(department, [{ time: '18:00' }]);

    const { rows } = await importRows(department, [{}]);

    expect(rows[0]).toMatchObject({ outcome: 'skip', changes: [{ conflict: 'olderValue' }] });
  });

  test.for([
    ['cancelled', matchEndpoints.cancelMatch],
    ['postponed', matchEndpoints.postponeMatch],
  ] as const)('does not revive a %s match', async ([status, endpoint], { department }) => {
    const { id, kickoffAt } = await importMatch(department);
    await department.admin.api.call(endpoint, { params: { id }, body: { reason: 'Frozen pitch' } });

    const { rows } = await importRows(department, [{ time: '18:00' }]);

    expect(rows[0]).toMatchObject({ outcome: 'skip', problem: expect.stringContaining(status) });
    expect(await listMatches(department)).toMatchObject([{ status, kickoffAt }]);
  });

  test('adds the replay of a cancelled match when staff say so', async ({ department }) => {
    const { id } = await importMatch(department, { round: '1' });
    await department.admin.api.call(matchEndpoints.cancelMatch, {
      params: { id },
      body: { reason: 'Frozen pitch' },
    });

    await importRows(department, [{ round: '1', date: '2030-11-27' }], {
      decisions: [{ line: 2, decision: 'create' }],
    });

    expect(await listMatches(department)).toMatchObject([
      { status: 'cancelled' },
      { status: 'scheduled' },
    ]);
  });

  test('reschedules a postponed match when staff say so', async ({ department }) => {
    const { id } = await importMatch(department);
    await department.admin.api.call(matchEndpoints.postponeMatch, {
      params: { id },
      body: { reason: 'Frozen pitch' },
    });

    await importRows(department, [{ date: '2030-11-27' }], OVERWRITE);

    expect(await listMatches(department)).toMatchObject([{ status: 'scheduled' }]);
  });
});

describe('a moved kick-off', () => {
  async function importCrewedMatch(department: Department) {
    const match = await importMatch(department);
    const referee = await department.createReferee();
    await department.appointReferee(match, referee);
    return { match, referee };
  }

  async function importMatchBeforeEveningDuty(department: Department) {
    const { match, referee } = await importCrewedMatch(department);
    const eveningMatch = await department.createMatch({ kickoffAt: '2030-11-16T21:00:00Z' });
    await department.appointReferee(eveningMatch, referee);
    return { match, referee };
  }

  test('is previewed with the referees who will be told', async ({ department }) => {
    const { referee } = await importCrewedMatch(department);

    const report = await importRows(department, [{ time: '18:00' }], { dryRun: true });

    expect(report.notifiedReferees).toEqual([
      { refereeId: referee.id, fullName: referee.fullName },
    ]);
  });

  test('notifies the crew as an edit does', async ({ department, server }) => {
    const { match } = await importCrewedMatch(department);

    await importRows(department, [{ time: '18:00' }]);

    const assignmentIds = (await department.getMatch(match)).assignments.map(({ id }) => id);
    const notifications = await server.store.notifications.list({ assignmentIds });
    expect(notifications.map(({ kind }) => kind)).toContain('kickoff_changed');
  });

  test('is refused on its line when it makes a clash', async ({ department }) => {
    const { match, referee } = await importMatchBeforeEveningDuty(department);

    const report = await importRows(department, [{ time: '18:00' }]);

    expect(report).toMatchObject({
      rows: [{ outcome: 'error', problem: expect.stringContaining(referee.fullName) }],
      warnings: [{ kind: 'clash', refereeId: referee.id }],
    });
    expect((await department.getMatch(match)).kickoffAt).toBe(match.kickoffAt);
  });

  test('is saved when staff override the clash', async ({ department }) => {
    const { match, referee } = await importMatchBeforeEveningDuty(department);

    await importRows(department, [{ time: '18:00' }], { overrideRefereeIds: [referee.id] });

    expect((await department.getMatch(match)).kickoffAt).toBe('2030-11-16T18:00:00.000Z');
  });

  test('can come with a new opponent and a new stadium', async ({ department }) => {
    const match = await importMatch(department, { fixtureNo: '7' });
    await department.appointReferee(match, await department.createReferee());

    await importRows(department, [
      { fixtureNo: '7', time: '18:00', away: 'Marés', stadium: 'Mill Road' },
    ]);

    expect(await department.getMatch(match)).toMatchObject({
      awayTeam: { name: 'Marés' },
      stadium: { name: 'Mill Road' },
    });
  });
});
