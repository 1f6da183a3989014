import { catalogEndpoints } from '@centrespot/domain/catalog/endpoints';
import { buildTeam } from '@centrespot/domain/catalog/records';
import { importEndpoints } from '@centrespot/domain/imports/endpoints';
import { MAX_FILE_BYTES } from '@centrespot/domain/imports/limits';
import type { ImportName, ImportReport, ImportRow } from '@centrespot/domain/imports/types';
import { buildTestUser, createTestId } from '@centrespot/domain/test/builders';
import { fireEvent, screen } from '@testing-library/react-native';
import { countBy } from 'es-toolkit/array';
import { pressControl } from '../../../test/interactions';
import { TestApp } from '../../../test/test-app';

const { importEncodedFile } = importEndpoints;
const NEW_ROW: ImportRow = {
  line: 2,
  outcome: 'create',
  values: { homeTeam: 'Harwick', awayTeam: 'Oswinby', kickoffAt: '2030-06-15T14:00:00.000Z' },
};

function buildReport({ rows = [NEW_ROW], ...fields }: Partial<ImportReport> = {}): ImportReport {
  const counts: Partial<ImportReport['counts']> = countBy(rows, ({ outcome }) => outcome);
  return {
    saved: false,
    rows,
    counts: { create: 0, update: 0, unchanged: 0, skip: 0, error: 0, ...counts },
    layout: {
      sheets: [],
      sheet: null,
      hasHeader: true,
      fileColumns: ['When', 'Match', 'League', 'Where'].map((header) => ({ header, samples: [] })),
      columns: { date: 'When', teams: 'Match', competition: 'League' },
      isRemembered: false,
    },
    questions: [],
    names: [],
    notifiedReferees: [],
    warnings: [],
    ...fields,
  };
}

async function launchImport(fields?: Partial<ImportReport>) {
  const app = new TestApp({ user: buildTestUser({ role: 'assigner' }) });
  app.device.pickedFile = { name: 'season.csv', byteCount: 3, readBase64: async () => 'YWJj' };
  app.server.setResponder(importEncodedFile, ({ body }) =>
    Response.json(buildReport({ saved: !(body as { dryRun: boolean }).dryRun, ...fields })),
  );
  await app.launch('/import');
  return app;
}

async function openPreview(fields?: Partial<ImportReport>) {
  const app = await launchImport(fields);
  await pressControl('Choose a file');
  await pressControl('Continue');
  return app;
}

async function getLastRequestBody(app: TestApp) {
  await app.advanceTime(0);
  return app.server.listRequests(importEncodedFile).at(-1)?.body;
}

test('a file is only previewed until staff confirm it', async () => {
  const app = await openPreview();
  expect(await screen.findByText('Sat 15 Jun 2030, 15:00')).toBeVisible();

  await pressControl('Import 1 row');

  expect(await screen.findByText('Import complete')).toBeVisible();
  expect(app.server.listRequests(importEncodedFile).map(({ body }) => body)).toMatchObject([
    { kind: 'fixtures', file: 'YWJj', dryRun: true },
    { kind: 'fixtures', file: 'YWJj', dryRun: false },
  ]);
});

test('a file above the limit is refused without an upload', async () => {
  const app = await launchImport();
  app.device.pickedFile!.byteCount = MAX_FILE_BYTES + 1;

  await pressControl('Choose a file');

  expect(await screen.findByText(/larger than 10 MB/)).toBeVisible();
  expect(app.server.listRequests(importEncodedFile)).toEqual([]);
});

test("an unreadable file shows the server's reason", async () => {
  const app = await launchImport();
  app.server.setError(importEncodedFile, 400, { code: 'invalid', fields: { file: 'No rows' } });

  await pressControl('Choose a file');

  expect(await screen.findByText('No rows')).toBeVisible();
});

test('an open question holds staff at the columns until they answer it', async () => {
  const app = await launchImport({
    questions: [{ option: 'dateOrder', line: 2, example: '01/02/2030' }],
  });
  await pressControl('Choose a file');
  expect(await screen.findByRole('button', { name: 'Continue' })).toBeDisabled();

  await pressControl('Month first', 'radio');

  expect(await getLastRequestBody(app)).toMatchObject({ dateOrder: 'mdy' });
  expect(await screen.findByRole('button', { name: 'Continue' })).toBeEnabled();
});

