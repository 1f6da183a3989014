import { parentPort, workerData } from 'node:worker_threads';

export type WorkerMessage<Output, Progress> =
  { type: 'progress'; progress: Progress } | { type: 'output'; output: Output };

/**
 * The body of a `*.worker.ts` module: runs `task` on the input that `runWorker` passed.
 * Values are copied by structured clone, which drops the class of an error, so a task returns
 * an expected refusal as data instead of throwing a `DomainError`.
 */
export async function serveWorkerTask<Input, Output, Progress = never>(
  task: (input: Input, reportProgress: (progress: Progress) => void) => Output | Promise<Output>,
): Promise<void> {
  const port = parentPort;
  if (!port) throw new Error('serveWorkerTask must be called in a worker thread');
  const postMessage = (message: WorkerMessage<Output, Progress>): void => port.postMessage(message);
  const output = await task(workerData as Input, (progress) =>
    postMessage({ type: 'progress', progress }),
  );
  postMessage({ type: 'output', output });
}
