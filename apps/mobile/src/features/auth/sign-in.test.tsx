import { authEndpoints } from '@centrespot/domain/auth/endpoints';
import { screen } from '@testing-library/react-native';
import { REQUEST_TIMEOUT_MS } from '@/shared/api/http';
import { fillField, pressControl } from '../../../test/interactions';
import { TestApp } from '../../../test/test-app';

let app: TestApp;

beforeEach(async () => {
  app = new TestApp();
  app.device.token = null;
  app.server.setResult(authEndpoints.requestCode, {});
  await app.launch();
  await fillField('E-mail address', 'Robin@Example.org');
});

test('a correct code stores the token and opens the Inbox', async () => {
  app.server.setResult(authEndpoints.verifyCode, { token: 'new-token', user: app.data.user });
  await pressControl('Send code');

  await fillField('One-time code', '123 456');
  await pressControl('Sign in');

  expect(await screen.findByText('No pending assignments')).toBeVisible();
  expect(app.device.token).toBe('new-token');
});

test('a wrong code shows an error at the field', async () => {
  app.server.setError(authEndpoints.verifyCode, 401, { code: 'wrong_code' });
  await pressControl('Send code');

  await fillField('One-time code', '000000');
  await pressControl('Sign in');

  expect(await screen.findByText('That code is wrong or has expired')).toBeVisible();
});

test('a slow server times out and the address is kept', async () => {
  app.server.setUnresponsive(authEndpoints.requestCode);
  await pressControl('Send code');
  expect(screen.getByRole('button', { name: 'Send code' })).toBeBusy();

  await app.advanceTime(REQUEST_TIMEOUT_MS);

  expect(await screen.findByText(/took too long/)).toBeVisible();
  expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue('Robin@Example.org');
});
