import type { AvailabilityBlock } from '@centrespot/domain/availability/types';
import type { Draft } from '@centrespot/domain/board/types';
import type { ProposalRecord } from '@centrespot/domain/proposals/types';
import type { RoundRepositories } from '../rounds';
import { createAvailabilityRepository } from './availability';
import type { Database } from './database';
import { createDraftRepository } from './drafts';
import { createProposalRepository } from './proposals';
import { createRosterRepository } from './roster';

export interface RoundTables {
  availability_blocks: AvailabilityBlock;
  drafts: Draft;
  proposals: ProposalRecord & { sequence?: string };
}

export function createRoundRepositories(database: Database): RoundRepositories {
  return {
    availability: createAvailabilityRepository(database),
    drafts: createDraftRepository(database),
    proposals: createProposalRepository(database),
    roster: createRosterRepository(database),
  };
}
