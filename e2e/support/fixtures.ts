import type { User } from '@centrespot/domain/users/types';
import { Department } from '@centrespot/server/test/department';
import {
  test as baseTest,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import { startBackend, type Backend } from './backend';

export const PHONE = { width: 390, height: 844 };
export const DESK = { width: 1440, height: 900 };

/** Opens the app in a new browser context: by default at phone size, with notifications allowed. */
type OpenApp = (
  user: User | null,
  options?: BrowserContextOptions & { path?: string },
) => Promise<Page>;

interface Fixtures {
  backend: Backend;
  department: Department;
  openApp: OpenApp;
}

export const test = baseTest.extend<Fixtures>({
  backend: async ({}, provide) => {
    const backend = await startBackend();
    await provide(backend);
    await backend.close();
  },

  department: async ({ backend }, provide) => {
    await provide(await Department.create(backend));
  },

  openApp: async ({ browser, backend, department }, provide) => {
    const contexts: BrowserContext[] = [];
    const violations: string[] = [];

    await provide(async (user, { path = '/', ...options } = {}) => {
      const token = user && (await department.signIn(user)).api.token;
      const localStorage = token ? [{ name: 'centrespot.token', value: token }] : [];
      const context = await browser.newContext({
        baseURL: backend.url,
        viewport: PHONE,
        permissions: ['notifications'],
        storageState: { cookies: [], origins: [{ origin: backend.url, localStorage }] },
        ...options,
      });
      contexts.push(context);
      context.on('weberror', (webError) => violations.push(String(webError.error().stack)));
      context.on('console', (message) => {
        if (message.text().includes('Content Security Policy')) violations.push(message.text());
      });
      const page = await context.newPage();
      await page.goto(`/app${path}`);
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(violations, 'uncaught errors and content security policy violations').toEqual([]);
  },
});
