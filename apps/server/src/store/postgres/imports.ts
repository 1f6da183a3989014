import type { ImportRepositories } from '../imports';
import type { Database } from './database';

export type ImportTables = Record<never, never>;

export function createImportRepositories(_database: Database): ImportRepositories {
  return {};
}
