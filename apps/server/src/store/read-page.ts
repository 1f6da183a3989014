import { DEFAULT_PAGE_SIZE, type Page, type PageQuery } from '@centrespot/domain/common/page';
import type { PageFilter } from './filters';

/** Reads one record more than the page holds, to learn whether another page follows. */
export async function readPage<Item extends { id: string }>(
  { cursor, limit = DEFAULT_PAGE_SIZE }: PageQuery,
  listItems: (filter: PageFilter) => Promise<Item[]>,
): Promise<Page<Item>> {
  const records = await listItems({ afterId: cursor, limit: limit + 1 });
  const items = records.slice(0, limit);
  return { items, nextCursor: records.length > limit ? (items.at(-1)?.id ?? null) : null };
}
