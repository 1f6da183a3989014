import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import type { User } from '@centrespot/domain/users/types';
import { createLogger } from '@centrespot/server/logger';
import { startServer } from '@centrespot/server/server';
import { systemClock } from '@centrespot/server/services';
import { readSettings, type ServerSettings } from '@centrespot/server/settings';
import { sortBy } from 'es-toolkit/array';
import { ASSOCIATION_NAME } from './demo/clubs';
import { openDevStore, seedStore } from './dev-store';
import { LOGINS } from './logins';
import { startMailbox } from './mailbox/mailbox';
import type { DevOptions } from './options';

const WEB_DIRECTORY = fileURLToPath(new URL('../../../apps/mobile/dist/web', import.meta.url));

export interface DevServer {
  logins: User[];
  close(): Promise<void>;
}

function createSettings(options: DevOptions): ServerSettings {
  if (options.isBuilt && !existsSync(`${WEB_DIRECTORY}/index.html`)) {
    throw new Error('--built needs the web build; run `npm run build` first');
  }
  const appOrigins = [options.hostname, 'localhost', '127.0.0.1'].map(
    (hostname) => `http://${hostname}:${options.appPort}`,
  );
  const environment = {
    // Required by the schema, and unused because the store and the mailer are handed in.
    DATABASE_URL: 'postgres://localhost/unused',
    SMTP_URL: 'smtp://localhost',
    MAIL_FROM: 'referees@centrespot.example',
    PUBLIC_URL: options.apiUrl,
    ASSOCIATION_NAME,
    // The demo kick-offs are then at usual hours in the local time zone.
    ASSOCIATION_TIME_ZONE: Intl.DateTimeFormat().resolvedOptions().timeZone,
    ASSOCIATION_COUNTRY: 'GB',
    HOST: options.isLan ? '0.0.0.0' : 'localhost',
    PORT: String(options.apiPort),
    CORS_ORIGINS: options.isBuilt ? '' : appOrigins.join(','),
  };
  return readSettings(environment, options.isBuilt ? WEB_DIRECTORY : null);
}

/** Starts the real server with the stand-ins handed in. `printLine` receives each one-time code. */
export async function startDevServer(
  options: DevOptions,
  printLine: (line: string) => void,
): Promise<DevServer> {
  const settings = createSettings(options);
  const logger = createLogger('warn', process.stderr);
  const store = await openDevStore(options.databaseUrl, logger);
  const mailer = await startMailbox(options, printLine);
  const services = { settings, store, mailer, logger, clock: systemClock };
  await seedStore(services, options.isEmpty);

  const server = await startServer(services);
  const emails = Object.values(LOGINS).map(({ email }) => email);
  const users = await store.users.list({ emails, active: true });
  return {
    logins: sortBy(users, [({ email }) => emails.indexOf(email)]),
    close: () => server.close(),
  };
}