test('a corrected column is previewed together with the others', async () => {
  const app = await launchImport();
  await pressControl('Choose a file');

  await pressControl('Stadium: Not in the file');
  await pressControl(/Where/, 'radio');

  expect(await getLastRequestBody(app)).toMatchObject({
    columns: { date: 'When', stadium: 'Where', round: null },
  });
});

test('a preview that fails offline can be retried with the same choice', async () => {
  const app = await launchImport({
    questions: [{ option: 'dateOrder', line: 2, example: '01/02/2030' }],
  });
  await pressControl('Choose a file');
  await screen.findByText('Day first');
  app.server.isReachable = false;
  await pressControl('Day first', 'radio');
  await screen.findByText(/cannot be reached/);
  app.server.isReachable = true;

  await pressControl('Retry');

  expect(await getLastRequestBody(app)).toMatchObject({ dateOrder: 'dmy' });
});

test('an unknown name can be linked to an existing record', async () => {
  const team = buildTeam(createTestId(), { name: 'The Dockers', shortName: 'Dockers' });
  const app = await launchImport({
    names: [
      {
        kind: 'teams',
        name: 'Harwick',
        rowCount: 1,
        resolution: 'create',
        record: null,
        suggestions: [],
      },
    ],
  });
  app.server.setResult(catalogEndpoints.teams.list, { items: [team] });
  await pressControl('Choose a file');
  await pressControl('Continue');

  await pressControl(/Harwick/);
  await pressControl('The Dockers', 'radio');

  expect(await getLastRequestBody(app)).toMatchObject({
    names: [{ kind: 'teams', name: 'Harwick', recordId: team.id }],
  });
});

describe('a new name that resembles an existing one', () => {
  const similarName: ImportName = {
    kind: 'teams',
    name: 'Harwick',
    rowCount: 1,
    resolution: 'create',
    record: null,
    suggestions: [{ id: createTestId(), label: 'Harwick Town' }],
  };

  beforeEach(async () => {
    const app = await launchImport({ names: [similarName] });
    app.server.setResult(catalogEndpoints.teams.list, { items: [] });
    await pressControl('Choose a file');
    await pressControl('Continue');
  });

  test('raises a warning in the preview, which leads back to the name', async () => {
    await pressControl('Continue');

    await pressControl('Check names');

    expect(await screen.findByText('New, unless it is Harwick Town')).toBeVisible();
  });

  test('raises no warning once staff have confirmed that it is new', async () => {
    await pressControl(/Harwick/);
    await pressControl('A new team', 'radio');

    await pressControl('Continue');

    expect(await screen.findByRole('button', { name: 'Import 1 row' })).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Check names' })).toBeNull();
  });
});

test('a faulty row blocks the import until staff leave it out', async () => {
  const faultyRow: ImportRow = { line: 3, outcome: 'error', values: {}, problem: 'No time' };
  const app = await openPreview({ rows: [NEW_ROW, faultyRow] });
  expect(await screen.findByRole('button', { name: 'Import 1 row' })).toBeDisabled();

  fireEvent(screen.getByLabelText('Leave out the row with a problem'), 'valueChange', true);
  await pressControl('Import 1 row');

  expect(await getLastRequestBody(app)).toMatchObject({ dryRun: false, skipErrors: true });
});

test('a conflict is kept unless staff choose the file', async () => {
  const app = await openPreview({
    rows: [{ ...NEW_ROW, outcome: 'skip', decisions: ['overwrite'] }],
  });
  expect(await screen.findByRole('radio', { name: 'Keep ours' })).toBeChecked();

  await pressControl('Use the file', 'radio');

  expect(await getLastRequestBody(app)).toMatchObject({
    decisions: [{ line: 2, decision: 'overwrite' }],
  });
});

test('a save that the server refuses is not shown as complete', async () => {
  await openPreview({ saved: false });

  await pressControl('Import 1 row');

  expect(await screen.findByText(/Nothing was saved/)).toBeVisible();
});
