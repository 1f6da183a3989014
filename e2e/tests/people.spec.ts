import { expect } from '@playwright/test';
import { getButton, openTab, signInWithCode } from '../support/actions';
import { DESK, test } from '../support/fixtures';
import { confirmSheet, fillFields } from '../support/people';

test('deactivating a referee signs them out and withdraws their offer', async ({
  department,
  openApp,
}) => {
  const { referee, match } = await department.createPendingAssignment();
  const refereePage = await openApp(referee);
  await expect(getButton(refereePage, /Answer by/)).toBeVisible();
  const staffPage = await openApp(department.admin, { path: '/referees', viewport: DESK });

  await getButton(staffPage, new RegExp(referee.fullName)).click();
  await getButton(staffPage, 'Deactivate account').click();
  await expect(staffPage.getByText('1 pending offer will be withdrawn')).toBeVisible();
  await confirmSheet(staffPage, 'Deactivate');

  await expect(getButton(staffPage, 'Reactivate')).toBeVisible();
  await expect(getButton(refereePage, 'Send code')).toBeVisible();
  expect((await department.getMatch(match)).assignments).toMatchObject([{ status: 'withdrawn' }]);
});

test('an admin adds an assigner, who signs in and can later be made an admin', async ({
  backend,
  department,
  openApp,
}) => {
  const adminPage = await openApp(department.admin, { path: '/profile' });
  await getButton(adminPage, /^Staff accounts/).click();
  await getButton(adminPage, 'Add staff member').click();
  await fillFields(adminPage, {
    'Full name': 'Imani Cole',
    'E-mail address': 'imani@example.org',
    Phone: '07700 900456',
  });
  await getButton(adminPage, 'Add and invite').click();
  await getButton(adminPage, /Imani Cole.*Assigner/).click();

  const assignerPage = await openApp(null);
  await signInWithCode(assignerPage, backend, 'imani@example.org');
  await openTab(assignerPage, 'Profile');
  await expect(getButton(assignerPage, 'Sign out')).toBeVisible();
  await expect(getButton(assignerPage, /^Staff accounts/)).toBeHidden();

  await getButton(adminPage, 'Edit').click();
  await adminPage.getByRole('radio', { name: 'Admin' }).click();
  await getButton(adminPage, 'Save').click();

  await expect(getButton(assignerPage, /^Staff accounts/)).toBeVisible();
});

test('the last admin cannot deactivate their own account', async ({ department, openApp }) => {
  const page = await openApp(department.admin, { path: `/staff/${department.admin.id}` });

  await getButton(page, 'Deactivate account').click();
  await getButton(page, 'Deactivate').click();

  await expect(page.getByText('The department needs at least one active admin')).toBeVisible();
});
