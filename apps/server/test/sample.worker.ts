import { addDuration } from '@centrespot/domain/common/time';
import { serveWorkerTask } from '../src/workers/serve-worker-task';

await serveWorkerTask((command: string, reportProgress: (progress: string) => void) => {
  reportProgress('started');
  if (command === 'throw') throw new Error('sample failure');
  while (command === 'loop') Math.random();
  return addDuration(command, 1000);
});
