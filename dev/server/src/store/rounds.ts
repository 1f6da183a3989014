import type { RoundRepositories } from '@centrespot/server/store/rounds';
import type { MemoryDatabase } from './memory-database';
import type { SharedTables } from './tables';

export function createRoundRepositories(
  _database: MemoryDatabase,
  _tables: SharedTables,
): RoundRepositories {
  return {};
}
