import { fileURLToPath } from 'node:url';
import { ASSOCIATION_NAME } from '@centrespot/dev-server/demo/clubs';
import { seedStore } from '@centrespot/dev-server/dev-store';
import { LOGINS } from '@centrespot/dev-server/logins';
import { createMemoryStore } from '@centrespot/dev-server/store/memory-store';
import { createSession } from '@centrespot/server/features/auth/sessions';
import { ApiClient } from '@centrespot/server/test/api-client';
import { FakeClock } from '@centrespot/server/test/fake-clock';
import { startTestServer } from '@centrespot/server/test/test-server';
import { test as baseTest, type Page } from '@playwright/test';
import { PHONE } from './fixtures';

const WEB_DIRECTORY = fileURLToPath(new URL('../../apps/mobile/dist/web', import.meta.url));
/** The demo data sets its kick-offs in the time zone of the process. */
const TIME_ZONE = Intl.DateTimeFormat().resolvedOptions().timeZone;
/** A Thursday morning. */
const DEMO_TIME = new Date(2027, 2, 4, 10).toISOString();

export type Login = keyof typeof LOGINS;

async function startDemo() {
  const server = await startTestServer(createMemoryStore(), {
    clock: new FakeClock(DEMO_TIME),
    webDirectory: WEB_DIRECTORY,
    environment: {
      ASSOCIATION_NAME,
      ASSOCIATION_TIME_ZONE: TIME_ZONE,
      PUBLIC_URL: 'http://referees.example.org',
    },
  });
  await seedStore(server.services, false);

  async function signIn(login: Login) {
    const { store, clock, url } = server;
    const [user] = await store.users.list({ emails: [LOGINS[login].email] });
    const token = await createSession({ store, now: clock.getNow() }, user!.id);
    return { id: user!.id, token, api: new ApiClient(url, token) };
  }
  return { ...server, signIn };
}

export type Demo = Awaited<ReturnType<typeof startDemo>>;

/** The web build on the demo association. A worker's tests share the data, so none may rely on a change. */
export const test = baseTest.extend<
  { openDemo: (login: Login, path?: string) => Promise<Page> },
  { demo: Demo }
>({
  demo: [
    async ({}, provide) => {
      const demo = await startDemo();
      await provide(demo);
      await demo.close();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ demo }, provide) => provide(demo.url),
  timezoneId: TIME_ZONE,
  viewport: PHONE,
  permissions: ['notifications'],
  serviceWorkers: 'block',

  openDemo: ({ demo, page }, provide) =>
    provide(async (login, path = '/') => {
      const { token } = await demo.signIn(login);
      await page.addInitScript((value) => localStorage.setItem('centrespot.token', value), token);
      await page.goto(`/app${path}`);
      await waitForScreen(page);
      return page;
    }),
});

/** Waits until the screen has its title and nothing on it is loading. */
export async function waitForScreen(page: Page) {
  await page.getByRole('heading', { level: 1 }).first().waitFor();
  await page.getByRole('progressbar', { name: 'Loading' }).first().waitFor({ state: 'hidden' });
}

/** Opens another screen through the browser's history, which is much faster than a page load. */
export async function navigateTo(page: Page, path: string) {
  const previousTitle = await page.getByRole('heading', { level: 1 }).first().elementHandle();
  await page.evaluate((url) => {
    history.pushState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
  }, `/app${path}`);
  await previousTitle!.waitForElementState('hidden');
  await waitForScreen(page);
}
