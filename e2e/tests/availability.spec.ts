import { SATURDAY } from '@centrespot/server/test/rounds';
import { expect } from '@playwright/test';
import { getButton, openTab } from '../support/actions';
import { test } from '../support/fixtures';

test('a referee who blocks the day of a held match is told so, and asks for release', async ({
  department,
  openApp,
}) => {
  const { referee, match } = await department.createAcceptedAssignment({
    kickoffAt: `${SATURDAY}T15:00:00.000Z`,
  });
  const page = await openApp(referee);
  await openTab(page, 'Calendar');
  await getButton(page, 'Availability').click();

  await page.getByRole('radio', { name: 'Saturday 9 March 2030, Available' }).click();
  await getButton(page, 'Block Sat 9 Mar').click();
  await expect(page.getByText('You still have a match in a blocked time')).toBeVisible();
  await getButton(page, /^Request release/).click();
  await page.getByLabel('Reason').fill('I have an exam that day.');
  await getButton(page, 'Send request').click();

  await expect(page.getByRole('status').getByText('Release requested')).toBeVisible();
  expect((await department.getMatch(match)).assignments).toMatchObject([
    { status: 'accepted', releaseRequest: { reason: 'I have an exam that day.' } },
  ]);
});
