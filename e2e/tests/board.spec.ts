import { SATURDAY, SUNDAY } from '@centrespot/server/test/rounds';
import { expect } from '@playwright/test';
import { getButton, openTab } from '../support/actions';
import { blockDay, createReferees, createWeekendMatches, getSlots } from '../support/board';
import { DESK, test } from '../support/fixtures';

test('75 matches go from empty to sent in four clicks, within availability and team conflicts', async ({
  department,
  openApp,
}) => {
  const matches = await createWeekendMatches(department, 75);
  const listMatchesOn = (date: string) =>
    matches.filter(({ kickoffAt }) => kickoffAt.startsWith(date));
  const listRefereeIds = async (crewMatches: typeof matches) => {
    const details = await Promise.all(crewMatches.map((match) => department.getMatch(match)));
    return details.flatMap(({ assignments }) => assignments.map(({ refereeId }) => refereeId));
  };
  const conflictMatches = listMatchesOn(SUNDAY).slice(0, 30);
  const conflictedReferees = await createReferees(department, 20, {
    excludedTeamIds: conflictMatches.map(({ homeTeamId }) => homeTeamId),
  });
  const absentReferees = await createReferees(department, 10);
  await Promise.all(absentReferees.map((referee) => blockDay(referee, SATURDAY)));
  // Saturday's 152 slots then need every referee who is not absent.
  await createReferees(department, 132);
  const page = await openApp(department.admin, { viewport: DESK });

  await openTab(page, 'Round board');
  await getButton(page, 'Propose crews').click();
  await expect(page.getByText('300 drafts proposed')).toBeVisible({ timeout: 90_000 });
  await getButton(page, 'Send all').click();
  await getButton(page, 'Send 300 offers').click();

  await expect(page.getByText('300 of 300 slots appointed')).toBeVisible();
  const saturdayIds = await listRefereeIds(listMatchesOn(SATURDAY));
  const conflictIds = await listRefereeIds(conflictMatches);
  expect(new Set(saturdayIds).size).toBe(152);
  expect(absentReferees.filter(({ id }) => saturdayIds.includes(id))).toEqual([]);
  expect(conflictIds).toHaveLength(120);
  expect(conflictedReferees.filter(({ id }) => conflictIds.includes(id))).toEqual([]);
});

test("a draft is placed and removed by keyboard, and a colleague's phone follows", async ({
  department,
  openApp,
}) => {
  await createWeekendMatches(department, 2);
  await department.createReferee({ fullName: 'Jo Quill' });
  const phone = await openApp(await department.createAssigner(), { path: '/board' });
  const desk = await openApp(department.admin, { viewport: DESK, path: '/board' });
  const slot = getSlots(desk, 'Assistant 1').nth(1);
  await getSlots(desk, 'Main referee').first().focus();

  await desk.keyboard.press('ArrowDown');
  await desk.keyboard.press('ArrowRight');
  await desk.keyboard.press('Enter');
  await getButton(desk.getByRole('dialog'), /^Jo Quill/).press('Enter');
  await expect(slot).toHaveAccessibleName(/Jo Quill\. Draft$/);
  await expect(phone.getByText('Jo Quill')).toBeVisible();
  await expect(slot).toBeFocused();
  await desk.keyboard.press('Delete');

  await expect(slot).toHaveAccessibleName(/Choose referee/);
  await expect(phone.getByText('Jo Quill')).toBeHidden();
});

test('undoing a proposal after a reload keeps the draft that staff placed', async ({
  department,
  openApp,
}) => {
  await createWeekendMatches(department, 1);
  await department.createReferee({ fullName: 'Jo Quill' });
  await createReferees(department, 3);
  const page = await openApp(department.admin, { path: '/board' });
  await getSlots(page, 'Fourth official').click();
  await getButton(page, /^Jo Quill/).click();
  await getButton(page, 'Propose crews').click();
  await expect(page.getByText('3 drafts proposed')).toBeVisible();

  await page.reload();
  await getButton(page, 'Undo proposal').click();

  await expect(page.getByText('Choose referee')).toHaveCount(3);
  await expect(getSlots(page, 'Fourth official')).toHaveAccessibleName(/Jo Quill/);
});
