import type { ImportHistory, NameAlias, RememberedLayout } from '@centrespot/domain/imports/types';
import type { ImportRepositories } from '@centrespot/server/store/imports';
import type { MemoryDatabase } from './memory-database';
import { getId } from './tables';

export function createImportRepositories(database: MemoryDatabase): ImportRepositories {
  const layouts = database.createTable<RememberedLayout>(getId);
  const aliases = database.createTable<NameAlias>(({ kind, nameKey }) => `${kind}:${nameKey}`);
  const histories = database.createTable<ImportHistory>(({ recordId }) => recordId);

  return {
    imports: {
      lock: () => Promise.resolve(),
      listLayouts: async () => layouts.select(() => true),
      saveLayout: async (layout) => layouts.save([layout]),
      listAliases: async () => aliases.select(() => true),
      saveAliases: async (records) => aliases.save(records),
      listHistories: async (recordIds) => recordIds.flatMap((id) => histories.get(id) ?? []),
      saveHistories: async (records) => histories.save(records),
      async deleteHistory(recordId) {
        histories.delete((history) => history.recordId === recordId);
      },
    },
  };
}
