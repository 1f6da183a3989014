import {
  buildRequestPath,
  type Endpoint,
  type EndpointInput,
} from '@centrespot/domain/common/endpoint';
import { addDuration, toTimestamp, type Timestamp } from '@centrespot/domain/common/time';
import type { User } from '@centrespot/domain/users/types';
import { createSession } from '@centrespot/server/features/auth/sessions';
import { createHttpApp } from '@centrespot/server/http/app';
import { JOBS } from '@centrespot/server/jobs/jobs';
import { drainJob } from '@centrespot/server/jobs/scheduler';
import type { Services } from '@centrespot/server/services';

/** Drives the real routes and jobs in process, on a clock that the caller moves. */
export interface DemoApi {
  callAs<Path extends string, Query, Body, Result>(
    user: Pick<User, 'id'>,
    endpoint: Endpoint<Path, Query, Body, Result>,
    input: NoInfer<EndpointInput<Path, Query, Body>>,
  ): Promise<Result>;
  /** Sets the clock and runs the jobs that are due. */
  runJobsAt(time: Date | Timestamp): Promise<void>;
  /** Returns the new time. */
  advanceClock(durationMs: number): Timestamp;
  close(): Promise<void>;
}

export async function createDemoApi(baseServices: Services): Promise<DemoApi> {
  const { store } = baseServices;
  let now = baseServices.clock.getNow();
  const services: Services = {
    ...baseServices,
    clock: { getNow: () => now },
    // The mail of the simulated past is discarded, so that the mailbox starts empty.
    mailer: { sendMail: () => Promise.resolve(), close: () => undefined },
  };
  const app = await createHttpApp(services);

  return {
    async callAs(user, { method, path }, { params, query, body }) {
      const token = await createSession({ store, now }, user.id);
      const response = await app.inject({
        method,
        url: buildRequestPath(path, params, query ?? {}),
        headers: { authorization: `Bearer ${token}` },
        body: body ?? undefined,
      });
      await store.sessions.delete({ userId: user.id });
      if (response.statusCode === 200) return response.json();
      throw new Error(`${method} ${path} returned status ${response.statusCode}: ${response.body}`);
    },
    async runJobsAt(time) {
      now = toTimestamp(time);
      for (const job of JOBS) await drainJob(services, job);
    },
    advanceClock(durationMs) {
      now = addDuration(now, durationMs);
      return now;
    },
    close: () => app.close(),
  };
}
