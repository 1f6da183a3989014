import { syncEndpoints } from '@centrespot/domain/sync/endpoints';
import { expect } from '@playwright/test';
import {
  getButton,
  listNotificationTitles,
  openTab,
  waitForServiceWorker,
} from '../support/actions';
import { DESK, test } from '../support/fixtures';
import { fillSlot, getSlot, pickCandidate } from '../support/matches';

test('Acceptance check 2: a decline needs a full reason, and staff can then reassign', async ({
  department,
  openApp,
}) => {
  const { referee, match } = await department.createPendingAssignment();
  const staffPage = await openApp(department.admin, { path: `/matches/${match.id}` });
  const page = await openApp(referee);
  await getButton(page, /Answer by/).click();
  await getButton(page, 'Decline').click();

  await page.getByLabel('Reason').fill('Busy.');
  await getButton(page, 'Decline match').click();
  await expect(page.getByText('Write at least 10 characters')).toBeVisible();
  expect((await department.getMatch(match)).assignments).toMatchObject([{ status: 'pending' }]);

  await page.getByLabel('Reason').fill('Away at a conference');
  await getButton(page, 'Decline match').click();
  await expect(getButton(staffPage, 'Reassign: Main referee')).toBeVisible();
  await expect(getSlot(staffPage, 'Main referee')).toContainText('Away at a conference');
  expect((await department.getMatch(match)).assignments).toMatchObject([{ status: 'declined' }]);
});

test('Acceptance check 3: each referee of a crew of four gets a push and an Inbox card', async ({
  department,
  openApp,
}) => {
  const officials = [];
  for (const role of ['Main referee', 'Assistant 1', 'Assistant 2', 'Fourth official']) {
    const referee = await department.createReferee();
    const page = await openApp(referee);
    await waitForServiceWorker(page);
    officials.push({ role, referee, page });
  }
  await department.createMatch();
  const staffPage = await openApp(department.admin, { viewport: DESK });
  await getButton(staffPage, /Main referee: Unfilled/).click();

  for (const { role, referee } of officials) await fillSlot(staffPage, role, referee);
  await getButton(staffPage, 'Send 4 offers').click();

  for (const { role, page } of officials) {
    await expect.poll(() => listNotificationTitles(page)).toEqual(['New assignment']);
    await expect(getButton(page, new RegExp(`${role}, Answer by`))).toBeVisible();
  }
});

test('Acceptance check 4: a new kick-off is pushed, shows a banner and moves the reminders', async ({
  department,
  openApp,
}) => {
  const { referee, match } = await department.createAcceptedAssignment({
    kickoffAt: '2030-03-09T15:00:00.000Z',
  });
  const page = await openApp(referee);
  await waitForServiceWorker(page);
  const staffPage = await openApp(department.admin, { path: `/matches/${match.id}` });

  await getButton(staffPage, 'Edit match').click();
  await staffPage.getByLabel('Kick-off time').fill('17:30');
  await getButton(staffPage, 'Save changes').click();
  await expect(staffPage.getByRole('dialog')).toContainText(referee.fullName);
  await getButton(staffPage, 'Save and notify').click();
  await expect(staffPage.getByText('Has not seen the new kick-off')).toBeVisible();

  await expect.poll(() => listNotificationTitles(page)).toContain('New kick-off time');
  await getButton(page, /17:30.*Changed/).click();
  await expect(page.getByText('Kick-off time changed')).toBeVisible();
  await expect(staffPage.getByText('Has not seen the new kick-off')).toBeHidden();
  const { reminders = [] } = await referee.api.call(syncEndpoints.getSync, { query: {} });
  expect(reminders.map(({ sendAt }) => sendAt).sort()).toEqual([
    '2030-03-08T17:30:00.000Z',
    '2030-03-09T15:30:00.000Z',
  ]);
});

test('Acceptance check 6: a match two hours after another warns of the clash', async ({
  department,
  openApp,
}) => {
  const { referee } = await department.createAcceptedAssignment({
    kickoffAt: '2030-03-09T16:00:00.000Z',
  });
  const match = await department.createMatch({ kickoffAt: '2030-03-09T18:00:00.000Z' });
  const page = await openApp(department.admin, { path: `/matches/${match.id}` });
  const expectedWarning = 'Clashes with another match on Sat 9 Mar, 16:00';

  await getButton(page, 'Choose: Main referee').click();
  await expect(page.getByRole('dialog')).toContainText(expectedWarning);
  await pickCandidate(page, referee);
  await getButton(page, 'Send 1 offer').click();
  await expect(page.getByRole('dialog')).toContainText(expectedWarning);
  expect((await department.getMatch(match)).assignments).toEqual([]);

  await getButton(page, 'Send anyway').click();
  await expect(getSlot(page, 'Main referee')).toContainText('Pending');
  await expect(page.getByText(`Warning overridden for ${referee.fullName}`)).toBeVisible();
});

test('Acceptance check 11: a cancelled match leaves the Calendar and shows in History', async ({
  department,
  openApp,
}) => {
  const { referee, match } = await department.createAcceptedAssignment({
    kickoffAt: '2030-03-09T15:00:00.000Z',
  });
  const page = await openApp(referee, { path: '/calendar' });
  await expect(page.getByLabel('Saturday 9 March 2030, 1 match')).toBeVisible();
  const staffPage = await openApp(department.admin, { path: `/matches/${match.id}` });

  await getButton(staffPage, 'Cancel match').click();
  await staffPage.getByLabel('Reason').fill('Waterlogged pitch');
  await getButton(staffPage, 'Cancel the match').click();

  await expect(getSlot(staffPage, 'Main referee')).toContainText('Withdrawn');
  await expect(page.getByLabel('Saturday 9 March 2030, No matches')).toBeVisible();
  await openTab(page, 'History');
  await expect(getButton(page, /Main referee, Cancelled$/)).toBeVisible();
});
