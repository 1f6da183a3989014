import { assignmentEndpoints } from '@centrespot/domain/assignments/endpoints';
import type { CrewRole } from '@centrespot/domain/assignments/types';
import { DAY_MS } from '@centrespot/domain/common/time';
import { syncEndpoints } from '@centrespot/domain/sync/endpoints';
import { expect } from '@playwright/test';
import {
  acceptOffer,
  getButton,
  getVisibleText,
  openTab,
  waitForServiceWorker,
} from '../support/actions';
import { test } from '../support/fixtures';

// The clock starts on Monday 4 March 2030 at 09:00.

test('Acceptance check 1: accepting fills the calendar and creates reminders', async ({
  department,
  openApp,
}) => {
  const { referee } = await department.createPendingAssignment({
    kickoffAt: '2030-03-09T15:00:00Z',
  });
  const page = await openApp(referee);

  await acceptOffer(page);

  await expect(page.getByText('No pending assignments')).toBeVisible();
  await openTab(page, 'Calendar');
  await page.getByRole('radio', { name: 'Saturday 9 March 2030, 1 match' }).click();
  await expect(getButton(page, /Sat 9 Mar 2030, 15:00/)).toBeVisible();
  const { calendar, reminders } = await referee.api.call(syncEndpoints.getSync);
  expect(calendar).toMatchObject([{ status: 'accepted' }]);
  expect(reminders).toMatchObject([
    { sendAt: '2030-03-08T15:00:00.000Z' },
    { sendAt: '2030-03-09T13:00:00.000Z' },
  ]);
});

test('Acceptance check 5: an unanswered offer leaves the Inbox and shows as expired', async ({
  backend,
  department,
  openApp,
}) => {
  const { referee, assignment } = await department.createPendingAssignment();
  backend.clock.setNow(assignment.respondBy);

  const page = await openApp(referee);

  await expect(page.getByText('No pending assignments')).toBeVisible();
  await openTab(page, 'History');
  await expect(getButton(page, /Expired$/)).toBeVisible();
});

test('Acceptance check 7: month, week and day show their events, which open the detail', async ({
  department,
  openApp,
}) => {
  const referee = await department.createReferee();
  const appointments: [string, CrewRole][] = [
    ['2030-03-04T19:45:00Z', 'main'],
    ['2030-03-06T18:00:00Z', 'assistant1'],
    ['2030-03-10T14:00:00Z', 'fourth'],
  ];
  for (const [kickoffAt, role] of appointments) {
    await department.appointReferee(await department.createMatch({ kickoffAt }), referee, role);
  }
  await department.sendOffer(
    await department.createMatch({ kickoffAt: '2030-03-08T19:00:00Z' }),
    referee,
  );
  const page = await openApp(referee, { path: '/calendar' });

  async function expectReadOnlyDetail(event: RegExp, date: string) {
    await getButton(page, event).click();
    await expect(getButton(page, 'Open in maps')).toBeVisible();
    await expect(getVisibleText(page, date)).toBeVisible();
    await expect(getButton(page, /^(Accept|Decline)$/)).toHaveCount(0);
    await getButton(page, 'Back').click();
  }

  await expect(page.getByRole('radio', { name: /, 1 match$/ })).toHaveText(['4', '6', '10']);
  await page.getByRole('radio', { name: /^Wednesday 6 March/ }).click();
  await expectReadOnlyDetail(/Wed 6 Mar 2030, 18:00.*Assistant 1/, 'Wednesday 6 March 2030');

  await page.getByRole('tab', { name: 'Week' }).click();
  await expect(getButton(page, / v /)).toHaveText([/19:45/, /18:00/, /14:00/]);
  await expectReadOnlyDetail(/Sun 10 Mar 2030, 14:00.*Fourth official/, 'Sunday 10 March 2030');

  await page.getByRole('tab', { name: 'Day' }).click();
  await getButton(page, 'Today').click();
  await expect(getButton(page, / v /)).toHaveText([/19:45 · Main referee/]);
  await expectReadOnlyDetail(/Mon 4 Mar 2030, 19:45/, 'Monday 4 March 2030');
});

test('Acceptance check 8: statistics show main 3, fourth 1 and 80%', async ({
  backend,
  department,
  openApp,
}) => {
  const { referee, assignment } = await department.createPendingAssignment();
  await referee.api.call(assignmentEndpoints.declineAssignment, {
    params: { id: assignment.id },
    body: { reason: 'Away on a course' },
  });
  for (const role of ['main', 'main', 'main', 'fourth'] as const) {
    await department.appointReferee(await department.createMatch(), referee, role);
  }
  backend.clock.advanceBy(20 * DAY_MS);

  const page = await openApp(referee, { path: '/statistics' });

  await expect(
    page.getByRole('group', { name: 'Main referee' }).getByText('3', { exact: true }),
  ).toBeVisible();
  await expect(
    page.getByRole('group', { name: 'Fourth official' }).getByText('1', { exact: true }),
  ).toBeVisible();
  await expect(page.getByText('80%')).toBeVisible();
});

test('Acceptance check 9: offline, cached data and the bar show and Accept is disabled', async ({
  department,
  openApp,
}) => {
  const { referee } = await department.createPendingAssignment();
  const page = await openApp(referee);
  await expect(getButton(page, /Answer by/)).toBeVisible();
  await waitForServiceWorker(page);

  await page.context().setOffline(true);
  await page.reload();

  await expect(getVisibleText(page, 'Offline — last updated 09:00')).toBeVisible();
  await getButton(page, /Answer by/).click();
  await expect(getButton(page, 'Accept')).toBeDisabled();
  await expect(getButton(page, 'Decline')).toBeDisabled();
  await expect(page.getByText(/Accept and Decline need a connection/)).toBeVisible();
});

test('Acceptance check 10: an unregistered address gets the message and no access', async ({
  backend,
  openApp,
}) => {
  const page = await openApp(null, { path: '/inbox' });

  await page.getByLabel('E-mail address').fill('stranger@example.org');
  await getButton(page, 'Send code').click();

  await expect(page.getByText('Account not registered with the referee department')).toBeVisible();
  await expect(page.getByLabel('One-time code')).toBeHidden();
  await expect(page.getByRole('navigation')).toBeHidden();
  expect(backend.smtp.messages).toEqual([]);
});
