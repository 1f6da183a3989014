import { expect } from '@playwright/test';
import { getButton, openTab } from '../support/actions';
import { test } from '../support/fixtures';

const REFEREE_COUNT = 40;

test('a list that was covered by other screens still renders only the rows in view', async ({
  department,
  openApp,
}) => {
  await Promise.all(Array.from({ length: REFEREE_COUNT }, () => department.createReferee()));
  const page = await openApp(department.admin, { path: '/referees' });
  const rows = getButton(page, /@example\.org/);

  await rows.first().click();
  await getButton(page, 'Back').click();
  await openTab(page, 'Profile');
  await openTab(page, 'Referees');

  await expect(getButton(page, /Referee 001/)).toBeInViewport();
  expect(await rows.count()).toBeLessThan(REFEREE_COUNT / 2);
});

test('a search in a scrolled list shows its first result', async ({ department, openApp }) => {
  await Promise.all(Array.from({ length: REFEREE_COUNT }, () => department.createReferee()));
  const page = await openApp(department.admin, { path: '/referees' });
  await getButton(page, /Referee 001/).hover();
  await page.mouse.wheel(0, 1500);
  await expect(getButton(page, /Referee 001/)).not.toBeInViewport();

  await page.getByLabel('Name, e-mail or licence').fill('Referee 0');

  await expect(getButton(page, /Referee 001/)).toBeInViewport();
});

test('the rows of new results are in the focus order from top to bottom', async ({
  department,
  openApp,
}) => {
  await Promise.all(Array.from({ length: 3 }, () => department.createReferee()));
  const page = await openApp(department.admin, { path: '/referees' });
  const rows = getButton(page, /@example\.org/);
  await page.getByLabel('Name, e-mail or licence').fill('Referee 003');
  await expect(rows).toHaveCount(1);

  await page.getByLabel('Name, e-mail or licence').clear();

  await expect(rows).toHaveText([/Referee 001/, /Referee 002/, /Referee 003/]);
});
