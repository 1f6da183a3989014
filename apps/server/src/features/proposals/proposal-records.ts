import { createFieldError, DomainError } from '@centrespot/domain/common/errors';
import type { StartProposalInput } from '@centrespot/domain/proposals/endpoints';
import {
  applyLeaseExpiry,
  buildProposalRecord,
  toProposal,
} from '@centrespot/domain/proposals/proposal-record';
import type { Proposal, ProposalRecord } from '@centrespot/domain/proposals/types';
import { uniq } from 'es-toolkit/array';
import type { SystemContext, UseCaseContext } from '../../services';

export async function saveProposal(
  { store }: SystemContext,
  record: ProposalRecord,
): Promise<void> {
  await store.proposals.save(record);
  await store.publish([{ type: 'staff_data_changed', topic: 'drafts' }]);
}

export async function lockProposal(
  { store, now }: SystemContext,
  id: string,
): Promise<ProposalRecord> {
  const record = await store.proposals.lock(id);
  if (!record) throw new DomainError('not_found');
  return applyLeaseExpiry(record, now);
}

export async function createProposal(
  context: UseCaseContext,
  id: string,
  input: StartProposalInput,
): Promise<ProposalRecord> {
  const matchIds = uniq(input.matchIds);
  const matches = await context.store.matches.list({ ids: matchIds });
  if (matches.length < matchIds.length) throw createFieldError('matchIds', 'unknownRecord');
  const record = buildProposalRecord(id, { ...input, matchIds }, context.actor.id, context.now);
  await saveProposal(context, record);
  return record;
}

export async function getProposal({ store, now }: SystemContext, id: string): Promise<Proposal> {
  const record = await store.proposals.get(id);
  if (!record) throw new DomainError('not_found');
  return toProposal(applyLeaseExpiry(record, now));
}

/** The process that runs a cancelled proposal stops it at its next heartbeat. */
export async function discardProposal(context: SystemContext, id: string): Promise<Proposal> {
  const { store, now } = context;
  await store.drafts.lock();
  const record = await lockProposal(context, id);
  if (record.status === 'failed' || record.undoneAt !== null) return toProposal(record);
  const discardedRecord: ProposalRecord =
    record.status === 'running'
      ? { ...record, status: 'failed', failure: 'cancelled' }
      : { ...record, undoneAt: now };
  await store.drafts.delete({ proposalId: id });
  await saveProposal(context, discardedRecord);
  return toProposal(discardedRecord);
}
