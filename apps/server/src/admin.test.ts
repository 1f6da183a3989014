import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { describe, expect, onTestFinished, test } from 'vitest';
import { createTestDatabase, runSql } from '../test/database';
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
