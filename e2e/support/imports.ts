import { expect, type Page } from '@playwright/test';
import { getButton } from './actions';

export async function chooseFile(page: Page, name: string, content: string | Buffer) {
  const chooserEvent = page.waitForEvent('filechooser');
  await getButton(page, 'Choose a file').click();
  const chooser = await chooserEvent;
  await chooser.setFiles({
    name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(content),
  });
}

export async function continueToStep(page: Page, step: 'Names' | 'Preview') {
  await getButton(page, 'Continue').click();
  await expect(page.getByRole('progressbar', { name: step })).toBeVisible();
}

export async function confirmImport(page: Page, rowCount: number) {
  await getButton(page, `Import ${rowCount} rows`).click();
  await expect(page.getByRole('heading', { name: 'Import complete' })).toBeVisible();
}
