import { exportEndpoints } from '@centrespot/domain/exports/endpoints';
import { buildTestUser, createTestId } from '@centrespot/domain/test/builders';
import { screen } from '@testing-library/react-native';
import { pressControl } from '../../../test/interactions';
import { TestApp } from '../../../test/test-app';

async function launchExport(url = '/export') {
  const app = new TestApp({ user: buildTestUser({ role: 'assigner' }) });
  const headers = {
    'Content-Type': 'text/csv',
    'Content-Disposition': 'attachment; filename="export.csv"',
  };
  for (const endpoint of Object.values(exportEndpoints)) {
    app.server.setResponder(endpoint, () => new Response('Date', { headers }));
  }
  await app.launch(url);
  return app;
}

test('an exported file is handed to the device', async () => {
  const app = await launchExport();

  await pressControl('Export file');

  await screen.findByText('Export ready');
  expect(app.device.savedFiles).toMatchObject([{ name: 'export.csv' }]);
});

test('a link presets the round of the printable sheet', async () => {
  const competitionId = createTestId();
  const app = await launchExport(`/export?competitionId=${competitionId}&round=12`);

  await pressControl('Printable sheet', 'radio');
  await pressControl('Export PDF');

  await screen.findByText('Export ready');
  expect(app.server.listRequests(exportEndpoints.exportAppointmentSheet)[0]?.query).toEqual({
    competitionId,
    round: '12',
  });
});

test("last month's matches per referee cover that whole month", async () => {
  const app = await launchExport('/export?tab=matchCounts');

  await pressControl('Last month', 'radio');
  await pressControl('Export file');

  await screen.findByText('Export ready');
  expect(app.server.listRequests(exportEndpoints.exportMatchCounts)[0]?.query).toEqual({
    from: '2030-02-01T00:00:00.000Z',
    to: '2030-03-01T00:00:00.000Z',
    format: 'xlsx',
  });
});

test('a failed export says why', async () => {
  const app = await launchExport();
  app.server.setError(exportEndpoints.exportAppointments, 400, {
    code: 'invalid',
    fields: { to: 'Choose a shorter period' },
  });

  await pressControl('Export file');

  expect(await screen.findByText('Choose a shorter period')).toBeVisible();
});
