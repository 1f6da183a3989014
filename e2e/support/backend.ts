import type * as ProductionServer from '@centrespot/server/production-server';
import { openPostgresStore } from '@centrespot/server/store/postgres/postgres-store';
import { createTestDatabase } from '@centrespot/server/test/database';
import { FakeClock } from '@centrespot/server/test/fake-clock';
import { startSmtpListener } from '@centrespot/server/test/smtp-listener';
import { createLogger } from '@centrespot/server/logger';

const BUILT_SERVER_URL = new URL('../../apps/server/dist/production-server.js', import.meta.url);

/** Starts the production build on an empty database and a real SMTP listener, with a fake clock. */
export async function startBackend() {
  const { startProductionServer }: typeof ProductionServer = await import(BUILT_SERVER_URL.href);
  const database = await createTestDatabase();
  const smtp = await startSmtpListener();
  const clock = new FakeClock();
  const environment = {
    DATABASE_URL: database.url,
    SMTP_URL: smtp.url,
    MAIL_FROM: 'referees@example.org',
    PUBLIC_URL: 'http://referees.example.org',
    ASSOCIATION_NAME: 'Northshire FA',
    ASSOCIATION_TIME_ZONE: 'Europe/London',
    ASSOCIATION_COUNTRY: 'GB',
    LOG_LEVEL: 'error',
    PORT: '0',
  };
  let server = await startProductionServer(environment, clock);
  let isRunning = true;
  environment.PORT = new URL(server.url).port;
  const store = await openPostgresStore(database.url, createLogger('error'));

  async function stopServer() {
    if (isRunning) await server.close();
    isRunning = false;
  }

  return {
    url: server.url,
    clock,
    smtp,
    /** For the first admin and for sessions. Everything else goes through the API. */
    store,
    stopServer,
    /** Starts the server again at the same address. */
    async startServer() {
      server = await startProductionServer(environment, clock);
      isRunning = true;
    },
    async close() {
      await stopServer();
      await Promise.all([store.close(), smtp.close()]);
      await database.drop();
    },
  };
}

export type Backend = Awaited<ReturnType<typeof startBackend>>;
