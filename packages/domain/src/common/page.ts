import { createIntegerField, createObjectSchema, idField } from './fields';

export const DEFAULT_PAGE_SIZE = 50;
const MAX_PAGE_SIZE = 200;

export interface Page<Item> {
  items: Item[];
  /** The `cursor` of the next page, or null on the last page. */
  nextCursor: string | null;
}

export interface PageQuery {
  cursor?: string;
  limit?: number;
}

export const pageFields = { cursor: idField, limit: createIntegerField(1, MAX_PAGE_SIZE) };
export const pageQuerySchema = createObjectSchema(pageFields);
