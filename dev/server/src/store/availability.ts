import type { AvailabilityBlock } from '@centrespot/domain/availability/types';
import type { AvailabilityFilter, AvailabilityRepository } from '@centrespot/server/store/rounds';
import { isAtLeast, isLessThan, isOneOf } from './conditions';
import type { MemoryDatabase } from './memory-database';
import { getId } from './tables';

const MAX_DATE = '9999-12-31';

function matchesFilter(block: AvailabilityBlock, filter: AvailabilityFilter): boolean {
  const endDate = block.endDate ?? MAX_DATE;
  return (
    isOneOf(block.id, filter.ids) &&
    isOneOf(block.refereeId, filter.refereeIds) &&
    isAtLeast(endDate, filter.endDateFrom) &&
    isLessThan(endDate, filter.endDateBefore)
  );
}

export function createAvailabilityRepository(database: MemoryDatabase): AvailabilityRepository {
  const blocks = database.createTable<AvailabilityBlock>(getId);
  return {
    list: async (filter) =>
      blocks.select((block) => matchesFilter(block, filter), {
        getSortKey: ({ startDate }) => startDate,
      }),
    save: async (records) => blocks.save(records),
    async delete(filter) {
      blocks.delete((block) => matchesFilter(block, filter));
    },
  };
}
