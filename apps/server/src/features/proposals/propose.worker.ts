import type { ProposalInput } from '@centrespot/domain/proposals/input';
import loadHighs from 'highs';
import { serveWorkerTask } from '../../workers/serve-worker-task';
import { proposeCrews } from './solver/propose-crews';

await serveWorkerTask(async (input: ProposalInput, reportProgress: (progress: number) => void) =>
  proposeCrews(await loadHighs(), input, reportProgress),
);
