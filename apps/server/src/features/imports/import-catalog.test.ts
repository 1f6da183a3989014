import { catalogEndpoints } from '@centrespot/domain/catalog/endpoints';
import { describe, expect } from 'vitest';
import { test } from '../../../test/fixtures';
import { importFile, listOutcomes, readSample } from '../../../test/import-files';

describe('stadiums', () => {
  test('a list gives a location to a stadium that fixtures created', async ({
    department,
    server,
  }) => {
    await importFile(department, 'fixtures', readSample('fixtures'));

    const report = await importFile(department, 'stadiums', readSample('stadiums'));

    expect(report.counts.update).toBe(4);
    expect((await server.store.matches.listViews({}))[0]?.stadium).toMatchObject({
      lat: 53.4312,
      lng: -2.9608,
    });
  });

  test('one name in two cities is two stadiums, each found again', async ({ department }) => {
    const file = ['Name,City', 'Municipal,Soria', 'Municipal,Teruel'];
    await importFile(department, 'stadiums', file);

    expect(listOutcomes(await importFile(department, 'stadiums', file))).toEqual([
      'unchanged',
      'unchanged',
    ]);
  });

  test('a known name in another city is unclear', async ({ department }) => {
    await department.createStadium({ name: 'Municipal', city: 'Soria' });

    const { rows } = await importFile(department, 'stadiums', ['Name,City', 'Municipal,Teruel']);

    expect(rows[0]).toMatchObject({ outcome: 'error', decisions: ['overwrite', 'create'] });
  });

  test('half a location is an error', async ({ department }) => {
    const { rows } = await importFile(department, 'stadiums', ['Name,Lat,Lng', 'Quay Park,53.4,']);

    expect(rows[0]?.problem).toBe('“Longitude” is empty');
  });
});

describe('teams', () => {
  test('teams that share a new ground get one home stadium', async ({ department, server }) => {
    await importFile(department, 'teams', [
      'Team,Ground',
      'Harwick,Quay Park',
      'Dockers,QUAY PARK',
    ]);

    const stadiums = await server.store.catalog.stadiums.list({});
    const teams = await server.store.catalog.teams.list({});
    expect(stadiums).toHaveLength(1);
    expect(teams.map(({ homeStadiumId }) => homeStadiumId)).toEqual([
      stadiums[0]?.id,
      stadiums[0]?.id,
    ]);
  });

  test('a list gives an existing team its short name and home stadium', async ({ department }) => {
    await importFile(department, 'fixtures', readSample('fixtures'));

    const { rows } = await importFile(department, 'teams', readSample('teams'));

    expect(rows[0]?.changes).toEqual([
      { field: 'shortName', storedValue: 'Harwick Town', fileValue: 'Harwick' },
      { field: 'stadium', storedValue: null, fileValue: 'Quay Park' },
    ]);
  });

  test('a team renamed by hand is not created again', async ({ department, server }) => {
    const file = ['Team', 'Harwick'];
    await importFile(department, 'teams', file);
    const [team] = await server.store.catalog.teams.list({});
    await department.admin.api.call(catalogEndpoints.teams.update, {
      params: { id: team!.id },
      body: { name: 'The Dockers' },
    });

    expect(listOutcomes(await importFile(department, 'teams', file))).toEqual(['unchanged']);
  });
});
