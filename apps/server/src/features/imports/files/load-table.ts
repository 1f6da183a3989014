import { DomainError } from '@centrespot/domain/common/errors';
import {
  createSizeError,
  MAX_FILE_BYTES,
  MAX_FILE_MEGABYTES,
} from '@centrespot/domain/imports/limits';
import type { SourceTable } from '@centrespot/domain/imports/table/source-table';
import { runWorker } from '../../../workers/run-worker';
import { isWorkbook, readTable, type TableRequest } from './read-table';
import type { TableResult } from './read-table.worker';

/** Up to this size, parsing text takes less time than starting a thread. */
const MAX_INLINE_TEXT_BYTES = 384 * 1024;
/** Bounds a small workbook whose few cells lie so far apart that the grid between them is huge. */
const WORKER_RESOURCE_LIMITS = { maxOldGenerationSizeMb: 320 };

/** Reads the file of `request` without blocking the event loop for long. */
export async function loadTable(request: TableRequest): Promise<SourceTable> {
  const { bytes } = request;
  if (bytes.length > MAX_FILE_BYTES) throw createSizeError('fileTooLarge', MAX_FILE_MEGABYTES);
  if (bytes.length <= MAX_INLINE_TEXT_BYTES && !isWorkbook(bytes)) return readTable(request);

  const workerUrl = new URL('./read-table.worker', import.meta.url);
  const result = await runWorker<TableResult>(workerUrl, request, {
    resourceLimits: WORKER_RESOURCE_LIMITS,
  }).catch((error: NodeJS.ErrnoException) => {
    throw error.code === 'ERR_WORKER_OUT_OF_MEMORY' ? createSizeError('workbookTooLarge') : error;
  });
  if ('code' in result) throw new DomainError(result.code, result.details);
  return result.table;
}
