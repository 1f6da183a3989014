import { attentionEndpoints } from '@centrespot/domain/attention/endpoints';
import { countProblems } from '@centrespot/domain/attention/ranking';
import type { AssignmentAttentionItem, AttentionItem } from '@centrespot/domain/attention/types';
import { buildImportedStadium } from '@centrespot/domain/imports/catalog/new-records';
import { matchEndpoints } from '@centrespot/domain/matches/endpoints';
import { buildTestUser, KICKOFF, NOW } from '@centrespot/domain/test/builders';
import { buildTestStaffAssignment } from '@centrespot/domain/test/staff-builders';
import { userEndpoints } from '@centrespot/domain/users/endpoints';
import { screen } from '@testing-library/react-native';
import { countBy } from 'es-toolkit/array';
import { fillField, pressControl } from '../../../test/interactions';
import { buildPage, MATCH, MatchApp } from '../../../test/match-app';
import { toScopeQuery } from './match-filter';

const { listMatches } = matchEndpoints;
const { getAttention, retryFailedMail } = attentionEndpoints;
const user = buildTestUser();
const offer = buildTestStaffAssignment();

function buildItem(kind: AssignmentAttentionItem['kind']): AttentionItem {
  const { id: assignmentId, role, respondBy } = offer;
  return { id: kind, kind, dueAt: KICKOFF, match: MATCH, assignmentId, role, respondBy, user };
}

function setAttention(app: MatchApp, items: AttentionItem[]) {
  const counts = { ...countProblems([]), ...countBy(items, ({ kind }) => kind) };
  app.server.setResult(getAttention, { counts, items });
}

async function openMatches(items: AttentionItem[] = []) {
  const app = new MatchApp({ assignments: [offer] });
  setAttention(app, items);
  await app.launch('/matches');
  await screen.findByText('Harwick Town');
  return app;
}

describe('the match list', () => {
  test("names each slot's status in words", async () => {
    const app = await openMatches();
    const slot = { refereeId: user.id, fullName: user.fullName };
    const crew = [{ ...slot, role: 'main', status: 'declined' } as const];

    app.server.setResult(listMatches, buildPage([{ ...MATCH, crew }]));
    await app.announceMatchChange();

    const name = /Main referee: Declined, Assistant 1: Unfilled/;
    expect(await screen.findByRole('button', { name })).toBeVisible();
  });

  test('lists past matches newest first', async () => {
    const app = await openMatches();

    await pressControl('Past', 'radio');

    expect(app.server.listRequests(listMatches).at(-1)?.query).toEqual({ to: NOW, order: 'desc' });
  });

  test('bounds the day on which the clocks go forward by its local midnights', () => {
    expect(toScopeQuery({ kind: 'day', date: '2030-03-31' }, NOW)).toEqual({
      from: '2030-03-31T00:00:00.000Z',
      to: '2030-03-31T23:00:00.000Z',
    });
  });

  test('offers to clear a search that finds nothing', async () => {
    const app = await openMatches();
    app.server.setResult(listMatches, buildPage([]));
    await fillField('Search by team', 'Nowhere');

    await pressControl('Clear search and filters');

    expect(screen.getByLabelText('Search by team')).toHaveDisplayValue('');
  });

  test('does not show a failed load as an empty list', async () => {
    const app = new MatchApp();
    app.server.setError(listMatches, 403, { code: 'forbidden' });

    await app.launch('/matches');

    expect(await screen.findByText('This could not be loaded')).toBeVisible();
  });

  test('gives way to the set-up guide until there is a match', async () => {
    const app = new MatchApp();
    app.server.setResult(listMatches, buildPage([]));

    await app.launch('/matches');

    expect(await screen.findByText('Set up your department')).toBeVisible();
    expect(screen.queryByText('No upcoming matches')).toBeNull();
  });

  test('tells staff who denied notifications', async () => {
    const app = new MatchApp();
    app.device.pushToken = null;

    await app.launch('/matches');

    expect(await screen.findByText('Notifications are off')).toBeVisible();
  });
});

