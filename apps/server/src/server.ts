import { SECOND_MS } from '@centrespot/domain/common/time';
import type { FastifyInstance } from 'fastify';
import { createHttpApp } from './http/app';
import { JOBS } from './jobs/jobs';
import { startScheduler } from './jobs/scheduler';
import type { Services } from './services';

/** At shutdown, mail that is still being sent after this long is aborted and stays queued. */
const MAIL_DRAIN_TIMEOUT_MS = 3 * SECOND_MS;

export interface RunningServer {
  url: string;
  app: FastifyInstance;
  /** Ends event streams, waits for running requests and jobs, and releases the services. */
  close(): Promise<void>;
}

/** Starts the HTTP listener and timed work on the services that an entry point hands in. */
export async function startServer(services: Services): Promise<RunningServer> {
  const app = await createHttpApp(services);
  const { host, port } = services.settings;
  const url = await app.listen({ host, port }).catch((cause: Error) => {
    throw new Error(`Cannot listen on HOST ${host} and PORT ${port}: ${cause.message}`, { cause });
  });
  const scheduler = startScheduler(services, JOBS);
  return {
    url,
    app,
    async close() {
      const mailTimer = setTimeout(() => services.mailer.close(), MAIL_DRAIN_TIMEOUT_MS);
      await Promise.all([app.close(), scheduler.stop()]);
      clearTimeout(mailTimer);
      services.mailer.close();
      await services.store.close();
    },
  };
}
