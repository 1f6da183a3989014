import type { AppointmentSheet, ExportTable, TableFormat } from '@centrespot/domain/exports/types';
import { serveWorkerTask } from '../../../workers/serve-worker-task';

export type FileContent =
  { format: TableFormat; table: ExportTable } | { format: 'pdf'; sheet: AppointmentSheet };

// Each thread loads its modules anew, so it loads only the library of its format.
await serveWorkerTask(async (content: FileContent): Promise<Uint8Array> => {
  switch (content.format) {
    case 'csv':
      return (await import('./write-csv')).writeCsv(content.table);
    case 'xlsx':
      return (await import('./write-workbook')).writeWorkbook(content.table);
    case 'pdf':
      return (await import('./write-pdf')).writePdf(content.sheet);
  }
});
