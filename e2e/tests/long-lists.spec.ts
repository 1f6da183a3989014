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
