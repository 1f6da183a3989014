import { accountEndpoints } from '@centrespot/domain/account/endpoints';
import { profileEndpoints } from '@centrespot/domain/users/endpoints';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { fillField, pressControl } from '../../../test/interactions';
import { TestApp } from '../../../test/test-app';

const { updateProfile } = profileEndpoints;
let app: TestApp;

beforeEach(async () => {
  app = new TestApp();
  app.data.user.pushToken = app.device.pushToken;
  app.server.setResult(updateProfile, app.data.user);
  await app.launch('/profile');
  await screen.findByText('Robin Marsh');
});

test('a phone number in national format is sent in E.164', async () => {
  await pressControl('Change phone number');
  await fillField('Phone number', '07700 900 456');

  await pressControl('Save');

  expect(await screen.findByText('Phone number saved')).toBeVisible();
  expect(app.server.listRequests(updateProfile).at(-1)?.body).toEqual({ phone: '+447700900456' });
});

test('closing a sheet with typed text asks first', async () => {
  await pressControl('Change phone number');
  await fillField('Phone number', '0770');

  await pressControl('Cancel');
  await pressControl('Keep editing');

  expect(screen.getByLabelText('Phone number')).toHaveDisplayValue('0770');
});

test('choosing a lead time saves it', async () => {
  await pressControl('24 h', 'radio');

  expect(app.server.listRequests(updateProfile).at(-1)?.body).toEqual({ reminderLeadHours: [24] });
});

test('a preference that cannot be saved reverts with a message', async () => {
  app.server.isReachable = false;

  fireEvent(screen.getByLabelText('Reminders by e-mail'), 'valueChange', false);

  expect(await screen.findByText(/server cannot be reached/)).toBeVisible();
  // Testing Library does not know Android's native switch, which names its value `on`.
  const valueProp = Platform.OS === 'android' ? 'on' : 'value';
  await waitFor(() =>
    expect(screen.getByLabelText('Reminders by e-mail')).toHaveProp(valueProp, true),
  );
});

test("one's own data is handed to the device as a file", async () => {
  const headers = { 'Content-Disposition': 'attachment; filename="my-data.json"' };
  app.server.setResponder(accountEndpoints.exportPersonalData, () =>
    Response.json({}, { headers }),
  );

  await pressControl(/Download my data/);

  await waitFor(() =>
    expect(app.device.savedFiles).toMatchObject([
      { name: 'my-data.json', mimeType: 'application/json' },
    ]),
  );
});
