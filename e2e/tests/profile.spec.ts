import { expect } from '@playwright/test';
import { getButton, receiveCode } from '../support/actions';
import { DESK, test } from '../support/fixtures';

test('a new e-mail address takes effect with the code sent to it', async ({
  backend,
  department,
  openApp,
}) => {
  const page = await openApp(await department.createReferee(), { path: '/profile' });
  await getButton(page, 'Change e-mail address').click();
  await page.getByLabel('New e-mail address').fill('new@example.org');

  const code = await receiveCode(backend, 'new@example.org', () =>
    getButton(page, 'Send code').click(),
  );
  await page.getByLabel('One-time code').fill(code);
  await getButton(page, 'Save').click();

  await expect(page.getByText('new@example.org', { exact: true })).toBeVisible();
});

test('the address of a new calendar feed serves the accepted match', async ({
  department,
  openApp,
}) => {
  const { referee } = await department.createAcceptedAssignment({
    kickoffAt: '2030-03-09T15:00:00Z',
  });
  const page = await openApp(referee, { path: '/profile' });

  await getButton(page, /^Calendar feed/).click();
  await getButton(page, 'Create address').click();

  const { pathname } = new URL(await page.getByText(/\.ics$/).innerText());
  expect(await (await page.request.get(pathname)).text()).toContain('DTSTART:20300309T150000Z');
});

test('ending another device signs it out', async ({ department, openApp }) => {
  const referee = await department.createReferee();
  await referee.api.fetchPath('/auth/sign-out', { method: 'POST' });
  const lostPhone = await openApp(referee);
  await expect(lostPhone.getByText('No pending assignments')).toBeVisible();
  const page = await openApp(referee, { path: '/profile', viewport: DESK });

  await getButton(page, /^Signed-in devices/).click();
  await getButton(page, 'Sign out Unnamed device').click();

  await expect(getButton(lostPhone, 'Send code')).toBeVisible();
});
