import { Worker, type ResourceLimits } from 'node:worker_threads';
import type { WorkerMessage } from './serve-worker-task';

interface RunWorkerOptions<Progress> {
  /** Terminates the thread, also in the middle of synchronous work, and rejects with its reason. */
  signal?: AbortSignal;
  onProgress?: (progress: Progress) => void;
  /** Exceeding a limit rejects with an error whose code is `ERR_WORKER_OUT_OF_MEMORY`. */
  resourceLimits?: ResourceLimits;
}

const IS_RUNNING_FROM_SOURCE = import.meta.url.endsWith('.ts');

function startWorker(moduleUrl: URL, workerData: unknown, resourceLimits?: ResourceLimits): Worker {
  const options = { workerData, resourceLimits };
  if (!IS_RUNNING_FROM_SOURCE) return new Worker(new URL(`${moduleUrl.href}.js`), options);
  const execArgv = ['--import', new URL('./register-typescript.mjs', import.meta.url).href];
  return new Worker(new URL(`${moduleUrl.href}.ts`), { ...options, execArgv });
}

/**
 * Runs the task of a `*.worker.ts` module on `input` in a new thread.
 * `moduleUrl` is `new URL('./name.worker', import.meta.url)`, without an extension. The module must
 * be a sibling of the calling file, because the build writes both to one directory.
 */
export function runWorker<Output, Progress = never>(
  moduleUrl: URL,
  input: unknown,
  { signal, onProgress, resourceLimits }: RunWorkerOptions<Progress> = {},
): Promise<Output> {
  return new Promise((resolve, reject) => {
    signal?.throwIfAborted();
    const worker = startWorker(moduleUrl, input, resourceLimits);
    const terminateWorker = (): void => void worker.terminate();
    signal?.addEventListener('abort', terminateWorker);
    worker.on('message', (message: WorkerMessage<Output, Progress>) => {
      if (message.type === 'progress') {
        onProgress?.(message.progress);
      } else {
        resolve(message.output);
        terminateWorker();
      }
    });
    worker.once('error', reject);
    worker.once('exit', (exitCode) => {
      signal?.removeEventListener('abort', terminateWorker);
      const error = new Error(`Worker ${moduleUrl.href} exited with code ${exitCode}`);
      reject(signal?.aborted ? (signal.reason as Error) : error);
    });
  });
}
