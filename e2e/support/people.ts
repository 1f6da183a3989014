import { expect, type Page } from '@playwright/test';
import { getButton } from './actions';

export async function fillFields(page: Page, textByLabel: Record<string, string>) {
  for (const [label, text] of Object.entries(textByLabel)) {
    await page.getByRole('textbox', { name: label, exact: true }).fill(text);
  }
}

/** Presses a button of the open sheet, and waits until the sheet has closed. */
export async function confirmSheet(page: Page, buttonName: string) {
  await getButton(page.getByRole('dialog'), buttonName).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}
