import { expect } from '@playwright/test';
import { getButton } from '../support/actions';
import { test } from '../support/fixtures';

test('the app follows a Spanish device until the referee chooses English', async ({
  department,
  openApp,
}) => {
  const { referee } = await department.createPendingAssignment();
  const page = await openApp(referee, { locale: 'es-MX' });

  await getButton(page, /Responde antes del mié 6 mar/).click();
  await getButton(page, 'Aceptar').click();
  await getButton(page, 'Aceptar partido').click();
  await expect(page.getByText('Designación aceptada')).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('lang', 'es');

  await page.goto('/app/profile');
  await getButton(page, /^Idioma/).click();
  await page.getByRole('radio', { name: 'English' }).click();
  await expect(getButton(page, 'Sign out')).toBeVisible();

  const otherDevice = await openApp(referee, { locale: 'es-MX', path: '/profile' });
  await expect(getButton(otherDevice, 'Sign out')).toBeVisible();
});
