import type { ImportKind } from '@centrespot/domain/imports/fields';
import {
  buildSourceTable,
  type SourceTable,
  type TableOptions,
} from '@centrespot/domain/imports/table/source-table';
import type { RememberedLayout } from '@centrespot/domain/imports/types';
import { hashSha256 } from '../../../secrets';
import { readCsv } from './read-csv';

export interface TableRequest {
  kind: ImportKind;
  bytes: Uint8Array;
  options: TableOptions;
  layouts: RememberedLayout[];
}

/** A workbook is a ZIP archive, whatever the name of its file. */
export function isWorkbook(bytes: Uint8Array): boolean {
  return Buffer.from('PK\x03\x04').equals(bytes.subarray(0, 4));
}

export async function readTable(request: TableRequest): Promise<SourceTable> {
  const { kind, bytes, options, layouts } = request;
  // Each worker thread loads its modules anew, and one that reads CSV needs no workbook libraries.
  const sheets = isWorkbook(bytes)
    ? await (await import('./read-workbook')).readWorkbook(bytes)
    : [readCsv(bytes)];
  return buildSourceTable(kind, sheets, options, (layoutKey) => {
    const layoutId = hashSha256(layoutKey);
    return layouts.find(({ id }) => id === layoutId)?.columns;
  });
}
