import { mkdir, writeFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import UPNG from 'upng-js';
import { getButton, openTab } from '../support/actions';
import { test, waitForScreen } from '../support/demo';
import { DESK } from '../support/fixtures';

const OUTPUT_DIRECTORY = new URL('../../docs/screenshots/', import.meta.url);
const PALETTE_SIZE = 256;

/** Converts `png` to indexed colour, which more than halves its size. */
function compressPng(png: Buffer) {
  const image = UPNG.decode(new Uint8Array(png).buffer);
  return Buffer.from(UPNG.encode(UPNG.toRGBA8(image), image.width, image.height, PALETTE_SIZE));
}

async function saveScreenshot(page: Page, name: string) {
  await waitForScreen(page);
  await page.mouse.move(0, 0);
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await writeFile(new URL(`${name}.png`, OUTPUT_DIRECTORY), compressPng(await page.screenshot()));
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
