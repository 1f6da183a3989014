import { DomainError } from '@centrespot/domain/common/errors';
import { addDuration, MINUTE_MS, SECOND_MS } from '@centrespot/domain/common/time';
import { PROPOSAL_LEASE_MS } from '@centrespot/domain/proposals/proposal-record';
import type { ProposalRecord } from '@centrespot/domain/proposals/types';
import { noop } from 'es-toolkit/function';
import { delay, Mutex } from 'es-toolkit/promise';
import type { Services } from '../../services';
import { lockProposal } from './proposal-records';
import { runProposal } from './run-proposal';

const HEARTBEAT_INTERVAL_MS = 300;
const RUN_TIMEOUT_MS = 5 * MINUTE_MS;
const MAX_QUEUED_PROPOSALS = 20;

interface QueuedProposal {
  record: ProposalRecord;
  progress: number;
  controller: AbortController;
}

/** Runs the proposals that this process accepted, one at a time, which bounds their memory. */
export class ProposalQueue {
  private readonly completionByProposal = new Map<QueuedProposal, Promise<unknown>>();
  private readonly solverMutex = new Mutex();

  constructor(private readonly services: Services) {}

  assertHasCapacity(): void {
    if (this.completionByProposal.size < MAX_QUEUED_PROPOSALS) return;
    throw new DomainError('rate_limited', { retryAfterMs: 10 * SECOND_MS });
  }

  /** `record` must be committed. */
  addProposal(record: ProposalRecord): void {
    const proposal = { record, progress: 0, controller: new AbortController() };
    const completion = Promise.all([this.runInTurn(proposal), this.sendHeartbeats(proposal)]);
    this.completionByProposal.set(
      proposal,
      completion.finally(() => this.completionByProposal.delete(proposal)),
    );
  }

  /** Stops every proposal and stores it as interrupted. */
  async close(): Promise<void> {
    for (const { controller } of this.completionByProposal.keys()) controller.abort();
    await Promise.all(this.completionByProposal.values());
  }

  private async runInTurn(proposal: QueuedProposal): Promise<void> {
    const { record, controller } = proposal;
    await this.solverMutex.acquire();
    const timer = setTimeout(() => controller.abort(), RUN_TIMEOUT_MS);
    try {
      await runProposal(this.services, record, {
        signal: controller.signal,
        onProgress: (progress) => (proposal.progress = Math.max(proposal.progress, progress)),
      });
    } catch (error) {
      const failure = controller.signal.aborted ? 'interrupted' : 'error';
      if (failure === 'error') this.services.logger.error({ err: error }, 'proposal failed');
      await this.updateRunningProposal(proposal, { status: 'failed', failure });
    } finally {
      clearTimeout(timer);
      controller.abort();
      this.solverMutex.release();
    }
  }

  private async sendHeartbeats(proposal: QueuedProposal): Promise<void> {
    const { signal } = proposal.controller;
    while (!signal.aborted) {
      const leaseExpiresAt = addDuration(this.services.clock.getNow(), PROPOSAL_LEASE_MS);
      await this.updateRunningProposal(proposal, { progress: proposal.progress, leaseExpiresAt });
      await delay(HEARTBEAT_INTERVAL_MS, { signal }).catch(noop);
    }
  }

  /** Aborts the run instead if the stored proposal has ended, as any process can cancel it. */
  private async updateRunningProposal(
    { record, controller }: QueuedProposal,
    patch: Partial<ProposalRecord>,
  ): Promise<void> {
    const { store, clock, logger } = this.services;
    try {
      const isRunning = await store.runTransaction(async (transaction) => {
        const storedRecord = await lockProposal(
          { store: transaction, now: clock.getNow() },
          record.id,
        );
        if (storedRecord.status !== 'running') return false;
        await transaction.proposals.save({ ...storedRecord, ...patch });
        if (patch.status)
          await transaction.publish([{ type: 'staff_data_changed', topic: 'drafts' }]);
        return true;
      });
      if (!isRunning) controller.abort();
    } catch (error) {
      // If the store stays unreachable, the lease expires and the proposal reads as interrupted.
      logger.warn({ err: error }, 'proposal update failed');
    }
  }
}
