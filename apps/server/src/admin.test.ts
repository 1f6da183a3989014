import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { describe, expect, onTestFinished } from 'vitest';
import { createTestDatabase, runSql } from '../test/database';
import { test } from '../test/fixtures';
import { startSmtpListener } from '../test/smtp-listener';
import { TEST_ENVIRONMENT } from '../test/test-server';
import type { Environment } from './settings';

const ENTRY_PATH = fileURLToPath(new URL('admin.ts', import.meta.url));

function runAdmin(commandArguments: string[], environment: Environment = {}) {
  return promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', ENTRY_PATH, ...commandArguments],
    {
      env: { ...process.env, ...TEST_ENVIRONMENT, ...environment },
    },
  );
}

describe('the admin command', () => {
  test('creates an admin in an empty database', async () => {
    const database = await createTestDatabase();
    onTestFinished(database.drop);

    await runAdmin(['create', '--email', 'Ana@Example.org', '--name', 'Ana Ruiz'], {
      DATABASE_URL: database.url,
    });

    expect(await runSql(database.url, 'select email, role, active from users')).toEqual([
      { email: 'ana@example.org', role: 'admin', active: true },
    ]);
  });

  test('restores a deactivated account as an admin', async ({ database, department, server }) => {
    const { id, email } = await department.createAssigner();
    await department.updateUser({ id }, { active: false });

    await runAdmin(['create', '--email', email, '--name', 'Ana Ruiz'], {
      DATABASE_URL: database.url,
    });

    expect(await server.store.users.list({ emails: [email] })).toMatchObject([
      { id, role: 'admin', active: true },
    ]);
  });

  test('explains why it refuses a referee with an upcoming match', async ({
    database,
    department,
  }) => {
    const { referee } = await department.createAcceptedAssignment({
      kickoffAt: '2199-01-01T15:00Z',
    });

    await expect(
      runAdmin(['create', '--email', referee.email, '--name', 'Ana Ruiz'], {
        DATABASE_URL: database.url,
      }),
    ).rejects.toThrow('upcoming matches');
  });

  test('sends a test mail without a database', async () => {
    const relay = await startSmtpListener();
    onTestFinished(relay.close);

    await runAdmin(['test-mail', '--to', 'it@example.org'], { SMTP_URL: relay.url });

    expect(relay.messages).toMatchObject([
      { to: 'it@example.org', subject: 'Centrespot test e-mail' },
    ]);
  });

  test("fails with the relay's reply when the test mail is refused", async () => {
    const relay = await startSmtpListener(0, {
      onRcptTo: (_address, _session, callback) => callback(new Error('Relay access denied')),
    });
    onTestFinished(relay.close);

    await expect(
      runAdmin(['test-mail', '--to', 'it@example.org'], { SMTP_URL: relay.url }),
    ).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining('Relay access denied'),
    });
  });

  test('names a missing option', async () => {
    await expect(runAdmin(['test-mail'])).rejects.toThrow('Missing or invalid option: --to');
  });
});
