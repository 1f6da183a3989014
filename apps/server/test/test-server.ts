import { createHttpApp } from '../src/http/app';
import { JOBS } from '../src/jobs/jobs';
import { drainJob } from '../src/jobs/scheduler';
import { createLogger } from '../src/logger';
import type { Services } from '../src/services';
import { readSettings, type Environment } from '../src/settings';
import type { Store } from '../src/store/store';
import { ApiClient } from './api-client';
import { FakeClock } from './fake-clock';
import { RecordingMailer } from './recording-mailer';

export const TEST_ENVIRONMENT = {
  DATABASE_URL: 'postgres://localhost/unused',
  SMTP_URL: 'smtp://127.0.0.1:1',
  MAIL_FROM: 'referees@example.org',
  PUBLIC_URL: 'https://referees.example.org',
  ASSOCIATION_NAME: 'Northshire FA',
  ASSOCIATION_TIME_ZONE: 'Europe/London',
  ASSOCIATION_COUNTRY: 'GB',
  PORT: '0',
  RATE_LIMIT_PER_MINUTE: '1000000',
  LOG_LEVEL: 'error',
};

export const testLogger = createLogger('error', process.stderr);

export interface TestServerOptions extends Partial<Pick<Services, 'mailer' | 'logger'>> {
  environment?: Environment;
  clock?: FakeClock;
  webDirectory?: string;
}

/** Starts the HTTP app on `store`. Timed work runs only when a test calls `runDueJobs`. */
export async function startTestServer(
  store: Store,
  { environment, clock = new FakeClock(), webDirectory, ...overrides }: TestServerOptions = {},
) {
  const mailer = new RecordingMailer();
  const settings = readSettings({ ...TEST_ENVIRONMENT, ...environment }, webDirectory ?? null);
  const services: Services = { settings, store, clock, mailer, logger: testLogger, ...overrides };
  const app = await createHttpApp(services);
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  return {
    url,
    app,
    services,
    store,
    clock,
    mailer,
    anonymousApi: new ApiClient(url),
    async runDueJobs() {
      for (const job of JOBS) await drainJob(services, job);
    },
    async close() {
      app.server.closeAllConnections();
      await app.close();
      await store.close();
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
