import { expect, test } from 'vitest';
import { runWorker } from './run-worker';

const SAMPLE_WORKER_URL = new URL('../../test/sample.worker', import.meta.url);

test('a worker delivers its progress and then its output', async () => {
  const reports: string[] = [];

  const output = await runWorker(SAMPLE_WORKER_URL, '2030-01-01T00:00:00.000Z', {
    onProgress: (progress: string) => reports.push(progress),
  });

  expect({ reports, output }).toEqual({ reports: ['started'], output: '2030-01-01T00:00:01.000Z' });
});

test('an error in a worker rejects the run', async () => {
  await expect(runWorker(SAMPLE_WORKER_URL, 'throw')).rejects.toThrow('sample failure');
});

test('aborting terminates a worker that never yields', async () => {
  const controller = new AbortController();

  const run = runWorker(SAMPLE_WORKER_URL, 'loop', {
    signal: controller.signal,
    onProgress: () => controller.abort(new Error('cancelled')),
  });

  await expect(run).rejects.toThrow('cancelled');
});
