import { accountEndpoints } from '@centrespot/domain/account/endpoints';
import type { RefereeAssignment } from '@centrespot/domain/assignments/types';
import { timelineEndpoints } from '@centrespot/domain/audit/endpoints';
import { catalogEndpoints } from '@centrespot/domain/catalog/endpoints';
import { buildTeam } from '@centrespot/domain/catalog/records';
import { SECOND_MS } from '@centrespot/domain/common/time';
import {
  buildTestRefereeAssignment,
  buildTestUser,
  createTestId,
} from '@centrespot/domain/test/builders';
import { userEndpoints } from '@centrespot/domain/users/endpoints';
import type { User, UserRole } from '@centrespot/domain/users/types';
import { screen } from '@testing-library/react-native';
import { fillField, pressControl } from '../../../test/interactions';
import { TestApp } from '../../../test/test-app';

const { createUser, getUser, listUpcomingAssignments, listUsers, updateUser } = userEndpoints;
const referee = buildTestUser({ fullName: 'Noor Haddad' });
const refereePath = `/referees/${referee.id}`;
const team = buildTeam(createTestId(), { name: 'Harwick Town', shortName: 'Harwick' });
const acceptedAssignment = buildTestRefereeAssignment({ status: 'accepted' });

function createApp({
  role = 'assigner',
  person = referee,
  assignments = [],
}: { role?: UserRole; person?: User; assignments?: RefereeAssignment[] } = {}) {
  const app = new TestApp({ user: buildTestUser({ role }) });
  app.server.setResult(catalogEndpoints.teams.list, { items: [team] });
  app.server.setResult(timelineEndpoints.getUserTimeline, { items: [], nextCursor: null });
  app.server.setResult(listUsers, { items: [person], nextCursor: null });
  app.server.setResult(listUpcomingAssignments, { assignments });
  app.server.setResult(getUser, person);
  return app;
}

function listUpdateBodies(app: TestApp) {
  // The endpoint path also matches `/users/me`, to which the app uploads its push token.
  const requests = app.server
    .listRequests(updateUser)
    .filter(({ path }) => path.endsWith(referee.id));
  return requests.map(({ body }) => body);
}

async function fillContactFields() {
  await fillField('Full name', 'Noor Haddad');
  await fillField('E-mail address', 'Noor@Example.org');
  await fillField('Phone', '07700 900123');
}

test('the search and the filters are sent to the server', async () => {
  const app = createApp();
  await app.launch('/referees');

  await pressControl('Status: Active and deactivated');
  await pressControl('Deactivated', 'radio');
  await fillField('Name, e-mail or licence', 'haddad ');
  await app.advanceTime(SECOND_MS);

  expect(app.server.listRequests(listUsers).at(-1)?.query).toEqual({
    role: 'referee',
    active: 'false',
    search: 'haddad',
  });
});

test('registering sends a national phone number as E.164', async () => {
  const app = createApp();
  await app.launch('/referees/new');

  await fillContactFields();
  await pressControl('Register and invite');

  expect(app.server.listRequests(createUser)).toMatchObject([
    { body: { role: 'referee', phone: '+447700900123' } },
  ]);
});

test('a licence number in use is reported beside its field', async () => {
  const app = createApp();
  app.server.setError(createUser, 409, {
    code: 'duplicate',
    fields: { licenceNo: 'Licence taken' },
  });
  await app.launch('/referees/new');

  await fillContactFields();
  await fillField('Licence number', 'L-1');
  await pressControl('Register and invite');

  expect(await screen.findByText('Licence taken')).toBeVisible();
  expect(screen.getByLabelText('Licence number')).toHaveProp('aria-invalid', true);
});

test('the eligibility section saves duties, home location and excluded teams', async () => {
  const app = createApp();
  await app.launch(`${refereePath}/edit`);

  await pressControl(/^Eligibility/);
  await pressControl('Referee', 'checkbox');
  await fillField('Home location', '53.43, -2.96');
  await pressControl('Add team');
  await pressControl('Harwick Town', 'radio');
  await pressControl('Save');

  expect(listUpdateBodies(app)).toEqual([
    { duties: ['assistant'], homeLat: 53.43, homeLng: -2.96, excludedTeamIds: [team.id] },
  ]);
});

