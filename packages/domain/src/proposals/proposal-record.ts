import { addDuration, SECOND_MS, type Timestamp } from '../common/time';
import type { StartProposalInput } from './endpoints';
import type { Proposal, ProposalRecord } from './types';

/** The longest interval between two heartbeats of a running proposal. */
export const PROPOSAL_LEASE_MS = 30 * SECOND_MS;

export function buildProposalRecord(
  id: string,
  { matchIds, allowSameDay = false }: StartProposalInput,
  createdBy: string,
  now: Timestamp,
): ProposalRecord {
  return {
    id,
    status: 'running',
    progress: 0,
    failure: null,
    slots: [],
    matchIds,
    allowSameDay,
    leaseExpiresAt: addDuration(now, PROPOSAL_LEASE_MS),
    undoneAt: null,
    createdBy,
    createdAt: now,
  };
}

/** Returns the record at `now`: from `leaseExpiresAt` on it has failed, whatever is stored. */
export function applyLeaseExpiry(record: ProposalRecord, now: Timestamp): ProposalRecord {
  const isInterrupted = record.status === 'running' && now >= record.leaseExpiresAt;
  return isInterrupted ? { ...record, status: 'failed', failure: 'interrupted' } : record;
}

export function toProposal({ matchIds, leaseExpiresAt, ...proposal }: ProposalRecord): Proposal {
  return proposal;
}
