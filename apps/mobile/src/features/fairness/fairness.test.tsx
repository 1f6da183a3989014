import { catalogEndpoints } from '@centrespot/domain/catalog/endpoints';
import type { Competition } from '@centrespot/domain/catalog/types';
import { fairnessEndpoints } from '@centrespot/domain/fairness/endpoints';
import type { Fairness, RefereeFairness } from '@centrespot/domain/fairness/types';
import { buildTestUser, createTestId } from '@centrespot/domain/test/builders';
import { screen } from '@testing-library/react-native';
import { range } from 'es-toolkit/math';
import { fillField, pressControl } from '../../../test/interactions';
import { TestApp } from '../../../test/test-app';

const { getFairness } = fairnessEndpoints;

function buildCompetition(season: number): Competition {
  return {
    id: createTestId(),
    name: 'League',
    season,
    roles: ['main'],
    minimumCategories: {},
    archived: false,
  };
}

function buildReferee(fullName: string, fields: Partial<RefereeFairness> = {}): RefereeFairness {
  const load = { main: 0, assistant: 0, fourth: 0 };
  return {
    id: createTestId(),
    fullName,
    category: 'first',
    active: true,
    roleGroups: ['main'],
    load,
    loadByTeamId: {},
    ...fields,
  };
}

const competitions = [buildCompetition(2029), buildCompetition(2030)];
const teams = range(1, 41).map((number) => ({
  id: `team-${number}`,
  name: `Team ${number}`,
  shortName: `T${number}`,
}));
const load = { main: 3, assistant: 0, fourth: 1 };
const busiestReferee = buildReferee('Jo Quill', {
  roleGroups: ['main', 'fourth'],
  load,
  loadByTeamId: { 'team-1': { ...load, main: 1 }, 'team-40': load },
});
const spread = {
  refereeCount: 2,
  min: 0,
  max: 3,
  mean: 1.5,
  standardDeviation: 1.5,
  maxTeamCount: 3,
  consecutiveCount: 0,
};
const fairness: Fairness = {
  matchCount: 4,
  teams,
  referees: [busiestReferee, buildReferee('Kim Vale')],
  spreads: [
    { ...spread, roleGroup: 'main' },
    { ...spread, roleGroup: 'fourth' },
  ],
};

async function openFairness(fields: Partial<Fairness> = {}, items = competitions) {
  const app = new TestApp({ user: buildTestUser({ role: 'assigner' }) });
  app.server.setResult(catalogEndpoints.competitions.list, { items });
  app.server.setResult(getFairness, { ...fairness, ...fields });
  await app.launch('/fairness');
  return app;
}

test('the latest season opens first, and counts drafts only on request', async () => {
  const app = await openFairness();

  await pressControl('Count drafts', 'checkbox');

  const path = `/competitions/${competitions[1]!.id}/fairness`;
  expect(app.server.listRequests(getFairness)).toMatchObject([
    { path, query: { includeDrafts: 'false' } },
    { path, query: { includeDrafts: 'true' } },
  ]);
});

test("a row's name gives its load and most frequent teams in words", async () => {
  await openFairness();

  const name = 'Jo Quill: 3 matches, most often with Team 40 (3) and Team 1 (1)';
  expect(await screen.findByRole('button', { name })).toBeVisible();
});

test("a row opens the list of the referee's teams", async () => {
  await openFairness();

  await pressControl(/^Jo Quill/);

  expect(screen.getByText('Team 40')).toBeVisible();
});

test('another role lists only the referees who serve in it', async () => {
  await openFairness();

  await pressControl('Fourth official', 'tab');

  expect(screen.getByRole('button', { name: /^Jo Quill: 1 match/ })).toBeVisible();
  expect(screen.queryByText('Kim Vale')).toBeNull();
});

test('the heat map pages through teams that do not fit the screen', async () => {
  await openFairness();
  await pressControl('Team heat map', 'radio');
  expect(screen.getByText('T1', { includeHiddenElements: true })).toBeOnTheScreen();

  await pressControl('Next teams');

  expect(screen.queryByText('T1', { includeHiddenElements: true })).toBeNull();
});

test('the search reaches the last of 400 referees', async () => {
  await openFairness({
    referees: range(1, 401).map((number) => buildReferee(`Referee ${number}`)),
  });

  await fillField('Search referees', '400');

  expect(await screen.findByRole('button', { name: 'Referee 400: no matches' })).toBeVisible();
});

test('a competition without appointments points to the round board', async () => {
  await openFairness({ spreads: [{ ...spread, roleGroup: 'main', max: 0 }] });

  expect(await screen.findByRole('button', { name: 'Open the round board' })).toBeVisible();
});

test('a department without competitions is asked to add one', async () => {
  await openFairness({}, []);

  expect(await screen.findByRole('button', { name: 'Add a competition' })).toBeVisible();
});
