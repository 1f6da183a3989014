import { matchEndpoints } from '@centrespot/domain/matches/endpoints';
import { expect } from '@playwright/test';
import { getButton } from '../support/actions';
import { test } from '../support/fixtures';
import { fillDateTime, selectOption } from '../support/matches';

test('a July match entered in January is saved in summer time', async ({
  backend,
  department,
  openApp,
}) => {
  backend.clock.setNow('2030-01-15T09:00:00Z');
  const stadium = await department.createStadium();
  await department.createCompetition({ name: 'Summer Cup' });
  await department.createTeam({ name: 'Harwick Town', homeStadiumId: stadium.id });
  await department.createTeam({ name: 'Eastmoor' });
  const page = await openApp(department.admin, { path: '/matches/new' });
  await page.clock.setSystemTime(backend.clock.getNow());
  await page.reload();

  await selectOption(page, 'Competition', 'Summer Cup');
  await selectOption(page, 'Home team', 'Harwick Town');
  await selectOption(page, 'Away team', 'Eastmoor');
  await fillDateTime(page, 'Kick-off', '2030-07-13', '15:00');
  await getButton(page, 'Save and choose crew').click();

  await expect(getButton(page, 'Choose: Main referee')).toBeVisible();
  const { items } = await department.admin.api.call(matchEndpoints.listMatches, { query: {} });
  expect(items).toMatchObject([{ kickoffAt: '2030-07-13T14:00:00.000Z' }]);
});

test('saving the unchanged form of a match at 23:30 on 31 December at UTC−5 changes nothing', async ({
  department,
  openApp,
}) => {
  const { match } = await department.createAcceptedAssignment({
    kickoffAt: '2031-01-01T04:30:00.000Z',
  });
  const page = await openApp(department.admin, {
    path: `/matches/${match.id}/edit`,
    timezoneId: 'America/Bogota',
  });
  await expect(page.getByLabel('Kick-off date')).toHaveValue('2030-12-31');
  await expect(page.getByLabel('Kick-off time')).toHaveValue('23:30');

  await getButton(page, 'Save changes').click();

  await expect(page.getByText('Nothing was changed')).toBeVisible();
  expect(await department.getMatch(match)).toMatchObject({ ...match, version: 1 });
});

test('moving a match from 18:00 to 14:00 warns that its referee also holds 12:00', async ({
  department,
  openApp,
}) => {
  const { referee } = await department.createAcceptedAssignment({
    kickoffAt: '2030-03-09T12:00:00.000Z',
  });
  const match = await department.createMatch({ kickoffAt: '2030-03-09T18:00:00.000Z' });
  await department.appointReferee(match, referee);
  const page = await openApp(department.admin, { path: `/matches/${match.id}` });

  await getButton(page, 'Edit match').click();
  await page.getByLabel('Kick-off time').fill('14:00');
  await getButton(page, 'Save changes').click();
  await expect(page.getByRole('dialog')).toContainText(
    `${referee.fullName}: Clashes with another match on Sat 9 Mar, 12:00`,
  );
  expect(await department.getMatch(match)).toMatchObject({ kickoffAt: match.kickoffAt });

  await getButton(page, 'Save anyway').click();
  await expect(page.getByText(`Warning overridden for ${referee.fullName}`)).toBeVisible();
  expect(await department.getMatch(match)).toMatchObject({ kickoffAt: '2030-03-09T14:00:00.000Z' });
});
