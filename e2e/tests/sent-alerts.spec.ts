import { expect } from '@playwright/test';
import { getButton } from '../support/actions';
import { DESK, test } from '../support/fixtures';
import { confirmSheet, fillFields } from '../support/people';

test('an alert reaches its category, and staff see who has read it', async ({
  department,
  openApp,
}) => {
  const reader = await department.createReferee({ fullName: 'Noor Haddad', category: 'first' });
  await department.createReferee({ fullName: 'Owen Pryce', category: 'first' });
  await department.createReferee({ category: 'regional' });
  const refereePage = await openApp(reader);
  await expect(refereePage.getByText('No pending assignments')).toBeVisible();
  const staffPage = await openApp(department.admin, { path: '/sent-alerts', viewport: DESK });

  await getButton(staffPage, 'Send alert').click();
  await fillFields(staffPage, { Title: 'Fitness test moved', Message: 'It is now on Sunday.' });
  await staffPage.getByRole('radio', { name: 'First' }).click();
  await getButton(staffPage, 'Review and send').click();
  await confirmSheet(staffPage, 'Send now');
  await expect(getButton(staffPage, /Fitness test moved.*0 of 2 read/)).toBeVisible();

  const unreadCard = getButton(refereePage, /Fitness test moved.*Unread/);
  await expect(unreadCard).toBeVisible();
  await getButton(refereePage, 'Alerts, 1 unread').press('Enter');
  await expect(refereePage.getByRole('heading', { name: 'Alerts', exact: true })).toBeVisible();
  await unreadCard.click();

  await expect(getButton(staffPage, /Fitness test moved.*1 of 2 read/)).toBeVisible();
  await expect(getButton(staffPage, /^Noor Haddad Read/)).toBeVisible();
  await expect(getButton(staffPage, 'Owen Pryce Not read')).toBeVisible();
});
