import type { AuditRepository } from '../audit';
import type { Database } from './database';
import { compareColumn, matchAll, matchRowsAfter } from './sql-helpers';
import { writeRows } from './write-rows';

export function createAuditRepository(database: Database): AuditRepository {
  return {
    list: (filter) =>
      database
        .selectFrom('audit_entries')
        .select(['id', 'action', 'occurredAt', 'actorId', 'matchId', 'userId', 'details'])
        .where(
          matchAll([
            compareColumn('matchId', '=', filter.matchId),
            compareColumn('userId', '=', filter.userId),
            matchRowsAfter('audit_entries', 'sequence', 'desc', filter.afterId),
          ]),
        )
        .orderBy('sequence', 'desc')
        .limit(filter.limit ?? null)
        .execute(),

    append: (entries) => writeRows(database, 'audit_entries', entries),
  };
}
