import type { Draft } from '@centrespot/domain/board/types';
import { listReplacedDrafts } from '@centrespot/domain/proposals/open-slots';
import { reconcileSlots } from '@centrespot/domain/proposals/reconcile';
import type { ProposalRecord, ProposalSlot } from '@centrespot/domain/proposals/types';
import type { Services, SystemContext } from '../../services';
import { runWorker } from '../../workers/run-worker';
import { loadProposalInput, loadRoundState } from './load-input';
import { lockProposal, saveProposal } from './proposal-records';

const WORKER_URL = new URL('./propose.worker', import.meta.url);
/** V8 collects garbage sooner under a limit. The largest round needs a fraction of this one. */
const RESOURCE_LIMITS = { maxOldGenerationSizeMb: 512 };
const MAX_ATTEMPTS = 3;

/** Saves the picks as drafts, or returns false if the round should be solved again. */
async function finishProposal(
  context: SystemContext,
  id: string,
  solvedSlots: readonly ProposalSlot[],
  { timeZone, canRetry }: { timeZone: string; canRetry: boolean },
): Promise<boolean> {
  const { store, now } = context;
  await store.drafts.lock();
  const record = await lockProposal(context, id);
  if (record.status !== 'running') return true;
  const { board, constraints } = await loadRoundState(context, record, timeZone);
  const slots = reconcileSlots(solvedSlots, board, constraints);
  if (canRetry && slots.some(({ outcome }) => outcome === 'outdated')) return false;

  const drafts = slots
    .filter((slot) => slot.outcome === 'proposed')
    .map(({ outcome, ...pick }): Draft => ({
      ...pick,
      proposalId: id,
      createdBy: record.createdBy,
      createdAt: now,
    }));
  await store.drafts.delete({ keys: listReplacedDrafts(board) });
  await store.drafts.save(drafts);
  await saveProposal(context, { ...record, status: 'done', progress: 1, slots });
  return true;
}

/** Solves without holding any lock, then checks the picks against the current data. */
export async function runProposal(
  { store, clock, settings }: Services,
  record: ProposalRecord,
  workerOptions: { signal: AbortSignal; onProgress: (progress: number) => void },
): Promise<void> {
  const { timeZone } = settings.association;
  let isFinished = false;
  for (let attemptCount = 1; !isFinished; attemptCount += 1) {
    workerOptions.signal.throwIfAborted();
    const context = { store, now: clock.getNow() };
    const input = await loadProposalInput(context, await loadRoundState(context, record, timeZone));
    const slots = await runWorker<ProposalSlot[], number>(WORKER_URL, input, {
      ...workerOptions,
      resourceLimits: RESOURCE_LIMITS,
    });
    const options = { timeZone, canRetry: attemptCount < MAX_ATTEMPTS };
    isFinished = await store.runTransaction((transaction) =>
      finishProposal({ store: transaction, now: clock.getNow() }, record.id, slots, options),
    );
  }
}
