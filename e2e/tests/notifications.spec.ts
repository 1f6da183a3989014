import { addDuration, HOUR_MS } from '@centrespot/domain/common/time';
import { profileEndpoints } from '@centrespot/domain/users/endpoints';
import { expect } from '@playwright/test';
import { getButton, listNotificationTitles, waitForServiceWorker } from '../support/actions';
import { test } from '../support/fixtures';

/** No automation API clicks a system notification, so the worker is sent the resulting event. */
const CLICK_NOTIFICATION_SCRIPT = `self.registration.getNotifications().then(([notification]) => {
  const event = new NotificationEvent('notificationclick', { notification });
  event.waitUntil = (promise) => promise.catch(() => undefined);
  self.dispatchEvent(event);
})`;

test('clicking a notification opens its assignment', async ({ department, openApp }) => {
  const referee = await department.createReferee();
  const page = await openApp(referee, { path: '/statistics' });
  await waitForServiceWorker(page);
  const offer = await department.sendOffer(await department.createMatch(), referee);
  await expect.poll(() => listNotificationTitles(page)).toEqual(['New assignment']);

  await page.context().serviceWorkers()[0]!.evaluate(CLICK_NOTIFICATION_SCRIPT);

  await expect(page).toHaveURL(`/app/assignments/${offer.id}`);
  await expect(getButton(page, 'Accept')).toBeVisible();
});

test('a reminder is displayed when it falls due', async ({ backend, department, openApp }) => {
  const { referee, match } = await department.createAcceptedAssignment();
  const page = await openApp(referee);
  await waitForServiceWorker(page);

  backend.clock.setNow(addDuration(match.kickoffAt, -24 * HOUR_MS));

  await expect.poll(() => listNotificationTitles(page)).toContain('Match reminder');
});

test('the push token reaches the server', async ({ department, openApp }) => {
  const referee = await department.createReferee();

  await openApp(referee);

  await expect
    .poll(() => referee.api.call(profileEndpoints.getProfile))
    .toMatchObject({ pushToken: expect.any(String) });
});

test('seven tabs share one stream and all receive an offer', async ({ department, openApp }) => {
  const referee = await department.createReferee();
  const pages = [await openApp(referee)];
  while (pages.length < 7) {
    const page = await pages[0]!.context().newPage();
    await page.goto('/app/inbox');
    await expect(page.getByText('No pending assignments')).toBeVisible();
    pages.push(page);
  }

  await department.sendOffer(await department.createMatch(), referee);

  for (const page of pages) await expect(getButton(page, /Answer by/)).toBeVisible();
});
