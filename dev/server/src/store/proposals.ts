import type { ProposalRecord } from '@centrespot/domain/proposals/types';
import type { ProposalRepository } from '@centrespot/server/store/rounds';
import { intersection } from 'es-toolkit/array';
import type { MemoryDatabase } from './memory-database';

interface ProposalRow {
  proposal: ProposalRecord;
  sequence: number;
}

export function createProposalRepository(database: MemoryDatabase): ProposalRepository {
  const rows = database.createTable<ProposalRow>(({ proposal }) => proposal.id);
  let lastSequence = 0;
  return {
    get: async (id) => rows.get(id)?.proposal,
    lock: async (id) => rows.get(id)?.proposal,
    async findLatestId(matchIds) {
      const [latest] = rows.select(
        ({ proposal }) => intersection(proposal.matchIds, matchIds).length > 0,
        { getSortKey: ({ sequence }) => sequence, order: 'desc', limit: 1 },
      );
      return latest?.proposal.id;
    },
    async save(proposal) {
      rows.save([{ proposal, sequence: rows.get(proposal.id)?.sequence ?? ++lastSequence }]);
    },
    async deleteCreatedBefore(createdAt) {
      rows.delete(({ proposal }) => proposal.createdAt < createdAt);
    },
  };
}
