import { catalogEndpoints } from '@centrespot/domain/catalog/endpoints';
import { expect } from '@playwright/test';
import { getButton, getVisibleText, openTab } from '../support/actions';
import { test } from '../support/fixtures';
import { confirmSheet, fillFields } from '../support/people';

test('a new admin is led from an empty database to the first match', async ({
  department,
  openApp,
}) => {
  const page = await openApp(department.admin);
  await expect(getVisibleText(page, '0 of 5 done')).toBeVisible();

  await getButton(page, 'Add a stadium').click();
  await fillFields(page, {
    Name: 'Quay Park',
    City: 'Harwick',
    Address: '1 Quay Road',
    'Latitude and longitude': '53.43, -2.96',
  });
  await confirmSheet(page, 'Save');

  await getButton(page, 'Add a team').click();
  await fillFields(page, { Name: 'Harwick Town', 'Short name': 'Harwick' });
  await getButton(page, /^Home stadium/).click();
  await page.getByRole('radio', { name: 'Quay Park' }).click();
  await confirmSheet(page, 'Save');

  await getButton(page, 'Add a team').click();
  await fillFields(page, { Name: 'Eastmoor Rovers', 'Short name': 'Eastmoor' });
  await confirmSheet(page, 'Save');

  await getButton(page, 'Add a competition').click();
  await fillFields(page, { Name: 'Premier Division' });
  await confirmSheet(page, 'Save');

  await getButton(page, 'Register a referee').click();
  await fillFields(page, {
    'Full name': 'Noor Haddad',
    'E-mail address': 'noor@example.org',
    Phone: '07700 900123',
    'Licence number': 'N-1042',
  });
  await getButton(page, 'Register and invite').click();
  await expect(page.getByText('Noor Haddad registered')).toBeVisible();

  await openTab(page, 'Matches');
  await expect(getVisibleText(page, '4 of 5 done')).toBeVisible();
  const { items: stadiums } = await department.admin.api.call(catalogEndpoints.stadiums.list, {});
  expect(stadiums).toMatchObject([{ name: 'Quay Park', lat: 53.43, lng: -2.96 }]);

  await department.createMatch();
  await expect(getVisibleText(page, 'Set up your department')).toBeHidden();
});
