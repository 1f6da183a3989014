import { readdirSync } from 'node:fs';
import { AxeBuilder } from '@axe-core/playwright';
import { LOGINS } from '@centrespot/dev-server/logins';
import { readSample } from '@centrespot/server/test/import-files';
import { expect, type Page } from '@playwright/test';
import { getButton } from '../support/actions';
import { navigateTo, test, waitForScreen } from '../support/demo';
import { DESK, PHONE } from '../support/fixtures';
import { chooseFile, continueToStep } from '../support/imports';
import { listScreenVisits, type ScreenVisit } from '../support/screens';

const ROUTE_DIRECTORY = new URL('../../apps/mobile/src/app', import.meta.url);
const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** Excludes `/`, which only redirects. */
function listRoutes() {
  return readdirSync(ROUTE_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((path) => path.endsWith('.tsx') && !path.endsWith('_layout.tsx'))
    .map((path) => path.replace(/\.tsx$/, '').split(/[\\/]/))
    .map((segments) => segments.filter((name) => !name.startsWith('(') && name !== 'index'))
    .map((segments) => `/${segments.join('/')}`)
    .filter((route) => route !== '/');
}

async function expectNoViolations(page: Page, description: string, selector = 'html') {
  // Legacy mode skips the extra page that axe opens for frames, of which the app has none.
  const axe = new AxeBuilder({ page }).setLegacyMode().include(selector);
  const { violations } = await axe
    .options({ resultTypes: ['violations'] })
    .withTags(WCAG_TAGS)
    .analyze();
  const failures = violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  expect.soft(failures, description).toEqual([]);
}

async function checkScreen(page: Page, { route, id = '', tabs = [], sheets = [] }: ScreenVisit) {
  await navigateTo(page, route.replace('[id]', id));
  await expect(page.getByText('This could not be loaded'), route).toHaveCount(0);
  await expectNoViolations(page, route);

  for (const name of tabs) {
    await page.getByRole('tab', { name }).click();
    await expectNoViolations(page, `${route}, tab ${name}`);
  }
  for (const name of sheets) {
    await getButton(page, name).first().click();
    await page.getByRole('dialog').waitFor();
    await waitForScreen(page);
    await expectNoViolations(page, `${route}, sheet ${name}`, '[role=dialog]');
    await page.keyboard.press('Escape');
    await page.getByRole('dialog').waitFor({ state: 'hidden' });
  }
}

test('the accessibility checks visit every route file', async ({ demo }) => {
  const visits = Object.values(await listScreenVisits(demo)).flat();

  expect(visits.map(({ route }) => route).sort()).toEqual(listRoutes().sort());
});

test('the steps of an import have no WCAG 2.2 AA violation', async ({ openDemo }) => {
  const page = await openDemo('admin', '/import');
  await chooseFile(page, 'fixtures.csv', readSample('fixtures'));
  await page.getByRole('progressbar', { name: 'Columns' }).waitFor();
  await expectNoViolations(page, 'Columns');

  for (const step of ['Names', 'Preview'] as const) {
    await continueToStep(page, step);
    await expectNoViolations(page, step);
  }
});

for (const viewport of [PHONE, DESK]) {
  test.describe(`at ${viewport.width} points wide`, () => {
    test.use({ viewport });

    test('sign-in has no WCAG 2.2 AA violation', async ({ page }) => {
      await page.goto('/app/');
      await getButton(page, 'Send code').click();
      await page.getByRole('alert').waitFor();
      await expectNoViolations(page, 'e-mail step');

      await page.getByLabel('E-mail address').fill(LOGINS.referee.email);
      await getButton(page, 'Send code').click();
      await page.getByLabel('One-time code').waitFor();
      await expectNoViolations(page, 'code step');
    });

    for (const login of ['referee', 'admin'] as const) {
      test(`the ${login}'s screens and sheets have no WCAG 2.2 AA violation`, async ({
        demo,
        openDemo,
      }) => {
        const visits = await listScreenVisits(demo);
        const page = await openDemo(login, '/+not-found');

        for (const visit of visits[login]) await checkScreen(page, visit);
      });
    }
  });
}
