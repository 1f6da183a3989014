import { catalogEndpoints } from '@centrespot/domain/catalog/endpoints';
import { buildCompetition, buildStadium, buildTeam } from '@centrespot/domain/catalog/records';
import type { Competition, Stadium, Team } from '@centrespot/domain/catalog/types';
import { buildTestUser, createTestId } from '@centrespot/domain/test/builders';
import { screen } from '@testing-library/react-native';
import { fillField, pressControl } from '../../../test/interactions';
import { TestApp } from '../../../test/test-app';

const quayPark = buildStadium(createTestId(), {
  name: 'Quay Park',
  city: 'Harwick',
  address: '1 Quay Road',
  lat: 53.4,
  lng: -2.9,
});
const millLane = { ...quayPark, id: createTestId(), name: 'Mill Lane', city: 'Écouen' };
const unlocatedStadium = { ...millLane, city: '', address: '', lat: null, lng: null };
const archivedStadium = { ...millLane, archived: true };
const premierDivision = buildCompetition(createTestId(), {
  name: 'Premier Division',
  season: 2030,
});

async function openCatalog(
  query: string,
  {
    stadiums = [quayPark],
    teams = [],
    competitions = [],
  }: { stadiums?: Stadium[]; teams?: Team[]; competitions?: Competition[] } = {},
) {
  const app = new TestApp({ user: buildTestUser({ role: 'assigner' }) });
  app.server.setResult(catalogEndpoints.stadiums.list, { items: stadiums });
  app.server.setResult(catalogEndpoints.teams.list, { items: teams });
  app.server.setResult(catalogEndpoints.competitions.list, { items: competitions });
  await app.launch(`/catalog${query}`);
  return app;
}

test.each(['53.43, -2.96', ' (53.43,\t−2.96)\n', '53,43; -2,96', '53.43° N, 2.96° W'])(
  'a location pasted as %j is saved without demanding the blank address',
  async (text) => {
    const app = await openCatalog(`?kind=stadiums&edit=${millLane.id}`, {
      stadiums: [unlocatedStadium],
    });

    await fillField('Latitude and longitude', text);
    await pressControl('Save');

    const bodies = app.server
      .listRequests(catalogEndpoints.stadiums.update)
      .map(({ body }) => body);
    expect(bodies).toEqual([{ lat: 53.43, lng: -2.96 }]);
  },
);

test.each(['53.43', '53,43', '153.43, -2.96'])(
  'the location %j is refused with an example',
  async (text) => {
    const app = await openCatalog(`?kind=stadiums&edit=${quayPark.id}`);

    await fillField('Latitude and longitude', text);
    await pressControl('Save');

    expect(await screen.findByText(/^Enter the latitude and then the longitude/)).toBeVisible();
    expect(app.server.listRequests(catalogEndpoints.stadiums.update)).toEqual([]);
  },
);

test('a duplicate name gets a notice and can still be saved', async () => {
  const app = await openCatalog('?kind=competitions&edit=new', { competitions: [premierDivision] });

  await fillField('Name', 'premier  division');
  expect(await screen.findByText('“Premier Division” is already in the catalog')).toBeVisible();
  await pressControl('Save');

  expect(app.server.listRequests(catalogEndpoints.competitions.create)).toHaveLength(1);
});

test('a competition of another season is not a duplicate', async () => {
  await openCatalog('?kind=competitions&edit=new', { competitions: [premierDivision] });

  await fillField('Name', 'Premier Division');
  await fillField('Season', '2031');

  expect(screen.queryByText(/is already in the catalog/)).toBeNull();
});

test('a competition is saved with its roles and their lowest categories', async () => {
  const app = await openCatalog(`?kind=competitions&edit=${premierDivision.id}`, {
    competitions: [premierDivision],
  });

  await pressControl('Fourth official', 'checkbox');
  await pressControl('Lowest category for Main referee: Any');
  await pressControl('First', 'radio');
  await pressControl('Save');

  const [request] = app.server.listRequests(catalogEndpoints.competitions.update);
  expect(request?.body).toEqual({
    roles: ['main', 'assistant1', 'assistant2'],
    minimumCategories: { main: 'first' },
  });
});

test('an archived stadium is not offered as a home stadium', async () => {
  await openCatalog('?kind=teams&edit=new', { stadiums: [archivedStadium, quayPark] });

  await pressControl(/^Home stadium/);

  expect(await screen.findByRole('radio', { name: /Quay Park/ })).toBeVisible();
  expect(screen.queryByRole('radio', { name: /Mill Lane/ })).toBeNull();
});

test('a team keeps showing a home stadium that has been archived', async () => {
  const team = buildTeam(createTestId(), {
    name: 'Harwick Town',
    shortName: 'Harwick',
    homeStadiumId: millLane.id,
  });

  await openCatalog(`?kind=teams&edit=${team.id}`, { stadiums: [archivedStadium], teams: [team] });

  expect(
    await screen.findByRole('button', { name: 'Home stadium (optional): Mill Lane' }),
  ).toBeVisible();
});

test('removing a record in use reports that it was archived', async () => {
  const app = await openCatalog(`?kind=stadiums&edit=${quayPark.id}`);
  app.server.setResult(catalogEndpoints.stadiums.remove, { outcome: 'archived' });

  await pressControl('Delete or archive');
  await pressControl('Remove');

  expect(await screen.findByText('Quay Park is in use, so it was archived')).toBeVisible();
});

test('cancelling a removal returns to the form with its input', async () => {
  await openCatalog(`?kind=stadiums&edit=${quayPark.id}`);
  await fillField('Name', 'New Quay Park');

  await pressControl('Delete or archive');
  expect(screen.queryByDisplayValue('New Quay Park')).toBeNull();
  await pressControl('Cancel');

  expect(screen.getByDisplayValue('New Quay Park')).toBeVisible();
});

test('an archived record is restored from the Archived filter', async () => {
  const app = await openCatalog('', { stadiums: [archivedStadium, quayPark] });

  await pressControl(/Archived/, 'radio');
  await pressControl(/Mill Lane/);
  await pressControl('Restore');

  expect(app.server.listRequests(catalogEndpoints.stadiums.update)).toMatchObject([
    { path: `/stadiums/${millLane.id}`, body: { archived: false } },
  ]);
});

test('the search finds a stadium by its city, whatever the accents', async () => {
  await openCatalog('', { stadiums: [millLane, quayPark] });

  await fillField('Search stadiums', 'ecouen');

  expect(screen.getByText('Mill Lane')).toBeVisible();
  expect(screen.queryByText('Quay Park')).toBeNull();
});

test('a failed save keeps what was typed', async () => {
  const app = await openCatalog(`?kind=stadiums&edit=${quayPark.id}`);
  app.server.setError(catalogEndpoints.stadiums.update, 500, { code: 'internal' });

  await fillField('Name', 'New Quay Park');
  await pressControl('Save');

  expect(await screen.findByText(/^Something went wrong/)).toBeVisible();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('New Quay Park');
});

test('a failed load offers Retry instead of the empty state', async () => {
  const app = new TestApp({ user: buildTestUser({ role: 'assigner' }) });
  app.server.setError(catalogEndpoints.stadiums.list, 500, { code: 'internal' });

  await app.launch('/catalog');

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeVisible();
  expect(screen.queryByText('No stadiums yet')).toBeNull();
});
