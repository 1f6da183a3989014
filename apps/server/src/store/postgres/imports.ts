import type { ImportHistory, NameAlias, RememberedLayout } from '@centrespot/domain/imports/types';
import type { ImportRepositories } from '../imports';
import { acquireAdvisoryLock } from './advisory-lock';
import type { Database } from './database';
import { matchAll, matchAny } from './sql-helpers';
import { writeRows } from './write-rows';

export interface ImportTables {
  import_layouts: RememberedLayout;
  import_aliases: NameAlias;
  import_histories: ImportHistory;
}

export function createImportRepositories(database: Database): ImportRepositories {
  return {
    imports: {
      lock: () => acquireAdvisoryLock(database, 'imports'),

      listLayouts: () => database.selectFrom('import_layouts').selectAll().execute(),

      saveLayout: (layout) => writeRows(database, 'import_layouts', [layout], ['id']),

      listAliases: () => database.selectFrom('import_aliases').selectAll().execute(),

      saveAliases: (aliases) => writeRows(database, 'import_aliases', aliases, ['kind', 'nameKey']),

      listHistories: (recordIds) =>
        database
          .selectFrom('import_histories')
          .selectAll()
          .where(matchAll([matchAny('recordId', recordIds)]))
          .execute(),

      saveHistories: (histories) =>
        writeRows(database, 'import_histories', histories, ['recordId']),

      async deleteHistory(recordId) {
        await database.deleteFrom('import_histories').where('recordId', '=', recordId).execute();
      },
    },
  };
}
