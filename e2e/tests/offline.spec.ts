import { DAY_MS } from '@centrespot/domain/common/time';
import { expect } from '@playwright/test';
import {
  acceptOffer,
  getButton,
  getVisibleText,
  openTab,
  waitForServiceWorker,
} from '../support/actions';
import { test } from '../support/fixtures';

test('calendar, history, a detail and statistics open after a cold start without the server', async ({
  backend,
  department,
  openApp,
}) => {
  const { referee } = await department.createAcceptedAssignment({
    kickoffAt: '2030-03-05T19:00:00Z',
  });
  backend.clock.advanceBy(2 * DAY_MS);
  const firstPage = await openApp(referee);
  await expect(firstPage.getByText('No pending assignments')).toBeVisible();
  await waitForServiceWorker(firstPage);
  await firstPage.close();
  await backend.stopServer();

  const page = await firstPage.context().newPage();
  await page.goto('/app/calendar');

  await expect(getVisibleText(page, /^Offline — last updated/)).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Tuesday 5 March 2030, 1 match' })).toBeVisible();
  await openTab(page, 'Statistics');
  await expect(page.getByText('100%')).toBeVisible();
  await openTab(page, 'History');
  await getButton(page, /Completed$/).click();
  await expect(page.getByText('1 Quay Road, Harwick')).toBeVisible();
});

test('the app recovers by itself when the server returns', async ({
  backend,
  department,
  openApp,
}) => {
  const referee = await department.createReferee();
  const page = await openApp(referee);
  await expect(page.getByText('No pending assignments')).toBeVisible();
  await waitForServiceWorker(page);
  await backend.stopServer();
  await expect(getVisibleText(page, /^Offline/)).toBeVisible();

  await backend.startServer();
  await department.sendOffer(await department.createMatch(), referee);

  await expect(getVisibleText(page, /^Offline/)).toBeHidden();
  await acceptOffer(page);
});
