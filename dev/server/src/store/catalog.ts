import type { CatalogRecord } from '@centrespot/domain/catalog/types';
import type { CatalogRepositories, CatalogRepository } from '@centrespot/server/store/catalog';
import { isOneOf } from './conditions';
import type { MemoryTable } from './memory-database';
import type { SharedTables } from './tables';

function createCatalogRepository<Row extends CatalogRecord>(
  table: MemoryTable<Row>,
): CatalogRepository<Row> {
  return {
    list: async ({ ids }) => table.select(({ id }) => isOneOf(id, ids)),
    lock: async (ids) => table.select(({ id }) => ids.includes(id)),
    save: async (records) => table.save(records),
    async delete(id) {
      table.delete((record) => record.id === id);
    },
  };
}

export function createCatalogRepositories(tables: SharedTables): CatalogRepositories {
  return {
    stadiums: createCatalogRepository(tables.stadiums),
    teams: createCatalogRepository(tables.teams),
    competitions: createCatalogRepository(tables.competitions),
  };
}
