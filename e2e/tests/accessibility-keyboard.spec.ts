import { expect, type Page } from '@playwright/test';
import { getButton } from '../support/actions';
import { test } from '../support/demo';
import { DESK } from '../support/fixtures';

async function pressKeys(page: Page, ...keys: string[]) {
  for (const key of keys) await page.keyboard.press(key);
}

function getTitle(page: Page, name: string) {
  return page.getByRole('heading', { level: 1, name, exact: true });
}

test('the month is one tab stop, in which arrow keys move and Space selects', async ({
  openDemo,
}) => {
  const page = await openDemo('referee', '/calendar');
  await getButton(page, /availability/i).focus();

  await pressKeys(page, 'Tab', 'ArrowDown', 'ArrowRight', 'Space');

  await expect(page.getByRole('radio', { name: 'Friday 12 March' })).toBeChecked();
  await expect(page.locator('[role=radio][tabindex="0"]:visible')).toHaveCount(1);
});

test('choosing a day of the next month keeps the focus in the calendar', async ({ openDemo }) => {
  const page = await openDemo('referee', '/calendar');

  await page.getByRole('radio', { name: 'Friday 2 April' }).press('Space');

  await expect(page.getByRole('radio', { name: 'Friday 30 April' })).toBeFocused();
});

test('no control of a covered screen can take the focus', async ({ openDemo }) => {
  const page = await openDemo('referee', '/calendar');
  await getButton(page, /availability/i).click();
  await getButton(page, 'Back').focus();

  await pressKeys(page, 'Shift+Tab');

  await expect(page.locator('[aria-hidden=true] :focus')).toHaveCount(0);
});

test('Space and Enter both select a tab', async ({ openDemo }) => {
  const page = await openDemo('referee', '/calendar');
  const selectedTab = page.getByRole('tab', { selected: true });
  await selectedTab.focus();

  await pressKeys(page, 'ArrowRight', 'Space');
  await expect(selectedTab).toHaveText('Week');
  await pressKeys(page, 'ArrowRight', 'Enter');
  await expect(selectedTab).toHaveText('Day');
});

test('Space and Enter each toggle a checkbox once', async ({ openDemo }) => {
  const page = await openDemo('admin', '/referees/new');
  await getButton(page, /^Eligibility/).press('Enter');
  const checkbox = page.getByRole('checkbox').first();

  await checkbox.press('Space');
  await expect(checkbox).not.toBeChecked();
  await checkbox.press('Enter');
  await expect(checkbox).toBeChecked();
});

test('Space and Enter each toggle a switch once', async ({ openDemo }) => {
  const page = await openDemo('assistant', '/profile');
  const toggle = page.getByRole('switch').last();
  const wasChecked = await toggle.isChecked();

  await toggle.press('Space');
  await expect(toggle).toBeChecked({ checked: !wasChecked });
  await toggle.press('Enter');
  await expect(toggle).toBeChecked({ checked: wasChecked });
});

test('Tab and Shift+Tab stay inside a sheet', async ({ openDemo }) => {
  const page = await openDemo('admin');
  await getButton(page, 'Create').press('Enter');
  const buttons = page.getByRole('dialog').getByRole('button');
  await expect(buttons.first()).toBeFocused();

  await pressKeys(page, 'Shift+Tab');
  await expect(buttons.last()).toBeFocused();
  await pressKeys(page, 'Tab');
  await expect(buttons.first()).toBeFocused();
});

test('nested sheets each return the focus to their opener', async ({ openDemo }) => {
  const page = await openDemo('admin', '/catalog');
  await page.getByRole('tab', { name: 'Teams' }).click();
  const outerOpener = getButton(page, /^Add /).first();
  const innerOpener = getButton(page, /^Home (stadium|ground).*: /);
  await outerOpener.press('Enter');
  await innerOpener.press('Enter');
  await page.getByRole('dialog', { name: /^Home/ }).waitFor();

  await pressKeys(page, 'Escape');
  await page.getByRole('dialog', { name: 'team' }).waitFor();
  await expect(innerOpener).toBeFocused();
  await pressKeys(page, 'Escape');
  await expect(outerOpener).toBeFocused();
});

test('a sheet whose opener has gone leaves the focus on the title, and its result in a live region', async ({
  openDemo,
}) => {
  const page = await openDemo('assistant');
  await getButton(page, /Answer by/)
    .first()
    .press('Enter');
  await getButton(page, 'Accept').press('Enter');

  await getButton(page, 'Accept match').press('Enter');

  await expect(page.getByRole('status').filter({ hasText: 'Assignment accepted' })).toHaveCount(1);
  await expect(page.getByRole('heading', { level: 1 })).toBeFocused();
});

test('a pushed screen takes the focus, and Back returns it', async ({ openDemo }) => {
  const page = await openDemo('referee');
  const card = getButton(page, /Answer by/).first();

  await card.press('Enter');
  await expect(getTitle(page, 'Assignment')).toBeFocused();
  await getButton(page, 'Back').press('Enter');
  await expect(card).toBeFocused();
});

test('a detail pane takes the focus, and Close returns it', async ({ page, openDemo }) => {
  await page.setViewportSize(DESK);
  await openDemo('admin', '/staff');
  const card = getButton(page, /Helen Marsh/).first();

  await card.press('Enter');
  await expect(page.getByRole('heading', { level: 1 }).nth(1)).toBeFocused();
  await getButton(page, 'Close').press('Enter');
  await expect(card).toBeFocused();
});

test("the server's refusal of a field is announced once", async ({ openDemo }) => {
  const page = await openDemo('admin', '/staff/new');
  await page.getByLabel('Full name').fill('Helen Marsh');
  await page.getByLabel('E-mail').fill('assigner@centrespot.example');
  await page.getByLabel('Phone').fill('+44 7700 900123');

  await page.getByRole('main').getByRole('button').last().press('Enter');

  await expect(page.getByLabel('E-mail')).toBeFocused();
  await expect(page.getByRole('alert')).toHaveCount(1);
});

test('the monthly chart gives each column as text', async ({ openDemo }) => {
  const page = await openDemo('referee', '/statistics');

  await expect(page.getByRole('img', { name: /^\w+ \d{4}: .*match/ })).toHaveCount(12);
});
