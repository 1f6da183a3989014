import { extractCode } from '@centrespot/server/test/recording-mailer';
import { expect, type Locator, type Page } from '@playwright/test';
import type { Backend } from './backend';

export function getButton(scope: Page | Locator, name: string | RegExp) {
  return scope.getByRole('button', { name, exact: true });
}

/** Leaves out the inactive tabs and covered screens, which stay mounted. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true });
}

export async function openTab(page: Page, name: string | RegExp) {
  await getButton(page.getByRole('navigation'), name).click();
}

/** Runs `requestCode`, and returns the code from the mail that it causes. */
export async function receiveCode(
  backend: Backend,
  email: string,
  requestCode: () => Promise<void>,
) {
  const listCodeMails = () =>
    backend.smtp.listMessagesTo(email).filter(({ text }) => /\b\d{6}\b/.test(text));
  const previousCount = listCodeMails().length;
  await requestCode();
  await expect.poll(() => listCodeMails().length).toBeGreaterThan(previousCount);
  return extractCode(listCodeMails().at(-1)?.text);
}

export async function signInWithCode(page: Page, backend: Backend, email: string) {
  await page.getByLabel('E-mail address').fill(email);
  const code = await receiveCode(backend, email, () => getButton(page, 'Send code').click());
  await page.getByLabel('One-time code').fill(code);
  await getButton(page, 'Sign in').click();
  await expect(page.getByLabel('One-time code')).toBeHidden();
}

export async function signOut(page: Page) {
  await openTab(page, 'Profile');
  await getButton(page, 'Sign out').click();
  await getButton(page.getByRole('dialog'), 'Sign out').click();
}

/** Accepts the Inbox card whose name matches `card`. */
export async function acceptOffer(page: Page, card: RegExp = /Answer by/) {
  await getButton(page, card).click();
  await getButton(page, 'Accept').click();
  await getButton(page, 'Accept match').click();
  await expect(page.getByText('Assignment accepted')).toBeVisible();
}

/** Waits until the app can start offline and can display system notifications. */
export async function waitForServiceWorker(page: Page) {
  await expect
    .poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state))
    .toBe('activated');
}

export function listNotificationTitles(page: Page) {
  return page.evaluate(async () => {
    const registration = await navigator.serviceWorker.ready;
    return (await registration.getNotifications()).map(({ title }) => title);
  });
}
