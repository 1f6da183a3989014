import { fileURLToPath } from 'node:url';
import { createLogger } from './logger';
import { createSmtpMailer } from './mail/smtp-mailer';
import { startServer, type RunningServer } from './server';
import type { Clock } from './services';
import { readSettings, type Environment } from './settings';
import { openPostgresStore } from './store/postgres/postgres-store';

const WEB_DIRECTORY = fileURLToPath(new URL('../../mobile/dist/web', import.meta.url));

/** Starts the server on PostgreSQL and SMTP, as `environment` configures them. */
export async function startProductionServer(
  environment: Environment,
  clock: Clock,
): Promise<RunningServer> {
  const settings = readSettings(environment, WEB_DIRECTORY);
  const logger = createLogger(settings.logLevel);
  const store = await openPostgresStore(settings.databaseUrl, logger);
  const mailer = createSmtpMailer(settings.smtpUrl, settings.mailFrom);
  return startServer({ settings, store, mailer, clock, logger });
}