describe('Needs attention', () => {
  test('opens the picker of a declined role in one tap', async () => {
    await openMatches([buildItem('declined')]);

    await pressControl(/^Robin Marsh declined/);

    expect(await screen.findByRole('button', { name: /Jo Quill/ })).toBeVisible();
  });

  test('opens the receipts of an official who has not seen a change in one tap', async () => {
    await openMatches([buildItem('unseen_change')]);

    await pressControl(/^Robin Marsh has not seen a change/);

    expect(await screen.findByRole('button', { name: 'Send again' })).toBeVisible();
  });

  test('opens the picker for a release request in one tap', async () => {
    const app = await openMatches([buildItem('release_requested')]);
    const releaseRequest = { reason: 'Torn hamstring', requestedAt: NOW, refusedAt: null };
    app.setMatch({ assignments: [{ ...offer, status: 'accepted', releaseRequest }] });

    await pressControl(/^Robin Marsh asks to be released/);

    expect(await screen.findByRole('button', { name: /Jo Quill/ })).toBeVisible();
  });

  test('opens the picker of the first of several unfilled roles in one tap', async () => {
    await openMatches([
      {
        id: 'unfilled',
        kind: 'unfilled',
        dueAt: KICKOFF,
        match: MATCH,
        roles: ['assistant2', 'fourth'],
      },
    ]);

    await pressControl(/^2 roles are unfilled/);

    expect(await screen.findByRole('heading', { name: 'Assistant 2' })).toBeVisible();
  });

  test('opens the date field of a postponed match in one tap', async () => {
    const app = await openMatches([
      { id: 'postponed', kind: 'postponed', dueAt: null, match: MATCH },
    ]);
    app.setMatch({ status: 'postponed', postponeReason: 'Frozen pitch' });

    await pressControl(/^Postponed, with no new date/);

    expect(await screen.findByRole('button', { name: /^Kick-off date/ })).toBeVisible();
  });

  test("opens a stadium's location field in one tap", async () => {
    const stadium = buildImportedStadium(MATCH.stadiumId, { name: 'Quay Park' });
    await openMatches([{ id: 'stadium', kind: 'stadium_without_location', dueAt: null, stadium }]);

    await pressControl(/^Quay Park has no location/);

    expect(await screen.findByLabelText('Latitude and longitude')).toBeVisible();
  });

  test('saves a corrected address in the sheet of a refused mail', async () => {
    const app = await openMatches([
      { id: 'mail', kind: 'mail_failed', dueAt: NOW, user, mailError: '550 No such mailbox' },
    ]);

    await pressControl(/^E-mail to Robin Marsh was refused/);
    await fillField('E-mail address', 'corrected@example.org');
    await pressControl('Save and send');

    expect(app.server.listRequests(userEndpoints.updateUser).at(-1)).toMatchObject({
      path: `/users/${user.id}`,
      body: { email: 'corrected@example.org' },
    });
  });

  test("refers an assigner to an admin for a staff member's refused address", async () => {
    const admin = buildTestUser({ role: 'admin' });
    await openMatches([
      { id: 'mail', kind: 'mail_failed', dueAt: NOW, user: admin, mailError: null },
    ]);

    await pressControl(/^E-mail to Robin Marsh was refused/);

    expect(screen.getByText(/^Ask an admin/)).toBeVisible();
    expect(screen.queryByLabelText('E-mail address')).toBeNull();
  });

  test('drops an item that a colleague has fixed', async () => {
    const app = await openMatches([buildItem('declined')]);

    setAttention(app, []);
    await app.announceMatchChange();

    expect(await screen.findByText('Nothing needs attention')).toBeVisible();
  });

  test('lists three items until a tile is expanded', async () => {
    const kinds = ['release_requested', 'declined', 'expired', 'unseen_change'] as const;
    await openMatches(kinds.map(buildItem));
    expect(screen.queryByText('Robin Marsh has not seen a change')).toBeNull();

    await pressControl('To chase: 1');

    expect(screen.getByText('Robin Marsh has not seen a change')).toBeVisible();
  });

  test("queues a user's refused mail again", async () => {
    const app = await openMatches([
      { id: 'mail', kind: 'mail_failed', dueAt: NOW, user, mailError: '552 Mailbox full' },
    ]);

    await pressControl(/^E-mail to Robin Marsh was refused/);
    await pressControl('Try again');

    expect(app.server.listRequests(retryFailedMail)).toMatchObject([
      { path: `/users/${user.id}/retry-mail` },
    ]);
  });

  test('does not report all clear when it cannot be loaded', async () => {
    const app = new MatchApp();
    app.server.setError(getAttention, 403, { code: 'forbidden' });

    await app.launch('/matches');

    expect(await screen.findByText(/what needs attention could not be loaded/)).toBeVisible();
  });
});
