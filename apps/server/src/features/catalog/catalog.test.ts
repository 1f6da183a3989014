import { randomUUID } from 'node:crypto';
import { catalogEndpoints } from '@centrespot/domain/catalog/endpoints';
import { matchEndpoints } from '@centrespot/domain/matches/endpoints';
import { describe, expect } from 'vitest';
import { test } from '../../../test/fixtures';

const { stadiums, teams } = catalogEndpoints;

test('records are listed by name, with numbers in numeric order', async ({ department }) => {
  for (const name of ['Under 12', 'Ávila', 'Under 9']) await department.createTeam({ name });

  const { items } = await department.admin.api.call(teams.list);

  expect(items.map(({ name }) => name)).toEqual(['Ávila', 'Under 9', 'Under 12']);
});

test('a competition needs all four roles by default', async ({ department }) => {
  const { roles } = await department.createCompetition();

  expect(roles).toEqual(['main', 'assistant1', 'assistant2', 'fourth']);
});

test('an edit keeps the fields that it leaves out', async ({ department }) => {
  const stadium = await department.createStadium();

  await department.admin.api.call(stadiums.update, {
    params: { id: stadium.id },
    body: { lat: 0 },
  });

  expect((await department.admin.api.call(stadiums.list)).items).toEqual([{ ...stadium, lat: 0 }]);
});

test('a home stadium must exist', async ({ department }) => {
  const body = { name: 'Harwick Town', shortName: 'Harwick', homeStadiumId: randomUUID() };

  const response = await department.admin.api.request(teams.create, { body });

  expect(response.body.fields).toHaveProperty('homeStadiumId');
});

describe('removing a record', () => {
  test('deletes it if it is unused', async ({ department }) => {
    const { id } = await department.createTeam();

    await department.admin.api.call(teams.remove, { params: { id } });

    expect((await department.admin.api.call(teams.list)).items).toEqual([]);
  });

  test.for([
    { kind: 'stadiums', field: 'stadiumId' },
    { kind: 'teams', field: 'homeTeamId' },
    { kind: 'teams', field: 'awayTeamId' },
    { kind: 'competitions', field: 'competitionId' },
  ] as const)("archives it if it is a match's $field", async ({ kind, field }, { department }) => {
    const id = (await department.createMatch())[field];

    await department.admin.api.call(catalogEndpoints[kind].remove, { params: { id } });

    const { items } = await department.admin.api.call(catalogEndpoints[kind].list);
    expect(items).toContainEqual(expect.objectContaining({ id, archived: true }));
  });

  test("archives a team's home stadium", async ({ department }) => {
    const { id } = await department.createStadium();
    await department.createTeam({ homeStadiumId: id });

    const { outcome } = await department.admin.api.call(stadiums.remove, { params: { id } });

    expect(outcome).toBe('archived');
  });

  test('archives a team from which a referee is excluded', async ({ department }) => {
    const { id } = await department.createTeam();
    await department.createReferee({ excludedTeamIds: [id] });

    const { outcome } = await department.admin.api.call(teams.remove, { params: { id } });

    expect(outcome).toBe('archived');
  });
});

describe('an archived record', () => {
  test('cannot be chosen for a new match', async ({ department }) => {
    const match = await department.createMatch();
    await department.admin.api.call(stadiums.remove, { params: { id: match.stadiumId } });

    const response = await department.admin.api.request(matchEndpoints.createMatch, {
      body: match,
    });

    expect(response.body.fields).toEqual({ stadiumId: 'This has been archived. Choose another.' });
  });

  test('does not prevent an edit of its match', async ({ department }) => {
    const match = await department.createMatch();
    await department.admin.api.call(teams.remove, { params: { id: match.homeTeamId } });
    const swappedTeams = { homeTeamId: match.awayTeamId, awayTeamId: match.homeTeamId };

    expect(await department.updateMatch(match, swappedTeams)).toMatchObject(swappedTeams);
  });
});
