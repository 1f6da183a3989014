import { expect, type Page } from '@playwright/test';
import { getButton } from './actions';

/** Returns the part of the Crew builder that belongs to `role`, such as "Main referee". */
export function getSlot(page: Page, role: string) {
  return page.getByRole('group', { name: role });
}

export function getAttentionItem(page: Page, title: string) {
  return page.getByRole('region', { name: 'Needs attention' }).getByRole('button', { name: title });
}

/** Picks a referee in the picker that is open. */
export async function pickCandidate(page: Page, { fullName }: { fullName: string }) {
  await getButton(page.getByRole('dialog'), new RegExp(`^${fullName}`)).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

export async function fillSlot(page: Page, role: string, referee: { fullName: string }) {
  await getButton(page, `Choose: ${role}`).click();
  await pickCandidate(page, referee);
}

export async function selectOption(page: Page, label: string, option: string) {
  await getButton(page, new RegExp(`^${label}: `)).click();
  await page.getByRole('dialog').getByRole('radio', { name: option }).click();
}

export async function fillDateTime(page: Page, label: string, date: string, time: string) {
  await page.getByLabel(`${label} date`).fill(date);
  await page.getByLabel(`${label} time`).fill(time);
}