test('an edit does not undo a change that arrived while the form was open', async () => {
  const app = createApp();
  await app.launch(`${refereePath}/edit`);
  await fillField('Full name', 'Noor Haddad-Price');

  app.server.setResult(getUser, { ...referee, phone: '+447700900999' });
  await app.emitPushEvent({ type: 'invalidate', topic: 'users' });
  await app.advanceTime(SECOND_MS);
  await pressControl('Save');

  expect(listUpdateBodies(app)).toEqual([{ fullName: 'Noor Haddad-Price' }]);
});

test('deactivation lists the accepted matches and withdraws them by default', async () => {
  const app = createApp({ assignments: [acceptedAssignment] });
  await app.launch(refereePath);

  await pressControl('Deactivate account');
  expect(await screen.findByText('Harwick Town v Eastmoor Rovers')).toBeVisible();
  await pressControl('Deactivate');

  expect(listUpdateBodies(app)).toEqual([{ active: false, withdrawAccepted: true }]);
});

test('deactivation keeps the accepted matches when the checkbox is cleared', async () => {
  const app = createApp({ assignments: [acceptedAssignment] });
  await app.launch(refereePath);

  await pressControl('Deactivate account');
  await pressControl('Also withdraw 1 accepted match', 'checkbox');
  await pressControl('Deactivate');

  expect(listUpdateBodies(app)).toEqual([{ active: false, withdrawAccepted: false }]);
});

test('deactivation cannot be confirmed until the upcoming matches have loaded', async () => {
  const app = createApp();
  app.server.setUnresponsive(listUpcomingAssignments);
  await app.launch(refereePath);

  await pressControl('Deactivate account');

  expect(screen.getByRole('button', { name: 'Deactivate' })).toBeDisabled();
});

test('anonymising requires an acknowledgement', async () => {
  const app = createApp({ role: 'admin', person: { ...referee, active: false } });
  await app.launch(refereePath);

  await pressControl(/^Anonymise account/);
  expect(screen.getByRole('button', { name: 'Anonymise' })).toBeDisabled();
  await pressControl('I understand that this cannot be undone', 'checkbox');
  await pressControl('Anonymise');

  expect(app.server.listRequests(accountEndpoints.anonymiseUser)).toHaveLength(1);
});

test('an assigner can reactivate a referee but not anonymise one', async () => {
  await createApp({ person: { ...referee, active: false } }).launch(refereePath);

  expect(await screen.findByRole('button', { name: 'Reactivate' })).toBeVisible();
  expect(screen.queryByText('Anonymise account')).toBeNull();
});

test('an assigner sees a staff account without the controls that manage it', async () => {
  await createApp({ person: { ...referee, role: 'admin' } }).launch(refereePath);

  expect(await screen.findByRole('heading', { name: 'Noor Haddad' })).toBeVisible();
  expect(screen.queryByRole('button', { name: /^(Edit|Deactivate account)$/ })).toBeNull();
});

test('an assigner who opens the staff accounts lands on Matches', async () => {
  await createApp().launch('/staff');

  expect(await screen.findByRole('heading', { name: 'Matches' })).toBeVisible();
});

test('a link to an unknown account says that it does not exist', async () => {
  const app = createApp();
  app.server.setError(getUser, 404, { code: 'not_found' });

  await app.launch(refereePath);

  expect(await screen.findByText('This account does not exist')).toBeVisible();
});

test('a category can be cleared', async () => {
  const app = createApp({ person: { ...referee, category: 'first' } });
  await app.launch(`${refereePath}/edit`);

  await pressControl('None', 'radio');
  await pressControl('Save');

  expect(listUpdateBodies(app)).toEqual([{ category: null }]);
});
