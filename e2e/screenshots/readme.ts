import { fileURLToPath } from 'node:url';
import type { Page } from '@playwright/test';
import { getButton, openTab } from '../support/actions';
import { test, waitForScreen } from '../support/demo';
import { DESK } from '../support/fixtures';

const OUTPUT_DIRECTORY = new URL('../../docs/screenshots/', import.meta.url);

async function saveScreenshot(page: Page, name: string) {
  await waitForScreen(page);
  await page.mouse.move(0, 0);
  await page.screenshot({ path: fileURLToPath(new URL(`${name}.png`, OUTPUT_DIRECTORY)) });
}

test.describe('on a phone', () => {
  test.use({ deviceScaleFactor: 1.5 });

  test("the referee's screens", async ({ openDemo }) => {
    const page = await openDemo('referee');
    await saveScreenshot(page, 'inbox');

    await getButton(page, /Answer by/)
      .last()
      .click();
    await saveScreenshot(page, 'assignment');
    await getButton(page, 'Back').click();

    await openTab(page, 'Calendar');
    await page.getByRole('radio', { name: 'Saturday 6 March' }).click();
    await saveScreenshot(page, 'calendar');

    await openTab(page, 'Statistics');
    await saveScreenshot(page, 'statistics');
  });
});

test.describe('at a desk', () => {
  test.use({ viewport: DESK });

  test("the assigner's screens", async ({ openDemo }) => {
    const page = await openDemo('assigner');
    await getButton(page, / v .*Fri 5 Mar 2027/)
      .first()
      .click();
    await page.getByRole('group', { name: 'Main referee' }).waitFor();
    await saveScreenshot(page, 'matches');

    await openTab(page, 'Round board');
    await getButton(page, 'Later dates').click();
    await waitForScreen(page);
    await getButton(page, 'Propose crews').click();
    await getButton(page, 'Undo proposal').waitFor();
    await saveScreenshot(page, 'board');
  });
});
