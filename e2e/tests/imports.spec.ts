import { readFile } from 'node:fs/promises';
import { importFile, readSample } from '@centrespot/server/test/import-files';
import { expect } from '@playwright/test';
import { getButton } from '../support/actions';
import { DESK, test } from '../support/fixtures';
import { chooseFile, confirmImport, continueToStep } from '../support/imports';
import { fillSlot } from '../support/matches';

test('An empty department imports three files and sends its first crew', async ({
  backend,
  department,
  openApp,
}) => {
  const page = await openApp(department.admin, { path: '/import?kind=stadiums', viewport: DESK });
  await chooseFile(page, 'stadiums.csv', readSample('stadiums'));
  await continueToStep(page, 'Preview');
  await confirmImport(page, 4);

  await getButton(page, 'Import another').click();
  await page.getByRole('radio', { name: 'Referees' }).click();
  await chooseFile(page, 'referees.csv', readSample('referees'));
  await continueToStep(page, 'Preview');
  await confirmImport(page, 5);
  await getButton(page, 'Send invitations').click();
  await getButton(page, 'Invite').click();
  await expect(page.getByText('5 invitations are on their way')).toBeVisible();

  await getButton(page, 'Import another').click();
  await page.getByRole('radio', { name: 'Fixtures' }).click();
  await chooseFile(page, 'fixtures.csv', readSample('fixtures'));
  await continueToStep(page, 'Names');
  await continueToStep(page, 'Preview');
  await confirmImport(page, 6);

  await getButton(page, 'View matches').click();
  await getButton(page, /Harwick Town v Atlético Marés.*Main referee: Unfilled/).click();
  await fillSlot(page, 'Main referee', { fullName: 'Zoë Brontë' });
  await fillSlot(page, 'Assistant 1', { fullName: 'Inés Muñoz' });
  await fillSlot(page, 'Assistant 2', { fullName: 'Jürgen Weiß' });
  await fillSlot(page, 'Fourth official', { fullName: 'Priya Nair' });
  await getButton(page, 'Send 4 offers').click();

  await expect
    .poll(() => backend.store.assignments.list({}))
    .toMatchObject(Array(4).fill({ status: 'pending', kickoffAt: '2030-03-23T15:00:00.000Z' }));
});

test('A file with a bad last row saves nothing and names the row', async ({
  backend,
  department,
  openApp,
}) => {
  const badRow = '107,4,2030-04-31,15:00,Harwick Town,Ødegård IL,Quay Park,Premier Division';
  const page = await openApp(department.admin, { path: '/import' });
  await chooseFile(page, 'fixtures.csv', readSample('fixtures') + badRow);
  await continueToStep(page, 'Names');
  await continueToStep(page, 'Preview');

  await expect(page.getByRole('group', { name: 'Line 8' })).toContainText(
    '“2030-04-31” is not a real date',
  );
  await expect(getButton(page, 'Import 6 rows')).toBeDisabled();
  expect(await backend.store.catalog.teams.list({})).toEqual([]);

  await page.getByRole('switch', { name: 'Leave out the row with a problem' }).click();
  await confirmImport(page, 6);
  expect(await backend.store.matches.list({})).toHaveLength(6);
});

test('An exported workbook imports back without changes', async ({ department, openApp }) => {
  await importFile(department, 'fixtures', readSample('fixtures'));
  const page = await openApp(department.admin, { path: '/export' });
  const downloadEvent = page.waitForEvent('download');
  await getButton(page, 'Export file').click();
  const download = await downloadEvent;

  await page.goto('/app/import');
  await chooseFile(page, download.suggestedFilename(), await readFile(await download.path()));
  await continueToStep(page, 'Preview');

  await expect(page.getByRole('radio', { name: 'Unchanged 6' })).toBeVisible();
});
