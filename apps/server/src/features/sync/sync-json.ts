import { promisify } from 'node:util';
import { brotliCompress, brotliDecompress, constants } from 'node:zlib';
import type { RefereeAssignment } from '@centrespot/domain/assignments/types';
import type { SyncResponse } from '@centrespot/domain/sync/types';

/** A higher quality takes several times as long and saves a few percent. */
const COMPRESS_OPTIONS = { params: { [constants.BROTLI_PARAM_QUALITY]: 5 } };
/** One chunk holds a usual history. Each chunk costs a round trip to the thread pool. */
const DECOMPRESS_OPTIONS = { chunkSize: 320 * 1024 };
const CLOSING_BRACKETS = ']}';

const compressBytes = promisify(brotliCompress);
const decompressBytes = promisify(brotliDecompress);

/** Escapes every character outside ASCII, which a JavaScript client decodes several times faster. */
function toAsciiJson(value: unknown): string {
  return JSON.stringify(value).replace(
    /[\u0080-\uffff]/g,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

export function compressHistoryItems(assignments: readonly RefereeAssignment[]): Promise<Buffer> {
  const items = assignments.map(toAsciiJson).join(',');
  return compressBytes(items, COMPRESS_OPTIONS);
}

/** Returns the JSON of `response`, with `compressedItems` appended to `history` without parsing. */
export async function serialiseSyncResponse(
  { history, ...otherFields }: SyncResponse,
  compressedItems: Uint8Array,
): Promise<Buffer> {
  const items = await decompressBytes(compressedItems, DECOMPRESS_OPTIONS);
  const openJson = toAsciiJson({ ...otherFields, history }).slice(0, -CLOSING_BRACKETS.length);
  const separator = history.length > 0 && items.length > 0 ? ',' : '';
  return Buffer.concat([Buffer.from(openJson + separator), items, Buffer.from(CLOSING_BRACKETS)]);
}
