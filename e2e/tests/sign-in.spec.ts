import { expect } from '@playwright/test';
import {
  getButton,
  getVisibleText,
  signInWithCode,
  signOut,
  waitForServiceWorker,
} from '../support/actions';
import { test } from '../support/fixtures';

test('a link opens its assignment after sign-in', async ({ backend, department, openApp }) => {
  const { referee, assignment } = await department.createPendingAssignment();
  const page = await openApp(null, { path: `/assignments/${assignment.id}` });

  await signInWithCode(page, backend, referee.email);

  await expect(getButton(page, 'Accept')).toBeVisible();
});

test('a referee who opens a staff link lands in the Inbox', async ({ department, openApp }) => {
  const page = await openApp(await department.createReferee(), { path: '/matches/new' });

  await expect(page.getByRole('heading', { name: 'Inbox' })).toBeVisible();
});

test('the next user sees nothing of the previous one, offline too', async ({
  backend,
  department,
  openApp,
}) => {
  const homeTeam = await department.createTeam({ name: 'Harwick Town' });
  const { referee } = await department.createPendingAssignment({ homeTeamId: homeTeam.id });
  const nextReferee = await department.createReferee();
  const page = await openApp(referee);
  await expect(getVisibleText(page, 'Harwick Town')).toBeVisible();
  await waitForServiceWorker(page);
  await signOut(page);
  await signInWithCode(page, backend, nextReferee.email);
  await expect(page.getByText('No pending assignments')).toBeVisible();

  await backend.stopServer();
  await page.reload();

  await expect(getVisibleText(page, /^Offline — last updated/)).toBeVisible();
  await expect(page.getByText('No pending assignments')).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain('Harwick Town');
});
