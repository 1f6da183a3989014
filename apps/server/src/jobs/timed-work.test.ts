import { addDuration, HOUR_MS } from '@centrespot/domain/common/time';
import { countBy } from 'es-toolkit/array';
import { expect, onTestFinished, vi } from 'vitest';
import type { Department } from '../../test/department';
import { START_TIME } from '../../test/fake-clock';
import { test } from '../../test/fixtures';
import { lockTable } from '../../test/races';
import type { TestServer } from '../../test/test-server';
import { applyDueTransitions } from '../features/crew/due-transitions';
import { sendDueReminders } from '../features/reminders/send-due-reminders';
import { createLogger } from '../logger';
import { startScheduler } from './scheduler';

const EACH_EFFECT_ONCE = {
  expired: 1,
  nudge: 1,
  reminder: 1,
  offer_expired: 1,
  match_completed: 1,
};

/** Makes one expiry, one nudge, one reminder and one completion due. */
async function createDueWork(department: Department, server: TestServer) {
  const addHours = (hours: number) => addDuration(START_TIME, hours * HOUR_MS);
  await department.createPendingAssignment({ kickoffAt: addHours(44) });
  await department.createPendingAssignment({ kickoffAt: addHours(100) });
  await department.createAcceptedAssignment({ kickoffAt: addHours(60) });
  await department.createAcceptedAssignment({ kickoffAt: addHours(30) });
  server.clock.setNow(addHours(40));
}

async function countEffects({ store }: TestServer) {
  return {
    ...countBy(await store.notifications.list({}), ({ kind }) => kind),
    ...countBy(await store.audit.list({}), ({ action }) => action),
  };
}

test.for(
  [applyDueTransitions, sendDueReminders].map((runBatch) => ({ name: runBatch.name, runBatch })),
)(
  'a second server skips the rows that $name is processing',
  async ({ runBatch }, { department, server, database, startPeerServer }) => {
    const peer = await startPeerServer();
    await createDueWork(department, server);
    const lock = await lockTable(database.url, 'notifications');
    const firstRun = runBatch(server.services);

    const secondRun = lock
      .waitUntilBlocked(1)
      .then(() => runBatch(peer.services))
      .finally(lock.release);

    expect(await Promise.all([firstRun, secondRun])).toEqual([true, false]);
  },
);

test('timed work takes effect once with two servers', async ({
  department,
  server,
  startPeerServer,
}) => {
  const peer = await startPeerServer();
  await createDueWork(department, server);

  await Promise.all([server.runDueJobs(), peer.runDueJobs()]);

  expect(await countEffects(server)).toMatchObject(EACH_EFFECT_ONCE);
});

test('overdue timed work runs exactly once across two restarts', async ({
  department,
  server,
  startPeerServer,
}) => {
  await createDueWork(department, server);

  await (await startPeerServer()).runDueJobs();
  await (await startPeerServer()).runDueJobs();

  expect(await countEffects(server)).toMatchObject(EACH_EFFECT_ONCE);
});

test('the scheduler runs a job again after it fails', async ({ server }) => {
  const runBatch = vi.fn().mockRejectedValueOnce(new Error('outage')).mockResolvedValue(false);
  const services = { ...server.services, logger: createLogger('silent') };

  onTestFinished(startScheduler(services, [{ name: 'test', intervalMs: 1, runBatch }]).stop);

  await expect.poll(() => runBatch.mock.calls.length).toBeGreaterThan(1);
});

test('an event wakes a job before its interval has elapsed', async ({ server }) => {
  const runBatch = vi.fn().mockResolvedValue(false);
  const job = { name: 'test', intervalMs: HOUR_MS, wakeEvent: 'code_requested', runBatch } as const;
  onTestFinished(startScheduler(server.services, [job]).stop);

  await server.store.publish([{ type: 'code_requested' }]);

  await expect.poll(() => runBatch).toHaveBeenCalledTimes(2);
});
