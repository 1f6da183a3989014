import type { AvailabilityBlock } from '@centrespot/domain/availability/types';
import { sql, type Expression, type SqlBool } from 'kysely';
import type { AvailabilityFilter, AvailabilityRepository } from '../rounds';
import type { Database } from './database';
import { compareColumn, matchAll, matchAny } from './sql-helpers';
import { writeRows } from './write-rows';

function matchBlocks(filter: AvailabilityFilter): Expression<SqlBool> {
  return matchAll([
    matchAny('id', filter.ids),
    matchAny('refereeId', filter.refereeIds),
    compareColumn('endDate', '<', filter.endDateBefore),
    filter.endDateFrom === undefined
      ? undefined
      : sql<SqlBool>`("endDate" is null or "endDate" >= ${filter.endDateFrom})`,
  ]);
}

export function createAvailabilityRepository(database: Database): AvailabilityRepository {
  return {
    async list(filter) {
      const { rows } = await sql<AvailabilityBlock>`
        select * from availability_blocks where ${matchBlocks(filter)}
        order by "startDate", id`.execute(database);
      return rows;
    },

    save: (blocks) => writeRows(database, 'availability_blocks', blocks, ['id']),

    async delete(filter) {
      await database.deleteFrom('availability_blocks').where(matchBlocks(filter)).execute();
    },
  };
}
