import type { RoundRepositories } from '../rounds';
import type { Database } from './database';

export type RoundTables = Record<never, never>;

export function createRoundRepositories(_database: Database): RoundRepositories {
  return {};
}
