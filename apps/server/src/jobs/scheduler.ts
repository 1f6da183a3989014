import type { Services } from '../services';
import type { StoreEvent } from '../store/store';

/** Timed work: rows that fall due by `services.clock`. Any number of processes may run a job. */
export interface Job {
  name: string;
  intervalMs: number;
  /** An event that starts a run before the interval has elapsed. */
  wakeEvent?: StoreEvent['type'];
  /** Processes one batch. Resolves to true if it found work, in which case it is called again. */
  runBatch(services: Services): Promise<boolean>;
}

export interface Scheduler {
  stop(): Promise<void>;
}

export async function drainJob(services: Services, job: Job, signal?: AbortSignal): Promise<void> {
  let hasFoundWork = true;
  while (hasFoundWork && !signal?.aborted) hasFoundWork = await job.runBatch(services);
}

async function runJobLoop(services: Services, job: Job, signal: AbortSignal): Promise<void> {
  let wakeLoop = (): void => undefined;
  const unsubscribe = services.store.subscribe(({ type }) => {
    if (type === job.wakeEvent) wakeLoop();
  });
  signal.addEventListener('abort', () => wakeLoop());

  while (!signal.aborted) {
    // Created before the run, so that an event during the run causes another.
    const wakeUp = new Promise<void>((resolve) => (wakeLoop = resolve));
    try {
      await drainJob(services, job, signal);
    } catch (error) {
      services.logger.error({ err: error, job: job.name }, 'job failed');
    }
    const timer = setTimeout(wakeLoop, job.intervalMs);
    await wakeUp;
    clearTimeout(timer);
  }
  unsubscribe();
}

/** Runs each job in a loop of its own, so that a slow mail relay delays no other job. */
export function startScheduler(services: Services, jobs: readonly Job[]): Scheduler {
  const controller = new AbortController();
  const loops = jobs.map((job) => runJobLoop(services, job, controller.signal));
  return {
    async stop() {
      controller.abort();
      await Promise.all(loops);
    },
  };
}
