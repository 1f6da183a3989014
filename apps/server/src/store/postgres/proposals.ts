import type { ProposalRecord } from '@centrespot/domain/proposals/types';
import { sql, type SqlBool } from 'kysely';
import type { ProposalRepository } from '../rounds';
import type { Database } from './database';
import { writeRows } from './write-rows';

export function createProposalRepository(database: Database): ProposalRepository {
  async function selectProposal(
    id: string,
    isLocked: boolean,
  ): Promise<ProposalRecord | undefined> {
    const row = await database
      .selectFrom('proposals')
      .selectAll()
      .where('id', '=', id)
      .$if(isLocked, (query) => query.forNoKeyUpdate())
      .executeTakeFirst();
    if (!row) return undefined;
    const { sequence, ...proposal } = row;
    return proposal;
  }

  return {
    get: (id) => selectProposal(id, false),

    lock: (id) => selectProposal(id, true),

    async findLatestId(matchIds) {
      const row = await database
        .selectFrom('proposals')
        .select('id')
        // A set operation is hashed, whereas `&&` compares every pair of elements.
        .where(
          sql<SqlBool>`exists (select unnest("matchIds") intersect select unnest(${matchIds}::uuid[]))`,
        )
        .orderBy('sequence', 'desc')
        .limit(1)
        .executeTakeFirst();
      return row?.id;
    },

    save: (proposal) => writeRows(database, 'proposals', [proposal], ['id']),

    async deleteCreatedBefore(createdAt) {
      await database.deleteFrom('proposals').where('createdAt', '<', createdAt).execute();
    },
  };
}
