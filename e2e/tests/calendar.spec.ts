import { expect } from '@playwright/test';
import { acceptOffer, getButton, openTab } from '../support/actions';
import { test } from '../support/fixtures';

test('a match at 23:30 on 31 December at UTC−5 is on that day on every screen', async ({
  backend,
  department,
  openApp,
}) => {
  const { referee } = await department.createPendingAssignment({
    kickoffAt: '2031-01-01T04:30:00Z',
  });
  const options = { timezoneId: 'America/Lima' };
  const inboxPage = await openApp(referee, options);
  await acceptOffer(inboxPage, /Tue 31 Dec 2030, 23:30/);
  await inboxPage.close();

  backend.clock.setNow('2031-01-02T12:00:00Z');
  const page = await openApp(referee, { ...options, path: '/calendar' });

  await expect(
    page.getByRole('radio', { name: 'Tuesday 31 December 2030, 1 match' }),
  ).toBeVisible();
  await openTab(page, 'History');
  await getButton(page, /^Year/).click();
  await page.getByRole('dialog').getByRole('radio', { name: '2030' }).click();
  await expect(getButton(page, /Tue 31 Dec 2030, 23:30.*Completed/)).toBeVisible();
  await openTab(page, 'Statistics');
  await expect(page.getByRole('img', { name: 'December 2030: 1 match' })).toBeVisible();
});

test('the week view keeps its days when Santiago skips midnight', async ({
  backend,
  department,
  openApp,
}) => {
  // On Sunday 8 September 2030 the clocks go from 00:00 to 01:00.
  const { referee } = await department.createAcceptedAssignment({
    kickoffAt: '2030-09-08T18:00:00Z',
  });
  backend.clock.setNow('2030-09-08T12:00:00Z');
  const page = await openApp(referee, { timezoneId: 'America/Santiago', path: '/calendar' });

  await page.getByRole('tab', { name: 'Week' }).click();

  await expect(page.getByText('2 Sep – 8 Sep 2030')).toBeVisible();
  await expect(getButton(page, /Sun 8 Sep 2030, 15:00/)).toBeVisible();
});

test("the week starts where the browser's locale starts it", async ({ department, openApp }) => {
  const page = await openApp(await department.createReferee(), {
    locale: 'en-US',
    path: '/calendar',
  });

  await page.getByRole('tab', { name: 'Week' }).click();

  await expect(page.getByText('3 Mar – 9 Mar 2030')).toBeVisible();
});

test('a swipe moves to the next day without opening the event beneath it', async ({
  department,
  openApp,
}) => {
  const { referee } = await department.createAcceptedAssignment({
    kickoffAt: '2030-03-04T15:00:00Z',
  });
  const page = await openApp(referee, { path: '/calendar' });
  await page.getByRole('tab', { name: 'Day' }).click();
  const { x, y, width, height } = (await getButton(
    page,
    /Mon 4 Mar 2030, 15:00.*Accepted$/,
  ).boundingBox())!;

  await page.mouse.move(x + width - 10, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + 10, y + height / 2, { steps: 10 });
  await page.mouse.up();

  await expect(page.getByText('Tue 5 Mar 2030')).toBeVisible();
  await expect(page).toHaveURL(/calendar$/);
});
