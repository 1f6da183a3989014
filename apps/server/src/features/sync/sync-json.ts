import { promisify } from 'node:util';
import { deflate, inflate } from 'node:zlib';
import type { RefereeAssignment } from '@centrespot/domain/assignments/types';
import type { SyncResponse } from '@centrespot/domain/sync/types';

/** Holds a usual history. zlib makes one trip to the thread pool for each chunk. */
const INFLATE_CHUNK_BYTES = 320 * 1024;
const CLOSING_BRACKETS = ']}';

export function deflateHistoryItems(assignments: readonly RefereeAssignment[]): Promise<Buffer> {
  return promisify(deflate)(assignments.map((assignment) => JSON.stringify(assignment)).join(','));
}

/** Returns the JSON of `response`, with `deflatedItems` appended to `history` without parsing. */
export async function serialiseSyncResponse(
  { history, ...otherFields }: SyncResponse,
  deflatedItems: Uint8Array,
): Promise<Buffer> {
  const items = await promisify(inflate)(deflatedItems, { chunkSize: INFLATE_CHUNK_BYTES });
  const openJson = JSON.stringify({ ...otherFields, history }).slice(0, -CLOSING_BRACKETS.length);
  const separator = history.length > 0 && items.length > 0 ? ',' : '';
  return Buffer.concat([Buffer.from(openJson + separator), items, Buffer.from(CLOSING_BRACKETS)]);
}
