import type { ImportRepositories } from '@centrespot/server/store/imports';
import type { MemoryDatabase } from './memory-database';
import type { SharedTables } from './tables';

export function createImportRepositories(
  _database: MemoryDatabase,
  _tables: SharedTables,
): ImportRepositories {
  return {};
}
