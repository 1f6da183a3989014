import type { RoundRepositories } from '@centrespot/server/store/rounds';
import { createAvailabilityRepository } from './availability';
import { createDraftRepository } from './drafts';
import type { MemoryDatabase } from './memory-database';
import { createProposalRepository } from './proposals';
import { createRosterRepository } from './roster';
import type { SharedTables } from './tables';

export function createRoundRepositories(
  database: MemoryDatabase,
  tables: SharedTables,
): RoundRepositories {
  return {
    availability: createAvailabilityRepository(database),
    drafts: createDraftRepository(database, tables),
    proposals: createProposalRepository(database),
    roster: createRosterRepository(tables),
  };
}
