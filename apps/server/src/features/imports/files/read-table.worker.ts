import { DomainError } from '@centrespot/domain/common/errors';
import type { SourceTable } from '@centrespot/domain/imports/table/source-table';
import { serveWorkerTask } from '../../../workers/serve-worker-task';
import { readTable, type TableRequest } from './read-table';

export type TableResult = { table: SourceTable } | Pick<DomainError, 'code' | 'details'>;

await serveWorkerTask(async (request: TableRequest): Promise<TableResult> => {
  try {
    return { table: await readTable(request) };
  } catch (error) {
    if (error instanceof DomainError) return { code: error.code, details: error.details };
    throw error;
  }
});
