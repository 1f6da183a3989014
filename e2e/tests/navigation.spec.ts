import { accountEndpoints } from '@centrespot/domain/account/endpoints';
import { MINUTE_MS } from '@centrespot/domain/common/time';
import { chromium, expect } from '@playwright/test';
import { getButton, openTab, signInWithCode, waitForServiceWorker } from '../support/actions';
import { DESK, test } from '../support/fixtures';
import { fillSlot } from '../support/matches';
import { NEXT_RELEASE_SELECTOR, startReleaseProxy } from '../support/release-proxy';

test("a mail's link opens its offer after sign-in on a device whose session has ended", async ({
  backend,
  department,
  openApp,
}) => {
  const referee = await department.createReferee();
  const firstPage = await openApp(referee);
  await expect(firstPage.getByText('No pending assignments')).toBeVisible();
  await firstPage.close();
  await department.admin.api.call(accountEndpoints.revokeUserSessions, {
    params: { id: referee.id },
  });
  await department.sendOffer(await department.createMatch(), referee);
  backend.clock.advanceBy(MINUTE_MS);
  const findLinkPath = () =>
    backend.smtp
      .listMessagesTo(referee.email)
      .at(-1)
      ?.text.match(/\/app\/assignments\/\S+/)?.[0];
  await expect.poll(findLinkPath).toBeDefined();

  const page = await firstPage.context().newPage();
  await page.goto(findLinkPath()!);
  await signInWithCode(page, backend, referee.email);

  await expect(getButton(page, 'Accept')).toBeVisible();
});

test("a start at the root has the first tab's address", async ({ department, openApp }) => {
  const page = await openApp(await department.createReferee());
  await expect(page).toHaveURL(/\/inbox$/);

  // The second start has a cached snapshot, so the navigator is part of the first render.
  await page.goto('/app/');

  await expect(page).toHaveURL(/\/inbox$/);
});

test('the side rail marks the first tab after a start at the root', async ({
  department,
  openApp,
}) => {
  const page = await openApp(department.admin, { viewport: DESK });
  const currentItem = page.getByRole('navigation').locator('[aria-current=page]');
  await expect(currentItem).toHaveAccessibleName('Matches');

  await page.goto('/app/');

  await expect(currentItem).toHaveAccessibleName('Matches');
});

test("the browser's Back retraces the side rail's tabs", async ({ department, openApp }) => {
  const page = await openApp(department.admin, { viewport: DESK });
  await openTab(page, 'Referees');
  await openTab(page, 'Catalog');
  await expect(page).toHaveURL(/\/catalog$/);

  await page.goBack();

  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Referees');
});

test("the browser's Back leaves the app from its first tab", async ({ department, openApp }) => {
  const page = await openApp(await department.createReferee());
  await openTab(page, 'History');
  await expect(page).toHaveURL(/\/history$/);
  await page.goBack();
  await expect(page.getByRole('heading', { name: 'Inbox' })).toBeVisible();

  await page.goBack();

  await expect(page).toHaveURL('about:blank');
});

test("the browser's Back retraces a detail and a tab, after a reload too", async ({
  department,
  openApp,
}) => {
  const { referee } = await department.createPendingAssignment();
  const page = await openApp(referee, { path: '/calendar' });
  await openTab(page, /^Inbox/);
  await getButton(page, /Answer by/).click();
  await expect(page).toHaveURL(/assignments/);
  await page.reload();
  await expect(getButton(page, 'Accept')).toBeVisible();

  await page.goBack();
  await expect(page.getByRole('heading', { name: 'Inbox' })).toBeVisible();
  await page.goBack();

  await expect(page.getByRole('heading', { name: 'Calendar' })).toBeVisible();
});

test("keeping an edit after the browser's Back restores the form's address", async ({
  department,
  openApp,
}) => {
  const match = await department.createMatch();
  const page = await openApp(department.admin, { path: `/matches/${match.id}` });
  await getButton(page, 'Edit match').click();
  await page.getByLabel('Round').fill('7');

  await page.goBack();
  await getButton(page, 'Keep editing').click();

  await expect(page).toHaveURL(/edit$/);
  await expect(page.getByLabel('Round')).toHaveValue('7');
});

test('a reload at desk size asks before it drops unsent picks', async ({ department, openApp }) => {
  const match = await department.createMatch();
  const referee = await department.createReferee();
  const page = await openApp(department.admin, {
    path: `/matches?selected=${match.id}`,
    viewport: DESK,
  });
  await fillSlot(page, 'Main referee', referee);
  const dialogTypes: string[] = [];
  page.on('dialog', (dialog) => {
    dialogTypes.push(dialog.type());
    return dialog.accept();
  });

  await page.reload();

  expect(dialogTypes).toEqual(['beforeunload']);
});

test('Chromium finds the app installable', async ({ backend, launchOptions }) => {
  // The contexts of `openApp` are incognito, where nothing is installable.
  const context = await chromium.launchPersistentContext('', launchOptions);
  try {
    const page = await context.newPage();
    await page.goto(`${backend.url}/app/inbox`);
    const session = await context.newCDPSession(page);

    expect(await session.send('Page.getInstallabilityErrors')).toEqual({
      installabilityErrors: [],
    });
  } finally {
    await context.close();
  }
});

test('the service worker replaces its cached release at the next visit', async ({
  backend,
  page,
}) => {
  const proxy = await startReleaseProxy(backend.url);
  try {
    await page.goto(`${proxy.url}/app/`);
    await waitForServiceWorker(page);
    proxy.publishRelease();

    const nextPage = await page.context().newPage();
    // Playwright's queries count as user input, which defers the reload, so they wait for it.
    await nextPage.goto(`${proxy.url}/app/`);
    await nextPage.waitForEvent('load');

    await expect(nextPage.locator(NEXT_RELEASE_SELECTOR)).toBeAttached();
  } finally {
    proxy.close();
  }
});
