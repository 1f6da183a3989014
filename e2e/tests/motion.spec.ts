import { expect } from '@playwright/test';
import { getButton } from '../support/actions';
import { test } from '../support/demo';

test.use({ contextOptions: { reducedMotion: 'no-preference' } });

test('a sheet rises until its last button is in view', async ({ openDemo }) => {
  const page = await openDemo('admin');

  await getButton(page, 'Create').click();

  await expect(getButton(page, 'Close')).toBeInViewport({ ratio: 1 });
});

test('dragging the header of a sheet down dismisses it', async ({ openDemo }) => {
  const page = await openDemo('admin');
  await getButton(page, 'Create').click();
  const sheet = page.getByRole('dialog');

  await sheet.getByRole('heading').dragTo(getButton(sheet, /^Import/), { steps: 4 });

  await expect(sheet).toBeHidden();
  await expect(page).toHaveURL(/\/matches$/);
});
