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
  const availability = createAvailabilityRepository(database);
  return {
    availability,
    drafts: createDraftRepository(database, tables),
    proposals: createProposalRepository(database),
    roster: createRosterRepository(tables, availability),
  };
}
