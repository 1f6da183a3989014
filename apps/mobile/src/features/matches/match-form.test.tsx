import { catalogEndpoints } from '@centrespot/domain/catalog/endpoints';
import { buildTeam } from '@centrespot/domain/catalog/records';
import { matchEndpoints } from '@centrespot/domain/matches/endpoints';
import { createTestId } from '@centrespot/domain/test/builders';
import { screen } from '@testing-library/react-native';
import { REQUEST_TIMEOUT_MS } from '@/shared/api/http';
import { fillField, pressControl } from '../../../test/interactions';
import { MATCH, MatchApp, MOOR_LANE_ID, TEAMS } from '../../../test/match-app';

const { createMatch, previewMatchEdit, updateMatch } = matchEndpoints;
const NOTES_LABEL = 'Notes for the crew (optional)';
const EMPTY_PREVIEW = { notifiedReferees: [], warnings: [] };

async function selectOption(label: string, option: string) {
  await pressControl(new RegExp(`^${label}: `));
  await pressControl(new RegExp(option), 'radio');
}

async function openEditForm() {
  const app = new MatchApp();
  app.server.setResult(previewMatchEdit, EMPTY_PREVIEW);
  app.server.setResult(updateMatch, MATCH);
  await app.launch(`/matches/${MATCH.id}/edit`);
  return app;
}

test('the only competition is preselected', async () => {
  await new MatchApp().launch('/matches/new');

  const name = `Competition: ${MATCH.competition.name}`;
  expect(await screen.findByRole('button', { name })).toBeVisible();
});

test('the stadium follows the home team', async () => {
  await new MatchApp().launch('/matches/new');

  await selectOption('Home team', 'Harwick Town');
  expect(screen.getByRole('button', { name: 'Stadium: Quay Park' })).toBeVisible();
  await selectOption('Home team', 'Eastmoor Rovers');

  expect(screen.getByRole('button', { name: 'Stadium: Moor Lane' })).toBeVisible();
});

test('a stadium that was chosen first stays when the home team is chosen', async () => {
  await new MatchApp().launch('/matches/new');

  await selectOption('Stadium', 'Moor Lane');
  await selectOption('Home team', 'Harwick Town');

  expect(screen.getByRole('button', { name: 'Stadium: Moor Lane' })).toBeVisible();
});

test('a missing team is added and selected without leaving the form', async () => {
  const app = new MatchApp();
  const team = buildTeam(createTestId(), { name: 'Fenby United', shortName: 'Fenby' });
  await app.launch('/matches/new');
  await pressControl('Add a new away team');
  app.server.setResult(catalogEndpoints.teams.create, team);
  app.server.setResult(catalogEndpoints.teams.list, { items: [...TEAMS, team] });

  await fillField('Name', team.name);
  await fillField('Short name', team.shortName);
  await pressControl('Save');

  expect(await screen.findByRole('button', { name: 'Away team: Fenby United' })).toBeVisible();
});

test('an incomplete match is not sent', async () => {
  const app = new MatchApp();
  await app.launch('/matches/new');

  await pressControl('Save and choose crew');

  expect(await screen.findByText('Choose a date and a time')).toBeVisible();
  expect(app.server.listRequests(createMatch)).toEqual([]);
});

test('an edit that notifies the crew waits for a confirmation that names them', async () => {
  const app = await openEditForm();
  const notifiedReferees = [{ refereeId: createTestId(), fullName: 'Robin Marsh' }];
  app.server.setResult(previewMatchEdit, { notifiedReferees, warnings: [] });

  await selectOption('Stadium', 'Moor Lane');
  await pressControl('Save changes');

  expect(await screen.findByText('Robin Marsh')).toBeVisible();
  expect(app.server.listRequests(updateMatch)).toEqual([]);
});

test("a stale edit keeps what was typed and leaves a colleague's change alone", async () => {
  const app = await openEditForm();
  await fillField(NOTES_LABEL, 'Use gate 4');
  app.setMatch({ version: 2, stadiumId: MOOR_LANE_ID });
  app.server.setError(previewMatchEdit, 409, { code: 'match_changed' });
  await pressControl('Save changes');

  await pressControl('See their changes');
  expect(screen.getByText('Now: Moor Lane')).toBeVisible();
  await pressControl('Continue editing');
  app.server.setResult(previewMatchEdit, EMPTY_PREVIEW);
  await pressControl('Save changes');

  await app.advanceTime(0);
  const sentBodies = app.server.listRequests(updateMatch).map(({ body }) => body);
  expect(sentBodies).toEqual([{ notes: 'Use gate 4', version: 2 }]);
});

test('a field that a colleague has changed too is named before it can be overwritten', async () => {
  const app = await openEditForm();
  await fillField(NOTES_LABEL, 'Use gate 4');

  app.setMatch({ version: 2, notes: 'Use gate 7' });
  await app.announceMatchChange();
  await pressControl('See their changes');

  expect(screen.getByText('You both changed: Notes for the crew')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Save changes' })).toBeNull();
});

describe('a save that timed out', () => {
  let app: MatchApp;

  beforeEach(async () => {
    app = await openEditForm();
    app.server.setUnresponsive(updateMatch);
    await fillField(NOTES_LABEL, 'Use gate 4');
    await pressControl('Save changes');
    await app.advanceTime(REQUEST_TIMEOUT_MS);
  });

  test('closes the form once the match shows that it took effect', async () => {
    app.setMatch({ version: 2, notes: 'Use gate 4' });

    await app.announceMatchChange();

    expect(await screen.findByText('Match updated')).toBeVisible();
    expect(screen.queryByLabelText(NOTES_LABEL)).toBeNull();
  });

  test('is confirmed by the version conflict of its retry', async () => {
    app.setMatch({ version: 2, notes: 'Use gate 4' });
    app.server.setError(previewMatchEdit, 409, { code: 'match_changed' });

    await pressControl('Save changes');

    expect(await screen.findByText('Match updated')).toBeVisible();
  });

  test('becomes the base of what was typed after it', async () => {
    await fillField(NOTES_LABEL, 'Use gate 5');
    app.setMatch({ version: 2, notes: 'Use gate 4' });
    await app.announceMatchChange();
    await screen.findByText('Match updated');

    await pressControl('Save changes');

    const lastRequest = app.server.listRequests(previewMatchEdit).at(-1);
    expect(lastRequest?.body).toEqual({ notes: 'Use gate 5', version: 2 });
  });

  test("is not confirmed by a colleague's change", async () => {
    app.setMatch({ version: 2, notes: 'Use gate 7' });

    await app.announceMatchChange();

    expect(await screen.findByText('A colleague has changed this match')).toBeVisible();
  });
});

test('a cancelled match cannot be saved', async () => {
  await new MatchApp({ status: 'cancelled' }).launch(`/matches/${MATCH.id}/edit`);

  expect(await screen.findByText('This match can no longer be edited')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Save changes' })).toBeNull();
});
